import { useNavigation, useRoute } from "@react-navigation/native";
import { AD_LIMITS } from "@tarim-agi/rules/limits";
import { adSchema } from "@tarim-agi/rules/schemas/ad";
import { profileSchema } from "@tarim-agi/rules/schemas/profile";
import { View } from "react-native";

import UnfinishedDraft from "#/components/drafts/UnfinishedDraft";
import { photosBlocker } from "#/components/photos/PhotoWell";
import Button from "#/components/ui/Button";
import DraftNote from "#/components/ui/DraftNote";
import Notice from "#/components/ui/Notice";
import Screen, { Footer, ScrollBody } from "#/components/ui/Screen";
import { FLEX } from "#/components/ui/Stacks";
import StepBar from "#/components/ui/StepBar";
import SubmitButton from "#/components/ui/SubmitButton";
import TopBar from "#/components/ui/TopBar";
import { feelSuccess } from "#/device/haptics";
import { saveProfile } from "#/hooks/useAccount";
import { useAd } from "#/hooks/useAds";
import { useBackAsStep } from "#/hooks/useBackAsStep";
import { useDraft } from "#/hooks/useDrafts";
import { useForm } from "#/hooks/useForm";
import { useLayout } from "#/hooks/useLayout";
import { useGoBack } from "#/hooks/useNavigationActions";
import { changeAd, publishAd, useOwnAdCounts } from "#/hooks/useOwnAds";
import { usePhotos } from "#/hooks/usePhotos";
import { toast } from "#/stores/messages";
import { COMMON } from "#/text/common";
import { AD_EDITOR, OWN_ADS } from "#/text/ownAds";

import { STEPS } from "./AdFormSteps";

const schema = adSchema.shape({ phone: profileSchema.fields.phone });
const LAST_STEP = STEPS.length - 1;

/** The three steps of publishing or editing an ad. `unfinished` is an earlier draft to offer instead. */
export default function AdForm({ start, unfinished }) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const goBack = useGoBack();
  const { column } = useLayout("form");
  const original = useAd(start.content.adId);
  // What was typed into an ad that has since been deleted becomes a new one.
  const wasDeleted = original.error?.status === 404;
  const adId = wasDeleted ? undefined : start.content.adId;
  const isFull = useOwnAdCounts().data?.active >= AD_LIMITS.active && !adId;
  const showStep = (index) => navigation.setParams({ adim: index > 0 ? String(index + 1) : undefined });

  const photos = usePhotos({ initial: start.photos, max: AD_LIMITS.photos });
  const form = useForm({
    schema,
    initialValues: start.content,
    onProblem: (name) => showStep(STEPS.findIndex(({ fields }) => fields.includes(name))),
    async save({ phone, ...content }) {
      if (phone) await saveProfile({ phone });
      const ad = await send({ ...content, photos: photos.urls });
      if (!ad) return undefined;
      draft.finish();
      feelSuccess();
      if (!adId) return navigation.replace("AdPublished", { id: ad.id });
      toast(OWN_ADS.done.saved);
      return goBack();
    },
  });
  const draft = useDraft({ kind: "ad", draftId: start.draftId, content: form.values, photos: photos.photos });

  /** Answers nothing if the ad turns out to be deleted, which the form then says. */
  async function send(content) {
    if (!adId) return publishAd({ ...content, id: draft.id });
    return changeAd({ ...content, id: adId }).catch((error) => {
      if (error.status !== 404) throw error;
      original.refetch();
    });
  }

  const asked = Number(params?.adim) - 1;
  // An address can name the preview before there is anything to preview.
  const step = STEPS[asked] && (asked < LAST_STEP || form.cleaned) ? asked : 0;
  const goTo = (index) =>
    form.review(STEPS.slice(0, index).flatMap(({ fields }) => fields)) && showStep(index);
  const { Content } = STEPS[step];
  const stepBack = () => showStep(step - 1);
  useBackAsStep(step > 0 && !form.isSaving, stepBack);
  // An edit is saved from any step, unless it was resumed: its price may be older than the ad's by now.
  const savesEarly = Boolean(adId) && !start.draftId;
  const next = (
    <Button
      kind={savesEarly ? "soft" : "primary"}
      label={COMMON.continue}
      onPress={() => goTo(step + 1)}
      style={savesEarly && FLEX.share}
    />
  );

  return (
    <Screen>
      <TopBar
        size="form"
        title={adId ? AD_EDITOR.editTitle : AD_EDITOR.newTitle}
        onBack={step > 0 ? stepBack : goBack}
      />
      <View style={column}>
        <StepBar steps={AD_EDITOR.steps} current={step} onChange={goTo} />
      </View>
      <ScrollBody key={step} size="form">
        {unfinished && !draft.state && <UnfinishedDraft draft={unfinished} />}
        {wasDeleted && <Notice tone="warning" message={AD_EDITOR.wasDeleted} />}
        {isFull && (
          <Notice
            tone="warning"
            message={AD_EDITOR.full}
            actions={[{ label: OWN_ADS.title, to: ["OwnAds"] }]}
          />
        )}
        <Content form={form} photos={photos} />
      </ScrollBody>
      <Footer>
        <DraftNote state={draft.state} />
        {step < LAST_STEP && !savesEarly ? (
          next
        ) : (
          <SubmitButton
            form={form}
            label={adId ? COMMON.save : AD_EDITOR.publish}
            blockedBy={photosBlocker(photos)}
            beside={step < LAST_STEP && next}
          />
        )}
      </Footer>
    </Screen>
  );
}
