import { TABS } from "@tarim-agi/rules/wording";

import { EXPERT_TITLES as TITLES } from "#/text/expertTitles";

export default [
  { name: "ServiceList", ...TABS.experts },
  { name: "ServiceDetail", path: "hizmet/:id", title: TITLES.service },
  { name: "ServiceEditor", path: "hizmet-ekle", title: TITLES.newService, needsAccount: true },
  { name: "OwnServices", path: "hesap/hizmetlerim", title: TITLES.ownServices, needsAccount: true },
  { name: "Hours", path: "hesap/saatlerim", title: TITLES.hours, needsAccount: true },
  { name: "VerificationRequest", path: "hesap/dogrulama", title: TITLES.verification, needsAccount: true },
];
