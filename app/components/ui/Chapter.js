import { VStack } from "./Stacks";
import Text from "./Text";

/** A part of a long page, under its heading. */
export default function Chapter({ title, about, children }) {
  return (
    <VStack style={{ marginTop: 8 }}>
      <VStack gap={2}>
        <Text variant="heading" heading={2}>
          {title}
        </Text>
        {about && (
          <Text variant="small" tone="muted">
            {about}
          </Text>
        )}
      </VStack>
      {children}
    </VStack>
  );
}
