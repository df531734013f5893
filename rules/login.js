import { ACCOUNT_LIMITS } from "./limits.js";
import { isMobile, readPhone } from "./phone.js";
import { accept, reject } from "./reading.js";
import { plainLine } from "./text.js";

const EMAIL = /^[a-z0-9!#$%&'*+/=?^_`{|}~.-]+@(?:[\p{L}\d-]+\.)+\p{L}{2,}$/u;

function readEmail(typed) {
  // A Turkish keyboard capitalises a leading "i" as "İ"; no address holds that letter.
  const email = typed.replaceAll("İ", "i").toLowerCase();
  if (email.length <= ACCOUNT_LIMITS.emailLength && EMAIL.test(email)) return accept(email);
  return /[çğıöşü].*@/.test(email)
    ? reject("E-posta adresinde Türkçe harf (ç, ğ, ı, ö, ş, ü) olamaz.")
    : reject("E-posta adresi eksik veya hatalı. Örnek: ad@ornek.com");
}

/** Reads an e-mail address or a Turkish mobile number in the one form that names an account. */
export function readLogin(input) {
  const typed = plainLine(input);
  if (typed.includes("@")) return readEmail(typed.replace(/^mailto:/i, ""));

  const phone = readPhone(typed);
  if (phone.problem && /\p{L}/u.test(typed))
    return reject("Cep telefonu numaranızı veya e-posta adresinizi yazın.");
  if (phone.value && !isMobile(phone.value)) return reject("Giriş için cep telefonu numarası gerekir (05…).");
  return phone;
}
