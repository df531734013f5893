import { SUGGESTED_PROFESSIONS } from "@tarim-agi/rules/professions";
import { fold, tidyLine } from "@tarim-agi/rules/text";

import Chip from "#/components/ui/Chip";
import { HStack, VStack } from "#/components/ui/Stacks";
import TextField from "#/components/ui/TextField";
import { VERIFICATION } from "#/text/verification";

const MOST_SUGGESTIONS = 4;

/** Any profession, with the common ones that match what is typed a tap away. */
export default function ProfessionField({ onBlur: _onBlur, ...field }) {
  const typed = fold(tidyLine(field.value));
  const suggestions = SUGGESTED_PROFESSIONS.filter(
    (name) => name !== field.value && fold(name).includes(typed),
  );

  return (
    <VStack gap={4}>
      <TextField label={VERIFICATION.profession} autoCapitalize="words" {...field} />
      <HStack wraps role="group" aria-label={VERIFICATION.suggestions} style={{ rowGap: 0 }}>
        {suggestions.slice(0, MOST_SUGGESTIONS).map((name) => (
          <Chip key={name} label={name} onPress={() => field.onChange(name)} />
        ))}
      </HStack>
    </VStack>
  );
}
