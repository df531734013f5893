import { BLANK_AD_FORM, toTypedAd } from "@tarim-agi/rules/adFields";
import { canPublishAds } from "@tarim-agi/rules/permissions";

import QueryState from "#/components/ui/QueryState";
import Screen, { ScrollBody } from "#/components/ui/Screen";
import StateMessage from "#/components/ui/StateMessage";
import TopBar from "#/components/ui/TopBar";
import { useAd } from "#/hooks/useAds";
import { useEditorStart } from "#/hooks/useEditorStart";
import { uploadedPhotos } from "#/hooks/usePhotos";
import { useOwnProfile } from "#/stores/session";
import { AD_EDITOR } from "#/text/ownAds";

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
  const sourceId = params.duzenle ?? params.kopya;
  const source = useAd(sourceId);
  const { start, drafts } = useEditorStart({
    kind: "ad",
    draftId: params.taslak,
    blank: { ...BLANK_AD_FORM, phone: "", provinceId: profile.provinceId, districtId: profile.districtId },
    source: sourceId && source,
    fromSource: (ad) => ({
      content: { ...toTypedAd(ad), adId: params.duzenle },
      photos: uploadedPhotos(ad.photos),
    }),
  });
  const adId = start?.content.adId ?? params.duzenle;
  const refusal =
    (source.data && source.data.ownerId !== profile.id && NOT_OWN) ||
    (!adId && !canPublishAds(profile) && FARMERS_ONLY);

  if (start && !refusal)
    return <AdForm start={start} unfinished={drafts.find(({ content }) => content.adId === adId)} />;
  return (
    <Screen>
      <TopBar size="form" title={adId ? AD_EDITOR.editTitle : AD_EDITOR.newTitle} />
      <ScrollBody size="form">
        {refusal ? <StateMessage {...refusal} /> : <QueryState query={source} />}
      </ScrollBody>
    </Screen>
  );
}
