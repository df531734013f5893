import { displayNameProblem, posingProblem } from "../displayName.js";
import { PROFILE_LIMITS } from "../limits.js";
import { NOTIFICATION_KINDS } from "../notifications.js";
import { PROFILE_TYPES } from "../permissions.js";
import { readPhone } from "../phone.js";
import { readWebsite } from "../website.js";
import {
  categoryField,
  changesOf,
  lineField,
  placeFields,
  readField,
  setField,
  textField,
  uploadField,
} from "./fields.js";
import { hoursField } from "./hours.js";
import { boolean, number, object, string } from "./yup.js";

const CHOOSE_INTEREST = "En az bir ilgi alanı seçin.";
const OUTSIDE_COUNTRY = "Bu konum Türkiye sınırları dışında.";

const honest = (problemOf) => ({
  name: "honest",
  test(text, { createError }) {
    const message = text && problemOf(text);
    return !message || createError({ message });
  },
});

/** A whole profile, as Profile Setup asks for it. */
export const profileSchema = object({
  type: string().required("Profil türünüzü seçin.").oneOf(PROFILE_TYPES, "Profil türünüzü seçin."),
  displayName: lineField(PROFILE_LIMITS.displayName)
    .required("Adınızı veya işletmenizin adını yazın.")
    .test(honest(displayNameProblem)),
  photoUrl: uploadField().nullable(),
  ...placeFields,
  interests: setField(categoryField("forum").required()).required(CHOOSE_INTEREST).min(1, CHOOSE_INTEREST),
  description: textField(PROFILE_LIMITS.description),
  profession: lineField(PROFILE_LIMITS.profession).test(honest(posingProblem)),
  website: readField(readWebsite),
  phone: readField(readPhone),
  hours: hoursField(),
  onCall: boolean(),
});

/** What `PUT /me` takes: any part of the profile, and the account's preferences. */
export const profileChangesSchema = changesOf(profileSchema).shape({
  declinesPhone: boolean().meta({ description: "Stops the reminders to add a phone number" }),
  showExactLocation: boolean(),
  lat: number().min(35.5, OUTSIDE_COUNTRY).max(42.5, OUTSIDE_COUNTRY).nullable(),
  lng: number().min(25.5, OUTSIDE_COUNTRY).max(45, OUTSIDE_COUNTRY).nullable(),
  theme: string().oneOf(["system", "light", "dark"]),
  mutedPushes: setField(string().required().oneOf(NOTIFICATION_KINDS)),
  pushToken: lineField({ max: 200 }),
});
