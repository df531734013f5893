import { passwordChangeSchema, passwordCheckSchema } from "@tarim-agi/rules/schemas/account";
import { useState } from "react";

import RecoveryCode from "#/components/account/RecoveryCode";
import Panel from "#/components/ui/Panel";
import Screen, { ScrollBody } from "#/components/ui/Screen";
import SubmitButton from "#/components/ui/SubmitButton";
import Text from "#/components/ui/Text";
import { PasswordField } from "#/components/ui/TextField";
import TopBar from "#/components/ui/TopBar";
import { changePassword, renewRecoveryCode } from "#/hooks/useAccount";
import { useForm } from "#/hooks/useForm";
import { toast } from "#/stores/messages";
import { ACCOUNT } from "#/text/account";
import { WELCOME } from "#/text/welcome";

const TEXT = ACCOUNT.security;

function PasswordCard() {
  const initialValues = { currentPassword: "", password: "" };
  const form = useForm({
    schema: passwordChangeSchema,
    initialValues,
    async save(passwords) {
      await changePassword(passwords);
      form.reset(initialValues);
      toast(TEXT.changed);
    },
  });

  return (
    <Panel>
      <Text variant="heading" heading={2}>
        {WELCOME.password}
      </Text>
      <PasswordField label={TEXT.currentPassword} {...form.field("currentPassword")} />
      <PasswordField
        isNew
        label={WELCOME.newPassword}
        hint={WELCOME.passwordHint}
        onSubmitEditing={form.submit}
        {...form.field("password")}
      />
      <SubmitButton form={form} label={TEXT.changePassword} />
    </Panel>
  );
}

function RecoveryCard() {
  const [code, setCode] = useState(null);
  const form = useForm({
    schema: passwordCheckSchema,
    initialValues: { password: "" },
    save: async (password) => setCode((await renewRecoveryCode(password)).recoveryCode),
  });

  return (
    <Panel>
      <Text variant="heading" heading={2}>
        {TEXT.recoveryCode}
      </Text>
      {code ? (
        <RecoveryCode code={code} />
      ) : (
        <>
          <Text variant="small" tone="muted">
            {TEXT.recoveryAbout}
          </Text>
          <PasswordField
            label={TEXT.yourPassword}
            onSubmitEditing={form.submit}
            {...form.field("password")}
          />
          <SubmitButton form={form} kind="soft" label={TEXT.renewCode} />
        </>
      )}
    </Panel>
  );
}

export default function SecurityScreen() {
  return (
    <Screen>
      <TopBar size="form" title={TEXT.title} />
      <ScrollBody size="form">
        <PasswordCard />
        <RecoveryCard />
      </ScrollBody>
    </Screen>
  );
}
