import { ACCOUNT_LIMITS } from "@tarim-agi/rules/limits";

export const TYPE_NAMES = { member: "Üye", farmer: "Çiftçi", expert: "Uzman" };

export const PEOPLE = {
  verified: "Doğrulanmış",
  follow: "Takip et",
  following: "Takiptesiniz",
  call: "Ara",
  whatsApp: "WhatsApp",
  phone: "Telefon numarası",
  phoneCopied: "Numara kopyalandı.",
  landline: "Bu bir sabit hat olduğu için yalnızca aranabilir.",
  phoneLimit: `Bir günde en çok ${ACCOUNT_LIMITS.phonesShownPerDay} kişinin numarasını görebilirsiniz. Yarın yeniden deneyin.`,
  phoneUnavailable: "Numara şu anda gösterilemiyor.",
};

export const BADGE = {
  title: "Doğrulanmış uzman",
  explain: (label) => `${label}: rozetin anlamı`,
  checked: "Bir moderatör, bu kişinin gönderdiği diplomayı veya oda kayıt belgesini inceleyip onayladı.",
  profession: "Onaylanan meslek",
  date: "Onay tarihi",
  nameThen: "Onay sırasındaki adı",
  limits: "Rozet parayla alınamaz. Mesleği gösterir; hizmetin veya ürünün garantisi değildir.",
  gone: "Bu profilin artık rozeti yok.",
};
