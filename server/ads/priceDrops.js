import { isListed } from "@tarim-agi/rules/adLife";
import { priceWithUnit } from "@tarim-agi/rules/adWording";
import { NOTIFICATION_LIMITS } from "@tarim-agi/rules/limits";
import { formatLira, toLira } from "@tarim-agi/rules/money";
import { DAY } from "@tarim-agi/rules/time";

import { notify } from "#server/notifications/notify.js";

import { findFavourerIds } from "./favouriteQueries.js";
import { toAdColumns } from "./records.js";

const { priceDropPercent, priceDropDays } = NOTIFICATION_LIMITS;

/**
 * Tells those who favour the ad in `row` if its new `content` is cheap enough, and returns the columns
 * to save with it. A drop is measured from the highest price since the last one, so small cuts add up.
 */
export async function notePriceDrop(context, row, content) {
  const now = context.now();
  const { priceKurus, unit, pack } = toAdColumns(content);
  const peakKurus = Math.max(row.peakKurus ?? 0, row.priceKurus);
  if (unit !== row.unit || pack !== row.pack) return { peakKurus: null };
  if (priceKurus * 100 > peakKurus * (100 - priceDropPercent)) return { peakKurus };

  const isDue = isListed(row, now) && now - (row.dropToldAt ?? 0) >= priceDropDays * DAY;
  const favourerIds = isDue ? await findFavourerIds(context.db, row.id) : [];
  await notify(context, favourerIds, {
    actorId: row.ownerId,
    kind: "price_drop",
    targetType: "ad",
    targetId: row.id,
    title: `Fiyat düştü: ${formatLira(toLira(peakKurus))} yerine ${priceWithUnit(content)}`,
    body: content.title,
  });
  return { peakKurus: null, ...(favourerIds.length > 0 && { dropToldAt: now }) };
}
