import { PEOPLE } from "../../text/people";
import Tag from "../ui/Tag";

export default function VerifiedTag({ person }) {
  return person.verified ? <Tag icon="shield-checkmark" label={PEOPLE.verified} /> : null;
}
