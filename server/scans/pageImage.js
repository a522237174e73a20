import sharp from 'sharp';
import { eraseLeaderDots } from './leaderDots.js';

const PAGE_SIZE = 2000;
// Enlarged any further, the print of a small picture is so soft that Tesseract reads less of it.
const MOST_ENLARGED = 3;
const LIGHT_BLUR = 25;
const INK = 150;
const MAX_TILT = 20;
const TILT_STEP = 0.5;

// libvips would otherwise keep users' photos in its cache.
sharp.cache(false);

/** @typedef {{pixels: Buffer, width: number, height: number}} Page One byte a pixel, dark print on white. */

const imageOf = ({ pixels, width, height }) => sharp(pixels, { raw: { width, height, channels: 1 } });

async function pageOf(image) {
  const { data, info } = await image.toColourspace('b-w').raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

/** Print is thin, so it lies much further from its surroundings than the paper does, on its own side. */
function printIsLight(pixels, surroundings) {
  let skew = 0;
  for (let index = 0; index < pixels.length; index += 7) skew += (pixels[index] - surroundings[index]) ** 3;
  return skew > 0;
}

/** Dividing a photo by a blurred copy of itself removes shadows and the colour of the paper. @returns {Promise<Page>} */
export async function evenlyLitPage(photo) {
  const { width, height } = await sharp(photo).metadata();
  const size = Math.min(PAGE_SIZE, MOST_ENLARGED * Math.max(width, height));
  const page = await pageOf(
    sharp(photo).autoOrient().flatten({ background: 'white' }).resize(size, size, { fit: 'inside' }),
  );
  const { pixels } = page;
  const { pixels: light } = await pageOf(imageOf(page).blur(LIGHT_BLUR));
  const flip = printIsLight(pixels, light) ? 255 : 0;
  for (let index = 0; index < pixels.length; index++) {
    pixels[index] = Math.min(255, (255 * ((pixels[index] ^ flip) + 1)) / ((light[index] ^ flip) + 1));
  }
  return page;
}

/** The angle, in degrees, along which the ink gathers into the sharpest rows. */
function tiltOf({ pixels, width, height }) {
  const [xs, ys] = [[], []];
  for (let y = 0; y < height; y += 2) {
    for (let x = 0; x < width; x += 7) {
      if (pixels[y * width + x] < INK) {
        xs.push(x);
        ys.push(y);
      }
    }
  }
  const sharpnessAt = (degrees) => {
    const slope = Math.tan((degrees * Math.PI) / 180);
    const rows = new Int32Array(height + width);
    for (let index = 0; index < xs.length; index++) rows[(ys[index] - xs[index] * slope + width) >> 2]++;
    return rows.reduce((sum, count, row) => sum + (count - (rows[row + 2] ?? 0)) ** 2, 0);
  };

  let best = { degrees: 0, sharpness: sharpnessAt(0) };
  for (let degrees = -MAX_TILT; degrees <= MAX_TILT; degrees += TILT_STEP) {
    const sharpness = sharpnessAt(degrees);
    if (sharpness > best.sharpness) best = { degrees, sharpness };
  }
  return best.degrees;
}

/** The page turned by a multiple of 90° and then levelled, as a PNG. Tesseract cannot follow a tilt past 5°. */
export async function levelledPng(page, turn) {
  const turned = turn ? await pageOf(imageOf(page).rotate(turn)) : page;
  const level = await pageOf(imageOf(turned).rotate(-tiltOf(turned), { background: 'white' }));
  eraseLeaderDots(level, INK);
  return imageOf(level).toColourspace('b-w').png({ compressionLevel: 1 }).toBuffer();
}
