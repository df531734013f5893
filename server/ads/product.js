import { productOf } from "@tarim-agi/rules/catalogue/products";
import { namesOtherProduct, readProduct } from "@tarim-agi/rules/search/documents";

import { isAmong } from "#server/platform/database/dialects.js";
import { invalid } from "#server/platform/errors.js";

// An ad's product is read from its title, unless its seller or a moderator chose one.

const fromTitle = ({ title, categoryId }) => ({
  productId: readProduct(title, { categoryId }),
  isProductChosen: 0,
});

export function requireKnownProduct(field, productId) {
  if (productId && !productOf(productId)) throw invalid({ [field]: "Listeden bir ürün seçin." });
}

/** The product's columns for an ad's content. In an edit, `before` is its row and `sent` the request's choice. */
export function productColumns(content, sent, before = {}) {
  const { title, productId } = content;
  // A program that sends a whole ad back has not chosen the product that was read for it.
  if (!productId || (productId === before.productId && !before.isProductChosen)) return fromTitle(content);

  requireKnownProduct("productId", productId);
  // A moderator's choice may contradict the title, and stands until one of the two changes.
  const isUnchanged = productId === before.productId && title === before.title;
  if (isUnchanged || !namesOtherProduct(title, productId)) return { productId, isProductChosen: 1 };
  if (!sent) return fromTitle(content);
  throw invalid({ productId: "Başlıkta başka bir ürün yazıyor. Başlığı veya seçtiğiniz ürünü değiştirin." });
}

/** The columns for a moderator's correction of an ad's row. */
export function refiledColumns(ad, { categoryId, productId }) {
  requireKnownProduct("productId", productId);
  if (productId) return { categoryId, productId, isProductChosen: 1 };
  return { categoryId, ...(!ad.isProductChosen && fromTitle({ ...ad, categoryId })) };
}

/** Reads the products of these rows again, with today's catalogue, and returns the rows as they then are. */
export async function rereadProducts(db, ads) {
  const reread = ads.map((ad) =>
    ad.isProductChosen && productOf(ad.productId) ? ad : { ...ad, ...fromTitle(ad) },
  );
  const changed = reread.filter((ad, index) => ad.productId !== ads[index].productId);

  for (const productId of new Set(changed.map((ad) => ad.productId))) {
    const keys = changed.filter((ad) => ad.productId === productId).map((ad) => ad.publishedAt);
    await db
      .updateTable("ads")
      .set({ productId, isProductChosen: 0 })
      .where(isAmong(db, "publishedAt", keys))
      .execute();
  }
  return reread;
}
