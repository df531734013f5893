import { RADIUS } from "@tarim-agi/rules/metrics";

import CodeRenewalForm from "#/components/account/CodeRenewalForm";
import Button from "#/components/ui/Button";
import Notice from "#/components/ui/Notice";
import Text from "#/components/ui/Text";
import { isStorageShortLived } from "#/device/homeScreen";
import { copyText } from "#/device/links";
import { confirmRecoveryCode } from "#/hooks/useAccount";
import { useAction } from "#/hooks/useAction";
import { toast } from "#/stores/messages";
import { useSession } from "#/stores/session";
import { COMMON } from "#/text/common";
import { WELCOME } from "#/text/welcome";
import { themedStyles } from "#/theme/ThemeProvider";

import WelcomeFrame from "./WelcomeFrame";

const TEXT = WELCOME.code;

// Until the app is next opened.
const putOff = () => useSession.setState({ isCodePutOff: true });

function NewCode({ recoveryCode, isFirst }) {
  const styles = useStyles();
  const confirmation = useAction(confirmRecoveryCode);
  const { title, about } = isFirst ? TEXT : TEXT.renewed;

  return (
    <WelcomeFrame
      title={title}
      about={about}
      below={isStorageShortLived() && <Notice icon="phone-portrait-outline" message={TEXT.homeScreen} />}
    >
      <Text variant="headline" isCentred selectable style={styles.code}>
        {recoveryCode}
      </Text>
      <Notice tone="warning" message={TEXT.warning} />
      <Button
        kind="soft"
        icon="copy-outline"
        label={COMMON.copy}
        onPress={() => copyText(recoveryCode).then(() => toast(TEXT.copied))}
      />
      <Button
        label={TEXT.done}
        isBusy={confirmation.isPending}
        onPress={() => confirmation.mutate(recoveryCode)}
      />
      {confirmation.isError && <Button kind="plain" label={TEXT.later} onPress={putOff} />}
    </WelcomeFrame>
  );
}

/** Shows the code that the server has just given, or offers a new one if that was never confirmed. */
export default function RecoveryCodeStep() {
  const newCode = useSession((session) => session.newCode);
  if (newCode) return <NewCode {...newCode} />;

  return (
    <WelcomeFrame title={TEXT.missing.title} about={TEXT.missing.about}>
      <Text tone="muted">{TEXT.missing.message}</Text>
      <CodeRenewalForm />
      <Button kind="plain" label={TEXT.later} onPress={putOff} />
    </WelcomeFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  code: {
    paddingVertical: 18,
    paddingHorizontal: 16,
    letterSpacing: 1.5,
    borderRadius: RADIUS.field,
    backgroundColor: colors.well,
  },
}));
