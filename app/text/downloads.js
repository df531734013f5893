export const DOWNLOAD_FAILED =
  "Dosya indirilemedi. Bağlantınızı ve cihazınızdaki boş yeri kontrol edip biraz sonra yeniden deneyin.";
