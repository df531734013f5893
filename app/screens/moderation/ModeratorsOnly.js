import { isModerator } from "@tarim-agi/rules/permissions";

import Screen, { ScrollBody } from "#/components/ui/Screen";
import StateMessage from "#/components/ui/StateMessage";
import TopBar from "#/components/ui/TopBar";
import { useOwnProfile } from "#/stores/session";
import { MODERATION } from "#/text/moderation";

/** A screen whose content, and the `end` of whose bar, only moderators get. The server refuses everyone else too. */
export default function ModeratorsOnly({ title, size, end, children }) {
  const isAllowed = isModerator(useOwnProfile());

  return (
    <Screen>
      <TopBar title={title} size={size}>
        {isAllowed && end}
      </TopBar>
      {isAllowed ? (
        children
      ) : (
        <ScrollBody>
          <StateMessage icon="lock-closed-outline" tone="muted" {...MODERATION.refusal} />
        </ScrollBody>
      )}
    </Screen>
  );
}
