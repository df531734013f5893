import { useState } from "react";

import CrashReportsRow from "#/components/account/CrashReportsRow";
import ActionRow, { RowGroup } from "#/components/ui/ActionRow";
import MenuSheet from "#/components/ui/MenuSheet";
import { chooseTheme } from "#/hooks/useColorSchemeChoice";
import { useSignOut } from "#/hooks/useSignOut";
import { usePreferences } from "#/stores/preferences";
import { ACCOUNT } from "#/text/account";
import { INBOX_TITLES } from "#/text/inboxTitles";
import { TRUST_TITLES } from "#/text/trustTitles";

const THEME_ICONS = { system: "phone-portrait-outline", light: "sunny-outline", dark: "moon-outline" };

function ThemeRow() {
  const theme = usePreferences((preferences) => preferences.theme);
  const [isOpen, setIsOpen] = useState(false);
  const rows = Object.entries(THEME_ICONS).map(([name, icon]) => ({
    icon,
    label: ACCOUNT.theme[name],
    isSelected: name === theme,
    onPress: () => chooseTheme(name),
  }));

  return (
    <>
      <ActionRow
        icon="moon-outline"
        label={ACCOUNT.theme.title}
        value={ACCOUNT.theme[theme]}
        opens
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MenuSheet title={ACCOUNT.theme.title} rows={rows} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** The settings and the app's own pages. A visitor has no `profile`. */
export default function SettingsRows({ profile }) {
  const signOut = useSignOut();
  return (
    <>
      <RowGroup>
        {profile && (
          <ActionRow
            icon="notifications-outline"
            label={INBOX_TITLES.settings}
            to={["NotificationSettings"]}
          />
        )}
        <ThemeRow />
        {profile && <ActionRow icon="key-outline" label={ACCOUNT.security.title} to={["Security"]} />}
        <ActionRow icon="lock-closed-outline" label={TRUST_TITLES.privacy} to={["Privacy"]} />
        <CrashReportsRow />
      </RowGroup>
      <RowGroup>
        <ActionRow icon="gift-outline" label={TRUST_TITLES.freeUse} to={["FreeUse"]} />
        <ActionRow icon="document-text-outline" label={TRUST_TITLES.terms} to={["Terms"]} />
        <ActionRow icon="information-circle-outline" label={TRUST_TITLES.about} to={["About"]} />
      </RowGroup>
      {profile && (
        <RowGroup>
          <ActionRow icon="log-out-outline" label={ACCOUNT.signOut.label} onPress={signOut} />
          <ActionRow
            icon="trash-outline"
            tone="danger"
            label={TRUST_TITLES.deletion}
            to={["AccountDeletion"]}
          />
        </RowGroup>
      )}
    </>
  );
}
