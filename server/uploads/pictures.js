import { PHOTO_LIMITS } from "@tarim-agi/rules/limits";
import { formatDecimal } from "@tarim-agi/rules/numbers";
import sharp from "sharp";

import { invalid, Refusal, tooLarge } from "#server/platform/errors.js";

import { createPool } from "./bufferPool.js";

// Only the decoders of photo formats may see a stranger's bytes: no SVG, PDF or TIFF.
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({ operation: ["Jpeg", "Png", "Webp"].map((format) => `VipsForeignLoad${format}Buffer`) });
// No picture is read twice, so a cache would only hold memory.
sharp.cache(false);

const RENDITIONS = {
  photo: [
    { side: PHOTO_LIMITS.longSide, quality: 80 },
    { side: PHOTO_LIMITS.thumbSide, quality: 72 },
  ],
  document: [{ side: PHOTO_LIMITS.documentSide, quality: 88 }],
};

function render(bytes, { side, quality }, failOn = "error") {
  return sharp(bytes, { autoOrient: true, failOn, limitInputPixels: PHOTO_LIMITS.pixels })
    .resize(side, side, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality })
    .toBuffer();
}

const JPEG_END = Buffer.from([0xff, 0xd9]);

/** Some cameras leave out a JPEG's end marker. With it added, any warning means that pixels are missing too. */
function renderOriginal(bytes, { format }, rendition) {
  return render(bytes, rendition).catch((error) => {
    if (format !== "jpeg") throw error;
    return render(Buffer.concat([bytes, JPEG_END]), rendition, "warning");
  });
}

// These cannot be decoded a strip at a time, so all of their pixels are in memory at once.
const isReadWhole = ({ format, isProgressive }) => isProgressive || format === "webp";

// Enough for 13 megapixels as they usually come.
const MOST_WHOLE_MEGABYTES = 40;
const alone = createPool(["the only turn"]);

function mostPixelsOf(picture) {
  if (!isReadWhole(picture)) return PHOTO_LIMITS.pixels;
  const { format, channels, depth, chromaSubsampling } = picture;
  const samples = chromaSubsampling === "4:2:0" ? channels / 2 : channels;
  const bytesPerPixel = samples * (format === "jpeg" || depth === "ushort" ? 2 : 1);
  return Math.floor(MOST_WHOLE_MEGABYTES / bytesPerPixel) * 1e6;
}

function requireModestSize(picture) {
  const most = mostPixelsOf(picture);
  if (picture.width * picture.height > most)
    throw tooLarge(`Fotoğraf en çok ${most / 1e6} megapiksel olabilir.`);
  if (Math.max(picture.width, picture.height) > PHOTO_LIMITS.side)
    throw tooLarge(`Fotoğrafın bir kenarı en çok ${formatDecimal(PHOTO_LIMITS.side)} piksel olabilir.`);
}

/** The JPEG of a page that was drawn as RGBA pixels. */
export const renderPage = ({ pixels, width, height }) =>
  sharp(pixels, { raw: { width, height, channels: 4 } })
    .jpeg({ quality: RENDITIONS.document[0].quality })
    .toBuffer();

const UNREADABLE = {
  photo: "Bu dosya fotoğraf olarak açılamadı. JPEG, PNG veya WebP bir fotoğraf seçin.",
  document: "Bu dosya açılamadı. Bir PDF ya da JPEG, PNG veya WebP bir fotoğraf seçin.",
};

/** Upright JPEGs without metadata, one for each of the upload's files. */
export async function renderUpload(bytes, purpose) {
  const [largest, ...smaller] = RENDITIONS[purpose];
  try {
    const original = await sharp(bytes, { limitInputPixels: false }).metadata();
    requireModestSize(original);
    const shrink = () => renderOriginal(bytes, original, largest);
    const picture = await (isReadWhole(original) ? alone(shrink) : shrink());
    return [picture, ...(await Promise.all(smaller.map((rendition) => render(picture, rendition))))];
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw invalid({ file: UNREADABLE[purpose] });
  }
}
