import { SPREADSHEET_LIMITS } from "@tarim-agi/rules/limits";
import { FILE_TOO_LARGE, withChoice, XLSX_TYPE } from "@tarim-agi/rules/spreadsheets";
import { useEffect, useState } from "react";

import { refetch } from "#/api/cache";
import { KEYS } from "#/api/keys";
import { spreadsheetsApi } from "#/api/spreadsheets";
import { pickFile } from "#/device/filePicker";
import { feelError, feelSuccess } from "#/device/haptics";
import { lastingMessage } from "#/text/common";
import { SPREADSHEET } from "#/text/spreadsheet";

import { useAction } from "./useAction";

// Android's file managers disagree on a CSV file's type, and chat apps may give a file none.
const TABLES = {
  mimeTypes: [XLSX_TYPE, "text/*", "application/csv", "application/vnd.ms-excel", "application/octet-stream"],
  extensions: [".xlsx", ".csv", ".tsv", ".txt"],
  maxBytes: SPREADSHEET_LIMITS.bytes,
};

const OUTDATED_PREVIEW = ["changed_elsewhere", "invalid_rows"];

async function pickTable() {
  const file = await pickFile(TABLES).catch((cause) => {
    throw new Error(SPREADSHEET.cannotOpen, { cause });
  });
  if (file?.isTooLarge) throw new Error(FILE_TOO_LARGE);
  return file;
}

export const useAdsDownload = () => useAction(() => spreadsheetsApi.download(SPREADSHEET.download.fileName));

/**
 * Takes a table from its preview to the market. `draft` is the table under review, the server's preview
 * with its `name`; `choices` maps the line of each conflict that is settled to "keep" or "overwrite";
 * `failure` says why a table could not be read; and `saved` holds the rows once they are applied.
 */
export function useImport() {
  const [{ source, plan, choices = {}, failure, saved }, setState] = useState({});
  const [isReading, setIsReading] = useState(false);
  useEffect(() => source?.release, [source]);

  async function read(getSource) {
    let source;
    setIsReading(true);
    try {
      source = await getSource();
      if (source) setState({ source, plan: await spreadsheetsApi.preview(source.part) });
    } catch (error) {
      feelError();
      setState({ source, failure: lastingMessage(error) });
    }
    setIsReading(false);
  }

  const linesWith = (choice) =>
    Object.keys(choices)
      .filter((line) => choices[line] === choice)
      .map(Number);
  const options = { preview: plan?.preview, keep: linesWith("keep"), overwrite: linesWith("overwrite") };
  const rows = plan?.rows.map((row) => ({ ...withChoice(row, choices[row.line]), asRead: row }));

  const apply = useAction(() => spreadsheetsApi.apply(source.part, options), {
    // After a lost response the server reports no change, so the outcome is told from the preview.
    onSuccess() {
      feelSuccess();
      setState({ saved: rows });
    },
    onError: ({ code }) => OUTDATED_PREVIEW.includes(code) && read(() => source),
    onSettled: () => void refetch(KEYS.ads.all),
  });

  return {
    draft: plan && { ...plan, rows, name: source.name, isPasted: typeof source.part === "string" },
    choices,
    failure,
    saved,
    isReading,
    isSaving: apply.isPending,
    readFile: () => read(pickTable),
    readText: (text) => read(() => ({ name: SPREADSHEET.paste.name, part: text })),
    choose: (lines, choice) =>
      setState((state) => ({
        ...state,
        choices: { ...state.choices, ...Object.fromEntries(lines.map((line) => [line, choice])) },
      })),
    apply: () => apply.mutate(),
    discard: () => setState({}),
  };
}
