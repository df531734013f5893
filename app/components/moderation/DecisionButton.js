import { sanctionSchema, upholdingSchema } from "@tarim-agi/rules/schemas/moderation";
import { verificationReasonSchema } from "@tarim-agi/rules/schemas/verification";
import { useState } from "react";

import Button from "#/components/ui/Button";
import { useAction } from "#/hooks/useAction";
import { decide } from "#/hooks/useModeration";
import { confirm } from "#/stores/messages";
import { DECISIONS } from "#/text/decisions";

import ReasonSheet from "./ReasonSheet";

const REASON_SCHEMAS = {
  reject: verificationReasonSchema,
  revoke: verificationReasonSchema,
  uphold: upholdingSchema,
  hide: sanctionSchema,
  suspend: sanctionSchema,
};

/** Makes one of `DECISIONS` about `subject`, after asking for a reason or else for confirmation. */
export default function DecisionButton({ decision, subject, onDecided, ...button }) {
  const [asksReason, setAsksReason] = useState(false);
  const carryOut = (why) => decide(decision, subject, why).then(onDecided);
  // The subject as it was at the tap: a refresh behind the question must not change what is confirmed.
  const action = useAction((seen) => decide(decision, seen).then(onDecided));
  const schema = REASON_SCHEMAS[decision];
  const { label, title, message } = DECISIONS[decision];
  const isDestructive = Boolean(schema) || decision === "erase";

  async function ask() {
    if (schema) setAsksReason(true);
    else if (await confirm({ title, message, confirmLabel: label, isDestructive })) action.mutate(subject);
  }

  return (
    <>
      <Button
        isSmall
        kind={isDestructive ? "danger" : "soft"}
        label={label}
        isBusy={action.isPending}
        onPress={ask}
        {...button}
      />
      {schema && (
        <ReasonSheet
          isOpen={asksReason}
          wording={DECISIONS[decision]}
          schema={schema}
          save={carryOut}
          onClose={() => setAsksReason(false)}
        />
      )}
    </>
  );
}
