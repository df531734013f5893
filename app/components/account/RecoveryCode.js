import { copyText } from "../../device/links";
import { toast } from "../../stores/messages";
import { COMMON } from "../../text/common";
import { WELCOME } from "../../text/welcome";
import { RADIUS } from "../../theme/metrics";
import { themedStyles } from "../../theme/ThemeProvider";
import Button from "../ui/Button";
import Notice from "../ui/Notice";
import Text from "../ui/Text";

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
