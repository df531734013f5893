import { formatPhone } from "@tarim-agi/rules/phone";
import { useEffect } from "react";

import ContactButtons, { whyNoPhone } from "#/components/people/ContactButtons";
import Notice from "#/components/ui/Notice";
import { Bone, Loading } from "#/components/ui/Skeleton";
import { HStack, VStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import { takeAwaitingAction } from "#/hooks/useNavigationActions";
import { useReloadedPerson } from "#/hooks/useProfile";
import { COMMON } from "#/text/common";
import { WELCOME } from "#/text/welcome";

/** The number that a newcomer signed up for, so that the call need not wait for their profile. */
export default function AwaitedContact({ person, message, reload, onContact }) {
  const query = useReloadedPerson(person.id, reload);
  const phone = query.data?.phone;

  // What they tapped for is here, and need not open again after the set-up.
  useEffect(() => void (phone && takeAwaitingAction()), [phone]);

  if (query.isLoading) {
    return (
      <Loading>
        <Bone height={150} />
      </Loading>
    );
  }
  if (!phone) {
    const retry = { label: COMMON.retry, onPress: () => query.refetch() };
    return <Notice tone="warning" message={whyNoPhone(query.data)} actions={[retry]} />;
  }
  return (
    <>
      <VStack gap={2}>
        <Text weight="semibold" heading={2} isCentred>
          {person.displayName}
        </Text>
        <Text variant="title" isCentred selectable>
          {formatPhone(phone)}
        </Text>
      </VStack>
      <HStack>
        <ContactButtons person={query.data} message={message} reload={reload} onContact={onContact} />
      </HStack>
      <Text variant="small" tone="muted" isCentred>
        {WELCOME.setup.callFirst}
      </Text>
    </>
  );
}
