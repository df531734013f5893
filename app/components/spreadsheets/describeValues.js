import { describeField } from "#/text/conflicts";

/** Some of an ad's values as `{ name, label, value }`. The district's wording includes its province. */
export function describeValues(ad, names) {
  return names
    .filter((name) => name !== "provinceId")
    .map((name) => {
      const { label, format } = describeField(name);
      return { name, label, value: format(ad[name] ?? null) };
    });
}
