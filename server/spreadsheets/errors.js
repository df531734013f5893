import { SPREADSHEET_LIMITS } from "@tarim-agi/rules/limits";
import { formatDecimal } from "@tarim-agi/rules/numbers";

import { invalid, tooLarge } from "#server/platform/errors.js";

// Refusals of a whole file. What is wrong with one row is reported on that row.

export const badFile = (message) => invalid({ file: message });

export const unsupportedFile = () =>
  badFile(
    "Bu dosyayı okuyamadık. Tablonuzu “Farklı kaydet” ile şifresiz bir Excel çalışma kitabı (.xlsx) veya CSV olarak kaydedin.",
  );

export const tooManyRows = () =>
  tooLarge(`Tabloda en çok ${formatDecimal(SPREADSHEET_LIMITS.rows)} satır olabilir.`);

export const tooMuchContent = () =>
  tooLarge("Dosyanın içeriği çok büyük. Yalnızca ilan satırlarını yeni bir dosyaya kopyalayın.");
