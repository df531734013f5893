export const STANDING = {
  causes: {
    suspension: {
      title: "Hesabınız askıya alındı.",
      message: "Profiliniz, ilanlarınız ve hizmetleriniz gizli. Okuyabilir, ama paylaşım yapamazsınız.",
    },
    moderator: {
      title: "Profiliniz moderatör kararıyla gizlendi.",
      message: "İlanlarınız ve hizmetleriniz de gösterilmiyor.",
    },
    reports: {
      title: "Profiliniz inceleniyor.",
      message:
        "Şikâyetler nedeniyle sayfanız geçici olarak gizli; ilanlarınız ve hizmetleriniz yayında. Sonucu size bildireceğiz.",
    },
  },
  reason: (words) => `Gerekçe: “${words}”`,
  appeal: (contact) => `İtiraz için: ${contact}`,
};
