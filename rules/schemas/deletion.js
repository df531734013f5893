import { boolean, object } from "./yup.js";

export const deletionRequestSchema = object({ early: boolean().default(false) });
