import DecisionButton from "./DecisionButton";
import PersonRow from "../people/PersonRow";

export default function BadgeHolderCard({ item }) {
  return <PersonRow person={item} end={<DecisionButton decision="revoke" subject={item} />} />;
}
