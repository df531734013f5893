import { useMessages } from "#/stores/messages";
import { COMMON } from "#/text/common";

import Button from "./Button";
import Comparison from "./Comparison";
import Sheet from "./Sheet";
import Text from "./Text";
import ToastArea from "./ToastArea";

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
