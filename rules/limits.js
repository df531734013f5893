// Every limit that users meet. Forms, the server and the free-use page all read them here.

export const PAGE_SIZE = 20;

/** Counts of followers, posts, unread notifications and the like stop here. */
export const MOST_COUNTED = 1000;

export const ACCOUNT_LIMITS = {
  password: { min: 8, max: 128 },
  emailLength: 254,
  phonesShownPerDay: 200,
  erasureDays: 30,
};

export const PROFILE_LIMITS = {
  displayName: { min: 2, max: 60 },
  description: { max: 1000 },
  profession: { min: 2, max: 60 },
  websiteLength: 200,
};

export const AD_LIMITS = {
  title: { min: 5, max: 80 },
  description: { min: 20, max: 2000 },
  price: 10_000_000,
  quantity: 1_000_000_000,
  photos: 8,
  active: 50,
  lifeDays: 90,
  warningDays: 7,
  relistDays: 30,
};

/** Fewer ads or sellers would be a price list, not a market. A price `slipFactor` times off has the wrong unit. */
export const GOING_PRICE_LIMITS = { ads: 5, sellers: 3, slipFactor: 10, historyDays: 90 };

export const SAVED_SEARCH_LIMITS = { perAccount: 20 };

export const SERVICE_LIMITS = {
  title: { min: 5, max: 80 },
  description: { min: 20, max: 2000 },
  priceNote: { max: 80 },
  perExpert: 20,
};

export const VERIFICATION_LIMITS = { note: { max: 500 }, registryNumber: { max: 60 } };

/** A verification document's. Its size is limited as a photo's is. */
export const PDF_LIMITS = { pages: 5, seconds: 12, memory: 256 * 1024 * 1024 };

export const FORUM_LIMITS = {
  title: { min: 5, max: 120 },
  body: { min: 1, max: 10_000 },
  reply: { min: 1, max: 5000 },
  photos: 4,
};

export const REPORT_LIMITS = {
  reason: { min: 1, max: 500 },
  amendedNote: 5000,
  perDay: 10,
  toHide: 3,
  decidedAtOnce: 100,
};

export const PHOTO_LIMITS = {
  longSide: 1600,
  thumbSide: 480,
  documentSide: 2400,
  bytes: 15 * 1024 * 1024,
  pixels: 64_000_000,
  side: 17_000,
  unusedDays: 7,
  // What one account can put on the disk. Past `unusedPerAccount`, the longest unused go early.
  usedPerAccount: 1000,
  unusedPerAccount: 500,
};

export const SPREADSHEET_LIMITS = { bytes: 2 * 1024 * 1024, unzippedBytes: 20 * 1024 * 1024, rows: 1000 };

export const SEARCH_LIMITS = { length: 100, words: 8, prefixFrom: 3, radius: 2000, minKg: 1_000_000_000 };

/** `contentLength` counts the content as JSON text, and leaves room for the longest topic's markup. */
export const DRAFT_LIMITS = { perAccount: 100, contentLength: 60_000, writers: 20 };

export const NOTIFICATION_LIMITS = {
  // A user gets one push about new topics, and one about each seller's new ads, in this long.
  topicPushMinutes: 10,
  adPushMinutes: 120,
  // The same for all saved searches together, and for all price drops.
  buyerPushMinutes: 10,
  priceDropPercent: 5,
  priceDropDays: 7,
  keptDays: 90,
  markedAtOnce: 100,
};

export const POSTING_LIMITS = { adsPerDay: 200, topicsPerDay: 30, repliesPerHour: 100 };
