import { StackActions, useNavigation } from "@react-navigation/native";
import { GAP } from "@tarim-agi/rules/metrics";
import { canPublishAds } from "@tarim-agi/rules/permissions";
import { useState } from "react";

import PasteSheet from "#/components/spreadsheets/PasteSheet";
import Preview, { countByKind } from "#/components/spreadsheets/Preview";
import TableSources from "#/components/spreadsheets/TableSources";
import Button from "#/components/ui/Button";
import Notice from "#/components/ui/Notice";
import Screen, { Footer, ScrollBody } from "#/components/ui/Screen";
import StateMessage from "#/components/ui/StateMessage";
import SubmitButton from "#/components/ui/SubmitButton";
import Text from "#/components/ui/Text";
import TopBar from "#/components/ui/TopBar";
import { useBackAsStep } from "#/hooks/useBackAsStep";
import { useHomeButton } from "#/hooks/useNavigationActions";
import { useImport } from "#/hooks/useSpreadsheet";
import { useOwnProfile } from "#/stores/session";
import { AD_EDITOR } from "#/text/adEditor";
import { AD_TOOL_TITLES } from "#/text/adToolTitles";
import { SPREADSHEET } from "#/text/spreadsheet";

function whyNotYet({ conflict, create, update }) {
  if (conflict > 0) return SPREADSHEET.conflict.waiting(conflict);
  return create + update === 0 ? SPREADSHEET.nothingToDo : undefined;
}

/** Applies the table or, while a row is refused, takes the corrected one. */
function NextStep({ table, onPaste }) {
  const counts = countByKind(table.draft.rows);
  const retry = table.draft.isPasted
    ? { label: SPREADSHEET.pasteAgain, onPress: onPaste }
    : { label: SPREADSHEET.pickAgain, onPress: table.readFile };
  return (
    <Footer>
      {counts.error > 0 ? (
        <>
          <Text variant="small" tone="danger" isCentred role="status">
            {SPREADSHEET.mustFix(counts.error)}
          </Text>
          <Button kind="soft" isBusy={table.isReading} {...retry} />
        </>
      ) : (
        <SubmitButton
          form={{ submit: table.apply, isSaving: table.isSaving }}
          blockedBy={whyNotYet(counts)}
          label={SPREADSHEET.apply(counts)}
        />
      )}
    </Footer>
  );
}

function Done({ rows }) {
  const navigation = useNavigation();
  const goToMarket = useHomeButton("ad").onPress;
  const { title, message, ownAds } = SPREADSHEET.done;
  return (
    <StateMessage
      icon="checkmark-circle-outline"
      title={title}
      message={message(countByKind(rows))}
      action={{ label: ownAds, onPress: () => navigation.dispatch(StackActions.popTo("OwnAds")) }}
    >
      <Button kind="plain" label={AD_EDITOR.published.market} onPress={goToMarket} />
    </StateMessage>
  );
}

/** A seller's ads to a spreadsheet and back. */
export default function SpreadsheetScreen() {
  const table = useImport();
  const isFarmer = canPublishAds(useOwnProfile());
  const [pasted, setPasted] = useState("");
  const [isPasting, setIsPasting] = useState(false);
  const { draft, saved, failure } = table;
  const paste = () => setIsPasting(true);
  useBackAsStep(Boolean(draft), table.discard);

  function content() {
    const { action, ...farmersOnly } = AD_EDITOR.farmersOnly;
    if (!isFarmer)
      return (
        <StateMessage
          icon="storefront-outline"
          {...farmersOnly}
          action={{ label: action, to: ["ProfileEditor"] }}
        />
      );
    if (saved) return <Done rows={saved} />;
    if (draft) return <Preview draft={draft} choices={table.choices} onChoose={table.choose} />;
    return (
      <>
        {failure && <Notice tone="danger" message={failure} />}
        <TableSources isReading={table.isReading} onPick={table.readFile} onPaste={paste} />
      </>
    );
  }

  return (
    <Screen>
      <TopBar
        size="form"
        title={draft ? SPREADSHEET.previewTitle : AD_TOOL_TITLES.spreadsheet}
        onBack={draft && table.discard}
      />
      <ScrollBody key={draft?.preview} size="form" style={{ gap: GAP }}>
        {content()}
      </ScrollBody>
      {draft && <NextStep table={table} onPaste={paste} />}
      {isPasting && (
        <PasteSheet
          text={SPREADSHEET.paste}
          hint={SPREADSHEET.paste.hint}
          value={pasted}
          onChange={setPasted}
          onClose={() => setIsPasting(false)}
          onSubmit={() => {
            setIsPasting(false);
            table.readText(pasted);
          }}
        />
      )}
    </Screen>
  );
}
