import { GROUPS, productOf, PRODUCTS } from "@tarim-agi/rules/catalogue/products";
import { categoriesOfKind } from "@tarim-agi/rules/categories";
import { KILOGRAMS_IN } from "@tarim-agi/rules/units";

// Vegetables count, although lettuce goes by the piece. Dairy, where milk goes by the litre, does not.
const MOST = 0.75;

const isWeighed = ({ units: [usual] }) => usual in KILOGRAMS_IN;

function isMostlyWeighed(belongs) {
  const products = PRODUCTS.filter(belongs);
  return products.filter(isWeighed).length > MOST * products.length;
}

const WEIGHED_GROUPS = GROUPS.filter(({ id }) => isMostlyWeighed(({ groups }) => groups.includes(id))).map(
  ({ name }) => name,
);

const WEIGHED_CATEGORIES = categoriesOfKind("product")
  .map(({ id }) => id)
  .filter((id) => isMostlyWeighed(({ categoryId }) => categoryId === id));

const BY_TYPE = {
  product: ({ productId }) => isWeighed(productOf(productId)),
  group: ({ label }) => WEIGHED_GROUPS.includes(label),
  category: ({ categoryId }) => WEIGHED_CATEGORIES.includes(categoryId),
};

/** Whether the goods that a list asks for, by its filters or its `understood` words, are usually sold by weight. */
export function isSoldByWeight({ product, category }, understood) {
  if (product) return BY_TYPE.product({ productId: product });
  const goods = understood.filter(({ type }) => type in BY_TYPE);
  if (goods.length === 0) return BY_TYPE.category({ categoryId: category });
  return goods.every((part) => BY_TYPE[part.type](part));
}
