export const REPORT_TARGETS = ["ad", "service", "profile", "topic", "reply"];

const OTHER = "Diğer";

/** The reasons that the report form offers. A report carries the text itself. */
export const REPORT_REASONS = [
  "Dolandırıcılık veya kapora isteme",
  "Uygulama adına ücret isteme",
  "Satışı yasak ürün (zirai ilaç gibi)",
  "Yanlış kategori",
  "Hakaret veya taciz",
  "İstenmeyen reklam veya tekrar",
  OTHER,
];

/** What an owner is told when the moderator gives no reason. Never a reporter's own words. */
export function defaultHidingReason(reportedReasons) {
  const offered = reportedReasons.find((reason) => reason !== OTHER && REPORT_REASONS.includes(reason));
  return offered ?? "Kullanım koşullarına aykırı içerik";
}
