import { TABS } from "@tarim-agi/rules/wording";

export const ACCOUNT = {
  title: TABS.account.title,
  visitor: { name: "Hoş geldiniz", about: "Ziyaretçi olarak geziyorsunuz" },
  editProfile: "Profili düzenle",
  saved: "Profiliniz kaydedildi.",
  figures: {
    ads: "İlan",
    services: "Hizmet",
    posts: "Forum yazısı",
    followers: "Takipçi",
    following: "Takip",
  },
  publicPage: "Herkese açık sayfam",
  interests: "İlgi alanlarım",
  textSize: { title: "Yazı boyutu", normal: "Normal", large: "Büyük", largest: "Çok büyük" },
  theme: { title: "Tema", system: "Cihaza göre", light: "Açık", dark: "Koyu" },
  crashReports: { label: "Çökme raporu gönder", about: "Adınız ve yazdıklarınız raporda yer almaz." },
  signOut: {
    label: "Çıkış yap",
    question: {
      title: "Çıkış yapılsın mı?",
      message: "Bu cihazdaki kayıtlı sayfalar ve taslaklar silinir. Hesabınıza kaydedilenler silinmez.",
      confirmLabel: "Çıkış yap",
    },
    unsentDraft: {
      title: "Gönderilmemiş taslağınız var",
      message: "Bir taslağınız henüz hesabınıza ulaşmadı. Şimdi çıkarsanız kaybolur.",
      confirmLabel: "Yine de çık",
    },
  },
  form: {
    photo: "Profil fotoğrafı",
    changePhoto: "Değiştir",
    type: "Profil türü",
    types: {
      member: "Alışveriş yapar, forumda yazar, uzmanlara ulaşırım.",
      farmer: "Ürünlerim için ilan veririm.",
      expert: "Veterinerlik, danışmanlık gibi hizmetler veririm.",
    },
    name: "Adınız veya işletmenizin adı",
    interests: "İlgi alanları",
    interestsHint: "Bu alanlarda yeni bir forum konusu açılınca haber veririz.",
    losesExactPoint:
      "Bu değişiklikle haritadaki tam konumunuz kaldırılır. Çiftçi ve uzmanlar, profil sayfasından yeniden ekleyebilir.",
    profession: "Meslek",
    suggestedProfessions: "Önerilen meslekler",
    phone: "Telefon",
    phoneHint: "Yalnızca giriş yapmış kullanıcılara gösterilir.",
    useLoginPhone: "Giriş numaramı kullan",
    website: "İnternet sitesi",
    description: "İşletme tanıtımı",
  },
  leavingType: {
    farmer: {
      title: "İlanlarınız yayından kalkacak",
      message:
        "Yalnızca çiftçiler ilan verebilir. Yeniden Çiftçi olursanız ilanlarınızı tekrar yayınlayabilirsiniz.",
      confirmLabel: "Türü değiştir",
    },
    expert: {
      title: "Hizmetleriniz yayından kalkacak",
      message:
        "Yalnızca uzmanlar hizmet sunabilir. Bekleyen doğrulama başvurunuz da iptal edilir; rozetiniz varsa kalır.",
      confirmLabel: "Türü değiştir",
    },
  },
  security: {
    title: "Şifre ve güvenlik",
    login: {
      title: "Giriş bilginiz",
      change: "Değiştir",
      next: "Yeni telefon veya e-posta",
      save: "Giriş bilgimi değiştir",
      changed: "Giriş bilginiz değişti.",
      changedButNotPhone:
        "Giriş bilginiz değişti. Profilinizdeki telefon değişmedi; onu profilinizden düzenleyin.",
    },
    changePassword: "Şifreyi değiştir",
    currentPassword: "Mevcut şifre",
    changed: "Şifreniz değişti. Diğer cihazlardan çıkış yapıldı.",
    recoveryCode: "Kurtarma kodu",
    recoveryAbout: "Kodunuzu kaybettiyseniz yenisini oluşturun. Eski kod geçersiz olur.",
    yourPassword: "Şifreniz",
    renewCode: "Yeni kod oluştur",
  },
};
