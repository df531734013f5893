import { accept, reject } from "../reading.js";
import { readField } from "./fields.js";
import { boolean, object, string } from "./yup.js";

const readLines = (typed) =>
  /^\d+(,\d+)*$/.test(typed)
    ? accept(typed.split(",").map(Number))
    : reject("Satır numaralarını virgülle ayırın.");

export const importQuery = object({
  apply: boolean(),
  preview: string()
    .max(64)
    .meta({ description: "A preview's own `preview`. If the outcome would differ, the response is 409" }),
  keep: readField(readLines).meta({ description: "The lines whose conflicts the saved ad wins" }),
  overwrite: readField(readLines).meta({ description: "The lines whose conflicts the file wins" }),
});
