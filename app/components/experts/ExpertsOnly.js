import StateMessage from "#/components/ui/StateMessage";
import { EXPERTS_ONLY } from "#/text/services";

/** Stands in for a form that only Experts may send, with the way to become one. */
export default function ExpertsOnly() {
  const action = { label: EXPERTS_ONLY.action, to: ["ProfileEditor"] };
  return <StateMessage icon="ribbon-outline" {...EXPERTS_ONLY} action={action} />;
}
