import { canOfferServices } from "@tarim-agi/rules/permissions";

import ExpertsOnly from "#/components/experts/ExpertsOnly";
import QueryState from "#/components/ui/QueryState";
import Screen, { ScrollBody } from "#/components/ui/Screen";
import TopBar from "#/components/ui/TopBar";
import { useEditorStart } from "#/hooks/useEditorStart";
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
  priceNote: "",
  phone: "",
});

const fromService = ({ id, title, categoryId, description, areaProvinceIds, priceNote }) => ({
  content: { title, categoryId, description, areaProvinceIds, priceNote: priceNote ?? "", serviceId: id },
});

/** Opens a draft (`taslak`), a service to edit (`duzenle`), or a new one. */
export default function ServiceEditorScreen({ route: { params = {} } }) {
  const profile = useOwnProfile();
  const source = useService(params.duzenle);
  const { start, drafts } = useEditorStart({
    kind: "service",
    draftId: params.taslak,
    blank: blankIn(profile.provinceId),
    source: params.duzenle && source,
    fromSource: fromService,
  });
  const serviceId = start?.content.serviceId ?? params.duzenle;
  const isRefused = !canOfferServices(profile) && !serviceId;

  return (
    <Screen>
      <TopBar size="form" title={serviceId ? SERVICE_EDITOR.editTitle : EXPERT_TITLES.newService} />
      {start && !isRefused ? (
        <ServiceForm
          start={start}
          unfinished={drafts.find(({ content }) => content.serviceId === serviceId)}
        />
      ) : (
        <ScrollBody size="form">{isRefused ? <ExpertsOnly /> : <QueryState query={source} />}</ScrollBody>
      )}
    </Screen>
  );
}
