import Panel from "./Panel";
import { VStack } from "./Stacks";
import Text from "./Text";

export function Passage({ title, text }) {
  return (
    <VStack gap={4}>
      <Text weight="bold" heading={2}>
        {title}
      </Text>
      <Text tone="muted" selectable>
        {text}
      </Text>
    </VStack>
  );
}

/** Running text in a card, from `[heading, paragraph]` pairs. Falsy ones are left out. */
export default function Passages({ passages }) {
  return (
    <Panel style={{ gap: 20, padding: 20 }}>
      {passages.filter(Boolean).map(([heading, paragraph]) => (
        <Passage key={heading} title={heading} text={paragraph} />
      ))}
    </Panel>
  );
}
