import { formatPhone } from "@tarim-agi/rules/phone";
import { slotsOf } from "@tarim-agi/rules/photos";
import { profileSchema } from "@tarim-agi/rules/schemas/profile";
import { useState } from "react";

import { saveChanges } from "#/api/changes";
import { confirm } from "#/stores/messages";
import { useOwnProfile } from "#/stores/session";
import { ACCOUNT } from "#/text/account";

import { saveProfile } from "./useAccount";
import { useForm } from "./useForm";
import { usePhotos } from "./usePhotos";

/** Saves those of the `values` that differ from `base`, the own profile as its user saw it. */
export const editProfile = (base, values) => saveChanges({ id: base.id, base, values, send: saveProfile });

/** The own profile as a form, for editing and, with `proposed` values, for Profile Setup. Leaving a type asks first. */
export function useProfileForm({ proposed, onSaved } = {}) {
  // What arrives later from another device must not count as a change made here.
  const [profile] = useState(useOwnProfile());
  const { type, displayName, provinceId, districtId, profession, phone, website, description, interests } =
    profile;
  const photo = usePhotos({ initial: slotsOf([profile.photoUrl]), max: 1 });
  const photoUrl = photo.urls[0] ?? null;

  const form = useForm({
    schema: profileSchema,
    // In the order of the screen, since the first field with a problem is the one pointed out.
    initialValues: {
      type,
      displayName,
      provinceId,
      districtId,
      profession,
      phone: phone && formatPhone(phone),
      website,
      description,
      hours: profile.hours ?? null,
      onCall: profile.onCall ?? false,
      interests,
      ...proposed,
    },
    async save(values) {
      const warning = values.type !== type && ACCOUNT.leavingType[type];
      if (warning && !(await confirm({ ...warning, isDestructive: true }))) return;
      await editProfile(profile, { ...values, photoUrl });
      onSaved?.();
    },
  });

  return { form, photo, hasChanges: form.isDirty || photoUrl !== profile.photoUrl };
}
