import { PROFILE_LIMITS } from "./limits.js";
import { accept, reject } from "./reading.js";
import { plainLine } from "./text.js";

// No "user@" before the host: it would let a link pose as another site.
const ADDRESS =
  /^(?:(?<scheme>https?):\/\/)?(?<host>(?:[\p{L}\d][\p{L}\d-]*\.)+\p{L}[\p{L}\d-]+(?::\d{1,5})?)(?<rest>[/?#][^\s<>"\\]*)?$/iu;

/** Reads an http(s) address; one typed without a scheme gets https. */
export function readWebsite(input) {
  const typed = plainLine(input);
  if (typed.length > PROFILE_LIMITS.websiteLength) {
    return reject(`Adres en çok ${PROFILE_LIMITS.websiteLength} karakter olabilir.`);
  }
  const parts = ADDRESS.exec(typed)?.groups;
  if (!parts) return reject("Bir internet sitesi adresi yazın. Örnek: ciftligim.com");

  const { scheme = "https", host, rest = "" } = parts;
  return accept(`${scheme}://${host.replaceAll("İ", "i")}`.toLowerCase() + rest);
}
