import { formatPhone } from "@tarim-agi/rules/phone";
import { profileSchema } from "@tarim-agi/rules/schemas/profile";

import { confirm } from "#/stores/messages";
import { useOwnProfile } from "#/stores/session";
import { ACCOUNT } from "#/text/account";

import { saveProfile } from "./useAccount";
import { useForm } from "./useForm";
import { uploadedPhotos, usePhotos } from "./usePhotos";

/** The own profile as a form, for Profile Setup and for editing. Leaving a type asks first. */
export function useProfileForm({ suggestedType, onSaved } = {}) {
  const profile = useOwnProfile();
  const { type, displayName, provinceId, districtId, profession, phone, website, description, interests } =
    profile;
  const photo = usePhotos({ initial: uploadedPhotos([profile.photoUrl]), max: 1 });
  const photoUrl = photo.urls[0] ?? null;

  const form = useForm({
    schema: profileSchema,
    // In the order of the screen, since the first field with a problem is the one pointed out.
    initialValues: {
      type: type ?? suggestedType,
      displayName,
      provinceId,
      districtId,
      profession,
      phone: phone && formatPhone(phone),
      website,
      description,
      interests,
    },
    async save(changes) {
      const warning = changes.type !== type && ACCOUNT.leavingType[type];
      if (warning && !(await confirm({ ...warning, isDestructive: true }))) return;
      await saveProfile({ ...changes, photoUrl });
      onSaved?.();
    },
  });

  return { form, photo, hasChanges: form.isDirty || photoUrl !== profile.photoUrl };
}
