// Ids are stored with users' posts: add names at the end of a kind, and never reorder them.
const numbered = (kind, firstId, names) => names.map((name, index) => ({ id: firstId + index, name, kind }));

export const CATEGORIES = [
  ...numbered("product", 1, [
    "Tahıl",
    "Bakliyat",
    "Sebze",
    "Meyve",
    "Kuruyemiş ve Kuru Meyve",
    "Zeytin ve Zeytinyağı",
    "Endüstri ve Aromatik Bitkiler",
    "Süt Ürünleri",
    "Yumurta ve Kanatlı",
    "Bal ve Arı Ürünleri",
    "Büyükbaş ve Küçükbaş",
    "Yem ve Saman",
    "Tohum, Fide ve Fidan",
    "Gübre ve Toprak",
    "Makine ve Ekipman",
    "Diğer",
    "Arazi ve Sera",
  ]),
  ...numbered("service", 101, [
    "Tarım Danışmanlığı",
    "Bitki Koruma",
    "Toprak Analizi ve Gübreleme",
    "Sulama Sistemleri",
    "Sera Kurulumu",
    "Budama ve Aşılama",
    "Veterinerlik",
    "Hayvan Besleme",
    "Drone ve Hassas Tarım",
    "Makine Bakımı",
    "Hibe ve Proje",
    "Organik ve İyi Tarım",
  ]),
  ...numbered("forum", 201, [
    "Tarla Bitkileri",
    "Sebzecilik",
    "Meyvecilik",
    "Seracılık",
    "Bağcılık ve Zeytincilik",
    "Hayvancılık",
    "Kümes Hayvanları",
    "Arıcılık",
    "Hastalık ve Zararlılar",
    "Toprak ve Gübreleme",
    "Sulama",
    "Tarım Makineleri",
    "Destekler ve Piyasa",
    "Hobi Bahçeciliği",
  ]),
];

export const MACHINE_CATEGORY = 15;
export const LAND_CATEGORY = 17;

const byId = new Map(CATEGORIES.map((category) => [category.id, category]));

export const categoryOf = (id) => byId.get(id);
export const categoriesOfKind = (kind) => CATEGORIES.filter((category) => category.kind === kind);
