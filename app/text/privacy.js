import { ACCOUNT_LIMITS, NOTIFICATION_LIMITS, PHOTO_LIMITS } from "@tarim-agi/rules/limits";

const UNTIL_ERASURE = "Hesabınız silinene kadar";
const UNTIL_CHANGED = "Siz değiştirene kadar";

// docs/privacy.md tells hosts the same: change both together.
const STORED = [
  {
    icon: "key-outline",
    name: "Giriş bilgileriniz",
    why: "Giriş yapabilmeniz için telefonunuz veya e-postanız. Şifreniz, kurtarma kodunuz ve oturumlarınız kimsenin okuyamayacağı biçimde (geri çevrilemeyen özet olarak) tutulur.",
    seenBy: "Başka hiçbir kullanıcı",
    kept: `${UNTIL_ERASURE}. Oturumlar, çıkış yapınca veya bir yıl kullanılmayınca silinir. Hesabınız silinirse, cihazlarınızdaki kayıtlar da silinebilsin diye oturum özetleri en çok bir yıl daha, size bağlanmadan tutulur.`,
  },
  {
    icon: "person-outline",
    name: "Profiliniz",
    why: "Tanınmanız için adınız, fotoğrafınız, profil türünüz, ilçeniz, tanıtımınız, mesleğiniz, çalışma saatleriniz, siteniz ve takipleriniz.",
    seenBy: "Herkes",
    kept: UNTIL_CHANGED,
  },
  {
    icon: "call-outline",
    name: "İletişim numaranız",
    why: "Size doğrudan ulaşılması için. Vermek zorunda değilsiniz.",
    seenBy: "Giriş yapmış kullanıcılar; engelledikleriniz göremez",
    kept: "Siz kaldırana kadar",
  },
  {
    icon: "location-outline",
    name: "Tam konumunuz",
    why: "Yalnızca siz açarsanız, haritada yerinizi göstermek için. Yakındakileri ararken gönderilen konum ise yaklaşık bir kilometreye yuvarlanır ve saklanmaz.",
    seenBy: "Açıkken herkes",
    kept: "Siz kapatana, ilçenizi değiştirene veya Üye olana kadar",
  },
  {
    icon: "pricetags-outline",
    name: "Paylaştıklarınız",
    why: "Yayınlanması için ilanlarınız, hizmetleriniz, forum yazılarınız ve fotoğraflarınız. Fotoğraflardaki konum ve cihaz bilgisi atılır.",
    seenBy: "Yayındayken herkes; gizlenince veya kaldırılınca yalnızca siz ve moderatörler",
    kept: `Siz silene kadar; kullanılmayan fotoğraflar ${PHOTO_LIMITS.unusedDays} gün daha`,
  },
  {
    icon: "options-outline",
    name: "Tercihleriniz ve taslaklarınız",
    why: "Her cihazda kaldığınız yerden devam edebilmeniz için ilgi alanlarınız, favorileriniz, kayıtlı aramalarınız, engelledikleriniz, ayarlarınız ve taslaklarınız. Yayınladığınız veya sildiğiniz bir taslaktan yalnızca tarihi kalır.",
    seenBy: "Yalnızca siz. Satıcı, ilanını kimlerin favorilediğini değil, yalnızca sayısını görür.",
    kept: UNTIL_CHANGED,
  },
  {
    icon: "shield-checkmark-outline",
    name: "Doğrulama başvurunuz",
    why: "Mesleğinizi doğrulamak için belgeniz, barkod veya sicil numaranız, o günkü adınız, notunuz ve başvurunun sonucu.",
    seenBy: "Siz ve moderatörler; onaylanan mesleği, adı ve tarihi herkes",
    kept: "Belge ve numara, başvuru sonuçlanınca veya iptal edilince silinir. Sonuç, hesabınız silinene kadar kalır.",
  },
  {
    icon: "notifications-outline",
    name: "Bildirimleriniz",
    why: "Gelişmeleri sonradan da okuyabilmeniz için.",
    seenBy: "Yalnızca siz",
    kept: `${NOTIFICATION_LIMITS.keptDays} gün`,
  },
  {
    icon: "flag-outline",
    name: "Şikâyetler ve kararlar",
    why: "Kötüye kullanımı incelemek için şikâyetleriniz, şikâyet edilen içeriğin kopyası ve hakkınızdaki moderatör kararları.",
    seenBy: "Siz ve moderatörler",
    kept: "Kopya, karar verilince silinir. Hesabınız silinince kalan kayıtlardan bilgileriniz çıkarılır.",
  },
  {
    icon: "eye-outline",
    name: "Bakılma sayıları",
    why: "Bir ilana veya hizmete kaç kişinin baktığı, aramak veya yazmak istediği ve onu favorilediği. Kimin baktığı kaydedilmez: aynı kişi iki kez sayılmasın diye, yalnızca sunucunun belleğinde bir gün duran, geri çevrilemeyen bir özet kullanılır.",
    seenBy: "Toplamları yalnızca ilanın veya hizmetin sahibi",
    kept: UNTIL_ERASURE,
  },
  {
    icon: "speedometer-outline",
    name: "Güvenlik sayaçları",
    why: "Sınırları uygulamak için hatalı giriş ve paylaşım sayılarınız ile numarasını gördüğünüz kişiler.",
    seenBy: "Başka hiçbir kullanıcı",
    kept: "En çok bir gün",
  },
];

export const PRIVACY = {
  lead: "Yalnızca uygulamanın çalışması için gerekeni saklarız. Verileriniz satılmaz; çerez ve reklam takibi yoktur.",
  download: {
    label: "Verilerimi indir",
    about: "Kayıtlarınız ve fotoğraflarınız, tek dosyada",
    fileName: "tarim-agi-verilerim.zip",
  },
  deletionAbout: `Hemen gizlenir, ${ACCOUNT_LIMITS.erasureDays} gün sonra silinir`,
  stored: { title: "Neyi, neden saklıyoruz?", seenBy: "Kim görür", kept: "Saklama süresi", items: STORED },
  more: "Bilmeniz gerekenler",
  sections: ({ operatorName, operatorContact, mapboxToken }) =>
    [
      [
        "Veri sorumlusu",
        [
          operatorName ?? "Bu sunucuyu işleten kişi veya kurum.",
          operatorContact && `İletişim: ${operatorContact}`,
        ]
          .filter(Boolean)
          .join("\n"),
      ],
      [
        "Haklarınız",
        "6698 sayılı Kişisel Verilerin Korunması Kanunu uyarınca verilerinizi öğrenmeyi, düzeltmeyi ve sildirmeyi isteyebilirsiniz. Bunları uygulamadan kendiniz yapabilirsiniz." +
          (operatorContact ? " Diğer istekleriniz için veri sorumlusuna başvurun." : ""),
      ],
      [
        "Arama motorları",
        "Yayındaki ilanlar, hizmetler, forum konuları ile çiftçi ve uzman sayfaları Google gibi arama motorlarında çıkabilir. Üye sayfaları, satılmış ilanlar ve hesabınızın sayfaları aramaya kapalıdır. İletişim numaranız ve tam konumunuz bu sayfalara konmaz; ilana veya hizmete yazdığınız numaralar da gizlenir. Foruma veya tanıtımınıza yazdığınız bir numarayı ise herkes gibi arama motorları da okuyabilir. Sildiğiniz bir sayfanın sonuçlardan çıkması zaman alabilir.",
      ],
      [
        "Cihazınızda kalanlar",
        "Bağlantı yokken de çalışması için oturumunuz, taslaklarınız ve son baktığınız sayfalar cihazınızda tutulur. Son aramalarınız da yalnızca orada durur. Hepsi çıkış yapınca silinir.",
      ],
      mapboxToken && [
        "Harita",
        "Keşfet’teki harita Mapbox’tan yüklenir. Haritayı açtığınızda Mapbox, IP adresinizi ve baktığınız bölgeyi görür; açılışları saymak için cihazınıza rastgele bir numara kaydeder.",
      ],
      [
        "Çökme raporları",
        "Telefon uygulamasında bu özellik kuruluysa, bir çökmenin teknik ayrıntıları Firebase Crashlytics’e gönderilir. Raporda adınız, numaranız veya yazdıklarınız yer almaz; ayarlardan kapatabilirsiniz.",
      ],
      [
        "Silmenin ulaşamadıkları",
        "Daha önce alınmış sunucu yedekleri, kimsenin adını taşımayan geçmiş piyasa fiyatları, başkalarının cihazına inmiş fotoğraflar ve başkalarının sizden söz eden yazıları hesabınızla birlikte silinmez. Silinen kayıtların parçaları, sunucuya bakım yapılana kadar diskinde kalabilir; bunlar uygulamada görünmez." +
          (operatorContact ? " Yedeklerin ne kadar tutulduğunu veri sorumlusuna sorabilirsiniz." : ""),
      ],
    ].filter(Boolean),
};
