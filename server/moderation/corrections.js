import { productOf } from "@tarim-agi/rules/catalogue/products";
import { categoryOf } from "@tarim-agi/rules/categories";
import { REPORT_LIMITS } from "@tarim-agi/rules/limits";
import { WRONG_CATEGORY } from "@tarim-agi/rules/reports";

import { breaksRule, invalid } from "#server/platform/errors.js";
import { KINDS } from "#server/platform/kinds.js";

import { decide, restore } from "./decisions.js";
import { tellOwner } from "./notices.js";
import { settleReports, targetNotFound } from "./reporting.js";
import { countFirstReports } from "./reportQueries.js";
import { findTarget } from "./targets.js";

const FIELDS = {
  categoryId: { label: "Kategori", find: categoryOf },
  productId: { label: "Ürün", find: productOf },
};

/** A line such as "Kategori: Meyve → Sebze" for each change, from which it can also be undone. */
const describeChanges = (before, after) =>
  Object.entries(FIELDS)
    .filter(([name]) => before[name] !== after[name])
    .map(([name, { label, find }]) => {
      const [from, to] = [before, after].map((content) => find(content[name])?.name ?? "yok");
      return `${label}: ${from} → ${to}`;
    })
    .join("\n");

async function requireTarget(context, item) {
  const target = await findTarget(context, item);
  if (!target) throw targetNotFound();
  return target;
}

/** Moves an item to another category or product, which settles the reports that it was in the wrong one. */
export async function correctItem(context, moderator, { targetType, targetId, categoryId, productId }) {
  const { refile } = KINDS[targetType];
  if (!refile) throw invalid({ targetType: "Bu içeriğin kategorisi yok." });
  const { ownerId } = await requireTarget(context, { targetType, targetId });
  const item = { targetType, targetId, ownerId };

  return decide(context, moderator, item, "correct", async (context) => {
    const { content: before } = await requireTarget(context, item);
    if (categoryId && categoryOf(categoryId).kind !== categoryOf(before.categoryId).kind)
      throw invalid({ categoryId: "Listeden bir kategori seçin." });
    await refile(context, targetId, { categoryId: categoryId ?? before.categoryId, productId });
    const detail = describeChanges(before, (await findTarget(context, item)).content);
    if (!detail) throw breaksRule("unchanged", "İçerik zaten böyle kayıtlı. Başka bir seçim yapın.");

    await tellOwner(context, item, "corrected", { title: before.title, detail });
    await settleReports(context, item, "actioned", WRONG_CATEGORY);
    if ((await countFirstReports(context.db, item)) < REPORT_LIMITS.toHide)
      await restore(context, item, "reports");
    return detail;
  });
}
