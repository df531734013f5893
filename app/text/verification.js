import { longDate } from "@tarim-agi/rules/dates";
import { PDF_LIMITS, PHOTO_LIMITS } from "@tarim-agi/rules/limits";

export const VERIFICATION = {
  row: "Doğrulama",
  states: { none: "Başvurun", pending: "İnceleniyor", verified: "Doğrulandı", rejected: "Reddedildi" },
  invitation: {
    title: "Rozetinizi alın.",
    message: "Diplomanızı veya oda kayıt belgenizi gönderin, doğrulanmış uzmanlar arasında görünün.",
  },
  intro: "Belgenizi bir moderatör inceler. Onaylanırsa adınızın yanında rozetiniz ve mesleğiniz görünür.",
  profession: "Meslek veya unvan",
  anotherProfession: {
    apply: "Başka bir meslek için başvur",
    intro: (profession) =>
      `Karar verilene kadar “${profession}” rozetiniz kalır. Onaylanırsa rozetinizde yeni mesleğiniz yazar.`,
  },
  document: "Diploma veya oda kayıt belgesi",
  addPhoto: { label: "Fotoğraf ekle", about: "Tamamı görünsün" },
  pdf: {
    add: { label: "PDF ekle", about: `En çok ${PDF_LIMITS.pages} sayfa` },
    progress: (part) => (part < 1 ? `Yükleniyor: %${Math.round(part * 100)}` : "Sayfalar açılıyor"),
    waiting: "Belgeniz yükleniyor.",
    tooLarge: `Dosya en çok ${PHOTO_LIMITS.bytes / 1024 ** 2} MB olabilir. Belgenin fotoğrafını da yükleyebilirsiniz.`,
    unreadable: "Bu dosya açılamadı. Cihazınıza indirip yeniden seçin.",
    remove: "Belgeyi kaldır",
  },
  help: {
    title: "Belgemi nereden alırım?",
    ways: [
      {
        icon: "school-outline",
        label: "e-Devlet’ten",
        value:
          "turkiye.gov.tr’de “Yükseköğretim Mezun Belgesi Sorgulama” diye arayın. Barkodlu belgeyi oluşturup PDF olarak indirin.",
      },
      {
        icon: "business-outline",
        label: "Odanızdan",
        value: "Kayıtlı olduğunuz meslek odasından üyelik veya oda kayıt belgesi isteyin.",
      },
      {
        icon: "camera-outline",
        label: "Elinizdeki diplomadan",
        value: "Aydınlık bir yerde, tam karşıdan fotoğrafını çekin.",
      },
    ],
  },
  viewer: {
    document: "Başvuru belgesi",
    rotate: "Döndür",
    previous: "Önceki sayfa",
    next: "Sonraki sayfa",
    page: (number, count) => `Sayfa ${number} / ${count}`,
  },
  registryNumber: "Barkod veya oda sicil numarası",
  registryNumberHint: "Yalnızca moderatörler görür ve belgeyle birlikte silinir.",
  documentHint: "Yazılar okunsun. Kimlik numaranızı kapatabilirsiniz.",
  legibilityHint: "Yakınlaştırıp adınızın ve mesleğinizin okunduğuna bakın.",
  replaceDocument: "Değiştir",
  note: "Not",
  noteExample: "Örnek: Belgede önceki soyadım yazıyor",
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
    pending: ({ profession, createdAt }) => ({
      title: "Başvurunuz inceleniyor.",
      message: `“${profession}” için ${longDate(createdAt)} tarihinde gönderildi. Sonucu bildireceğiz.`,
    }),
    approved: ({ profession }) => ({
      title: "Profiliniz doğrulandı.",
      message: `“${profession}” rozetiniz artık herkese görünüyor.`,
    }),
    rejected: ({ profession, reason }) => ({
      title: `“${profession}” başvurunuz reddedildi.`,
      message: `Gerekçe: ${reason}`,
    }),
    revoked: ({ reason }) => ({ title: "Rozetiniz geri alındı.", message: `Gerekçe: ${reason}` }),
  },
};

export const FIRST_STEPS = {
  title: "Üreticiler sizi bulsun",
  progress: (done, all) => `${done} / ${all}`,
  phone: {
    label: "Telefonunuzu ekleyin",
    about: "Size doğrudan ulaşabilsinler.",
  },
  service: {
    label: "İlk hizmetinizi ekleyin",
    about: "Uzmanlar listesinde görünün.",
  },
  verification: {
    label: "Doğrulama için başvurun",
    about: "Rozetinizle güven verin.",
  },
};
