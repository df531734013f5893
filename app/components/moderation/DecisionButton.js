import { sanctionSchema, suspensionSchema, upholdingSchema } from "@tarim-agi/rules/schemas/moderation";
import { verificationReasonSchema } from "@tarim-agi/rules/schemas/verification";
import { object } from "@tarim-agi/rules/schemas/yup";
import { useState } from "react";

import Button from "#/components/ui/Button";
import { useAction } from "#/hooks/useAction";
import { decide } from "#/hooks/useModeration";
import { useShortcuts } from "#/hooks/useShortcuts";
import { confirm } from "#/stores/messages";
import { DECISIONS } from "#/text/decisions";

import DecisionSheet from "./DecisionSheet";

const FORM_SCHEMAS = {
  reject: verificationReasonSchema,
  revoke: verificationReasonSchema,
  uphold: upholdingSchema,
  upholdAll: upholdingSchema,
  dismiss: object(),
  dismissAll: object(),
  hide: sanctionSchema,
  suspend: suspensionSchema,
};

/** Makes one of `DECISIONS` about `subject`, after its form or else a confirmation. `shortcut` is its key. */
export default function DecisionButton({ decision, subject, onDecided, shortcut, ...button }) {
  const [isAsking, setIsAsking] = useState(false);
  const carryOut = (why) => decide(decision, subject, why).then(onDecided);
  // The subject as it was at the tap: a refresh behind the question must not change what is confirmed.
  const action = useAction((seen) => decide(decision, seen).then(onDecided));
  const schema = FORM_SCHEMAS[decision];
  const { label, title, message, reasons } = DECISIONS[decision];
  const isDestructive = Boolean(reasons) || decision === "erase";

  async function ask() {
    if (schema) setIsAsking(true);
    else if (await confirm({ title, message, confirmLabel: label, isDestructive })) action.mutate(subject);
  }
  useShortcuts({ [shortcut]: ask }, Boolean(shortcut));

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
        <DecisionSheet
          isOpen={isAsking}
          subject={subject}
          wording={DECISIONS[decision]}
          schema={schema}
          save={carryOut}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
