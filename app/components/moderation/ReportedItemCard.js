import Button from "#/components/ui/Button";
import Panel from "#/components/ui/Panel";
import { HStack, VStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import { MODERATION, nameOf } from "#/text/moderation";
import { themedStyles } from "#/theme/ThemeProvider";

import CorrectionButton from "./CorrectionButton";
import DecisionButton from "./DecisionButton";
import ItemCopy from "./ItemCopy";
import ItemHeading from "./ItemHeading";
import Party from "./Party";
import PartyButtons from "./PartyButtons";

const WORDS = MODERATION.reports;

function Report({ report: { reason, note, reporter, createdAt, content } }) {
  return (
    <VStack gap={2} style={useStyles().report}>
      {reason && (
        <Text variant="small" weight="semibold">
          {reason}
        </Text>
      )}
      {note && <Text variant="small">{`“${note}”`}</Text>}
      <Text variant="caption" tone="muted">
        {WORDS.by(nameOf(reporter), createdAt)}
      </Text>
      {content && <ItemCopy content={content} caption={WORDS.asSeen} />}
    </VStack>
  );
}

/** An item with all its open reports, and the decisions on it and on its owner. `checkbox` selects it. */
export default function ReportedItemCard({ item, checkbox, shortcuts = {}, onShowOwner }) {
  const styles = useStyles();
  const { owner, content, currentContent, reports, reportCount } = item;

  return (
    <Panel role="article">
      <ItemHeading item={item} start={checkbox} />
      <ItemCopy content={content} caption={WORDS.asReported} />
      {currentContent && <ItemCopy content={currentContent} caption={WORDS.asItIs} />}
      <Text weight="bold" tone="danger">
        {WORDS.count(reportCount)}
      </Text>
      {reports.map((report) => (
        <Report key={report.id} report={report} />
      ))}
      {reportCount > reports.length && (
        <Text variant="small" tone="muted">
          {WORDS.more(reportCount - reports.length)}
        </Text>
      )}
      <HStack wraps>
        <DecisionButton
          decision="dismiss"
          subject={item}
          shortcut={shortcuts.dismiss}
          style={styles.decision}
        />
        <CorrectionButton item={item} shortcut={shortcuts.correct} style={styles.decision} />
        <DecisionButton decision="uphold" subject={item} shortcut={shortcuts.hide} style={styles.decision} />
      </HStack>
      <VStack gap={4} style={styles.owner}>
        <Party party={owner} />
        <PartyButtons party={owner} shortcut={shortcuts.suspend}>
          {onShowOwner && owner.waitingCount > 1 && (
            <Button
              isSmall
              kind="plain"
              icon="flag-outline"
              label={WORDS.ofOwner(owner.waitingCount)}
              onPress={() => onShowOwner(owner)}
            />
          )}
        </PartyButtons>
      </VStack>
    </Panel>
  );
}

const useStyles = themedStyles((colors) => ({
  report: { paddingLeft: 10, borderLeftWidth: 3, borderColor: colors.line },
  decision: { flexGrow: 1 },
  owner: { paddingTop: 12, borderTopWidth: 1, borderColor: colors.line },
}));
