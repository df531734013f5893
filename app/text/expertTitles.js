export const EXPERT_TITLES = {
  services: "Uzmanlar",
  service: "Hizmet",
  newService: "Hizmet ekle",
  ownServices: "Hizmetlerim",
  verification: "Doğrulama başvurusu",
  businessPage: "Profil",
  followers: "Takipçiler",
  following: "Takip edilenler",
  peopleSearch: "Kişi ara",
};
