import { ACCOUNT_LIMITS } from "@tarim-agi/rules/limits";
import { WORDING } from "@tarim-agi/rules/wording";

export const PEOPLE = {
  verified: WORDING.verified,
  you: "Siz",
  follow: WORDING.follow,
  following: "Takip ediliyor",
  call: WORDING.call,
  callTo: (name) => `Ara: ${name}`,
  whatsApp: WORDING.whatsApp,
  phoneCopied: "Numara kopyalandı.",
  landline: "Bu bir sabit hat olduğu için yalnızca aranabilir.",
  phoneWhileSuspended: "Hesabınız askıya alındığı için telefon numaralarını göremezsiniz.",
  phoneLimit: `Bir günde en çok ${ACCOUNT_LIMITS.phonesShownPerDay} kişinin numarasını görebilirsiniz. Yarın yeniden deneyin.`,
  phoneUnavailable: "Numara alınamadı. Yeniden deneyin.",
};

export const BADGE = {
  title: "Doğrulanmış uzman",
  explain: WORDING.explainBadge,
  checked: "Bir moderatör, bu kişinin gönderdiği diplomayı veya oda kayıt belgesini inceleyip onayladı.",
  profession: "Onaylanan meslek",
  date: "Onay tarihi",
  nameThen: "Onay sırasındaki adı",
  limits: "Rozet parayla alınamaz. Mesleği gösterir; hizmetin veya ürünün garantisi değildir.",
  gone: "Bu profilin artık rozeti yok.",
};
