// The index holds tokens of lower-case letters and digits. The first letter tells what a token is.

const encode = (text) => text.replace(/[^a-z0-9]/gu, (letter) => `0x${letter.codePointAt(0).toString(36)}`);

const tokenMaker = (letter) => (id) => letter + String(id).replaceAll("-", "");

export const wordToken = (root) => `w${encode(root)}`;

/** A word of an ad's title that the catalogue does not know. */
export const titleToken = (root) => `t${encode(root)}`;

export const mentionToken = tokenMaker("m");
export const soldToken = tokenMaker("p");
export const soldInGroupToken = tokenMaker("g");
export const categoryToken = tokenMaker("k");
export const provinceToken = tokenMaker("i");
export const districtToken = tokenMaker("d");
export const lotToken = tokenMaker("l");

const IMPLIED = { p: "m", t: "w" };

/** An ad that sells a product also mentions it, and a word of its title is one of its words. */
export const impliedBy = (token) => (IMPLIED[token[0]] ?? token[0]) + token.slice(1);

/** Land that is not to let. */
export const FOR_SALE_TOKEN = "s";

export const placeTokens = ({ provinceIds, districts }) => [
  ...provinceIds.map(provinceToken),
  ...districts.map(({ id }) => districtToken(id)),
];

/** In a query, stands for every token that begins with `token`. */
export const asPrefix = (token) => `${token}*`;
