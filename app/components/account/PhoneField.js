import { formatPhone } from "@tarim-agi/rules/phone";

import Chip from "#/components/ui/Chip";
import { HStack, VStack } from "#/components/ui/Stacks";
import TextField from "#/components/ui/TextField";
import { useLoginPhone } from "#/hooks/useAccount";
import { ACCOUNT } from "#/text/account";

/** A login is never made public unasked, but nobody has to type the same number twice. */
export default function PhoneField(field) {
  const loginPhone = useLoginPhone();
  return (
    <VStack gap={0}>
      <TextField inputMode="tel" autoComplete="tel" {...field} />
      {loginPhone && !field.value && (
        <HStack>
          <Chip
            isTinted
            icon="call-outline"
            label={ACCOUNT.form.useLoginPhone}
            onPress={() => field.onChange(formatPhone(loginPhone))}
          />
        </HStack>
      )}
    </VStack>
  );
}
