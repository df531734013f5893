export const REPORT_TARGETS = ["ad", "service", "profile", "topic", "reply"];

export const OTHER_REASON = "Diğer";
export const WRONG_CATEGORY = "Yanlış kategori";

/** The reasons that the report form offers. A report carries the text itself. */
export const REPORT_REASONS = [
  "Dolandırıcılık veya kapora isteme",
  "Uygulama adına ücret isteme",
  "Satışı yasak ürün (zirai ilaç gibi)",
  WRONG_CATEGORY,
  "Hakaret veya taciz",
  "İstenmeyen reklam veya tekrar",
  OTHER_REASON,
];

/** The reasons that say what is wrong. Any other text counts as `OTHER_REASON`. */
export const NAMED_REASONS = REPORT_REASONS.filter((reason) => reason !== OTHER_REASON);

/** What an owner is told when the moderator gives no reason. Never a reporter's own words. */
export function defaultHidingReason(reportedReasons) {
  const offered = reportedReasons.find((reason) => NAMED_REASONS.includes(reason));
  return offered ?? "Kullanım koşullarına aykırı içerik";
}
