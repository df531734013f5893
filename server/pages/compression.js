import { constants, crc32, deflateRawSync, gzipSync } from "node:zlib";

/**
 * Most of a page is its styles and scripts, which never change. This compresses such a `start` once, and
 * returns a function that gives the gzip of it followed by a `rest`. Deflate's blocks may simply be joined.
 */
export function gzipAfter(start) {
  const opening = gzipSync(start, { level: 9, finishFlush: constants.Z_SYNC_FLUSH });
  const [checksum, length] = [crc32(start), Buffer.byteLength(start)];

  return (rest) => {
    const bytes = Buffer.from(rest);
    const trailer = Buffer.allocUnsafe(8);
    trailer.writeUInt32LE(crc32(bytes, checksum));
    trailer.writeUInt32LE(length + bytes.length, 4);
    return Buffer.concat([opening, deflateRawSync(bytes, { level: 2 }), trailer]);
  };
}

/** Any other way of asking, as with a weight, is left to the server's general compression. */
export const asksForGzip = ({ headers }) => /(^|, ?)gzip(,|$)/.test(headers["accept-encoding"]);
