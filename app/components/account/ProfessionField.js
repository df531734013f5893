import { SUGGESTED_PROFESSIONS } from "@tarim-agi/rules/professions";
import { fold, tidyLine } from "@tarim-agi/rules/text";

import Chip from "#/components/ui/Chip";
import { HStack, VStack } from "#/components/ui/Stacks";
import TextField from "#/components/ui/TextField";
import { ACCOUNT } from "#/text/account";

const MOST_SUGGESTIONS = 4;

/** Any profession, with the common ones that match what is typed a tap away. An optional one waits for a first letter. */
export default function ProfessionField({ onBlur: _onBlur, ...field }) {
  const typed = fold(tidyLine(field.value ?? ""));
  const suggestions = SUGGESTED_PROFESSIONS.filter(
    (name) => name !== field.value && fold(name).includes(typed) && (typed || !field.isOptional),
  );

  return (
    <VStack gap={4}>
      <TextField autoCapitalize="words" {...field} />
      <HStack wraps role="group" aria-label={ACCOUNT.form.suggestedProfessions} style={{ rowGap: 0 }}>
        {suggestions.slice(0, MOST_SUGGESTIONS).map((name) => (
          <Chip key={name} label={name} onPress={() => field.onChange(name)} />
        ))}
      </HStack>
    </VStack>
  );
}
