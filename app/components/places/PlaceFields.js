import { districtsIn, PROVINCES } from "@tarim-agi/rules/places";

import SelectField from "#/components/ui/SelectField";
import { PLACES } from "#/text/places";

/** A province and one of its districts; each prop is a field of `useForm`. A new province clears the district. */
export default function PlaceFields({ province, district }) {
  function changeProvince(provinceId) {
    province.onChange(provinceId);
    district.onChange(null);
  }

  return (
    <>
      <SelectField label={PLACES.province} options={PROVINCES} {...province} onChange={changeProvince} />
      <SelectField
        label={PLACES.district}
        options={districtsIn(province.value)}
        {...district}
        {...(!province.value && { disabled: true, placeholder: PLACES.provinceFirst })}
      />
    </>
  );
}
