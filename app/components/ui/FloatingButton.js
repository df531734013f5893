import { GUTTER, RADIUS } from "@tarim-agi/rules/metrics";
import { StyleSheet } from "react-native";

import { useToastClearance } from "#/hooks/useToastClearance";

import Button from "./Button";

/** The room that a list leaves at its end for this button. */
export const FLOATING_CLEARANCE = 72;

export default function FloatingButton(props) {
  return <Button icon="add" onLayout={useToastClearance(GUTTER)} style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: GUTTER,
    bottom: GUTTER,
    paddingHorizontal: 20,
    borderRadius: RADIUS.round,
  },
});
