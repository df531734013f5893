import { availabilityTags } from "@tarim-agi/rules/hoursWording";

import Tag from "#/components/ui/Tag";
import { useNow } from "#/hooks/useNow";

/** Whether an expert takes calls now, as children of a row. It follows the clock, also on a cached copy. */
export default function AvailabilityTags({ expert }) {
  return availabilityTags(expert, useNow()).map((tag) => <Tag key={tag.label} {...tag} />);
}
