import { TOUCH_TARGET } from "@tarim-agi/rules/metrics";
import { StyleSheet } from "react-native";

import Field from "./Field";
import Icon from "./Icon";
import { FLEX } from "./Stacks";
import Text from "./Text";
import Touchable from "./Touchable";

export default function CheckField({ label, value, onChange, onBlur: _onBlur, ...field }) {
  return (
    <Field {...field}>
      <Touchable role="checkbox" aria-checked={value} onPress={() => onChange(!value)} style={styles.row}>
        <Icon name={value ? "checkbox" : "square-outline"} size={26} tone={value ? "primary" : "muted"} />
        <Text variant="small" style={FLEX.share}>
          {label}
        </Text>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: "row", alignItems: "center", gap: 10 },
});
