export const PRICE_LIST = {
  search: "Listede ara",
  noMatch: { title: "Bu adla ilanınız yok", message: "Başka bir kelime deneyin." },
  columns: { ad: "İlan", saved: "Şu anki fiyat", price: "Fiyat", quantity: "Miktar" },
  cell: (title, column) => `${title}: ${column}`,
  save: (count) => (count > 0 ? `${count} değişikliği kaydet` : "Kaydet"),
  saved: (count) => `${count} ilan güncellendi.`,
  paste: {
    label: "Sütun yapıştır",
    shortLabel: "Yapıştır",
    field: "Kopyaladığınız sütun",
    hint: (count) => `Listedeki ${count} ilana yukarıdan aşağıya yazılır. Boş satırın ilanı değişmez.`,
    action: "Listeye yaz",
    done: (count) => `${count} değer yazıldı. Kontrol edip kaydedin.`,
  },
};
