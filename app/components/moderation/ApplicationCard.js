import PersonSummary from "#/components/people/PersonSummary";
import Icon from "#/components/ui/Icon";
import Panel from "#/components/ui/Panel";
import { HStack, VStack } from "#/components/ui/Stacks";
import Tag from "#/components/ui/Tag";
import Text from "#/components/ui/Text";
import { MODERATION } from "#/text/moderation";

const WORDS = MODERATION.verification;

/** A pending request, as a link to its review. */
export default function ApplicationCard({ item: { id, profile, profession, createdAt, earlierRequests } }) {
  return (
    <Panel to={["VerificationReview", { id }]}>
      <HStack>
        <VStack fills>
          <PersonSummary person={profile} standing={profession}>
            <HStack wraps gap={6}>
              <Tag tone="warning" icon="time-outline" label={WORDS.applied(createdAt)} />
              {earlierRequests.length > 0 && (
                <Text variant="caption" tone="muted">
                  {WORDS.again(earlierRequests.length)}
                </Text>
              )}
            </HStack>
          </PersonSummary>
        </VStack>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </HStack>
    </Panel>
  );
}
