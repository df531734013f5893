// Wording that both the app and the server's pages show. The rest is in app/text/.

export const APP_NAME = "Tarım Ağı";

/** The title of a browser's tab. */
export const documentTitle = (title) => [title, APP_NAME].filter(Boolean).join(" · ");

const tab = (path, title, icon, activeIcon) => ({ path, title, tab: { icon, activeIcon } });

/** The app's tabs in order, as its routes declare them. */
export const TABS = {
  market: tab("pazar", "Pazar", "storefront-outline", "storefront"),
  experts: tab("uzmanlar", "Uzmanlar", "ribbon-outline", "ribbon"),
  forum: tab("forum", "Forum", "chatbubbles-outline", "chatbubbles"),
  explore: tab("kesfet", "Keşfet", "map-outline", "map"),
  account: tab("hesap", "Profil", "person-outline", "person"),
};

export const TYPE_NAMES = { member: "Üye", farmer: "Çiftçi", expert: "Uzman" };

export const SAFETY_NOTE = {
  title: "Önceden kapora göndermeyin.",
  message: "Ürünü veya işi görmeden ödeme yapmayın. Tarım Ağı sizden hiçbir zaman para istemez.",
};

export const WORDING = {
  back: "Geri",
  share: "Paylaş",
  report: "Şikâyet et",
  mainMenu: "Ana menü",
  inbox: "Bildirimler",
  publish: "İlan ver",
  call: "Ara",
  whatsApp: "WhatsApp",
  follow: "Takip et",
  verified: "Doğrulanmış",
  explainBadge: (label) => `${label}: rozetin anlamı`,
  everywhere: "Tüm Türkiye",
  demo: "Deneme sunucusu: içerik örnektir, kaydedilmez.",
  favourite: (title) => `Favori: ${title}`,
  enlargePhoto: (number) => `${number}. fotoğrafı büyüt`,
  previousPhoto: "Önceki fotoğraf",
  nextPhoto: "Sonraki fotoğraf",
  redacted: { phone: "[numara gizli]", point: "[konum gizli]" },
};

export const badgeLabel = ({ verifiedProfession }) => `${WORDING.verified} · ${verifiedProfession}`;
