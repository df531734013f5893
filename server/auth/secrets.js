import { hash as digest, randomBytes, randomInt } from "node:crypto";

import { fold } from "@tarim-agi/rules/text";

export const newToken = () => randomBytes(32).toString("base64url");

// Tokens and recovery codes are random and long, so a fast hash is enough for them.
export const hashToken = (token) => digest("sha256", token, "base64url");

// Crockford's base 32: nothing in it is mistaken for something else when copied by hand.
const CODE_LETTERS = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";

/** Twenty letters, or 100 bits, in groups of four. */
export function newRecoveryCode() {
  const letters = Array.from({ length: 20 }, () => CODE_LETTERS[randomInt(CODE_LETTERS.length)]);
  return letters.join("").match(/.{4}/g).join("-");
}

export function hashRecoveryCode(typed) {
  return hashToken(
    fold(typed)
      .replace(/[^a-z0-9]/g, "")
      .replaceAll("o", "0")
      .replace(/[il]/g, "1"),
  );
}
