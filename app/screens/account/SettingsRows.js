import { useState } from "react";

import CrashReportsRow from "#/components/account/CrashReportsRow";
import ActionRow, { RowGroup } from "#/components/ui/ActionRow";
import MenuSheet from "#/components/ui/MenuSheet";
import { chooseTheme } from "#/hooks/useColorSchemeChoice";
import { useSignOut } from "#/hooks/useSignOut";
import { usePreferences } from "#/stores/preferences";
import { ACCOUNT } from "#/text/account";
import { COMMON } from "#/text/common";
import { INBOX_TITLES } from "#/text/inboxTitles";
import { TRUST_TITLES } from "#/text/trustTitles";

const THEME_ICONS = { system: "phone-portrait-outline", light: "sunny-outline", dark: "moon-outline" };
const THEMES = Object.entries(THEME_ICONS).map(([value, icon]) => ({
  value,
  icon,
  label: ACCOUNT.theme[value],
}));

const TEXT_SCALES = { normal: 1, large: 1.25, largest: 1.5 };
const TEXT_SIZES = Object.entries(TEXT_SCALES).map(([name, value]) => ({
  value,
  label: ACCOUNT.textSize[name],
}));
const chooseTextScale = (textScale) => usePreferences.setState({ textScale });

/** Shows one of the device's preferences, and opens a sheet of its `choices`. */
function PreferenceRow({ name, icon, title, choices, onChoose }) {
  const chosen = usePreferences((preferences) => preferences[name]);
  const [isOpen, setIsOpen] = useState(false);
  const rows = choices.map(({ value, ...row }) => ({
    ...row,
    isSelected: value === chosen,
    onPress: () => onChoose(value),
  }));

  return (
    <>
      <ActionRow
        icon={icon}
        label={title}
        value={rows.find((row) => row.isSelected)?.label}
        opens
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MenuSheet title={title} rows={rows} onClose={() => setIsOpen(false)} />}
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
        <PreferenceRow
          name="textScale"
          icon="text-outline"
          title={ACCOUNT.textSize.title}
          choices={TEXT_SIZES}
          onChoose={chooseTextScale}
        />
        <PreferenceRow
          name="theme"
          icon="moon-outline"
          title={ACCOUNT.theme.title}
          choices={THEMES}
          onChoose={chooseTheme}
        />
        {profile && <ActionRow icon="key-outline" label={ACCOUNT.security.title} to={["Security"]} />}
        <ActionRow icon="lock-closed-outline" label={TRUST_TITLES.privacy} to={["Privacy"]} />
        <CrashReportsRow />
      </RowGroup>
      <RowGroup>
        <ActionRow icon="help-circle-outline" label={COMMON.help} to={["Help"]} />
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
