import { REPORT_LIMITS } from "../limits.js";
import { REPORT_TARGETS } from "../reports.js";
import { idField, textField } from "./fields.js";
import { pageQuery } from "./query.js";
import { object, string } from "./yup.js";

const words = textField(REPORT_LIMITS.reason);
const target = { targetType: string().required().oneOf(REPORT_TARGETS), targetId: idField().required() };

/** What the reporter fills in. */
export const reportFormSchema = object({ reason: words.required("Şikâyet nedenini seçin."), note: words });

export const reportSchema = reportFormSchema.shape(target);

/** A moderator's reason, which the owner reads. */
export const sanctionSchema = object({ reason: words.required("Kullanıcıya iletilecek gerekçeyi yazın.") });

export const upholdingSchema = object({ reason: words });

export const hidingSchema = sanctionSchema.shape(target);

export const logQuery = pageQuery.shape({ subject: idField() });
