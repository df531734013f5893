import ActionRow from "./ActionRow";
import Sheet from "./Sheet";
import { VStack } from "./Stacks";

/** A sheet of `ActionRow`s that closes when one is tapped. Falsy `rows` are left out. */
export default function MenuSheet({ title, rows, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <VStack gap={0}>
        {rows.filter(Boolean).map(({ onPress, ...row }) => (
          <ActionRow
            key={row.label}
            {...row}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </VStack>
    </Sheet>
  );
}
