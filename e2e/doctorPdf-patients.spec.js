import { expect, test } from '@playwright/test';
import { shiftDate } from '#core/basics/dates.js';
import { LANGUAGES } from '#core/schema/choices.js';
import { demoJournal } from '../scripts/lib/demoJournal.js';
import { PATIENTS } from '../test/support/doctor/patients.js';
import { hasWebKit, pagesOf, printInWebKit } from '../test/support/doctor/printing.js';
import { printToPdf, summaryHtml } from '../test/support/doctor/summaries.js';

const TODAY = '2027-01-09';
const FOOTER = /notadiagnosis\.|keineDiagnose\.|nuesteundiagnostic\./;
const DIETITIAN = /Forthedietitian|FürdieErnährungsberatung|Pentrudietetician/;
const TEN_MEDICINES = [
  'Cromolyn200mg4×',
  'Cetirizine10mg2×',
  'Famotidine20mg2×',
  'Daosin1capsule3×',
  'Ketotifen1mg',
  'Montelukast10mg',
  'Omalizumab300mg',
  'Benadryl25mg',
  'EpiPen0.3mg',
  'Ondansetron4mg',
];

const unspaced = ({ text }) => text.normalize('NFKC').replaceAll(' ', '');
const htmlFor = ({ recordsOn, days }, options) =>
  summaryHtml(recordsOn(TODAY), { range: { from: shiftDate(TODAY, 1 - days), to: TODAY }, ...options });

const ENGINES = {
  Chromium: (html, page) => printToPdf(page, html),
  WebKit: (html) => printInWebKit(html, test.info().outputPath('summary')),
};

for (const [engine, print] of Object.entries(ENGINES)) {
  for (const [name, patient] of Object.entries(PATIENTS)) {
    test(`${engine} fits page one and the dietitian's page at 8 points or more: ${name}`, async ({ page }) => {
      test.skip(engine === 'WebKit' && !hasWebKit(), 'It needs xvfb, python3-gi and gir1.2-webkit2-4.1');
      test.slow();
      for (const locale of LANGUAGES) {
        const pages = await pagesOf(await print(htmlFor(patient, { locale, dietitian: true }), page));
        const first = unspaced(pages[0]);
        expect(first).toMatch(FOOTER);
        expect(pages[0].points).toBeGreaterThanOrEqual(8);
        expect(unspaced(pages.at(-1))).toMatch(DIETITIAN);
        if (name === 'mcas')
          for (const part of [...TEN_MEDICINES, '336', 'Tryptase19,2', 'Tryptase8,1']) expect(first).toContain(part);
      }
    });
  }
}

test('wherever the details break, the last page has a heading and more than a few lines', async ({ page }) => {
  const html = htmlFor({ recordsOn: demoJournal, days: 84 });
  const lengths = new Set();
  for (const millimetres of [0, 8, 20, 40, 80, 120, 160, 200, 240]) {
    const pushedDown = html.replace('</style>', `.later header { padding-top: ${millimetres}mm; }</style>`);
    const pages = await pagesOf(await printToPdf(page, pushedDown));
    lengths.add(pages.length);
    expect(pages.at(-1).text).toMatch(/HOW PATTERNS ARE COUNTED/);
    expect(pages.at(-1).lines).toBeGreaterThan(6);
  }
  expect(lengths.size).toBeGreaterThan(1);
});

test('on a small phone the preview of a crowded summary does not scroll sideways', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await page.setContent(htmlFor(PATIENTS.mcas, { locale: 'de', dietitian: true }));
  expect(await page.locator('html').evaluate(({ scrollWidth }) => scrollWidth)).toBe(320);
});
