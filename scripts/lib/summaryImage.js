import sharp from 'sharp';
import { PAPER, lastWeeks } from '#core/doctor/index.js';
import { summaryHtml } from '../../test/support/doctor/summaries.js';
import { demoJournal } from './demoJournal.js';

const DAY_OF_THE_PICTURE = '2026-10-06';

const toPixels = (millimetres) => Math.round((millimetres * 96) / 25.4);

/**
 * Saves page one of the demo journal's summary as a PNG.
 * @param {import('@playwright/test').Browser} browser
 */
export async function saveSummaryImage(browser, path) {
  const viewport = { width: toPixels(PAPER.width), height: toPixels(PAPER.height) };
  const page = await browser.newPage({ viewport, deviceScaleFactor: 1.75 });
  await page.emulateMedia({ media: 'print' });
  await page.setContent(summaryHtml(demoJournal(DAY_OF_THE_PICTURE), { range: lastWeeks(12, DAY_OF_THE_PICTURE) }));
  await page.addStyleTag({ content: `body { padding: ${PAPER.margin}mm; } .later { display: none; }` });
  await sharp(await page.screenshot())
    .greyscale()
    .png({ palette: true, colours: 16 })
    .toFile(path);
  await page.close();
}
