import { execFile, spawnSync } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { getDocumentProxy } from 'unpdf';
import { PAPER } from '#core/doctor/index.js';

// The system's own Python, since that is the one that has the GTK bindings.
const PYTHON = '/usr/bin/python3';
const PRINTER = fileURLToPath(new URL('printInWebKit.py', import.meta.url));

export const hasWebKit = () =>
  spawnSync('xvfb-run', ['-a', PYTHON, '-c', 'import gi; gi.require_version("WebKit2", "4.1")']).status === 0;

/** The page as WebKitGTK prints it, which is the engine that iOS uses. @param {string} path Without an extension. */
export async function printInWebKit(html, path) {
  await writeFile(`${path}.html`, html);
  await promisify(execFile)('xvfb-run', ['-a', PYTHON, PRINTER, `${path}.html`, `${path}.pdf`, PAPER.margin]);
  return readFile(`${path}.pdf`);
}

/** Each page's size in millimetres, its text, its number of lines and its smallest type in points. */
export async function pagesOf(bytes) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const read = async (_, index) => {
    const sheet = await pdf.getPage(index + 1);
    const { items } = await sheet.getTextContent();
    const text = items.map(({ str, hasEOL }) => str + (hasEOL ? ' ' : '')).join('');
    const words = items.filter(({ str }) => str.trim());
    return {
      size: sheet.view.slice(2).map((points) => Math.round((points * 25.4) / 72)),
      text: text.replace(/\s+/g, ' '),
      lines: new Set(words.map(({ transform }) => Math.round(transform[5] / 8))).size,
      points: Math.min(...words.map(({ height }) => Math.round(height * 10) / 10)),
    };
  };
  return Promise.all(Array.from({ length: pdf.numPages }, read));
}
