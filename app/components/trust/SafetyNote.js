import { SAFETY_NOTE } from "@tarim-agi/rules/wording";

import Notice from "#/components/ui/Notice";

/** Warns against paying in advance, wherever someone is about to deal with a stranger. */
export default function SafetyNote() {
  return <Notice tone="muted" icon="shield-outline" {...SAFETY_NOTE} />;
}
