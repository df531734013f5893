/** Offered while an expert types a profession. Any other text is accepted too. */
export const SUGGESTED_PROFESSIONS = [
  "Ziraat Mühendisi",
  "Ziraat Yüksek Mühendisi",
  "Veteriner Hekim",
  "Tarım Danışmanı",
  "Ziraat Teknikeri",
  "Ziraat Teknisyeni",
  "Veteriner Sağlık Teknikeri",
  "Zooteknist",
  "Gıda Mühendisi",
  "Biyosistem Mühendisi",
  "Su Ürünleri Mühendisi",
  "Orman Mühendisi",
  "Peyzaj Mimarı",
  "Tarım Makineleri Teknikeri",
  "Arıcılık Teknikeri",
  "Zirai İHA Pilotu",
];
