import { AD_LIMITS } from "@tarim-agi/rules/limits";
import { SAFETY_NOTE } from "@tarim-agi/rules/wording";

import { BADGE } from "./people";
import { WELCOME } from "./welcome";

export const HELP = {
  topics: (contact) => [
    {
      icon: "pricetags-outline",
      title: "Ürünümü nasıl satarım?",
      points: [
        "Kayıt olurken “Çiftçi”yi seçin ve telefonunuzu yazın.",
        "Pazar’da “İlan ver”e dokunun. Ürünü ve fiyatı yazın, fotoğraf ekleyin. Alıcılar sizi doğrudan arar.",
        `İlanınız ${AD_LIMITS.lifeDays} gün yayında kalır. Profil’deki “İlanlarım”dan süreyi uzatabilir, fiyatı değiştirebilir veya “Sattım” diyebilirsiniz.`,
      ],
    },
    {
      icon: "hand-left-outline",
      title: "Alırken nelere dikkat edeyim?",
      points: [
        `${SAFETY_NOTE.title} ${SAFETY_NOTE.message}`,
        "Piyasanın çok altındaki fiyattan şüphelenin. Şifrenizi, kart bilginizi veya telefonunuza gelen kodu kimseye söylemeyin.",
        "Şüpheli bir ilanı bayrak simgesinden şikâyet edin. Adınız karşı tarafa bildirilmez.",
      ],
    },
    {
      icon: "medkit-outline",
      title: "Acil veteriner nasıl bulurum?",
      points: [
        "Uzmanlar’da “Veteriner”e ve “Şu an açık”a dokunun. Size en yakın olan üsttedir; “Ara”ya dokunun.",
        "“7/24 acil” yazan uzmanları gece ve hafta sonu da arayabilirsiniz.",
      ],
    },
    {
      icon: "shield-checkmark-outline",
      title: "“Doğrulanmış” rozeti ne demek?",
      points: [
        "Bir moderatör, o uzmanın diplomasını veya oda kayıt belgesini inceleyip onaylamıştır.",
        BADGE.limits,
        "Uzmansanız Profil’deki “Doğrulama”dan başvurabilirsiniz.",
      ],
    },
    {
      icon: "key-outline",
      title: "Şifremi unuttum, ne yapayım?",
      points: [
        "“Giriş yap” ekranında “Şifremi unuttum”a dokunun. Kayıt olurken verilen kurtarma kodunu ve yeni şifrenizi yazın. SMS veya e-posta göndermiyoruz.",
        WELCOME.recovery.lostCode(contact),
        "Şifrenizi biliyor ama kodu bulamıyorsanız Profil’deki “Şifre ve güvenlik”ten yenisini alın.",
      ],
    },
  ],
  contact: "Bize ulaşın",
};
