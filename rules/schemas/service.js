import { SERVICE_LIMITS } from "../limits.js";
import { districtsWithin } from "../serviceArea.js";
import {
  categoryField,
  changesOf,
  districtField,
  idField,
  lineField,
  provinceField,
  setField,
  textField,
} from "./fields.js";
import { nearField, pageField, searchField } from "./query.js";
import { boolean, object } from "./yup.js";

const CHOOSE_AREA = "Hizmet verdiğiniz en az bir ili seçin.";

export const serviceSchema = object({
  title: lineField(SERVICE_LIMITS.title).required("Hizmetinize bir başlık yazın."),
  categoryId: categoryField("service").required("Kategori seçin."),
  description: textField(SERVICE_LIMITS.description).required("Hizmetinizi kısaca anlatın."),
  areaProvinceIds: setField(provinceField().required()).required(CHOOSE_AREA).min(1, CHOOSE_AREA),
  areaDistrictIds: setField(districtField().required()).test(
    "in-area",
    "Seçtiğiniz ilçeler, hizmet verdiğiniz illere bağlı olmalı.",
    (ids, { parent: { areaProvinceIds } }) =>
      ![ids, areaProvinceIds].every(Array.isArray) ||
      districtsWithin(areaProvinceIds, ids).length === ids.length,
  ),
  priceNote: lineField(SERVICE_LIMITS.priceNote),
});

export const newServiceSchema = serviceSchema.shape({ id: idField() });
export const serviceChangesSchema = changesOf(serviceSchema);

export const serviceListQuery = object({
  category: categoryField("service"),
  province: provinceField(),
  district: districtField(),
  availableNow: boolean(),
  verified: boolean(),
  q: searchField(),
  owner: idField(),
  near: nearField(),
  page: pageField(),
});
