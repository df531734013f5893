export const BLOCKING = {
  block: "Engelle",
  unblock: "Engeli kaldır",
  question: (name) => ({
    title: `${name} engellensin mi?`,
    message:
      "İlanlarını, hizmetlerini ve adını artık görmezsiniz; forum yazıları sizde kapalı görünür. Numaranızı göremez, sizi takip edemez, konularınıza yanıt yazamaz. Kendisine haber verilmez.",
    confirmLabel: "Engelle",
  }),
  blocked: "Kişi engellendi.",
  unblocked: "Engel kaldırıldı.",
  empty: {
    title: "Kimseyi engellemediniz",
    message: "Sizi rahatsız eden birini profil sayfasından engelleyebilirsiniz.",
  },
};
