import { timeAgo } from "@tarim-agi/rules/dates";
import { formatDecimal } from "@tarim-agi/rules/numbers";

export const FORUMS = {
  latest: "Son konular",
  scopes: { general: "Genel", regional: "Bölgesel" },
  ownProvince: "Sizin iliniz",
  search: "Tüm forumlarda ara",
  searchIn: "Bu forumda ara",
  name: ({ name }) => `${name} forumu`,
  none: { title: "Henüz konu yok", message: "İlk soruyu siz sorun. Üreticiler ve uzmanlar yanıtlasın." },
  noMatch: { title: "Konu bulunamadı", message: "Başka bir kelimeyle arayın veya sorunuzu kendiniz sorun." },
};

export const POSTS = {
  author: ({ author, erased }) => author?.displayName ?? (erased ? "Silinmiş kullanıcı" : "Gizli kullanıcı"),
  // A placeholder has no title.
  title: (title) => title || "Silinmiş konu",
  erased: "Yazarı hesabını sildiği için bu yazı kaldırıldı.",
  blocked: "Engellediğiniz bir kullanıcının yazısı",
  reveal: "Göster",
  edited: "düzenlendi",
  saved: "Değişiklikler kaydedildi.",
  asker: "Konu sahibi",
  hidden: "Gizlendi",
  solved: "Çözüldü",
  solution: "Çözüm",
  reply: "Yanıt",
  replyCount: (count) => (count === 0 ? "Yanıt yok" : `${formatDecimal(count)} yanıt`),
  activity: ({ replyCount, lastActivityAt }) =>
    `${POSTS.replyCount(replyCount)} · ${timeAgo(lastActivityAt)}`,
};

export const TOPIC = {
  options: "Konu seçenekleri",
  hidden: "Bu konu gizlendi. Yalnızca yazarı ve moderatörler görebilir.",
  noReplies: { title: "Henüz yanıt yok", message: "Bildiğinizi paylaşın, ilk yanıtı siz yazın." },
  awaitsReplies: { title: "Henüz yanıt yok", message: "Yanıt gelince size bildireceğiz." },
  removed: "Konunuz silindi.",
  removeQuestion: {
    title: "Konu silinsin mi?",
    message:
      "Sorunuz ve fotoğraflarınız silinir, konu forumdan kalkar. Başkaları yanıt yazdıysa yanıtlar kalır. Bu işlem geri alınamaz.",
    confirmLabel: "Konuyu sil",
  },
  withdrawn: {
    title: "Yazarı bu konuyu sildi.",
    message: "Yanıtları okuyabilirsiniz; yeni yanıt yazılamaz.",
  },
};

export const REPLIES = {
  label: "Yanıtınız",
  placeholder: "Yanıtınızı yazın",
  send: "Yanıtla",
  signIn: "Yanıtlamak için giriş yapın",
  sent: "Yanıtınız konunun sonuna eklendi.",
  linked: "İlgili yanıt",
  options: "Yanıt seçenekleri",
  editTitle: "Yanıtı düzenle",
  markSolution: "Çözüm olarak işaretle",
  unmarkSolution: "Çözüm işaretini kaldır",
  marked: "Çözüm, konunun başına sabitlendi.",
  unmarked: "Çözüm işareti kaldırıldı.",
  removed: "Yanıtınız silindi.",
  removeQuestion: {
    title: "Yanıt silinsin mi?",
    message: "Bu işlem geri alınamaz.",
    confirmLabel: "Yanıtı sil",
  },
};

export const TOPIC_EDITOR = {
  editTitle: "Konuyu düzenle",
  title: "Başlık",
  titleExample: "Örnek: Serada yaprak kıvrılması",
  category: "Kategori",
  forum: "Forum",
  generalForum: "Genel (tüm Türkiye)",
  body: "Açıklama",
  bodyExample: "Ürünü, belirtileri ve şimdiye dek denediklerinizi yazın.",
  publish: "Yayınla",
  published: "Konunuz yayında.",
  notOwn: { title: "Bu konu sizin değil", message: "Bir konuyu yalnızca yazarı düzenleyebilir." },
  editorFailed: "Yazı alanı yüklenemedi. Bağlantınızı kontrol edin.",
};

export const FORUM_DRAFTS = {
  row: "Yarım kalan yazılarınız",
  empty: { title: "Taslağınız yok", message: "Yarım bıraktığınız konular ve yanıtlar burada durur." },
};

export const FORMATTING = {
  toolbar: "Biçimlendirme",
  bold: "Kalın",
  italic: "Eğik",
  bulletList: "Madde listesi",
  orderedList: "Numaralı liste",
  link: "Bağlantı",
  // The letters that Turkish word processors show.
  boldMark: "K",
  italicMark: "T",
  orderedListMark: "1.",
  address: "İnternet adresi",
  addressExample: "Örnek: tarimorman.gov.tr",
  selectFirst: "Önce bağlantıya dönüşecek kelimeleri seçin.",
  removeLink: "Bağlantıyı kaldır",
};
