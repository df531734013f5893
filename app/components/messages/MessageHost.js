import Button from "#/components/ui/Button";
import Sheet from "#/components/ui/Sheet";
import Text from "#/components/ui/Text";
import ToastArea from "#/components/ui/ToastArea";
import { useMessages } from "#/stores/messages";
import { COMMON } from "#/text/common";

import Comparison from "./Comparison";

function Question({
  title,
  message,
  comparisons = [],
  confirmLabel,
  declineLabel,
  isDestructive,
  isAboutLeaving,
  answer,
}) {
  const buttons = (
    <>
      {confirmLabel && (
        <Button
          label={confirmLabel}
          kind={isDestructive ? "danger" : "primary"}
          onPress={() => answer(true)}
        />
      )}
      <Button
        label={declineLabel ?? (confirmLabel ? COMMON.cancel : COMMON.close)}
        kind="neutral"
        onPress={() => answer(false)}
      />
    </>
  );
  return (
    <Sheet
      isDialog
      isAboutLeaving={isAboutLeaving}
      title={title}
      footer={buttons}
      onClose={() => answer(null)}
    >
      <Text tone="muted">{message}</Text>
      {comparisons.map((comparison, index) => (
        <Comparison key={index} {...comparison} />
      ))}
    </Sheet>
  );
}

/** Shows what `toast` and `confirm` of the messages store ask for. */
export default function MessageHost() {
  const question = useMessages((messages) => messages.question);
  return (
    <>
      <ToastArea />
      {question && <Question {...question} />}
    </>
  );
}
