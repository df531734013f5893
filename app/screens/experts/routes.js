import { EXPERT_TITLES as TITLES } from "#/text/expertTitles";

export default [
  {
    name: "ServiceList",
    path: "uzmanlar",
    title: TITLES.services,
    tab: { icon: "ribbon-outline", activeIcon: "ribbon" },
  },
  { name: "ServiceDetail", path: "hizmet/:id", title: TITLES.service },
  { name: "ServiceEditor", path: "hizmet-ekle", title: TITLES.newService, needsAccount: true },
  { name: "OwnServices", path: "hesap/hizmetlerim", title: TITLES.ownServices, needsAccount: true },
  { name: "VerificationRequest", path: "hesap/dogrulama", title: TITLES.verification, needsAccount: true },
];
