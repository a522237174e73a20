// Draws every icon from one mark: histamine's five-sided ring, holding the tick of a finished day.
import sharp from 'sharp';
import { darkPalette } from '../src/shared/theme/palettes.js';

const { page, primary, meals, text } = darkPalette;

const mark = (ring, tick, node) => `
  <path d="M50 17 83 41 70.4 80H29.6L17 41Z" fill="none" stroke="${ring}" stroke-width="7" stroke-linejoin="round"/>
  <path d="m37 53 9.5 9.5L64 44" fill="none" stroke="${tick}" stroke-width="7" stroke-linecap="round" stroke-linejoin="round"/>
  <circle cx="83" cy="41" r="8" fill="${node}"/>`;

const COLOURED = mark(primary, text, meals);

// `scale` keeps the mark inside the part that each platform's mask leaves visible.
const ICONS = [
  { file: 'assets/icon.png', size: 1024, scale: 0.74, ground: page },
  { file: 'assets/adaptive-icon.png', size: 1024, scale: 0.56 },
  { file: 'assets/splash-icon.png', size: 512, scale: 1, drawing: mark('#2FAE8A', '#2FAE8A', '#E8962E') },
  { file: 'assets/notification-icon.png', size: 96, scale: 1, drawing: mark('#fff', '#fff', '#fff') },
  { file: 'assets/favicon.png', size: 48, scale: 0.95, ground: page },
  { file: 'public/icon-192.png', size: 192, scale: 0.74, ground: page },
  { file: 'public/icon-512.png', size: 512, scale: 0.7, ground: page },
];

for (const { file, size, scale, ground, drawing = COLOURED } of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${drawing}</g></svg>`;
  const image = sharp(Buffer.from(svg));
  await (ground ? image.flatten({ background: ground }) : image).png().toFile(file);
}
