import { once } from 'node:events';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { OEM, PSM, createWorker } from 'tesseract.js';

const DATA_NAMES = { en: 'eng', ro: 'ron', de: 'deu', it: 'ita', fr: 'fra', es: 'spa' };
const SAUVOLA = '2';

const dataFolder = (name) =>
  join(dirname(createRequire(import.meta.url).resolve(`@tesseract.js-data/${name}`)), '4.0.0_best_int');

// Tesseract also reads sideways text, but its positions would then part dishes from their descriptions.
const isLevel = ({ bbox }) => bbox.y1 - bbox.y0 < 2 * (bbox.x1 - bbox.x0);

function wordsOf({ words, baseline, rowAttributes }) {
  const slope = (baseline.y1 - baseline.y0) / (baseline.x1 - baseline.x0 || 1);
  return words.map(({ text, confidence, bbox }) => ({
    text,
    confidence,
    left: bbox.x0,
    right: bbox.x1,
    baseline: baseline.y0 + slope * ((bbox.x0 + bbox.x1) / 2 - baseline.x0),
    size: rowAttributes.rowHeight,
  }));
}

/**
 * Reads a page on a thread of its own, which ends with the reading, so that an idle server holds no OCR memory.
 * @param {AbortSignal} signal
 * @returns {Promise<import('#core/menus/printedLines.js').PrintedWord[][]>} The words of each row.
 */
export async function readRows(png, language, signal) {
  const name = DATA_NAMES[language];
  // Failures also reject the call that met them. Without a handler they would end the process as well.
  const options = { langPath: dataFolder(name), cacheMethod: 'none', errorHandler: () => {} };
  const ocr = await createWorker(name, OEM.LSTM_ONLY, options, { debug_file: '/dev/null' });
  try {
    await ocr.setParameters({ tessedit_pageseg_mode: PSM.AUTO, thresholding_method: SAUVOLA, user_defined_dpi: '300' });
    // `once` rejects when the thread fails or the signal aborts, neither of which settles `recognize`.
    const interrupted = once(ocr.worker, 'exit', { signal });
    const { data } = await Promise.race([ocr.recognize(png, {}, { text: false, blocks: true }), interrupted]);
    return (data.blocks ?? []).flatMap((block) =>
      block.paragraphs.flatMap(({ lines }) => lines.filter(isLevel).map(wordsOf)),
    );
  } finally {
    await ocr.terminate();
  }
}
