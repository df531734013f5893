import { conflictingFields } from "@tarim-agi/rules/changes";
import { check } from "@tarim-agi/rules/schemas/check";

/** A request that the server declines, with a Turkish message for the user. */
export class Refusal extends Error {
  constructor(statusCode, code, message, { fields, current, retryAfter } = {}) {
    super(message);
    Object.assign(this, { statusCode, code, fields, current, retryAfter });
  }
}

export const notSignedIn = (message = "Bu işlem için giriş yapmanız gerekiyor.", code = "not_signed_in") =>
  new Refusal(401, code, message);

export const forbidden = (code, message) => new Refusal(403, code, message);

export const suspended = () =>
  forbidden("suspended", "Hesabınız askıya alındığı için bu işlemi yapamazsınız.");

export const notFound = (message = "Aradığınız kayıt bulunamadı.") => new Refusal(404, "not_found", message);

export const tooLarge = (message) => new Refusal(413, "too_large", message);

export const breaksRule = (code, message) => new Refusal(422, code, message);

export const invalid = (fields) => new Refusal(422, "invalid", Object.values(fields)[0], { fields });

export function tooOften(waitMs, message = "Çok sık denediniz.") {
  const minutes = Math.ceil(waitMs / 60_000);
  const wait = minutes > 90 ? `${Math.ceil(minutes / 60)} saat` : `${minutes} dakika`;
  return new Refusal(429, "too_often", `${message} ${wait} sonra yeniden deneyin.`, {
    retryAfter: Math.ceil(waitMs / 1000),
  });
}

const comeBackLater = (code, cause) =>
  new Refusal(503, code, `${cause} Biraz sonra yeniden deneyin.`, { retryAfter: 5 });

export const unavailable = () => comeBackLater("unavailable", "Veritabanına şu anda ulaşılamıyor.");

export const storageUnavailable = () =>
  comeBackLater("storage_unavailable", "Fotoğraflar şu anda kaydedilemiyor ve açılamıyor.");

export const fileMissing = () => comeBackLater("file_missing", "Bu dosyaya şu anda ulaşılamıyor.");

// One serves all: in a flood, making each its own stack would cost more than the rest of a refusal.
const OVERLOADED = comeBackLater("overloaded", "Sunucu şu anda çok yoğun.");
export const overloaded = () => OVERLOADED;

/** The cleaned input, or a refusal with a message per field. */
export function validated(schema, input) {
  const { value, fields } = check(schema, input);
  if (fields) throw invalid(fields);
  return value;
}

/** Refuses an edit that would overwrite what changed since its `base`, and gives those fields' values. */
export function requireNoConflict(record, changes, base) {
  const names = conflictingFields(record, changes, base);
  if (names.length === 0) return;
  throw new Refusal(409, "changed_elsewhere", "Bu bilgi başka bir yerde değiştirildiği için kaydedilmedi.", {
    current: Object.fromEntries(names.map((name) => [name, record[name] ?? null])),
  });
}

/** A problem that the host can fix. A command prints it as one line, without a stack. */
export class HostError extends Error {}
