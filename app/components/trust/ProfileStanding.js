import Notice from "#/components/ui/Notice";
import { useSanctionReason } from "#/hooks/useSanctionReason";
import { useSite } from "#/hooks/useSite";
import { STANDING } from "#/text/standing";

const TONES = { suspension: "danger", moderator: "danger", reports: "warning" };

/** Tells users each reason why their own profile is hidden, and whom to ask about it. */
export default function ProfileStanding({ profile }) {
  const contact = useSite().data?.operatorContact;
  const reasonFor = useSanctionReason(profile);

  return Object.keys(TONES)
    .filter((cause) => profile.hiddenCauses.includes(cause))
    .map((cause) => {
      const { title, message } = STANDING.causes[cause];
      const appeal = cause !== "reports" && contact && STANDING.appeal(contact);
      return (
        <Notice
          key={cause}
          tone={TONES[cause]}
          icon="eye-off-outline"
          title={title}
          message={[message, reasonFor(cause), appeal].filter(Boolean).join(" ")}
        />
      );
    });
}
