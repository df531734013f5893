import { useIsOnline } from "#/stores/connection";
import { COMMON } from "#/text/common";

import Button from "./Button";
import Notice from "./Notice";
import { FLEX, HStack, VStack } from "./Stacks";
import Text from "./Text";

/**
 * Sends a `useForm` form, under its last failure and maybe `beside` another button. Offline, or while
 * `blockedBy` gives a reason, it is disabled and says why. With `isHeld` it ignores taps but looks the same.
 */
export default function SubmitButton({ form, blockedBy, isHeld, beside, ...button }) {
  const reason = useIsOnline() ? blockedBy : COMMON.offline.cannotWrite;
  return (
    <VStack gap={8}>
      {reason ? (
        <Text variant="small" tone="warning" isCentred role="status">
          {reason}
        </Text>
      ) : (
        form.failure && <Notice tone="danger" message={form.failure} />
      )}
      <HStack>
        {beside}
        <Button
          onPress={form.submit}
          isBusy={form.isSaving}
          disabled={Boolean(reason) || isHeld}
          isGreyed={Boolean(reason)}
          style={FLEX.share}
          {...button}
        />
      </HStack>
    </VStack>
  );
}
