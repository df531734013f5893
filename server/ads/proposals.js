import { fitsAd } from "@tarim-agi/rules/adOptions";
import { productOf } from "@tarim-agi/rules/catalogue/products";
import { findPack } from "@tarim-agi/rules/packs";
import { completions } from "@tarim-agi/rules/search/completions";
import { namesOtherProduct, readProduct } from "@tarim-agi/rules/search/documents";
import { fold } from "@tarim-agi/rules/text";

// What the editor asks of the catalogue, which is too large for the app to carry.

const PRODUCTS_OFFERED = 8;
const COMPLETIONS_READ = 60;

/** The product of a title, or the chosen one unless the title contradicts it, and how it is likely sold. */
export function proposeAd({ title, product: chosenId, category }) {
  const text = title ?? "";
  const readId = readProduct(text, { categoryId: category });
  const keepsChoice = productOf(chosenId) && !namesOtherProduct(text, chosenId);
  const product = productOf(keepsChoice ? chosenId : readId);
  if (!product) return { product: null, isChosen: false, unit: null, pack: null, isForRent: false };

  const packed = findPack(text);
  return {
    product,
    isChosen: product.id !== readId,
    ...(packed && product.units.includes(packed.unit) ? packed : { unit: product.units[0], pack: null }),
    isForRent: fitsAd("forRent", product) && /\bkira(lik|ya)\b/.test(fold(text)),
  };
}

/** The products whose names begin like `q`, without those that an ad with this title could not sell. */
export function searchProducts({ q, title }) {
  const named = completions(q ?? "", { limit: COMPLETIONS_READ }).map(({ productId }) => productId);
  const ids = [...new Set(named)].filter((id) => id && !namesOtherProduct(title ?? "", id));
  return { items: ids.slice(0, PRODUCTS_OFFERED).map(productOf) };
}
