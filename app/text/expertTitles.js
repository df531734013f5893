import { TABS } from "@tarim-agi/rules/wording";

export const EXPERT_TITLES = {
  services: TABS.experts.title,
  service: "Hizmet",
  newService: "Hizmet ekle",
  hours: "Çalışma saatlerim",
  ownServices: "Hizmetlerim",
  verification: "Doğrulama başvurusu",
  businessPage: "Profil",
  followers: "Takipçiler",
  following: "Takip edilenler",
  peopleSearch: "Kişi ara",
};
