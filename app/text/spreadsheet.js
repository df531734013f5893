import { AD_LIMITS, SPREADSHEET_LIMITS } from "@tarim-agi/rules/limits";
import { formatDecimal } from "@tarim-agi/rules/numbers";

/** "3 ilanı yayınla, 2 ilanı güncelle", of the parts whose count is not zero. */
const counted = (parts) =>
  parts
    .filter(([count]) => count > 0)
    .map(([count, words]) => `${count} ${words}`)
    .join(", ");

export const SPREADSHEET = {
  pick: {
    label: "Dosya seç",
    about: `Excel (.xlsx) veya CSV · en çok ${SPREADSHEET_LIMITS.bytes / 1024 ** 2} MB`,
    promise: "Siz onaylamadan hiçbir şey yayınlanmaz.",
  },
  cannotOpen: "Dosya açılamadı. Cihazınıza indirip yeniden deneyin.",
  paste: {
    label: "Hücreleri yapıştır",
    about: "Tablonuzdan kopyalayın, dosya gerekmez",
    field: "Kopyaladığınız hücreler",
    hint: "Sütun adlarının olduğu satırı da kopyalayın.",
    action: "Önizle",
    name: "Yapıştırılan hücreler",
  },
  download: {
    label: "İlanlarımı indir",
    about: "Fiyatları değiştirin, satır ekleyin, geri yükleyin",
    fileName: "ilanlarim.xlsx",
  },
  guide: {
    title: "Tablonuz böyle olsun",
    example: [
      ["Başlık", "Fiyat", "Açıklama"],
      ["Salkım domates", "18,50", "Günlük hasat, kasada teslim."],
      ["Süzme çam balı", "650", "Bu yılın balı, cam kavanozda."],
    ],
    more: `Başlık en az ${AD_LIMITS.title.min}, açıklama en az ${AD_LIMITS.description.min} karakter olmalı. Birim, Miktar, Kategori, İl ve İlçe sütunlarını da ekleyebilirsiniz. Eklemezseniz birim ve kategori üründen, yer profilinizden alınır. En çok ${AD_LIMITS.active} ilanınız yayında olabilir.`,
  },

  previewTitle: "Önizleme",
  line: (line) => `${line}. satır`,
  untitled: "Başlıksız satır",
  kinds: {
    create: "Yeni",
    update: "Değişecek",
    unchanged: "Aynı",
    error: "Hatalı",
    conflict: "Seçim bekliyor",
  },
  doubts: {
    unit: "Bu ürün genellikle bu birimle satılmaz. Birimi kontrol edin.",
    earlierPrice: "Bu fiyat öncekinden en az on kat farklı. Kontrol edin.",
    kiloPrice: "Kilo fiyatı çok yüksek görünüyor. Birimi kontrol edin.",
  },
  offSale: "Bu ilan artık yayında değil; öyle kalacak.",
  columns: { id: "İlan no", provinceId: "İl", districtId: "İlçe" },
  ignored: (names) => `Şu sütunlar kullanılmadı: ${names.join(", ")}.`,
  showRest: (count) => `Kalan ${formatDecimal(count)} satırı göster`,
  change: (before, after) => `Önce: ${before}. Sonra: ${after}`,
  conflict: {
    question: "Bu ilan, dosyayı indirdikten sonra değişmiş. Hangisi kalsın?",
    keep: "Kayıtlı olan",
    overwrite: "Dosyadaki",
    many: (count) => `${count} ilan, dosyayı indirdikten sonra değişmiş.`,
    all: { keep: "Hepsinde kayıtlı olan", overwrite: "Hepsinde dosyadaki" },
    waiting: (count) => `${count} ilanda hangisinin kalacağını seçin.`,
  },
  mustFix: (count) => `Hatalı ${formatDecimal(count)} satır düzelmeden hiçbir satır kaydedilmez.`,
  pickAgain: "Düzeltilmiş dosyayı seç",
  pasteAgain: "Hücreleri düzelt",
  nothingToDo: "İlanlarınızda değişecek bir şey yok.",
  apply: ({ create, update }) =>
    counted([
      [create, "ilanı yayınla"],
      [update, "ilanı güncelle"],
    ]) || "Kaydet",
  done: {
    title: "İlanlarınız yayında",
    message: ({ create, update }) =>
      `${counted([
        [create, "ilan yayınlandı"],
        [update, "ilan güncellendi"],
      ])}.`,
    ownAds: "İlanlarımı gör",
  },
};
