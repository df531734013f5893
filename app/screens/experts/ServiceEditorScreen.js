import { canOfferServices } from "@tarim-agi/rules/permissions";

import PostEditor from "#/components/drafts/PostEditor";
import ExpertsOnly from "#/components/experts/ExpertsOnly";
import { useEditedId } from "#/hooks/useEditorStart";
import { useService } from "#/hooks/useServices";
import { useOwnProfile } from "#/stores/session";
import { EXPERT_TITLES } from "#/text/expertTitles";
import { SERVICE_EDITOR } from "#/text/services";

import ServiceForm from "./ServiceForm";

// In the order of the screen, since the first field with a problem is the one pointed out.
const blankIn = (provinceId) => ({
  title: "",
  categoryId: null,
  description: "",
  areaProvinceIds: [provinceId],
  areaDistrictIds: [],
  priceNote: "",
  phone: "",
});

const toTyped = ({ title, categoryId, description, areaProvinceIds, areaDistrictIds, priceNote }) => ({
  title,
  categoryId,
  description,
  areaProvinceIds,
  areaDistrictIds,
  priceNote: priceNote ?? "",
});

/** Opens a draft (`taslak`), a service to edit (`duzenle`), or a new one. */
export default function ServiceEditorScreen({ route: { params = {} } }) {
  const profile = useOwnProfile();
  const postId = useEditedId("service", params);
  const source = useService(postId);

  return (
    <PostEditor
      kind="service"
      Form={ServiceForm}
      titles={{ new: EXPERT_TITLES.newService, edit: SERVICE_EDITOR.editTitle }}
      draftId={params.taslak}
      postId={postId}
      source={postId && source}
      blank={blankIn(profile.provinceId)}
      toTyped={toTyped}
      refusal={!postId && !canOfferServices(profile) && <ExpertsOnly />}
    />
  );
}
