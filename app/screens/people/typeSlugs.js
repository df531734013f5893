/** Each type of profile by its name in a web address. */
export const TYPE_SLUGS = { farmer: "ciftci", expert: "uzman", member: "uye" };

export const typeNamed = (slug) => Object.keys(TYPE_SLUGS).find((type) => TYPE_SLUGS[type] === slug);
