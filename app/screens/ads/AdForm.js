import { useNavigation, useRoute } from "@react-navigation/native";
import { AD_LIMITS } from "@tarim-agi/rules/limits";
import { adSchema } from "@tarim-agi/rules/schemas/ad";
import { View } from "react-native";

import DraftNote from "#/components/drafts/DraftNote";
import DraftNotices from "#/components/drafts/DraftNotices";
import { photosBlocker } from "#/components/photos/PhotoWell";
import Button from "#/components/ui/Button";
import Notice from "#/components/ui/Notice";
import Screen, { Footer, ScrollBody } from "#/components/ui/Screen";
import { FLEX } from "#/components/ui/Stacks";
import StepBar from "#/components/ui/StepBar";
import SubmitButton from "#/components/ui/SubmitButton";
import TopBar from "#/components/ui/TopBar";
import { useBackAsStep } from "#/hooks/useBackAsStep";
import { useLayout } from "#/hooks/useLayout";
import { useGoBack } from "#/hooks/useNavigationActions";
import { changeAd, publishAd, useOwnAdCounts } from "#/hooks/useOwnAds";
import { useDraftPhotos } from "#/hooks/usePhotos";
import { usePostForm } from "#/hooks/usePostForm";
import { describeAdField } from "#/hooks/useProducts";
import { useTapPause } from "#/hooks/useTapPause";
import { toast } from "#/stores/messages";
import { AD_EDITOR } from "#/text/adEditor";
import { COMMON } from "#/text/common";
import { OWN_ADS } from "#/text/ownAds";

import { STEPS } from "./AdFormSteps";
import { useAdAdvice } from "./useAdAdvice";

const PRICE_STEP = 1;
const LAST_STEP = STEPS.length - 1;

/** The three steps of publishing or editing an ad, in a `PostEditor`. */
export default function AdForm({ title, editor }) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const goBack = useGoBack();
  const { column } = useLayout("form");
  const adId = editor.postId;
  const isFull = useOwnAdCounts().data?.active >= AD_LIMITS.active && !adId;
  const showStep = (index) => navigation.setParams({ adim: index > 0 ? String(index + 1) : undefined });

  const { form, draft, asksForPhone } = usePostForm({
    ...editor,
    schema: adSchema,
    publish: publishAd,
    change: changeAd,
    describe: describeAdField,
    async isReady(ad) {
      if (!(await advice.findSlip([ad]))) return true;
      showStep(PRICE_STEP);
      return false;
    },
    onProblem: (name) => showStep(STEPS.findIndex(({ fields }) => fields.includes(name))),
    onDone({ id }) {
      if (!adId) return navigation.replace("AdPublished", { id });
      toast(OWN_ADS.done.saved);
      return goBack();
    },
  });
  const advice = useAdAdvice(form, { isEdit: Boolean(adId) });
  const photos = useDraftPhotos(draft, AD_LIMITS.photos);

  const asked = Number(params?.adim) - 1;
  // An address can name the preview before there is anything to preview.
  const step = STEPS[asked] && (asked < LAST_STEP || form.cleaned) ? asked : 0;
  function goTo(index) {
    const passed = STEPS.slice(0, index).flatMap(({ fields }) => fields);
    // On a slow line nobody waits for the category that the title will bring.
    const isAwaited = (name) => name === "categoryId" && advice.isLoading && index < LAST_STEP;
    if (form.review(passed.filter((name) => !isAwaited(name)))) showStep(index);
  }
  const { Content } = STEPS[step];
  const stepBack = () => showStep(step - 1);
  useBackAsStep(step > 0 && !form.isSaving, stepBack);
  // Yayınla takes the place of Devam.
  const isTapPaused = useTapPause([step]);
  const next = (
    <Button
      kind={adId ? "soft" : "primary"}
      label={COMMON.continue}
      onPress={() => goTo(step + 1)}
      style={adId && FLEX.share}
    />
  );

  return (
    <Screen>
      <TopBar size="form" title={title} onBack={step > 0 ? stepBack : goBack} />
      <View style={column}>
        <StepBar steps={AD_EDITOR.steps} current={step} onChange={goTo} />
      </View>
      <ScrollBody key={step} size="form">
        <DraftNotices editor={editor} draft={draft} />
        {isFull && (
          <Notice
            tone="warning"
            message={AD_EDITOR.full}
            actions={[{ label: OWN_ADS.title, to: ["OwnAds"] }]}
          />
        )}
        <Content key={draft.resets} {...{ form, advice, photos, asksForPhone }} />
      </ScrollBody>
      <Footer>
        <DraftNote state={draft.state} />
        {step < LAST_STEP && !adId ? (
          next
        ) : (
          <SubmitButton
            form={form}
            label={adId ? COMMON.save : AD_EDITOR.publish}
            blockedBy={photosBlocker(photos)}
            isHeld={step === LAST_STEP && isTapPaused}
            beside={step < LAST_STEP && next}
          />
        )}
      </Footer>
    </Screen>
  );
}
