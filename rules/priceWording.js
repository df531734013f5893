import { unitPrice } from "./adWording.js";
import { dayAt, MONTH_NAMES, partsOfDay } from "./days.js";
import { GOING_PRICE_LIMITS } from "./limits.js";
import { formatLira, formatLiraRange } from "./money.js";
import { formatCount, formatDecimal } from "./numbers.js";
import { DAY } from "./time.js";

// How a product's price page reads, in the app and as the server renders it.

const { ads, sellers, historyDays } = GOING_PRICE_LIMITS;

/** The days of a price's chart, oldest first, as `{ day, price }`. A day without a price has null. */
export function daysOfHistory({ today, history }) {
  const prices = new Map(history.map((price) => [price.day, price]));
  return Array.from({ length: historyDays }, (_, index) => {
    const day = dayAt(Date.parse(today) - (historyDays - 1 - index) * DAY);
    return { day, price: prices.get(day) ?? null };
  });
}

export const chartPointOf = ({ price }) => price && { value: price.median, low: price.low, high: price.high };

/** "15 Haziran". */
function shortDay(day) {
  const [, month, date] = partsOfDay(day);
  return `${date} ${MONTH_NAMES[month - 1]}`;
}

const perKg = (lira) => unitPrice(lira, "kg");

const range = ({ low, high }) => formatLiraRange(low, high);

const sellerCount = ({ sellers }) => `${formatCount(sellers)} satıcı`;

/** The whole percent by which a price has changed. */
export const percentChange = (from, to) => Math.round((100 * (to - from)) / from);

const describeGaps = (history) => `Yeterli ilan olmayan ${historyDays - history.length} gün boş bırakıldı.`;

function describeHistory(history) {
  const medians = history.map(({ median }) => median);
  const on = ({ day, median }) => `${shortDay(day)} günü ${formatLira(median)}`;
  const dayOf = (median) => on(history[medians.lastIndexOf(median)]);
  return [
    history.length === 1
      ? `Kilosu ${on(history[0])}.`
      : `Kilosu ${on(history[0])}, ${on(history.at(-1))}. ` +
        `En düşük ${dayOf(Math.min(...medians))}, en yüksek ${dayOf(Math.max(...medians))}.`,
    history.length < historyDays && describeGaps(history),
  ]
    .filter(Boolean)
    .join(" ");
}

/** The chart as rows of `{ label, value }`, newest first. A run of days without a price is one row. */
function listDays(days) {
  const rows = [];
  for (const { day, price } of [...days].reverse()) {
    if (!price && rows.at(-1)?.price === null) rows.at(-1).from = day;
    else rows.push({ from: day, to: day, price });
  }
  return rows.map(({ from, to, price }) => ({
    label: [...new Set([from, to])].map(shortDay).join(" – "),
    value: price ? `${perKg(price.median)} · ${sellerCount(price)}` : "Yeterli ilan yok",
  }));
}

export const PRICE_WORDING = {
  productTitle: ({ productName }) => `${productName} fiyatları`,
  perKg,
  sellerCount,
  now: "Bugün istenen orta fiyat",
  spread: (price) => `Satıcıların yaklaşık yarısı ${range(price)} istiyor.`,
  source: (price) => `${formatCount(price.sellers)} satıcının ${formatCount(price.count)} ilanından.`,
  caveat: "Bunlar ilanlarda istenen fiyatlardır; satış veya hal fiyatı değildir.",
  enough: `Bir fiyat için en az ${sellers} satıcının, kilosu belli ${ads} ilanı gerekir.`,
  method: "Her satıcı bir kez sayılır. Birimi yanlış yazılmış görünen ilanlar hesaba katılmaz.",
  none: "Yeterli ilan yok",
  toAds: "İlanları gör",
  history: {
    title: `Son ${historyDays} gün`,
    legend: "Çizgi orta fiyatı, gölge ise genelde istenen aralığı gösterir.",
    sample: "Örnek veri",
    day: shortDay,
    tick: (lira) => `${formatDecimal(lira)} ₺`,
    describe: describeHistory,
    gaps: describeGaps,
    rows: listDays,
    showRows: "Gün gün göster",
    hideRows: "Günleri gizle",
  },
  provinces: {
    title: "İllere göre",
    about: "Yeterli ilanı olan iller, ucuzdan pahalıya.",
    none: "Henüz hiçbir ilde tek başına yeterli ilan yok.",
    detail: (price) => `${range(price)} · ${sellerCount(price)}`,
  },
};
