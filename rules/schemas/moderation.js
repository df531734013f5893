import { categoryOf } from "../categories.js";
import { REPORT_LIMITS } from "../limits.js";
import { REPORT_REASONS, REPORT_TARGETS } from "../reports.js";
import { choiceField, idField, setField, textField } from "./fields.js";
import { productField } from "../adFields.js";
import { pageQuery } from "./query.js";
import { boolean, object, string } from "./yup.js";

const words = textField(REPORT_LIMITS.reason);
const target = { targetType: string().required().oneOf(REPORT_TARGETS), targetId: idField().required() };

/** What the reporter fills in. */
export const reportFormSchema = object({ reason: words.required("Şikâyet nedenini seçin."), note: words });

export const reportSchema = reportFormSchema.shape(target);

/** A moderator's reason, which the owner reads. */
export const sanctionSchema = object({ reason: words.required("Kullanıcıya iletilecek gerekçeyi yazın.") });

export const upholdingSchema = object({ reason: words });

export const suspensionSchema = sanctionSchema.shape({ settleReports: boolean() });

/** One decision on several reported items, each named by its report. */
export const batchSchema = upholdingSchema.shape({
  decision: string().required().oneOf(["hide", "dismiss"]),
  ids: setField(idField().required()).required().min(1).max(REPORT_LIMITS.decidedAtOnce),
});

/** What an item is filed under. What is left out stays. */
export const filingSchema = object({
  categoryId: choiceField("Listeden bir kategori seçin.", (id) => Boolean(categoryOf(id))),
  productId: productField(),
});

export const correctionSchema = filingSchema.shape(target);

export const targetParams = object(target);

export const queueQuery = pageQuery.shape({
  reason: string().oneOf(REPORT_REASONS),
  targetType: string().oneOf(REPORT_TARGETS),
  owner: idField(),
});

export const hidingSchema = sanctionSchema.shape(target);

export const logQuery = pageQuery.shape({ subject: idField() });
