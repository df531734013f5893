import { StyleSheet } from "react-native";

import Button from "./Button";
import IconTile from "./IconTile";
import { VStack } from "./Stacks";
import Text from "./Text";

/** What stands where there is nothing to show, with the next step as `action`: a `Button`'s props. */
export default function StateMessage({
  icon,
  tone,
  title,
  message,
  action,
  heading = 2,
  titleRef,
  children,
}) {
  return (
    <VStack gap={8} style={styles.message}>
      <IconTile icon={icon} tone={tone} size={72} />
      <Text ref={titleRef} variant="heading" heading={heading} isCentred style={styles.title}>
        {title}
      </Text>
      <Text tone="muted" isCentred>
        {message}
      </Text>
      {action && <Button kind="soft" {...action} style={styles.action} />}
      {children}
    </VStack>
  );
}

const styles = StyleSheet.create({
  message: {
    width: "100%",
    maxWidth: 400,
    alignSelf: "center",
    alignItems: "center",
    paddingHorizontal: 16,
    paddingVertical: 40,
  },
  title: { marginTop: 8 },
  action: { marginTop: 12, paddingHorizontal: 24 },
});
