import { View } from "react-native";

import Panel from "#/components/ui/Panel";
import { HStack, VStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import { MODERATION, nameOf } from "#/text/moderation";
import { themedStyles } from "#/theme/ThemeProvider";

import DecisionButton from "./DecisionButton";
import ItemCopy from "./ItemCopy";
import ItemHeading from "./ItemHeading";
import Party from "./Party";
import { HistoryButton, SuspensionButton } from "./PartyButtons";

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

/** An item with all its open reports, and the decisions on it and on its owner. */
export default function ReportedItemCard({ item }) {
  const styles = useStyles();
  const { owner, content, currentContent, reports, reportCount } = item;

  return (
    <Panel role="article">
      <ItemHeading item={item} />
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
        <DecisionButton decision="dismiss" subject={item} style={styles.decision} />
        <DecisionButton decision="uphold" subject={item} style={styles.decision} />
      </HStack>
      <View style={styles.owner}>
        <View style={styles.person}>
          <Party party={owner} />
        </View>
        <HStack wraps style={styles.ownerActions}>
          <HistoryButton party={owner} />
          <SuspensionButton party={owner} kind="plain" icon="pause-circle-outline" />
        </HStack>
      </View>
    </Panel>
  );
}

const useStyles = themedStyles((colors) => ({
  report: { paddingLeft: 10, borderLeftWidth: 3, borderColor: colors.line },
  decision: { flexGrow: 1, flexBasis: 126 },
  owner: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  ownerActions: { maxWidth: "100%", columnGap: 16, rowGap: 0 },
  person: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
}));
