import Button from "#/components/ui/Button";
import Notice from "#/components/ui/Notice";
import Text from "#/components/ui/Text";
import { copyText } from "#/device/links";
import { toast } from "#/stores/messages";
import { COMMON } from "#/text/common";
import { WELCOME } from "#/text/welcome";
import { RADIUS } from "#/theme/metrics";
import { themedStyles } from "#/theme/ThemeProvider";

export default function RecoveryCode({ code }) {
  const styles = useStyles();
  return (
    <>
      <Text variant="headline" isCentred selectable style={styles.code}>
        {code}
      </Text>
      <Notice tone="warning" message={WELCOME.code.warning} />
      <Button
        kind="soft"
        icon="copy-outline"
        label={COMMON.copy}
        onPress={() => copyText(code).then(() => toast(WELCOME.code.copied))}
      />
    </>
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
