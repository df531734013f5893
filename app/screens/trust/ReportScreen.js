import { REPORT_LIMITS } from "@tarim-agi/rules/limits";
import { REPORT_REASONS, REPORT_TARGETS } from "@tarim-agi/rules/reports";
import { reportFormSchema } from "@tarim-agi/rules/schemas/moderation";
import { useState } from "react";

import BlockButton from "#/components/trust/BlockButton";
import Receipt from "#/components/trust/Receipt";
import ActionRow, { RowGroup } from "#/components/ui/ActionRow";
import Field from "#/components/ui/Field";
import Notice from "#/components/ui/Notice";
import { dataOf, Missing } from "#/components/ui/QueryState";
import Screen, { Footer, ScrollBody } from "#/components/ui/Screen";
import SubmitButton from "#/components/ui/SubmitButton";
import TextField from "#/components/ui/TextField";
import TopBar from "#/components/ui/TopBar";
import { useForm } from "#/hooks/useForm";
import { useLeaveGuard } from "#/hooks/useLeaveGuard";
import { useProfile } from "#/hooks/useProfile";
import { fileReport } from "#/hooks/useReporting";
import { CONTENT_KINDS } from "#/text/contentKinds";
import { REPORTING } from "#/text/reporting";
import { TRUST_TITLES } from "#/text/trustTitles";

function ReasonField({ value, onChange, onBlur: _onBlur, ...field }) {
  return (
    <Field {...field}>
      <RowGroup role="radiogroup" aria-label={field.label}>
        {REPORT_REASONS.map((reason) => (
          <ActionRow
            key={reason}
            label={reason}
            isSelected={reason === value}
            onPress={() => onChange(reason)}
          />
        ))}
      </RowGroup>
    </Field>
  );
}

function ReportForm({ target, onSent }) {
  const form = useForm({
    schema: reportFormSchema,
    initialValues: { reason: "", note: "" },
    save: (report) => fileReport({ ...report, ...target }).then(onSent),
  });
  useLeaveGuard(form.values.note !== "");

  return (
    <>
      <ScrollBody size="form">
        <ReasonField label={CONTENT_KINDS[target.targetType].reportQuestion} {...form.field("reason")} />
        <TextField
          label={REPORTING.note}
          isOptional
          multiline
          limit={REPORT_LIMITS.reason.max}
          {...form.field("note")}
        />
        <Notice tone="muted" icon="lock-closed-outline" message={REPORTING.privacy} />
      </ScrollBody>
      <Footer>
        <SubmitButton form={form} label={REPORTING.submit} />
      </Footer>
    </>
  );
}

function ReportReceipt({ ownerId }) {
  const owner = dataOf(useProfile(ownerId));
  return <Receipt {...REPORTING.sent}>{owner && <BlockButton person={owner} kind="plain" />}</Receipt>;
}

export default function ReportScreen({ route }) {
  const { targetType, targetId, ownerId } = route.params;
  const [isSent, setIsSent] = useState(false);

  function content() {
    if (!REPORT_TARGETS.includes(targetType)) return <Missing />;
    if (isSent) return <ReportReceipt ownerId={ownerId} />;
    return <ReportForm target={{ targetType, targetId }} onSent={() => setIsSent(true)} />;
  }

  return (
    <Screen>
      <TopBar size="form" title={TRUST_TITLES.report} />
      {content()}
    </Screen>
  );
}
