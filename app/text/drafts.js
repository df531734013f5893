const ELSEWHERE = { phone: "Başka bir telefonda", computer: "Başka bir bilgisayarda" };

export const DRAFTS = {
  untitled: "Başlıksız taslak",
  unfinished: (title) => `Yarım kalan bir taslağınız var: ${title}`,
  ofEdit: "Kaydedilmemiş düzenleme",
  onlyHere: "Yalnızca bu cihazda",
  changed: ({ isFromHere, device }, when) => {
    const where = isFromHere ? "Bu cihazda" : ELSEWHERE[device];
    return where ? `${where} ${when} değiştirildi` : when;
  },
  waitingPhotos: (count) => `${count} fotoğraf yüklenmeyi bekliyor`,
  resume: "Devam et",
  copied: "Yazınız kopyalandı.",
  discard: "Taslağı sil",
  discardQuestion: {
    title: "Taslak silinsin mi?",
    message: "Silinen taslak geri getirilemez.",
    confirmLabel: "Taslağı sil",
  },
  states: {
    device: "Taslak bu cihaza kaydedildi",
    account: "Taslak kaydedildi",
    overLimit: "Taslak yalnızca bu cihazda. Hesabınızda yer açmak için eski taslakları silin.",
    unsaved: "Cihazınızda yer yok, taslak kaydedilemedi",
  },
  wasPublished: "Bu yazının önceki hâli zaten yayınlandı. Sonradan yazdıklarınız yeni bir taslak oldu.",
  seePublished: "Yayınlananı gör",
  wasDeleted: {
    ad: "Düzenlediğiniz ilan silinmiş. Yazdıklarınızı yeni bir ilan olarak yayınlayabilirsiniz.",
    service: "Düzenlediğiniz hizmet silinmiş. Yazdıklarınızı yeni bir hizmet olarak yayınlayabilirsiniz.",
    topic: "Düzenlediğiniz konu silinmiş. Yazdıklarınızı yeni bir konu olarak yayınlayabilirsiniz.",
  },
  secondPostQuestion: {
    title: "Ayrıca yayınlansın mı?",
    message:
      "Önceki hâli zaten yayınlandı ve değişmeyecek. Yalnızca düzeltmek istiyorsanız vazgeçip onu düzenleyin.",
    confirmLabel: "Ayrıca yayınla",
  },
  changedMeanwhile: "Taslak bu arada değişti. Son hâline bakıp yeniden gönderin.",
};
