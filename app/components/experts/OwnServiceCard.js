import Panel from "#/components/ui/Panel";
import Tag from "#/components/ui/Tag";
import Touchable from "#/components/ui/Touchable";
import VisitStats from "#/components/ui/VisitStats";
import { OWN_SERVICES } from "#/text/services";

import ServiceCauses from "./ServiceCauses";
import ServiceControls from "./ServiceControls";
import { ServiceSummary } from "./ServiceSummary";

const STATUS_LOOKS = {
  active: { icon: "checkmark-circle" },
  paused: { icon: "pause-circle", tone: "muted" },
  hidden: { icon: "eye-off-outline", tone: "warning" },
};

export default function OwnServiceCard({ service }) {
  const { id, status } = service;
  return (
    <Panel role="article">
      <Touchable to={["ServiceDetail", { id }]}>
        <ServiceSummary
          service={service}
          tag={<Tag label={OWN_SERVICES.status[status]} {...STATUS_LOOKS[status]} />}
        />
      </Touchable>
      {service.stats && <VisitStats stats={service.stats} />}
      <ServiceCauses service={service} />
      <ServiceControls isSmall service={service} />
    </Panel>
  );
}
