import { isModerator } from "@tarim-agi/rules/permissions";

import Screen, { ScrollBody } from "../../components/ui/Screen";
import StateMessage from "../../components/ui/StateMessage";
import TopBar from "../../components/ui/TopBar";
import { useOwnProfile } from "../../stores/session";
import { MODERATION } from "../../text/moderation";

/** A screen whose content only moderators get. The server refuses everyone else too. */
export default function ModeratorsOnly({ title, size, children }) {
  return (
    <Screen>
      <TopBar title={title} size={size} />
      {isModerator(useOwnProfile()) ? (
        children
      ) : (
        <ScrollBody>
          <StateMessage icon="lock-closed-outline" tone="muted" {...MODERATION.refusal} />
        </ScrollBody>
      )}
    </Screen>
  );
}
