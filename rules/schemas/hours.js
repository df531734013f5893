import { TIMES, WEEKDAYS } from "../hours.js";
import { setField } from "./fields.js";
import { array, number, object, string } from "./yup.js";

export const MOST_PERIODS = 14;

const CHOOSE_DAY = "Her saat aralığı için en az bir gün seçin.";
const CHOOSE_TIME = "Açılış ve kapanışı tam veya buçuklu saat olarak seçin. Örnek: 08:30";

/** "8.30" is "08:30", and "24:00" is "00:00". */
const tidyTime = (typed) =>
  typed
    .trim()
    .replace(".", ":")
    .replace(/^24:00$/, "00:00")
    .padStart(5, "0");

const timeField = () =>
  string()
    .transform((value) => (typeof value === "string" ? tidyTime(value) : value))
    .required(CHOOSE_TIME)
    .oneOf(TIMES, CHOOSE_TIME);

const periodSchema = object({
  days: setField(number().required().oneOf(WEEKDAYS)).required(CHOOSE_DAY).min(1, CHOOSE_DAY),
  opens: timeField(),
  closes: timeField(),
});

/** Weekly hours, as rules/hours.js describes them. An empty list is null. */
export const hoursField = () =>
  array(periodSchema.required())
    .transform((periods) => (periods?.length === 0 ? null : periods))
    .max(MOST_PERIODS, `En çok ${MOST_PERIODS} saat aralığı ekleyebilirsiniz.`)
    .nullable();
