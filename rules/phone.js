import { accept, reject } from "./reading.js";
import { fold, plainLine } from "./text.js";

// What comes along when a number is copied from a link or a business card.
const LABEL = /^(?:(?:tel|telefon|cep|gsm) ?[.:]*|(?:https:\/\/)?wa\.me\/)(?![a-z])/;
const NATIONAL_NUMBER = /^(?:\+90|0090|90)?0?([1-9]\d{9})$/;
// Landlines, mobiles, free numbers and the 850 range that businesses use.
const ORDINARY_RATE = /^(?:[2-5]|800|850)/;

/** Reads a Turkish number in any usual spelling as +90 and ten digits. */
export function readPhone(typed) {
  const compact = fold(plainLine(typed))
    .replace(LABEL, "")
    .replace(/[\s()./−\p{Pd}]/gu, "");
  if (/^(?:\+|00)(?!90)\d/.test(compact)) return reject("Yalnızca Türkiye numaraları (+90) kullanılabilir.");

  const digits = NATIONAL_NUMBER.exec(compact)?.[1];
  if (!digits) return reject("Numarayı alan koduyla, 10 hane olarak yazın. Örnek: 0532 123 45 67");
  if (/^[89]/.test(digits) && !ORDINARY_RATE.test(digits))
    return reject("Özel ücretli numaralar kullanılamaz.");
  if (!ORDINARY_RATE.test(digits)) return reject("Böyle bir alan kodu yok. Örnek: 0532 123 45 67");
  return accept(`+90${digits}`);
}

export const isMobile = (phone) => phone.startsWith("+905");

/** "+905321234567" as "0532 123 45 67". */
export const formatPhone = (phone) => phone.replace(/^\+90(\d{3})(\d{3})(\d\d)(\d\d)$/, "0$1 $2 $3 $4");

export function whatsAppLink(phone, message) {
  const chat = `https://wa.me/${phone.slice(1)}`;
  return message ? `${chat}?text=${encodeURIComponent(message)}` : chat;
}
