import { useState } from "react";

import Button from "#/components/ui/Button";
import Figures from "#/components/ui/Figures";
import Notice from "#/components/ui/Notice";
import { VStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import { SPREADSHEET } from "#/text/spreadsheet";

import PreviewRow, { kindOf } from "./PreviewRow";

const KINDS = Object.keys(SPREADSHEET.kinds);

// What needs the seller's attention comes first.
const ORDER = ["error", "conflict", "doubt", "update", "create", "unchanged"];
const groupOf = (row) => (row.doubt && row.action !== "error" ? "doubt" : kindOf(row));

const SHOWN_AT_FIRST = 60;

export const countByKind = (rows) =>
  Object.fromEntries(KINDS.map((kind) => [kind, rows.filter((row) => kindOf(row) === kind).length]));

/** A table as the server read it: its counts, then row by row. A choice does not move its row. */
export default function Preview({ draft: { name, rows, ignoredColumns }, choices, onChoose }) {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const counts = countByKind(rows);
  const sorted = ORDER.flatMap((group) => rows.filter(({ asRead }) => groupOf(asRead) === group));
  const disputed = rows.filter(({ conflicts }) => conflicts).map(({ line }) => line);
  const chooseAll = Object.entries(SPREADSHEET.conflict.all).map(([choice, label]) => ({
    label,
    onPress: () => onChoose(disputed, choice),
  }));

  return (
    <>
      <Text variant="small" tone="muted">
        {name}
      </Text>
      <Figures
        figures={["create", "update", "unchanged", "error"].map((kind) => ({
          label: SPREADSHEET.kinds[kind],
          value: counts[kind],
        }))}
      />
      {ignoredColumns.length > 0 && <Notice tone="muted" message={SPREADSHEET.ignored(ignoredColumns)} />}
      {disputed.length > 1 && (
        <Notice tone="warning" message={SPREADSHEET.conflict.many(disputed.length)} actions={chooseAll} />
      )}
      <VStack gap={8} role="list">
        {sorted.slice(0, shown).map((row) => (
          <PreviewRow
            key={row.line}
            row={row}
            choice={choices[row.line]}
            onChoose={(choice) => onChoose([row.line], choice)}
          />
        ))}
      </VStack>
      {rows.length > shown && (
        <Button
          kind="neutral"
          label={SPREADSHEET.showRest(rows.length - shown)}
          onPress={() => setShown(Infinity)}
        />
      )}
    </>
  );
}
