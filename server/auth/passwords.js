import { hash, verify } from "@node-rs/argon2";
import pLimit from "p-limit";

import { invalid, Refusal } from "#server/platform/errors.js";

import { isCommonPassword } from "./commonPasswords.js";
import { newToken } from "./secrets.js";
import { limitGuesses } from "./throttle.js";

// Argon2 runs in Node's pool of four threads, which also reads files and resizes photos.
const hashing = pLimit(2);
// A few seconds' work, well within the app's timeout.
const MOST_WAITING = 300;

/** Runs `work` when it is its turn to hash, or refuses at once if the queue is full. */
export function inHashingQueue(work) {
  if (hashing.pendingCount < MOST_WAITING) return hashing(work);
  const message = "Şu anda çok kişi giriş yapıyor. Birkaç saniye sonra yeniden deneyin.";
  throw new Refusal(429, "too_often", message, { retryAfter: 5 });
}

/** Argon2id with the library's defaults, which are OWASP's. */
export function hashNewPassword(password) {
  if (isCommonPassword(password))
    throw invalid({ password: "Bu şifre çok yaygın, kolayca tahmin edilir. Başka bir şifre seçin." });
  return inHashingQueue(() => hash(password));
}

let decoyHash;

/** Takes as long without an account as with one, so that timing does not tell which logins exist. */
export function isPasswordOf(context, account, { login, password, address }) {
  decoyHash ??= hash(newToken());
  // Counted inside the queue: a request that a full queue refused was no guess.
  return inHashingQueue(() =>
    limitGuesses(context, { secret: account?.passwordHash ?? login, address }, async () =>
      verify(account?.passwordHash ?? (await decoyHash), password),
    ),
  );
}
