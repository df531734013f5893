import { adFilterSchema, adListQuery } from "./ad.js";
import { districtField, idField } from "./fields.js";
import { boolean, mixed, object } from "./yup.js";

const filtersSchema = adFilterSchema.omit(["near"]).shape({
  sort: adListQuery.fields.sort,
  nearDistrict: districtField()
    .meta({ description: "The district from which `radius` is measured" })
    .when("radius", {
      is: Boolean,
      then: (district) => district.required("Uzaklığın hangi ilçeden ölçüleceğini seçin."),
    }),
  owner: mixed().test("absent", "Bir satıcının yeni ilanlarını duymak için onu takip edin.", (id) => !id),
});

export const savedSearchSchema = object({
  id: idField(),
  filters: filtersSchema.default(undefined).required(),
  finishLastWord: boolean().meta({
    description: "Replaces a half-typed last word of `q` by its likeliest suggestion",
  }),
});
