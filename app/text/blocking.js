export const BLOCKING = {
  block: "Engelle",
  unblock: "Engeli kaldır",
  question: (name) => ({
    title: `${name} engellensin mi?`,
    message:
      "Forum yazıları sizde kapalı görünür. Sizi takip edemez, ondan bildirim almazsınız. Kendisine haber verilmez.",
    confirmLabel: "Engelle",
  }),
  blocked: "Kişi engellendi.",
  unblocked: "Engel kaldırıldı.",
  empty: {
    title: "Kimseyi engellemediniz",
    message: "Sizi rahatsız eden birini profil sayfasından engelleyebilirsiniz.",
  },
};
