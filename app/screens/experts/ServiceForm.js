import { useNavigation } from "@react-navigation/native";
import { categoriesOfKind } from "@tarim-agi/rules/categories";
import { SERVICE_LIMITS } from "@tarim-agi/rules/limits";
import { serviceSchema } from "@tarim-agi/rules/schemas/service";
import { SERVICE_WORDING } from "@tarim-agi/rules/serviceWording";

import DraftNote from "#/components/drafts/DraftNote";
import DraftNotices from "#/components/drafts/DraftNotices";
import AreaField from "#/components/experts/AreaField";
import Notice from "#/components/ui/Notice";
import Screen, { Footer, ScrollBody } from "#/components/ui/Screen";
import SelectField from "#/components/ui/SelectField";
import SubmitButton from "#/components/ui/SubmitButton";
import TextField from "#/components/ui/TextField";
import TopBar from "#/components/ui/TopBar";
import { useGoBack } from "#/hooks/useNavigationActions";
import { usePostForm } from "#/hooks/usePostForm";
import { changeService, publishService, useOwnServices } from "#/hooks/useServices";
import { toast } from "#/stores/messages";
import { COMMON } from "#/text/common";
import { EXPERT_TITLES } from "#/text/expertTitles";
import { OWN_SERVICES, SERVICE_EDITOR as TEXT, SERVICES } from "#/text/services";

function ServiceFields({ form: { field }, asksForPhone }) {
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
        label={SERVICE_WORDING.description}
        placeholder={TEXT.descriptionExample}
        multiline
        limit={SERVICE_LIMITS.description.max}
        {...field("description")}
      />
      <AreaField provinces={field("areaProvinceIds")} districts={field("areaDistrictIds")} />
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

/** Publishes or edits a service, in a `PostEditor`. */
export default function ServiceForm({ title, editor }) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const serviceId = editor.postId;
  const isFull = useOwnServices().items?.length >= SERVICE_LIMITS.perExpert && !serviceId;

  const { form, draft, asksForPhone } = usePostForm({
    ...editor,
    schema: serviceSchema,
    publish: publishService,
    change: changeService,
    onDone({ id }) {
      toast(serviceId ? OWN_SERVICES.done.saved : OWN_SERVICES.done.published);
      return serviceId ? goBack() : navigation.replace("ServiceDetail", { id });
    },
  });

  return (
    <Screen>
      <TopBar size="form" title={title} />
      <ScrollBody size="form">
        <DraftNotices editor={editor} draft={draft} />
        {isFull && (
          <Notice
            tone="warning"
            message={TEXT.full}
            actions={[{ label: EXPERT_TITLES.ownServices, to: ["OwnServices"] }]}
          />
        )}
        <ServiceFields form={form} asksForPhone={asksForPhone} />
      </ScrollBody>
      <Footer>
        <DraftNote state={draft.state} />
        <SubmitButton form={form} label={serviceId ? COMMON.save : TEXT.publish} />
      </Footer>
    </Screen>
  );
}
