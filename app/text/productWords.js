/** What sellers call their products, by the id of the category that they belong to. */
export const PRODUCT_WORDS = {
  1: "buğday arpa mısır yulaf çavdar çeltik pirinç tritikale bulgur un",
  2: "nohut mercimek barbunya börülce kuru-fasulye",
  3: "domates biber patlıcan salatalık hıyar kabak kabağı patates soğan sarımsak havuç havucu marul ıspanak ıspanağı lahana pırasa karnabahar brokoli enginar bamya maydanoz mantar turp taze-fasulye",
  4: "elma armut armudu kiraz vişne şeftali kayısı erik eriği üzüm incir nar portakal mandalina limon muz çilek çileği karpuz kavun ayva kivi avokado",
  5: "fındık fındığı ceviz badem fıstık fıstığı kestane leblebi kuru-incir kuru-kayısı kuru-üzüm",
  6: "zeytin zeytinyağı",
  7: "pamuk pamuğu ayçiçeği pancar kanola tütün çay kekik lavanta adaçayı susam",
  8: "süt peynir yoğurt yoğurdu tereyağı kaymak kaymağı kaşar",
  9: "yumurta tavuk tavuğu civciv horoz hindi kaz ördek yarka",
  10: "bal arı kovan polen propolis",
  11: "inek ineği dana düve tosun buzağı manda koyun kuzu koç keçi oğlak",
  12: "yem saman yonca silaj kepek küspe fiğ korunga",
  13: "tohum fide fidan",
  14: "gübre toprak toprağı torf kompost",
  15: "traktör römork pulluk pulluğu mibzer makine biçerdöver pompa",
};
