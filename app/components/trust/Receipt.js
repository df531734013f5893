import { useEffect, useRef } from "react";

import { ScrollBody } from "#/components/ui/Screen";
import StateMessage from "#/components/ui/StateMessage";
import { moveFocusTo } from "#/device/focus";
import { useGoBack } from "#/hooks/useNavigationActions";

/** Takes the place of a form that was sent, and with it the focus, since the button that had it is gone. */
export default function Receipt({ backLabel, ...message }) {
  const title = useRef(null);
  const action = { label: backLabel, onPress: useGoBack() };
  useEffect(() => void moveFocusTo(title.current), []);
  return (
    <ScrollBody size="form">
      <StateMessage icon="checkmark-done" titleRef={title} action={action} {...message} />
    </ScrollBody>
  );
}
