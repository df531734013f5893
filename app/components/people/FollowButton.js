import Button from "#/components/ui/Button";
import { useWithAccount } from "#/hooks/useNavigationActions";
import { useProfile, useSetFollowing } from "#/hooks/useProfile";
import { useIsOnline } from "#/stores/connection";
import { useOwnProfile, useSession } from "#/stores/session";
import { PEOPLE } from "#/text/people";

/** Follows a profile, or stops. Nobody sees one for themselves. */
export default function FollowButton({ profileId, ...button }) {
  const viewer = useOwnProfile();
  const isFollowed = Boolean(useProfile(viewer && profileId).data?.isFollowed);
  const setFollowing = useSetFollowing(profileId);
  const withAccount = useWithAccount();
  const isOnline = useIsOnline();
  if (viewer?.id === profileId) return null;

  // A visitor may turn out to be the owner of this very profile.
  const toggle = () => useSession.getState().profile.id !== profileId && setFollowing.mutate(!isFollowed);

  return (
    <Button
      kind={isFollowed ? "neutral" : "soft"}
      label={isFollowed ? PEOPLE.following : PEOPLE.follow}
      isGreyed={!isOnline}
      isBusy={setFollowing.isPending}
      onPress={() => withAccount(toggle)}
      {...button}
    />
  );
}
