import { formatPhone } from "@tarim-agi/rules/phone";
import { loginChangeSchema, passwordChangeSchema } from "@tarim-agi/rules/schemas/account";
import { useState } from "react";

import CodeRenewalForm from "#/components/account/CodeRenewalForm";
import LoginField from "#/components/account/LoginField";
import PasswordForm from "#/components/account/PasswordForm";
import Button from "#/components/ui/Button";
import Panel from "#/components/ui/Panel";
import Screen, { ScrollBody } from "#/components/ui/Screen";
import SubmitButton from "#/components/ui/SubmitButton";
import Text from "#/components/ui/Text";
import { PasswordField } from "#/components/ui/TextField";
import TopBar from "#/components/ui/TopBar";
import { changeLogin, changePassword } from "#/hooks/useAccount";
import { useForm } from "#/hooks/useForm";
import { toast } from "#/stores/messages";
import { useOwnProfile } from "#/stores/session";
import { ACCOUNT } from "#/text/account";
import { WELCOME } from "#/text/welcome";

const TEXT = ACCOUNT.security;

function Card({ title, children }) {
  return (
    <Panel>
      <Text variant="heading" heading={2}>
        {title}
      </Text>
      {children}
    </Panel>
  );
}

function LoginForm({ onChanged }) {
  const { login, phone } = useOwnProfile();
  const form = useForm({
    schema: loginChangeSchema,
    initialValues: { login: "", password: "" },
    async save(values) {
      await changeLogin(values);
      toast(phone === login ? TEXT.login.changedButNotPhone : TEXT.login.changed);
      onChanged();
    },
  });

  return (
    <PasswordForm onSubmit={form.submit}>
      {(submit) => (
        <>
          <LoginField label={TEXT.login.next} {...form.field("login")} />
          <PasswordField label={WELCOME.password} onSubmitEditing={submit} {...form.field("password")} />
          <SubmitButton form={form} label={TEXT.login.save} onPress={submit} />
        </>
      )}
    </PasswordForm>
  );
}

function LoginCard() {
  const { login } = useOwnProfile();
  const [isChanging, setIsChanging] = useState(false);
  return (
    <Card title={TEXT.login.title}>
      <Text weight="semibold" selectable>
        {login && formatPhone(login)}
      </Text>
      <Text variant="small" tone="muted">
        {WELCOME.loginHint}
      </Text>
      {isChanging ? (
        <LoginForm onChanged={() => setIsChanging(false)} />
      ) : (
        <Button kind="soft" label={TEXT.login.change} onPress={() => setIsChanging(true)} />
      )}
    </Card>
  );
}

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
    <Card title={WELCOME.password}>
      <PasswordForm onSubmit={form.submit}>
        {(submit) => (
          <>
            <PasswordField label={TEXT.currentPassword} {...form.field("currentPassword")} />
            <PasswordField
              isNew
              label={WELCOME.newPassword}
              hint={WELCOME.passwordHint}
              onSubmitEditing={submit}
              {...form.field("password")}
            />
            <SubmitButton form={form} kind="soft" label={TEXT.changePassword} onPress={submit} />
          </>
        )}
      </PasswordForm>
    </Card>
  );
}

export default function SecurityScreen() {
  return (
    <Screen>
      <TopBar size="form" title={TEXT.title} />
      <ScrollBody size="form">
        <LoginCard />
        <PasswordCard />
        <Card title={TEXT.recoveryCode}>
          <Text variant="small" tone="muted">
            {TEXT.recoveryAbout}
          </Text>
          <CodeRenewalForm needsPassword kind="soft" />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
