import { REPORT_LIMITS } from "@tarim-agi/rules/limits";

import CheckField from "#/components/ui/CheckField";
import ChipsField from "#/components/ui/ChipsField";
import Sheet from "#/components/ui/Sheet";
import SubmitButton from "#/components/ui/SubmitButton";
import Text from "#/components/ui/Text";
import TextField from "#/components/ui/TextField";
import { useForm } from "#/hooks/useForm";
import { useShortcuts } from "#/hooks/useShortcuts";
import { REASON_FIELD } from "#/text/decisions";
import { MODERATION } from "#/text/moderation";

function ReasonFields({ form, wording: { reasons, hint } }) {
  const { reason } = form.values;
  return (
    <>
      <TextField
        label={REASON_FIELD.label}
        hint={hint}
        multiline
        limit={REPORT_LIMITS.reason.max}
        inputStyle={{ minHeight: 76 }}
        {...form.field("reason")}
      />
      {(reason === "" || reasons.includes(reason)) && (
        <ChipsField
          label={REASON_FIELD.suggestions}
          options={reasons.map((name) => ({ id: name, name }))}
          value={reason}
          onChange={(chosen) => form.set("reason", chosen)}
        />
      )}
    </>
  );
}

/** Asks before a decision, and why if the owner is told. It stays mounted while closed, and so keeps what was typed. */
export default function DecisionSheet({ isOpen, subject, wording, schema, save, onClose }) {
  const { label, title, message, reasons, settle } = wording;
  const offersSettling = Boolean(settle) && subject.waitingCount > 0;
  const form = useForm({
    schema,
    initialValues: { reason: "", settleReports: true },
    save: ({ reason, settleReports }) =>
      save({ reason, ...(offersSettling && { settleReports }) }).then(onClose),
  });
  useShortcuts({ "mod+enter": form.submit }, isOpen);
  if (!isOpen) return null;

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<SubmitButton form={form} kind={reasons ? "danger" : "primary"} label={label} />}
    >
      {subject.ids && <Text weight="semibold">{MODERATION.reports.selected(subject.ids.length)}</Text>}
      <Text variant="small" tone="muted">
        {message}
      </Text>
      {offersSettling && <CheckField label={settle(subject.waitingCount)} {...form.field("settleReports")} />}
      {reasons && <ReasonFields form={form} wording={wording} />}
    </Sheet>
  );
}
