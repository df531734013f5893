import { useRoute } from "@react-navigation/native";
import { VERIFICATION_LIMITS } from "@tarim-agi/rules/limits";
import { verificationRequestSchema } from "@tarim-agi/rules/schemas/verification";
import { useEffect, useEffectEvent, useState } from "react";
import { v4 as uuid } from "uuid";

import ProfessionField from "#/components/account/ProfessionField";
import { photosBlocker } from "#/components/photos/PhotoWell";
import Notice from "#/components/ui/Notice";
import { Footer, ScrollBody } from "#/components/ui/Screen";
import SubmitButton from "#/components/ui/SubmitButton";
import Text from "#/components/ui/Text";
import TextField from "#/components/ui/TextField";
import DocumentField from "#/components/verification/DocumentField";
import DocumentHelp from "#/components/verification/DocumentHelp";
import RequestOutcome, { isRefused } from "#/components/verification/RequestOutcome";
import { feelSuccess } from "#/device/haptics";
import { forgetPhoto } from "#/device/photoFiles";
import { useDocumentFile } from "#/hooks/useDocumentFile";
import { useForm } from "#/hooks/useForm";
import { useLeaveGuard } from "#/hooks/useLeaveGuard";
import { usePhotos } from "#/hooks/usePhotos";
import { applyForVerification } from "#/hooks/useVerification";
import { useOwnProfile } from "#/stores/session";
import { VERIFICATION as TEXT } from "#/text/verification";

/** A new request. It starts from what the `earlier` one said, under the reason why that was refused. */
export default function VerificationForm({ earlier }) {
  const profile = useOwnProfile();
  // What was typed before Android ended the app behind the camera.
  const start = useRoute().params?.typed ?? earlier;
  const [id] = useState(() => uuid());
  const photo = usePhotos({ max: 1, purpose: "document" });
  const file = useDocumentFile();
  const [initialValues] = useState({
    profession: start?.profession ?? (profile.verified ? "" : (profile.profession ?? "")),
    documentUrl: null,
    registryNumber: start?.registryNumber ?? "",
    note: start?.note ?? "",
  });

  const form = useForm({
    schema: verificationRequestSchema,
    initialValues,
    async save(request) {
      await applyForVerification({ ...request, id });
      feelSuccess();
    },
  });
  useLeaveGuard(form.isDirty || photo.tiles.length > 0 || file.isSending);

  const documentUrl = photo.urls[0] ?? file.pageUrls?.[0] ?? null;
  const takeDocument = useEffectEvent((url) => form.set("documentUrl", url));
  useEffect(() => {
    takeDocument(documentUrl);
  }, [documentUrl]);

  // No draft needs the document, so it stays on the device no longer than on this form.
  const photoKey = photo.tiles[0]?.key;
  useEffect(() => () => photoKey && forgetPhoto(photoKey), [photoKey]);

  const intro = profile.verified ? TEXT.anotherProfession.intro(profile.badge.profession) : TEXT.intro;

  return (
    <>
      <ScrollBody size="form">
        {isRefused(earlier) ? <RequestOutcome request={earlier} /> : <Text tone="muted">{intro}</Text>}
        <ProfessionField label={TEXT.profession} {...form.field("profession")} />
        <DocumentField
          file={file}
          photo={{ ...photo, add: (source) => photo.add(source, { typed: form.values }) }}
          {...form.field("documentUrl")}
        />
        <DocumentHelp />
        <TextField
          label={TEXT.registryNumber}
          isOptional
          hint={TEXT.registryNumberHint}
          autoCapitalize="characters"
          autoCorrect={false}
          {...form.field("registryNumber")}
        />
        <Notice icon="lock-closed-outline" {...TEXT.privacy} />
        <TextField
          label={TEXT.note}
          isOptional
          multiline
          placeholder={TEXT.noteExample}
          limit={VERIFICATION_LIMITS.note.max}
          {...form.field("note")}
        />
      </ScrollBody>
      <Footer>
        <SubmitButton
          form={form}
          label={TEXT.submit}
          blockedBy={file.isSending ? TEXT.pdf.waiting : photosBlocker(photo)}
        />
        <Text variant="caption" tone="muted" isCentred>
          {TEXT.free}
        </Text>
      </Footer>
    </>
  );
}
