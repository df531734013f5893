import { codeRenewalSchema } from "@tarim-agi/rules/schemas/account";
import { useState } from "react";

import SubmitButton from "#/components/ui/SubmitButton";
import { PasswordField } from "#/components/ui/TextField";
import { renewRecoveryCode } from "#/hooks/useAccount";
import { useForm } from "#/hooks/useForm";
import { ACCOUNT } from "#/text/account";

const BLANK = { password: "" };

/** Gets a new recovery code, which the welcome then shows. The password's field also appears if the server asks for it. */
export default function CodeRenewalForm({ needsPassword = false, ...button }) {
  const [asksPassword, setAsksPassword] = useState(needsPassword);
  const form = useForm({
    schema: codeRenewalSchema,
    initialValues: BLANK,
    save: (values) => renewRecoveryCode(values).then(() => form.reset(BLANK)),
    onProblem: () => setAsksPassword(true),
  });

  return (
    <>
      {asksPassword && (
        <PasswordField
          label={ACCOUNT.security.yourPassword}
          onSubmitEditing={form.submit}
          {...form.field("password")}
        />
      )}
      <SubmitButton form={form} label={ACCOUNT.security.renewCode} {...button} />
    </>
  );
}
