import { categoriesOfKind } from "@tarim-agi/rules/categories";
import { PROFILE_LIMITS } from "@tarim-agi/rules/limits";
import { canOfferServices, hasBusinessPage, PROFILE_TYPES } from "@tarim-agi/rules/permissions";
import { TYPE_NAMES } from "@tarim-agi/rules/wording";
import { View } from "react-native";

import HoursFields from "#/components/experts/HoursFields";
import PlaceFields from "#/components/places/PlaceFields";
import ActionRow from "#/components/ui/ActionRow";
import ChipsField from "#/components/ui/ChipsField";
import Field from "#/components/ui/Field";
import Notice from "#/components/ui/Notice";
import TextField from "#/components/ui/TextField";
import { useOwnProfile } from "#/stores/session";
import { ACCOUNT } from "#/text/account";

import AvatarField from "./AvatarField";
import PhoneField from "./PhoneField";
import ProfessionField from "./ProfessionField";

const TEXT = ACCOUNT.form;
const TYPE_ICONS = { member: "person-outline", farmer: "leaf-outline", expert: "ribbon-outline" };

function TypeField({ value, onChange, error, pointedOut }) {
  return (
    <Field label={TEXT.type} error={error} pointedOut={pointedOut}>
      <View role="radiogroup" aria-label={TEXT.type}>
        {PROFILE_TYPES.map((type) => (
          <ActionRow
            key={type}
            icon={TYPE_ICONS[type]}
            label={TYPE_NAMES[type]}
            about={TEXT.types[type]}
            isSelected={type === value}
            onPress={() => onChange(type)}
          />
        ))}
      </View>
    </Field>
  );
}

export function InterestsField(field) {
  return (
    <ChipsField
      label={TEXT.interests}
      hint={TEXT.interestsHint}
      options={categoriesOfKind("forum")}
      {...field}
    />
  );
}

/** The fields of a `useProfileForm`, but for the interests. */
export default function ProfileFields({ form, photo }) {
  const { values, field } = form;
  const profile = useOwnProfile();
  // A field that the chosen type does not use stays in sight while it holds a mistake or a stored value.
  const shows = (name, isUsed) => isUsed || Boolean(field(name).error || profile[name]);
  const isBusiness = hasBusinessPage(values);
  const losesExactPoint =
    profile.showExactLocation && (values.districtId !== profile.districtId || !isBusiness);

  return (
    <>
      <TypeField {...field("type")} />
      <TextField label={TEXT.name} autoCapitalize="words" autoComplete="name" {...field("displayName")} />
      <AvatarField photo={photo} displayName={values.displayName} />
      <PlaceFields province={field("provinceId")} district={field("districtId")} />
      {losesExactPoint && <Notice tone="warning" message={TEXT.losesExactPoint} />}
      {shows("profession", canOfferServices(values)) && (
        <ProfessionField label={TEXT.profession} isOptional {...field("profession")} />
      )}
      {shows("phone", isBusiness) && (
        <PhoneField label={TEXT.phone} isOptional hint={TEXT.phoneHint} {...field("phone")} />
      )}
      {shows("hours", canOfferServices(values) || profile.onCall) && <HoursFields form={form} />}
      {shows("website", isBusiness) && (
        <TextField
          label={TEXT.website}
          isOptional
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          {...field("website")}
        />
      )}
      {shows("description", isBusiness) && (
        <TextField
          label={TEXT.description}
          isOptional
          multiline
          limit={PROFILE_LIMITS.description.max}
          {...field("description")}
        />
      )}
    </>
  );
}
