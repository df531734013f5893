import { REPORT_LIMITS, VERIFICATION_LIMITS } from "../limits.js";
import { idField, lineField, textField, uploadField } from "./fields.js";
import { profileSchema } from "./profile.js";
import { pageField, searchField } from "./query.js";
import { object, string } from "./yup.js";

export const verificationRequestSchema = object({
  profession: profileSchema.fields.profession.required("Mesleğinizi veya unvanınızı yazın."),
  documentUrl: uploadField().required("Diplomanızın veya oda kayıt belgenizi ekleyin."),
  registryNumber: lineField(VERIFICATION_LIMITS.registryNumber),
  note: textField(VERIFICATION_LIMITS.note),
});

export const newVerificationRequestSchema = verificationRequestSchema.shape({ id: idField() });

/** The applicant's name as the moderator saw it, letter for letter. */
export const approvalSchema = object({ displayName: string() });

/** Why a request is rejected or a badge revoked. The expert reads it. */
export const verificationReasonSchema = object({
  reason: textField(REPORT_LIMITS.reason).required("Uzmana iletilecek gerekçeyi yazın."),
});

export const verifiedProfilesQuery = object({ q: searchField(), page: pageField() });
