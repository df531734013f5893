import { pageQuery } from "./query.js";
import { boolean, object } from "./yup.js";

export const deletionRequestSchema = object({ early: boolean().default(false) });

export const deletionQueueQuery = pageQuery.shape({ early: boolean() });
