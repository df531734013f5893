import { useNavigation } from "@react-navigation/native";
import { categoriesOfKind } from "@tarim-agi/rules/categories";
import { SERVICE_LIMITS } from "@tarim-agi/rules/limits";
import { profileSchema } from "@tarim-agi/rules/schemas/profile";
import { serviceSchema } from "@tarim-agi/rules/schemas/service";

import UnfinishedDraft from "#/components/drafts/UnfinishedDraft";
import AreaField from "#/components/experts/AreaField";
import DraftNote from "#/components/ui/DraftNote";
import Notice from "#/components/ui/Notice";
import { Footer, ScrollBody } from "#/components/ui/Screen";
import SelectField from "#/components/ui/SelectField";
import SubmitButton from "#/components/ui/SubmitButton";
import TextField from "#/components/ui/TextField";
import { feelSuccess } from "#/device/haptics";
import { saveProfile } from "#/hooks/useAccount";
import { useDraft } from "#/hooks/useDrafts";
import { useForm } from "#/hooks/useForm";
import { useGoBack } from "#/hooks/useNavigationActions";
import { changeService, publishService, useOwnServices } from "#/hooks/useServices";
import { toast } from "#/stores/messages";
import { useOwnProfile } from "#/stores/session";
import { COMMON } from "#/text/common";
import { EXPERT_TITLES } from "#/text/expertTitles";
import { OWN_SERVICES, SERVICE_EDITOR as TEXT, SERVICES } from "#/text/services";

const schema = serviceSchema.shape({ phone: profileSchema.fields.phone });

function ServiceFields({ form: { field, values } }) {
  const asksForPhone = !useOwnProfile().phone || values.phone !== "";
  return (
    <>
      <TextField
        label={TEXT.title}
        placeholder={TEXT.titleExample}
        limit={SERVICE_LIMITS.title.max}
        {...field("title")}
      />
      <SelectField label={SERVICES.category} options={categoriesOfKind("service")} {...field("categoryId")} />
      <TextField
        label={SERVICES.detail.description}
        placeholder={TEXT.descriptionExample}
        multiline
        limit={SERVICE_LIMITS.description.max}
        {...field("description")}
      />
      <AreaField {...field("areaProvinceIds")} />
      <TextField
        label={TEXT.priceNote}
        isOptional
        placeholder={TEXT.priceNoteExample}
        limit={SERVICE_LIMITS.priceNote.max}
        {...field("priceNote")}
      />
      {asksForPhone && <TextField {...TEXT.phone} inputMode="tel" autoComplete="tel" {...field("phone")} />}
    </>
  );
}

/** Publishes or edits a service. `unfinished` is an earlier draft to offer instead. */
export default function ServiceForm({ start, unfinished }) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { serviceId } = start.content;
  const isFull = useOwnServices().items?.length >= SERVICE_LIMITS.perExpert && !serviceId;

  const form = useForm({
    schema,
    initialValues: start.content,
    async save({ phone, ...content }) {
      if (phone) await saveProfile({ phone });
      const { id } = await (serviceId ? changeService : publishService)({
        ...content,
        id: serviceId ?? draft.id,
      });
      draft.finish();
      feelSuccess();
      toast(serviceId ? OWN_SERVICES.done.saved : OWN_SERVICES.done.published);
      return serviceId ? goBack() : navigation.replace("ServiceDetail", { id });
    },
  });
  const draft = useDraft({ kind: "service", draftId: start.draftId, content: form.values });

  return (
    <>
      <ScrollBody size="form">
        {unfinished && !draft.state && <UnfinishedDraft draft={unfinished} />}
        {isFull && (
          <Notice
            tone="warning"
            message={TEXT.full}
            actions={[{ label: EXPERT_TITLES.ownServices, to: ["OwnServices"] }]}
          />
        )}
        <ServiceFields form={form} />
      </ScrollBody>
      <Footer>
        <DraftNote state={draft.state} />
        <SubmitButton form={form} label={serviceId ? COMMON.save : TEXT.publish} />
      </Footer>
    </>
  );
}
