import Tag from "#/components/ui/Tag";
import { PEOPLE } from "#/text/people";

export default function VerifiedTag({ person }) {
  return person.verified ? <Tag icon="shield-checkmark" label={PEOPLE.verified} /> : null;
}
