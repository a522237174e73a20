import { printToFileAsync } from 'expo-print';
import { discardFile } from './localFiles';
import { shareFile } from './sharing';

const toPoints = (millimetres) => Math.round((millimetres * 72) / 25.4);

/**
 * Prints a page to PDF and opens the share sheet with it.
 * @param {{name: string, html: string, paper: {width: number, height: number, margin: number}}} page
 *   `name` has no extension, and `paper` is in millimetres.
 */
export async function sharePdf({ name, html, paper }) {
  const margin = toPoints(paper.margin);
  const { uri, base64 } = await printToFileAsync({
    html,
    width: toPoints(paper.width),
    height: toPoints(paper.height),
    // Only iOS reads these. Android takes its margins from the page's own @page rule.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Android would otherwise enlarge the text by the phone's font size setting.
    textZoom: 100,
    // Android's Expo Go prints into a folder that the app may not read.
    base64: true,
  });
  discardFile(uri);
  await shareFile({ name: `${name}.pdf`, bytes: base64, encoding: 'base64', mimeType: 'application/pdf' });
}
