import { formatCount } from "@tarim-agi/rules/numbers";

import { longDate, timeAgo } from "./dates";

export const MODERATION = {
  refusal: { title: "Bu bölüm moderatörler içindir", message: "Hesabınızın bu sayfayı açma yetkisi yok." },
  waiting: (count) => `${formatCount(count)} bekliyor`,
  groups: { waiting: "Bekleyenler", inForce: "Kararlar", log: "Günlük" },
  lists: {
    verificationRequests: "Doğrulama",
    reports: "Şikâyet",
    deletionRequests: "Silme",
    hidings: "Gizlenenler",
    suspensions: "Askıdakiler",
    verifiedProfiles: "Rozetliler",
  },
  empty: {
    verificationRequests: {
      title: "Bekleyen başvuru yok",
      message: "Uzmanların doğrulama başvuruları, en eskisi üstte olmak üzere burada sıralanır.",
    },
    reports: { title: "Bekleyen şikâyet yok", message: "Şikâyet edilen içerikler burada sıralanır." },
    deletionRequests: {
      title: "Silme isteği yok",
      message: "Silinmeyi bekleyen hesaplar burada görünür ve günü gelince kendiliğinden silinir.",
    },
    earlyDeletionRequests: {
      title: "Erken silinmeyi isteyen yok",
      message: "Diğer hesaplar günü gelince kendiliğinden silinir.",
    },
    hidings: { title: "Gizlenen içerik yok", message: "Gizlediklerinizi buradan geri alabilirsiniz." },
    suspensions: { title: "Askıda hesap yok", message: "Askıya aldığınız hesapları buradan açabilirsiniz." },
    verifiedProfiles: { title: "Rozetli uzman bulunamadı", message: "Onaylanan uzmanlar burada listelenir." },
    log: { title: "Kayıt yok", message: "Moderatörlerin her kararı buraya yazılır." },
  },
  searchBadges: "Rozetli uzman ara",
  party: {
    erased: "Silinmiş kullanıcı",
    unnamed: "Profili olmayan hesap",
    joined: (date) => `Katılım: ${longDate(date)}`,
    suspended: "Askıda",
    history: "Geçmişi",
  },
  item: {
    statuses: { visible: "Yayında", hidden: "Gizli", deleted: "Sahibi sildi" },
    hiddenByReports: "Şikâyetlerle gizlendi",
    open: "Sayfasını aç",
    readAll: "Tümünü oku",
    facts: {
      links: "Bağlantılar",
      category: "Kategori",
      priceNote: "Ücret",
      profession: "Meslek",
      website: "Site",
      phone: "Telefon",
    },
  },
  reports: {
    count: (count) => `${formatCount(count)} şikâyet`,
    asReported: "Şikâyet edildiği hâli",
    asItIs: "Sonradan düzenlendi. Şimdiki hâli",
    asSeen: "Bu kişinin gördüğü hâli",
    by: (name, date) => `${name} · ${timeAgo(date)}`,
    more: (count) => `ve ${count} şikâyet daha`,
  },
  verification: {
    title: "Başvuru",
    applied: (date) => `${timeAgo(date)} başvurdu`,
    again: (count) => `${count} eski başvuru`,
    check: "Belgeyle karşılaştırın",
    name: "Ad",
    profession: "Doğrulanacak meslek",
    noNumber: "Yazılmamış",
    replaces: (profession) =>
      `Şimdiki rozeti: ${profession}. Onaylarsanız yenisiyle değişir, reddederseniz kalır.`,
    note: "Notu",
    description: "Tanıtımı",
    renamed: (name) => `Başvurudaki adı “${name}” idi. Rozet, şimdiki adına verilir.`,
    earlier: "Önceki başvuruları",
    decided: "Bu başvuru sonuçlandı ve belgesi silindi.",
    next: "Sıradaki başvuru",
    toQueue: "Başvurulara dön",
    own: "Kendi başvurunuza başka bir moderatör karar verir.",
    statuses: {
      approved: "Onaylandı",
      rejected: "Reddedildi",
      replaced: "Yeni rozetle değişti",
      revoked: "Rozeti geri alındı",
      cancelled: "İptal edildi",
    },
  },
  deletion: {
    requested: "İstek",
    due: "Kendiliğinden silinme",
    early: "Erken silinmeyi istedi",
    earlyOnly: "Şimdi silinebilenler",
    waits: "Süre dolmadan silinemez",
    openReports: (count) =>
      `Hakkında ${formatCount(count)} açık şikâyet var. Hesap silinince bunlar da silinir; önce inceleyin.`,
  },
  log: {
    actions: {
      hide: "Gizlendi",
      dismiss: "Şikâyet reddedildi",
      undo_hiding: "Gizleme kaldırıldı",
      suspend: "Askıya alındı",
      lift_suspension: "Askı kaldırıldı",
      erase_account: "Hesap silindi",
      approve_verification: "Başvuru onaylandı",
      reject_verification: "Başvuru reddedildi",
      revoke_verification: "Rozet geri alındı",
    },
    moderator: "Karar veren",
    oneAccount: "Yalnızca bir hesabın geçmişi gösteriliyor.",
    showAll: "Tümünü göster",
  },
  decidedOn: "Karar tarihi",
};

export const nameOf = (party) =>
  party ? (party.displayName ?? MODERATION.party.unnamed) : MODERATION.party.erased;
