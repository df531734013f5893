import { TRUST_TITLES } from "./trustTitles";

export const TERMS = {
  title: TRUST_TITLES.terms,
  sections: ({ operatorContact } = {}) => [
    ["Kimler kullanabilir?", "Hesap açmak için 18 yaşını doldurmuş olmanız gerekir."],
    [
      "Ücretsizdir",
      "Tarım Ağı’nın hiçbir özelliği için ücret veya komisyon alınmaz. Tarım Ağı adına sizden para isteyen olursa şikâyet edin.",
    ],
    [
      "Alışveriş sizin aranızdadır",
      "Alıcı ile satıcı, üretici ile uzman doğrudan anlaşır. Tarım Ağı bu anlaşmaların tarafı değildir; ürünü, hizmeti veya ödemeyi garanti etmez.",
    ],
    [
      "Doğru bilgi verin",
      "Yazdıklarınızdan ve fotoğraflarınızdan siz sorumlusunuz. Başkasının adını, numarasını veya fotoğrafını kullanmayın.",
    ],
    [
      "Yasak olanlar",
      "Zirai ilaç gibi internetten satışı yasak ürünler, dolandırıcılık ve istenmeyen reklam yasaktır. Hakarete, tehdide, tacize, nefret söylemine, müstehcen içeriğe, şiddete ve hayvana eziyete hiçbir şekilde izin verilmez. Bunlar kaldırılır, paylaşan hesap askıya alınabilir.",
    ],
    [
      "Şikâyet edin, engelleyin",
      "Uygunsuz bir ilanı, hizmeti, yazıyı veya profili şikâyet edebilir, sizi rahatsız eden kişiyi engelleyebilirsiniz. Şikâyetleri moderatörler inceler; üç kişinin şikâyet ettiği içerik, incelenene kadar gizlenir.",
    ],
    [
      "Herkese açık olanlar",
      "Profiliniz, ilanlarınız, hizmetleriniz ve forum yazılarınız herkese açıktır. Telefon numaranızı yalnızca giriş yapmış kullanıcılar görür.",
    ],
    ["Dilediğiniz zaman ayrılın", "Verilerinizi indirebilir ve hesabınızın silinmesini isteyebilirsiniz."],
    operatorContact && ["Bize ulaşın", operatorContact],
  ],
};

export const ABOUT = {
  title: TRUST_TITLES.about,
  sections: [
    ["Tarım Ağı", "Türkiye’de tarımla uğraşan herkes için ücretsiz pazar, uzman rehberi ve forum."],
    [
      "Coğrafi veriler (uyarlanmıştır)",
      [
        "© OpenStreetMap katkıda bulunanlar (ODbL, openstreetmap.org/copyright)",
        "GeoNames (geonames.org) ve geoBoundaries (geoboundaries.org), CC BY 4.0 (creativecommons.org/licenses/by/4.0)",
        "Countries States Cities Database (dr5hn, ODbL)",
        "TurkiyeAPI (© Ubeyde Emir Özdemir, MIT)",
      ].join("\n\n"),
    ],
    [
      "Yazı tipi ve simgeler",
      "Inter (© The Inter Project Authors, SIL OFL 1.1); Ionicons (© Ionic, MIT). Ürün çizimleri: Fluent Emoji (© Microsoft, MIT).",
    ],
  ],
  licence: {
    show: "TurkiyeAPI lisans metni (İngilizce)",
    text: `MIT License

Copyright (c) 2022-2026 Ubeyde Emir Özdemir

Permission is hereby granted, free of charge, to any person obtaining a copy of this software and associated documentation files (the "Software"), to deal in the Software without restriction, including without limitation the rights to use, copy, modify, merge, publish, distribute, sublicense, and/or sell copies of the Software, and to permit persons to whom the Software is furnished to do so, subject to the following conditions:

The above copyright notice and this permission notice shall be included in all copies or substantial portions of the Software.

THE SOFTWARE IS PROVIDED "AS IS", WITHOUT WARRANTY OF ANY KIND, EXPRESS OR IMPLIED, INCLUDING BUT NOT LIMITED TO THE WARRANTIES OF MERCHANTABILITY, FITNESS FOR A PARTICULAR PURPOSE AND NONINFRINGEMENT. IN NO EVENT SHALL THE AUTHORS OR COPYRIGHT HOLDERS BE LIABLE FOR ANY CLAIM, DAMAGES OR OTHER LIABILITY, WHETHER IN AN ACTION OF CONTRACT, TORT OR OTHERWISE, ARISING FROM, OUT OF OR IN CONNECTION WITH THE SOFTWARE OR THE USE OR OTHER DEALINGS IN THE SOFTWARE.`,
  },
};
