import Card from "./Card";
import { Stack } from "./Stack";
import Text from "./Text";

export function Section({ title, text }) {
  return (
    <Stack gap={4}>
      <Text weight="bold" heading={2}>
        {title}
      </Text>
      <Text tone="muted" selectable>
        {text}
      </Text>
    </Stack>
  );
}

/** Running text in a card, from `[heading, paragraph]` pairs. */
export default function Sections({ sections }) {
  return (
    <Card style={{ gap: 20, padding: 20 }}>
      {sections.map(([heading, paragraph]) => (
        <Section key={heading} title={heading} text={paragraph} />
      ))}
    </Card>
  );
}
