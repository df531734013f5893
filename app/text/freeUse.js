import {
  ACCOUNT_LIMITS,
  AD_LIMITS,
  FORUM_LIMITS,
  PHOTO_LIMITS,
  POSTING_LIMITS,
  REPORT_LIMITS,
  SERVICE_LIMITS,
} from "@tarim-agi/rules/limits";

export const FREE_USE = {
  lead: "Tarım Ağı’ndaki her özellik, herkes için ücretsizdir.",
  promises: [
    {
      icon: "gift-outline",
      label: "Ücret yok",
      about: "Üyelik, ilan, hizmet ve doğrulama için para alınmaz.",
    },
    {
      icon: "people-outline",
      label: "Komisyon yok",
      about: "Doğrudan siz anlaşırsınız. Ödemeniz uygulamadan geçmez.",
    },
    {
      icon: "podium-outline",
      label: "Parayla öne çıkma yok",
      about: "Vitrin veya üst sıra satılmaz. Rozet de satın alınamaz.",
    },
    {
      icon: "megaphone-outline",
      label: "Reklam yok",
      about: "Reklam gösterilmez, reklam için izlenmezsiniz.",
    },
    {
      icon: "lock-closed-outline",
      label: "Veri satışı yok",
      about: "Bilgileriniz satılmaz, pazarlama için kimseye verilmez.",
    },
  ],
  warning: {
    title: "Bizim adımıza para isteyen dolandırıcıdır.",
    message: "Ödeme yapmayın; ilanındaki veya profilindeki bayrak simgesinden şikâyet edin.",
  },
  limits: {
    title: "Sınırlar herkes için aynı",
    about: "Kötüye kullanımı önlemek için vardır. Parayla artırılamaz.",
    rows: [
      ["Aynı anda yayındaki ilan", AD_LIMITS.active],
      ["Günlük yeni ilan", POSTING_LIMITS.adsPerDay],
      ["İlan başına fotoğraf", AD_LIMITS.photos],
      ["İlanın yayın süresi (gün)", AD_LIMITS.lifeDays],
      ["Uzman başına hizmet", SERVICE_LIMITS.perExpert],
      ["Günlük forum konusu", POSTING_LIMITS.topicsPerDay],
      ["Konu başına fotoğraf", FORUM_LIMITS.photos],
      ["Saatlik forum yanıtı", POSTING_LIMITS.repliesPerHour],
      ["Hesap başına fotoğraf", PHOTO_LIMITS.usedPerAccount],
      ["Bir günde görülebilen numara", ACCOUNT_LIMITS.phonesShownPerDay],
      ["Günlük şikâyet", REPORT_LIMITS.perDay],
    ],
  },
  order: {
    title: "Listeler nasıl sıralanır?",
    sections: [
      [
        "Pazar",
        `En yeni ilan üsttedir; sıralamayı siz değiştirebilirsiniz. Aramada önce aradığınız ürünün ilanları, sonra ondan yalnızca söz edenler gelir; seçtiğiniz sıra ikisinde de geçerlidir. Düzenlemek veya süreyi uzatmak ilanı yukarı taşımaz. Satılan veya süresi dolan bir ilan, ancak son yayınının üzerinden ${AD_LIMITS.relistDays} gün geçtiyse yeniden başa gelir.`,
      ],
      ["Uzmanlar ve Keşfet", "Size en yakın olan üsttedir. Rozet sırayı değiştirmez."],
      [
        "Forum",
        "Yeni açılan veya en son yanıt alan konu üsttedir. Yanıtlar eskiden yeniye dizilir; çözüm seçilen yanıt başa sabitlenir.",
      ],
      ["Kişi arama", "Adlar alfabe sırasıyla gelir."],
    ],
  },
};
