import { ACCOUNT_LIMITS } from "@tarim-agi/rules/limits";

export const WELCOME = {
  tagline: "Üreticiden doğrudan alın, uzmana kolayca ulaşın. Her şey ücretsiz.",
  // Why a visitor's tap led here, by the name in the web address.
  reasons: {
    devam: "Devam etmek için giriş yapın veya ücretsiz kayıt olun.",
    ilan: "İlan vermek için giriş yapın veya ücretsiz kayıt olun.",
    favori: "Favorilerinizi saklamak için giriş yapın veya ücretsiz kayıt olun.",
    arama: "Yeni ilanlardan haberdar olmak için giriş yapın veya ücretsiz kayıt olun.",
    silme: "Hesabınızı silmek için giriş yapın.",
    numara: "Numarayı görmek için giriş yapın veya ücretsiz kayıt olun.",
  },
  promises: ["Ücret yok", "Komisyon yok", "Reklam yok"],
  signIn: "Giriş yap",
  signUp: "Kayıt ol",
  createAccount: "Hesap oluştur",
  asVisitor: "Ziyaretçi olarak devam et",
  lookAround: "Göz at",
  expired: "Oturumunuz sona erdi. Giriş yapınca kaldığınız yerden devam edersiniz.",
  login: "Telefon veya e-posta",
  switchKeyboardTo: { email: "E-posta yazacağım", phone: "Telefon yazacağım" },
  loginHint: "Giriş içindir, kimseye gösterilmez.",
  password: "Şifre",
  newPassword: "Yeni şifre",
  passwordHint: `En az ${ACCOUNT_LIMITS.password.min} karakter.`,
  acceptTerms: "Kullanım koşullarını kabul ediyorum.",
  readTerms: "Koşulları oku",
  readPrivacy: "Gizlilik",
  forgot: "Şifremi unuttum",
  recovery: {
    title: "Şifrenizi yenileyin",
    about: "Kayıt olurken verilen kurtarma kodunu yazın ve yeni bir şifre belirleyin.",
    lostCode: (contact) =>
      contact
        ? `Kodu kaybettiyseniz yenisini bizden isteyin: ${contact}`
        : "Kodu kaybettiyseniz başka bir telefon numarası veya e-postayla yeni hesap açabilirsiniz.",
    code: "Kurtarma kodu",
    submit: "Şifremi yenile",
    done: "Şifreniz yenilendi.",
    back: "Girişe dön",
  },
  code: {
    title: "Kurtarma kodunuz",
    about: "Şifrenizi unutursanız hesabınıza bu kodla girersiniz. SMS veya e-posta göndermiyoruz.",
    renewed: {
      title: "Yeni kurtarma kodunuz",
      about: "Eski kodunuz artık geçersiz, yerine bunu saklayın.",
    },
    missing: {
      title: "Kurtarma kodu alın",
      about: "Şifrenizi unutursanız hesabınıza bu kodla girersiniz.",
      message: "Kodunuzu kaydetme adımı yarım kaldı. Yeni bir kod oluşturup saklayın; eskisi geçersiz olur.",
    },
    later: "Daha sonra",
    homeScreen:
      "Bir hafta uğramazsanız tarayıcınız girişinizi unutabilir. Şifrenizi kaydedin, Paylaş menüsünden “Ana Ekrana Ekle”yi seçin ve girişi oradan yapın.",
    warning: "Bu kod bir daha gösterilmez. Bir kâğıda yazın veya fotoğrafını çekin, kimseyle paylaşmayın.",
    copied: "Kod kopyalandı.",
    done: "Kodu kaydettim",
  },
  setup: {
    title: "Profilinizi oluşturun",
    about: "Bunları sonra da değiştirebilirsiniz.",
    submit: "Kaydet ve başla",
    options: "Hesap seçenekleri",
    callFirst: "Hemen arayabilir, profilinizi sonra tamamlayabilirsiniz.",
  },
  gate: {
    message: "İlan vermek, üreticileri aramak ve forumda yazmak için ücretsiz bir hesap yeterli.",
    action: "Giriş yap veya kayıt ol",
  },
};
