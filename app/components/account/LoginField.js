import { useState } from "react";

import Button from "#/components/ui/Button";
import { VStack } from "#/components/ui/Stacks";
import TextField from "#/components/ui/TextField";
import { canDial } from "#/device/links";
import { usePreferences } from "#/stores/preferences";
import { WELCOME } from "#/text/welcome";

const OTHER_KIND = { phone: "email", email: "phone" };

/** A phone number or an e-mail address. It opens the number pad, unless this device last used an address. */
export default function LoginField({ label = WELCOME.login, ...field }) {
  const lastKind = usePreferences(({ loginKind }) => loginKind ?? "phone");
  const [chosenKind, setChosenKind] = useState(null);
  const kind = chosenKind ?? lastKind;

  return (
    <VStack gap={0}>
      {/* An open keyboard changes only when its field gets the focus anew. */}
      <TextField
        key={chosenKind}
        autoFocus={Boolean(chosenKind)}
        label={label}
        inputMode={kind === "phone" ? "tel" : "email"}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        enterKeyHint="next"
        {...field}
      />
      {canDial() && (
        <Button
          isSmall
          kind="plain"
          label={WELCOME.switchKeyboardTo[OTHER_KIND[kind]]}
          onPress={() => setChosenKind(OTHER_KIND[kind])}
          style={{ alignSelf: "flex-end", marginBottom: -14 }}
        />
      )}
    </VStack>
  );
}
