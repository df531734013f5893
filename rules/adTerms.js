// Each term is stored as the bit of its position: add new ones at the end, and never reorder them.
export const TERMS = ["negotiable", "organic", "delivers", "ships", "forRent"];

const bitOf = (term) => 1 << TERMS.indexOf(term);

export const toTermBits = (terms) => terms.reduce((bits, term) => bits | bitOf(term), 0);
export const fromTermBits = (bits) => TERMS.filter((term) => bits & bitOf(term));

export const isForRent = ({ terms }) => Boolean(terms?.includes("forRent"));

export const withRent = (terms, isRent) => [
  ...terms.filter((term) => term !== "forRent"),
  ...(isRent ? ["forRent"] : []),
];
