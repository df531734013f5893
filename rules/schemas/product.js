import { productField } from "../adFields.js";
import { AD_LIMITS } from "../limits.js";
import { categoryField, lineField } from "./fields.js";
import { searchField } from "./query.js";
import { object } from "./yup.js";

const titleField = () => lineField({ max: AD_LIMITS.title.max });

export const productSearchQuery = object({ q: searchField(), title: titleField() });

export const proposalQuery = object({
  title: titleField(),
  product: productField(),
  category: categoryField("product"),
});
