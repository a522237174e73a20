import { render, screen } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { PAPER } from '#core/doctor/index.js';
import { removeLeftoverFiles } from '@/shared/platform/localFiles';
import { sharePdf } from '@/shared/platform/printing';
import { PrintingPreview } from '@/shared/platform/printingPreview';
import { shareFile } from '@/shared/platform/sharing';
import { UNSCOPED_CACHE, disk } from './support/phone';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV = { name: 'a.csv', bytes: 'a,b', mimeType: 'text/csv' };

beforeEach(() => {
  jest.useFakeTimers();
  shareAsync.mockReset();
  disk.clear();
});

/** Resolves to the name, type and content of the file that the share sheet got. */
async function sharePdfPrintedIn(cache) {
  printToFileAsync.mockImplementation(async ({ html, base64 }) => {
    const uri = `${cache}/Print/1.pdf`;
    disk.set(uri, `PDF of ${html}`);
    return { uri, base64: base64 ? btoa(disk.get(uri)) : null };
  });
  let shared;
  shareAsync.mockImplementation(
    async (uri, { mimeType }) => (shared = [uri.split('/').pop(), mimeType, disk.get(uri)]),
  );
  await sharePdf({ name: 'summary', html: '<p>', paper: PAPER });
  return shared;
}

test('a page is printed on A4, shared under its name and then removed', async () => {
  const shared = await sharePdfPrintedIn('file:///cache');

  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width: 595, height: 842, textZoom: 100 }));
  expect(shared).toEqual(['summary.pdf', 'application/pdf', 'PDF of <p>']);
  expect(disk.size).toBe(Platform.OS === 'android' ? 1 : 0);
  jest.runAllTimers();
  expect(disk.size).toBe(0);
});

test('a PDF is shared in Android’s Expo Go, where the printed file is out of reach', async () => {
  expect(await sharePdfPrintedIn(UNSCOPED_CACHE)).toEqual(['summary.pdf', 'application/pdf', 'PDF of <p>']);
});

test('a failed share is reported and leaves no file', async () => {
  shareAsync.mockRejectedValue(new Error('No share sheet'));
  await expect(shareFile(CSV)).rejects.toThrow('No share sheet');
  jest.runAllTimers();
  expect(disk.size).toBe(0);
});

test('files left by a share, a print or a restore that never ended are swept away, and no others', () => {
  shareAsync.mockReturnValue(new Promise(() => {}));
  shareFile(CSV);
  for (const path of ['Print/1.pdf', 'DocumentPicker/1.zip', 'fonts/1.ttf']) disk.set(`file:///cache/${path}`, '');
  expect(disk.size).toBe(4);
  removeLeftoverFiles();
  expect([...disk.keys()]).toEqual(['file:///cache/fonts/1.ttf']);
});

test('the preview shows the page without scripts', () => {
  render(<PrintingPreview html="<p>" label="The summary" />);
  expect(screen.getByLabelText('The summary').props).toMatchObject({
    source: { html: '<p>' },
    javaScriptEnabled: false,
  });
});
