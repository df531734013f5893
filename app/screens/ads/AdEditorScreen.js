import { BLANK_AD_FORM, toTypedAd } from "@tarim-agi/rules/adFields";
import { canPublishAds } from "@tarim-agi/rules/permissions";

import PostEditor from "#/components/drafts/PostEditor";
import StateMessage from "#/components/ui/StateMessage";
import { useAd } from "#/hooks/useAds";
import { useEditedId } from "#/hooks/useEditorStart";
import { useOwnProfile } from "#/stores/session";
import { AD_EDITOR } from "#/text/adEditor";

import AdForm from "./AdForm";

const NOT_OWN = { icon: "lock-closed-outline", ...AD_EDITOR.notOwn };
const FARMERS_ONLY = {
  icon: "storefront-outline",
  ...AD_EDITOR.farmersOnly,
  action: { label: AD_EDITOR.farmersOnly.action, to: ["ProfileEditor"] },
};

/** Opens a draft (`taslak`), an ad to edit (`duzenle`) or to copy (`kopya`), or a new one. */
export default function AdEditorScreen({ route: { params = {} } }) {
  const profile = useOwnProfile();
  const postId = useEditedId("ad", params);
  const sourceId = postId ?? params.kopya;
  const source = useAd(sourceId);
  const refusal =
    (source.data && source.data.ownerId !== profile.id && NOT_OWN) ||
    (!postId && !canPublishAds(profile) && FARMERS_ONLY);

  return (
    <PostEditor
      kind="ad"
      Form={AdForm}
      titles={{ new: AD_EDITOR.newTitle, edit: AD_EDITOR.editTitle }}
      draftId={params.taslak}
      postId={postId}
      source={sourceId && source}
      blank={{ ...BLANK_AD_FORM, phone: "", provinceId: profile.provinceId, districtId: profile.districtId }}
      toTyped={toTypedAd}
      refusal={refusal && <StateMessage {...refusal} />}
    />
  );
}
