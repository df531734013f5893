import { longDate } from "./dates";

export const VERIFICATION = {
  row: "Doğrulama",
  states: { none: "Başvurun", pending: "İnceleniyor", verified: "Doğrulandı", rejected: "Reddedildi" },
  invitation: {
    title: "Rozetinizi alın.",
    message: "Diplomanızı veya oda kayıt belgenizi gönderin, doğrulanmış uzmanlar arasında görünün.",
  },
  intro: "Belgenizi bir moderatör inceler. Onaylanırsa adınızın yanında rozetiniz ve mesleğiniz görünür.",
  profession: "Meslek veya unvan",
  suggestions: "Önerilen meslekler",
  document: "Belge fotoğrafı",
  addDocument: "Belge fotoğrafı ekle",
  documentKinds: "Diploma veya oda kayıt belgesi",
  documentHint: "Belgenin tamamı görünsün, yazılar okunsun. Kimlik numaranızı kapatabilirsiniz.",
  legibilityHint: "Yakınlaştırıp adınızın ve mesleğinizin okunduğuna bakın.",
  replaceDocument: "Değiştir",
  note: "Not",
  noteExample: "Örnek: Oda sicil numaranız",
  privacy: {
    title: "Belgeniz gizli kalır.",
    message:
      "Yalnızca siz ve moderatörler görebilirsiniz. Karar verilince veya başvurunuzu geri çekince silinir.",
  },
  free: "Doğrulama ücretsizdir.",
  submit: "Başvuruyu gönder",
  underReview: "Başvurunuz inceleniyor",
  sentOn: "Başvuru tarihi",
  cancel: "Başvuruyu geri çek",
  cancelQuestion: {
    title: "Başvuru geri çekilsin mi?",
    message: "Belgeniz silinir. İstediğiniz zaman yeniden başvurabilirsiniz.",
    confirmLabel: "Geri çek",
  },
  cancelled: "Başvurunuz geri çekildi, belgeniz silindi.",
  applyAgain: "Yeniden başvur",
  received: {
    title: "Başvurunuz bize ulaştı",
    message: "Başvurular sırayla incelenir. Sonucu size bildireceğiz.",
  },
  approved: {
    title: "Profiliniz doğrulandı",
    message: "Rozetiniz artık adınızın yanında görünüyor. Gönderdiğiniz belgeyi sildik.",
  },
  /** Where a request stands, by its status. */
  outcomes: {
    pending: ({ createdAt }) => ({
      title: "Başvurunuz inceleniyor.",
      message: `${longDate(createdAt)} tarihinde gönderildi. Sonucu bildireceğiz.`,
    }),
    approved: ({ profession }) => ({
      title: "Profiliniz doğrulandı.",
      message: `${profession} rozetiniz artık herkese görünüyor.`,
    }),
    rejected: ({ reason }) => ({ title: "Başvurunuz reddedildi.", message: `Gerekçe: ${reason}` }),
    revoked: ({ reason }) => ({ title: "Rozetiniz geri alındı.", message: `Gerekçe: ${reason}` }),
  },
};

export const FIRST_STEPS = {
  title: "Üreticiler sizi bulsun",
  progress: (done, all) => `${done} / ${all}`,
  phone: {
    label: "Telefonunuzu ekleyin",
    about: "Size doğrudan ulaşabilsinler.",
    done: "Telefonunuz eklendi",
  },
  service: {
    label: "İlk hizmetinizi ekleyin",
    about: "Uzmanlar listesinde görünün.",
    done: "İlk hizmetiniz eklendi",
  },
  verification: {
    label: "Doğrulama için başvurun",
    about: "Rozetinizle güven verin.",
    done: "Başvurunuz alındı",
  },
};
