import { longDate } from "@tarim-agi/rules/dates";

export const DELETION = {
  steps: (date) => [
    {
      icon: "eye-off-outline",
      tone: "warning",
      label: "Hemen",
      about: "Profiliniz, ilanlarınız ve hizmetleriniz gizlenir. Bütün cihazlarda oturumunuz kapanır.",
    },
    {
      icon: "arrow-undo-outline",
      label: "Silinene kadar",
      about: "Yeniden giriş yapıp vazgeçebilir veya verilerinizi indirebilirsiniz.",
    },
    {
      icon: "trash-outline",
      tone: "danger",
      label: longDate(date),
      about:
        "Hesabınız, yazdıklarınız ve fotoğraflarınız kalıcı olarak silinir. Forum yazılarınızın yerinde yalnızca “Silinmiş kullanıcı” yazar.",
    },
  ],
  account: "Silinecek hesap",
  early: "Beklemek istemiyorum. Bir moderatör hesabımı daha önce silebilir.",
  submit: "Hesabımın silinmesini iste",
  signIn: {
    message: "Hesabın size ait olduğunu görmemiz için önce giriş yapın.",
    action: "Giriş yap ve devam et",
  },
  question: ({ date, early }) => ({
    title: "Hesabınız silinsin mi?",
    message: early
      ? `Hesabınız en geç ${longDate(date)} tarihinde kalıcı olarak silinir. Bir moderatör bugün de silebilir; bu işlem geri alınamaz.`
      : `Hesabınız ${longDate(date)} tarihinde kalıcı olarak silinir. O güne kadar vazgeçebilirsiniz.`,
    confirmLabel: "Hesabımı sil",
  }),
  losesApplication:
    "Bekleyen doğrulama başvurunuz iptal edilir ve belgeniz hemen silinir. Vazgeçerseniz yeniden başvurmanız gerekir.",
  receipt: {
    title: "Silme isteğiniz alındı",
    message: ({ erasureAt, early }) =>
      `Profiliniz gizlendi. Hesabınız ${early ? "en geç " : ""}${longDate(erasureAt)} tarihinde silinecek. Vazgeçerseniz silinmeden önce giriş yapmanız yeterli.`,
  },
  pending: {
    title: "Hesabınız silinmek üzere",
    about: (date) => `İsteğiniz üzerine en geç ${longDate(date)} tarihinde silinecek.`,
    message: "Vazgeçerseniz profiliniz, ilanlarınız ve hizmetleriniz geri gelir.",
    cancel: "Silmekten vazgeç",
    cancelled: "Silme isteğiniz iptal edildi. Yeniden hoş geldiniz.",
  },
};
