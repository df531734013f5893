import { object, string } from "./yup.js";

export const productParams = object({ productId: string().required() });
