import Button from "#/components/ui/Button";
import { useBlocking } from "#/hooks/useBlocking";
import { useOwnProfile } from "#/stores/session";
import { BLOCKING } from "#/text/blocking";

/** Blocks a person, or lifts the block if they have `isBlocked`. Visitors and the person see none. */
export default function BlockButton({ person, ...button }) {
  const { block, unblock, isPending } = useBlocking(person);
  const viewer = useOwnProfile();
  if (!viewer || viewer.id === person.id) return null;

  return (
    <Button
      isSmall
      kind="neutral"
      icon={person.isBlocked ? undefined : "ban-outline"}
      label={person.isBlocked ? BLOCKING.unblock : BLOCKING.block}
      isBusy={isPending}
      onPress={person.isBlocked ? unblock : block}
      {...button}
    />
  );
}
