import Notice from "#/components/ui/Notice";
import { OWN_SERVICES } from "#/text/services";
import { FIRST_STEPS } from "#/text/verification";

/** Tells an expert that their profile has no number to call. */
export default function Unreachable() {
  const addPhone = { label: FIRST_STEPS.phone.label, to: ["ProfileEditor"] };
  return <Notice tone="warning" icon="call-outline" message={OWN_SERVICES.noPhone} actions={[addPhone]} />;
}
