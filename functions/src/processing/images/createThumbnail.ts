import sharp from "sharp";

const THUMBNAIL_SIZE_PX = 240;

/** Returns a square JPEG cut from the top of the image, where a page has its heading. */
export function createThumbnail(image: Buffer): Promise<Buffer> {
  return sharp(image, { autoOrient: true, failOn: "none" })
    .resize(THUMBNAIL_SIZE_PX, THUMBNAIL_SIZE_PX, { position: "top" })
    .flatten({ background: "white" })
    .jpeg()
    .toBuffer();
}
