import ActionRow from "#/components/ui/ActionRow";
import { VStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import { SPREADSHEET } from "#/text/spreadsheet";

import { describeValues } from "./describeValues";

const TEXT = SPREADSHEET.conflict;

/** Both values of what changed after the file was downloaded, and which of them stays. */
export default function ConflictChoice({ row: { ad, saved, conflicts }, choice, onChoose }) {
  const about = (values) =>
    describeValues(values, conflicts)
      .map(({ label, value }) => `${label}: ${value}`)
      .join("\n");
  return (
    <VStack gap={0} role="radiogroup" aria-label={ad.title}>
      <Text variant="small" tone="warning">
        {TEXT.question}
      </Text>
      {Object.entries({ keep: saved, overwrite: ad }).map(([option, values]) => (
        <ActionRow
          key={option}
          label={TEXT[option]}
          about={about(values)}
          isSelected={choice === option}
          onPress={() => onChoose(option)}
        />
      ))}
    </VStack>
  );
}
