import { NOTIFICATION_LIMITS } from "@tarim-agi/rules/limits";
import { formatCount } from "@tarim-agi/rules/numbers";

export const INBOX = {
  unread: "Okunmadı",
  unreadCount: (count) => `${formatCount(count)} okunmamış`,
  markAll: "Tümünü okundu işaretle",
  open: "Aç",
  several: (count) => `${count} yeni bildiriminiz var.`,
  empty: {
    title: "Henüz bildiriminiz yok",
    message:
      "İlgi alanlarınızdaki yeni konular, sorularınıza gelen yanıtlar ve takip ettiğiniz çiftçilerin ilanları burada görünür.",
  },
  toForum: "Foruma göz at",
};

export const PUSH = {
  permission: {
    granted: { title: "Bu cihazda bildirimler açık." },
    unasked: {
      title: "Gelişmeleri kaçırmayın.",
      message: "İzin verirseniz başka bir işle meşgulken de size haber veririz.",
    },
    blocked: {
      title: "Bu cihazda bildirimler kapalı.",
      message: "Açmak için telefonunuzun veya tarayıcınızın ayarlarından Tarım Ağı’na bildirim izni verin.",
    },
    unsupported: {
      title: "Bu tarayıcı bildirim gösteremiyor.",
      message: "Yenilikleri uygulama açıkken ve Bildirimler sayfasında görürsünüz.",
    },
  },
  allow: "Bildirimlere izin ver",
  openSettings: "Ayarları aç",
  kindsTitle: "Neleri haber verelim?",
  kindsAbout: "Kapattıklarınız için uyarı almazsınız, ama onları Bildirimler sayfasında yine görürsünüz.",
  kinds: {
    new_topic: {
      label: "Yeni konular",
      about: `İlgi alanlarınızda, ${NOTIFICATION_LIMITS.topicPushMinutes} dakikada en çok bir kez`,
    },
    new_reply: { label: "Yanıtlar", about: "Açtığınız veya yanıtladığınız konularda" },
    new_ad_from_followed: { label: "Yeni ilanlar", about: "Takip ettiğiniz çiftçilerden" },
    new_service_from_followed: { label: "Yeni hizmetler", about: "Takip ettiğiniz uzmanlardan" },
    new_ad_for_search: {
      label: "Kayıtlı aramalar",
      about: `Uyan ilan çıkınca, ${NOTIFICATION_LIMITS.buyerPushMinutes} dakikada en çok bir kez`,
    },
    price_drop: {
      label: "Düşen fiyatlar",
      about: `Favorileriniz en az %${NOTIFICATION_LIMITS.priceDropPercent} ucuzlayınca`,
    },
    verification_result: { label: "Doğrulama sonucu", about: "Başvurunuz sonuçlandığında" },
    ad_expiring: { label: "Süresi dolan ilanlar", about: "İlanınız yayından kalkmadan önce" },
    moderation_notice: { label: "Moderasyon kararları", about: "Hesabınız ve paylaşımlarınız hakkında" },
  },
  whenClosed: {
    title: "Uygulama kapalıyken bildirim anında gelmez.",
    phone:
      "Telefonunuz yenilikleri en sık 15 dakikada bir kontrol eder; pil tasarrufunda bu süre uzar. Kaçırdıklarınızı uygulamayı açınca görürsünüz.",
    web: "Tarayıcınız yalnızca bu site bir sekmede açıkken haber verir. Kaçırdıklarınızı siteyi açınca görürsünüz.",
  },
};
