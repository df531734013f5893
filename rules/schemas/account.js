import { ACCOUNT_LIMITS } from "../limits.js";
import { readLogin } from "../login.js";
import { countCharacters } from "../text.js";
import { readField } from "./fields.js";
import { boolean, object, string } from "./yup.js";

const { min, max } = ACCOUNT_LIMITS.password;

const login = readField(readLogin).required("Telefon numaranızı veya e-posta adresinizi yazın.");

// Composed, so that "ş" is the same password from every keyboard; never trimmed.
const password = string()
  .transform((value) => (typeof value === "string" ? value.normalize("NFC") : value))
  .required("Şifrenizi yazın.")
  .test(
    "short-enough",
    `Şifre en çok ${max} karakter olabilir.`,
    (value) => !value || countCharacters(value) <= max,
  );

const newPassword = password.test(
  "long-enough",
  `Şifre en az ${min} karakter olmalı.`,
  (value) => !value || countCharacters(value) >= min,
);

const recoveryCode = string().trim().required("Kurtarma kodunuzu yazın.").max(60);

// Marks the account `needsRecoveryCode` until the client confirms the code that it is given.
const willConfirmCode = boolean();

const ACCEPT_TERMS = "Devam etmek için kullanım koşullarını kabul edin.";

export const signInSchema = object({ login, password });

export const signUpSchema = object({
  login,
  password: newPassword,
  acceptTerms: boolean().required(ACCEPT_TERMS).isTrue(ACCEPT_TERMS),
  willConfirmCode,
});

export const recoverySchema = object({ login, recoveryCode, password: newPassword, willConfirmCode });

export const revocationSchema = object({
  tokenHash: string()
    .required()
    .matches(/^[0-9a-f]{64}$/),
});

export const loginChangeSchema = object({ login, password });

export const passwordChangeSchema = object({ currentPassword: password, password: newPassword });

export const codeRenewalSchema = object({ password: password.notRequired(), willConfirmCode });

export const codeConfirmationSchema = object({ recoveryCode });
