import { useNavigation, useRoute } from "@react-navigation/native";
import { TOUCH_TARGET } from "@tarim-agi/rules/metrics";
import { recoverySchema, signInSchema, signUpSchema } from "@tarim-agi/rules/schemas/account";
import { APP_NAME } from "@tarim-agi/rules/wording";
import { useRef, useState } from "react";
import { StyleSheet } from "react-native";

import LoginField from "#/components/account/LoginField";
import PasswordForm from "#/components/account/PasswordForm";
import Button from "#/components/ui/Button";
import CheckField from "#/components/ui/CheckField";
import Icon from "#/components/ui/Icon";
import Notice from "#/components/ui/Notice";
import Segments from "#/components/ui/Segments";
import { HStack, VStack } from "#/components/ui/Stacks";
import SubmitButton from "#/components/ui/SubmitButton";
import Text from "#/components/ui/Text";
import TextField, { PasswordField } from "#/components/ui/TextField";
import TopBar from "#/components/ui/TopBar";
import Touchable from "#/components/ui/Touchable";
import { recoverAccount, signIn, signUp } from "#/hooks/useAccount";
import { useForm } from "#/hooks/useForm";
import { useGoBack } from "#/hooks/useNavigationActions";
import { useSite } from "#/hooks/useSite";
import { usePreferences } from "#/stores/preferences";
import { useOwnProfile } from "#/stores/session";
import { COMMON } from "#/text/common";
import { TRUST_TITLES } from "#/text/trustTitles";
import { WELCOME } from "#/text/welcome";

import WelcomeFrame from "./WelcomeFrame";

const MODES = {
  signIn: { schema: signInSchema, save: signIn, submit: WELCOME.signIn },
  signUp: { schema: signUpSchema, save: signUp, submit: WELCOME.createAccount },
  recover: { schema: recoverySchema, save: recoverAccount, submit: WELCOME.recovery.submit },
};

function Promises() {
  return (
    <Touchable to={["FreeUse"]} style={styles.promises}>
      <HStack wraps gap={14} style={styles.promiseLine}>
        {WELCOME.promises.map((promise) => (
          <HStack key={promise} gap={4}>
            <Icon name="checkmark-circle" size={16} tone="primary" />
            <Text variant="caption" tone="muted">
              {promise}
            </Text>
          </HStack>
        ))}
      </HStack>
      <Text variant="caption" weight="semibold" tone="primary" isCentred>
        {TRUST_TITLES.freeUse}
      </Text>
    </Touchable>
  );
}

function RecoveryCodeField(field) {
  return (
    <TextField
      label={WELCOME.recovery.code}
      hint={WELCOME.recovery.lostCode(useSite().data?.operatorContact)}
      autoCapitalize="characters"
      autoCorrect={false}
      autoComplete="off"
      {...field}
    />
  );
}

export default function SignInStep() {
  const { neden } = useRoute().params ?? {};
  const reason = Object.hasOwn(WELCOME.reasons, neden) ? WELCOME.reasons[neden] : undefined;
  const hasExpired = Boolean(useOwnProfile());
  const isNewDevice = usePreferences(({ loginKind }) => !loginKind);
  const [mode, setMode] = useState(isNewDevice && !hasExpired && neden !== "silme" ? "signUp" : "signIn");
  const navigation = useNavigation();
  const goBack = useGoBack();
  // The screens beneath an expired sign-in were that account's.
  const goOnAsVisitor = hasExpired ? () => navigation.popTo("Home") : goBack;
  // One form for the three modes, so that what is typed survives a change of mind.
  const form = useForm({
    ...MODES[mode],
    initialValues: { login: "", recoveryCode: "", password: "", acceptTerms: false },
  });
  const recoveryInput = useRef(null);
  const passwordInput = useRef(null);
  const isNewPassword = mode !== "signIn";

  function switchTo(next) {
    // A wrong guess must not become the new password unseen.
    form.reset(next === "recover" ? { ...form.values, password: "" } : form.values);
    setMode(next);
  }

  const fields = (submit) => (
    <>
      <LoginField
        hint={mode === "signUp" ? WELCOME.loginHint : undefined}
        onSubmitEditing={() => (recoveryInput.current ?? passwordInput.current).focus()}
        {...form.field("login")}
      />
      {mode === "recover" && <RecoveryCodeField ref={recoveryInput} {...form.field("recoveryCode")} />}
      <PasswordField
        ref={passwordInput}
        label={mode === "recover" ? WELCOME.newPassword : WELCOME.password}
        isNew={isNewPassword}
        hint={isNewPassword ? WELCOME.passwordHint : undefined}
        onSubmitEditing={submit}
        {...form.field("password")}
      />
      {mode === "signIn" && (
        <Button
          isSmall
          kind="plain"
          label={WELCOME.forgot}
          onPress={() => switchTo("recover")}
          style={styles.aside}
        />
      )}
      {mode === "signUp" && (
        <>
          <CheckField label={WELCOME.acceptTerms} {...form.field("acceptTerms")} />
          <HStack wraps style={styles.documents}>
            <Button isSmall kind="plain" label={WELCOME.readTerms} to={["Terms"]} />
            <Button isSmall kind="plain" label={WELCOME.readPrivacy} to={["Privacy"]} />
          </HStack>
        </>
      )}
      <SubmitButton form={form} label={MODES[mode].submit} onPress={submit} />
    </>
  );

  // On a phone the form fills the screen, so a way past it stands at the top too.
  const bar = (
    <TopBar size="form" isTab={!reason} onBack={goOnAsVisitor}>
      {!reason && <Button isSmall kind="soft" label={WELCOME.lookAround} onPress={goOnAsVisitor} />}
    </TopBar>
  );
  const below = (
    <>
      <Button kind="soft" label={WELCOME.asVisitor} onPress={goOnAsVisitor} />
      <Promises />
      <Button isSmall kind="plain" icon="help-circle-outline" label={COMMON.help} to={["Help"]} />
    </>
  );

  return (
    <WelcomeFrame title={APP_NAME} about={reason ?? WELCOME.tagline} bar={bar} below={below}>
      {mode === "recover" ? (
        <VStack gap={4}>
          <Text variant="heading" heading={2}>
            {WELCOME.recovery.title}
          </Text>
          <Text variant="small" tone="muted">
            {WELCOME.recovery.about}
          </Text>
        </VStack>
      ) : (
        <Segments
          options={{ signIn: WELCOME.signIn, signUp: WELCOME.signUp }}
          value={mode}
          onChange={switchTo}
        />
      )}
      {hasExpired && <Notice tone="warning" message={WELCOME.expired} />}
      <PasswordForm onSubmit={form.submit}>{fields}</PasswordForm>
      {mode === "recover" && (
        <Button isSmall kind="plain" label={WELCOME.recovery.back} onPress={() => switchTo("signIn")} />
      )}
    </WelcomeFrame>
  );
}

const styles = StyleSheet.create({
  aside: { alignSelf: "flex-end", marginVertical: -14 },
  promises: { minHeight: TOUCH_TARGET, gap: 6 },
  promiseLine: { justifyContent: "center", rowGap: 2 },
  documents: { justifyContent: "flex-end", columnGap: 16, rowGap: 0, marginVertical: -14 },
});
