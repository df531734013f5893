import { NOTIFICATION_LIMITS } from "../limits.js";
import { idField, setField } from "./fields.js";
import { object } from "./yup.js";

export const markReadSchema = object({
  ids: setField(idField().required()).max(NOTIFICATION_LIMITS.markedAtOnce).nullable(),
});
