import { SPREADSHEET_LIMITS } from "./limits.js";

export const XLSX_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

export const FILE_TOO_LARGE = `Dosya en çok ${SPREADSHEET_LIMITS.bytes / 1024 ** 2} MB olabilir.`;

const OUTDATED = "Bu bilgi, dosya indirildikten sonra değişmiş. Hangisinin kalacağını seçin.";

/**
 * A planned row once `choice` has settled its conflicts: "keep" the saved values or "overwrite" them.
 * Without a choice it is an error, so that an old file never undoes a later change by itself.
 */
export function withChoice(row, choice) {
  const { ad, saved, conflicts } = row;
  if (!conflicts) return row;
  if (choice === "overwrite") return { ...row, action: "update", fields: {} };
  if (choice !== "keep")
    return { ...row, action: "error", fields: Object.fromEntries(conflicts.map((name) => [name, OUTDATED])) };

  const kept = Object.entries(saved).filter(([name]) => conflicts.includes(name));
  const replaced = Object.entries(saved).filter(([name]) => !conflicts.includes(name));
  return {
    ...row,
    action: replaced.length > 0 ? "update" : "unchanged",
    ad: { ...ad, ...Object.fromEntries(kept) },
    saved: Object.fromEntries(replaced),
    fields: {},
  };
}
