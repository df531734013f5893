import ActionRow from "./ActionRow";
import Sheet from "./Sheet";
import { Stack } from "./Stack";

/** A sheet of `ActionRow`s that closes when one is tapped. Falsy `rows` are left out. */
export default function MenuSheet({ title, rows, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Stack gap={0}>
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
      </Stack>
    </Sheet>
  );
}
