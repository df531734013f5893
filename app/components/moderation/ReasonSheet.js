import { REPORT_LIMITS } from "@tarim-agi/rules/limits";

import ChipsField from "#/components/ui/ChipsField";
import Sheet from "#/components/ui/Sheet";
import SubmitButton from "#/components/ui/SubmitButton";
import Text from "#/components/ui/Text";
import TextField from "#/components/ui/TextField";
import { useForm } from "#/hooks/useForm";
import { REASON_FIELD } from "#/text/decisions";

/** Asks why, in words that the owner will read. It stays mounted while closed, and so keeps what was typed. */
export default function ReasonSheet({ isOpen, wording, schema, save, onClose }) {
  const { label, title, message, reasons, hint } = wording;
  const form = useForm({ schema, initialValues: { reason: "" }, save: (why) => save(why).then(onClose) });
  const { reason } = form.values;
  if (!isOpen) return null;

  return (
    <Sheet title={title} onClose={onClose} footer={<SubmitButton form={form} kind="danger" label={label} />}>
      <Text variant="small" tone="muted">
        {message}
      </Text>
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
    </Sheet>
  );
}
