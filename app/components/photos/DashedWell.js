import { RADIUS } from "@tarim-agi/rules/metrics";

import Touchable from "#/components/ui/Touchable";
import { themedStyles } from "#/theme/ThemeProvider";

/** The empty place that is tapped to add a photo. */
export default function DashedWell({ style, ...props }) {
  return <Touchable style={[useStyles().well, style]} {...props} />;
}

const useStyles = themedStyles((colors) => ({
  well: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderStyle: "dashed",
    borderColor: colors.primary,
    backgroundColor: colors.tint,
  },
}));
