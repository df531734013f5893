import { NOTIFICATION_LIMITS } from "../limits.js";
import { idField, setField } from "./fields.js";
import { object } from "./yup.js";

const ids = setField(idField().required()).max(NOTIFICATION_LIMITS.markedAtOnce).nullable();

export const markReadSchema = object({ ids, replyIds: ids });
