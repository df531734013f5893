import { ActivityIndicator, View } from "react-native";

import DashedWell from "#/components/photos/DashedWell";
import ActionRow, { RowGroup } from "#/components/ui/ActionRow";
import Icon from "#/components/ui/Icon";
import Panel from "#/components/ui/Panel";
import Text from "#/components/ui/Text";
import { useAdsDownload } from "#/hooks/useSpreadsheet";
import { COMMON } from "#/text/common";
import { SPREADSHEET } from "#/text/spreadsheet";
import { themedStyles, useColors } from "#/theme/ThemeProvider";

const { pick, paste, download, guide } = SPREADSHEET;

const COLUMN_SHARES = [4, 3, 5];

function Example() {
  const styles = useStyles();
  return (
    <View role="table" aria-label={guide.title} style={styles.table}>
      {guide.example.map((cells, line) => (
        <View key={cells[0]} role="row" style={[styles.row, line === 0 ? styles.header : styles.ruled]}>
          {cells.map((cell, column) => (
            <Text
              key={cell}
              role={line === 0 ? "columnheader" : "cell"}
              variant="caption"
              weight={line === 0 ? "semibold" : undefined}
              style={[styles.cell, { flex: COLUMN_SHARES[column] }]}
            >
              {cell}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

/** The ways to bring a table in and to get one out, and what a table needs. */
export default function TableSources({ isReading, onPick, onPaste }) {
  const styles = useStyles();
  const downloading = useAdsDownload();
  const spinner = (
    <ActivityIndicator color={useColors().primary} aria-label={COMMON.loading} style={styles.spinner} />
  );
  return (
    <>
      <DashedWell aria-label={pick.label} disabled={isReading} onPress={onPick} style={styles.well}>
        {isReading ? spinner : <Icon name="cloud-upload-outline" size={36} tone="primary" />}
        <Text variant="heading" tone="primary">
          {pick.label}
        </Text>
        <Text variant="small" tone="muted" isCentred>{`${pick.about}\n${pick.promise}`}</Text>
      </DashedWell>
      <RowGroup>
        <ActionRow
          icon="clipboard-outline"
          label={paste.label}
          about={paste.about}
          opens
          disabled={isReading}
          onPress={onPaste}
        />
        <ActionRow
          icon="download-outline"
          label={download.label}
          about={download.about}
          opens
          disabled={downloading.isPending}
          end={downloading.isPending ? spinner : undefined}
          onPress={() => downloading.mutate()}
        />
      </RowGroup>
      <Panel>
        <Text weight="semibold" heading={2}>
          {guide.title}
        </Text>
        <Example />
        <Text variant="small" tone="muted">
          {guide.more}
        </Text>
      </Panel>
    </>
  );
}

const useStyles = themedStyles((colors, { isCramped }) => ({
  well: { gap: 4, paddingHorizontal: 16, paddingVertical: 24 },
  spinner: { height: 36 },
  table: { borderWidth: 1, borderColor: colors.line, borderRadius: 10, overflow: "hidden" },
  row: { flexDirection: "row" },
  header: { backgroundColor: colors.well },
  ruled: { borderTopWidth: 1, borderColor: colors.line },
  cell: { minWidth: 0, paddingVertical: 8, paddingHorizontal: isCramped ? 2 : 8 },
}));
