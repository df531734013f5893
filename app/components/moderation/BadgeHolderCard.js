import PersonRow from "#/components/people/PersonRow";

import DecisionButton from "./DecisionButton";

export default function BadgeHolderCard({ item }) {
  return <PersonRow person={item} end={<DecisionButton decision="revoke" subject={item} />} />;
}
