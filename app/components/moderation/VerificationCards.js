import DecisionButton from "./DecisionButton";
import { MODERATION } from "../../text/moderation";
import PersonRow, { PersonSummary } from "../people/PersonRow";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import { Row, Stack } from "../ui/Stack";
import Tag from "../ui/Tag";
import Text from "../ui/Text";

const WORDS = MODERATION.verification;

/** A pending request, as a link to its review. */
export function ApplicationCard({ item: { id, profile, profession, createdAt, earlierRequests } }) {
  return (
    <Card to={["VerificationReview", { id }]}>
      <Row>
        <Stack fills>
          <PersonSummary person={{ ...profile, verifiedProfession: profession }}>
            <Row wraps gap={6}>
              <Tag tone="warning" icon="time-outline" label={WORDS.applied(createdAt)} />
              {earlierRequests.length > 0 && (
                <Text variant="caption" tone="muted">
                  {WORDS.again(earlierRequests.length)}
                </Text>
              )}
            </Row>
          </PersonSummary>
        </Stack>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </Row>
    </Card>
  );
}

export function BadgeHolderCard({ item }) {
  return <PersonRow person={item} end={<DecisionButton decision="revoke" subject={item} />} />;
}
