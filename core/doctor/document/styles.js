import { cssString } from './html.js';
import { LINE_HEIGHT, PAGE, PAPER } from './paper.js';

const SANS = 'Helvetica, Arial, "Liberation Sans", Roboto, sans-serif';
const SERIF = 'Georgia, "Times New Roman", "Liberation Serif", serif';
const QUIET = '#4a4a4a';

// `font-size-adjust` scales a wider fallback font down to the widths that page one was fitted with. WebKit,
// which alone has hanging punctuation, rounds that adjustment by several percent, and its devices have Helvetica.
// The rules between its sections share out the room that is left, so they give way if the text still runs longer.
const TEXT = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font: 9pt/${LINE_HEIGHT} ${SANS}; font-size-adjust: ch-width 0.556; text-rendering: geometricPrecision; color: #000; background: #fff; overflow-wrap: anywhere; }
@supports (hanging-punctuation: first) { body { font-size-adjust: none; } }
.page { width: ${PAGE.width}mm; }
.page + .page { page-break-before: always; }
.fitted { display: flex; flex-direction: column; min-height: ${PAGE.height - 2}mm; }
.quiet, .aside, small, figcaption, footer { color: ${QUIET}; }

header { display: flex; justify-content: space-between; align-items: flex-end; gap: 8mm; padding-bottom: 2.4mm; border-bottom: 0.5mm solid #000; }
.first header { min-height: ${PAGE.letterhead}mm; font-size: 9pt; }
h1, .heading { font: 20pt/1.15 ${SERIF}; font-size-adjust: none; white-space: nowrap; }
.heading { font-size: 15pt; }
h1 + p { margin-top: 1mm; white-space: nowrap; }
.person { text-align: right; }
.person b { font-size: 11.5pt; }
.person.long, .person.long b { font-size: 8pt; line-height: 1.05; }
footer { margin-top: auto; padding-top: 1.6mm; min-height: ${PAGE.footer - 2}mm; border-top: 0.25mm solid #000; font-size: 8pt; }

hr { flex: 2 0 0.6mm; max-height: 7mm; display: flex; align-items: center; border: 0; }
hr::before { content: ""; flex: 1; }
hr:first-of-type, hr:last-of-type { flex-grow: 1; max-height: 3.5mm; }
hr:not(:first-of-type):not(:last-of-type)::before, .later section + section, section + .together { border-top: 0.2mm solid #b5b5b5; }
section { display: flow-root; }
.later section { padding: 3mm 0; }
.title { float: left; width: ${PAGE.gutter}mm; padding-right: 2mm; }
.title h2 { font-size: 8pt; text-transform: uppercase; }
.title small { display: block; font-size: 8pt; font-style: italic; }
.urgent .title h2 { padding: 0.4mm 1mm 0.2mm; line-height: 1.05; border: 0.45mm solid #000; }
.content { margin-left: ${PAGE.gutter}mm; }
.content > p + p, .content > p + table, .content > table + p, .content > figure + p { margin-top: ${PAGE.paragraphGap}mm; }
.content > p + .aside { margin: 0 0 ${2 * PAGE.paragraphGap}mm; }
.content > .aside:last-child { margin-bottom: 0; }
.numbered, .aside { padding-left: ${PAGE.indent}mm; }
.place { float: left; margin-left: -${PAGE.indent}mm; font-weight: bold; }
.later p { white-space: pre-line; }
section:not(.long), .together, tr, p { page-break-inside: avoid; }
.long tr:nth-last-child(-n + 3), .long .content > p:nth-last-child(-n + 3) { page-break-before: avoid; }

table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th, td { padding: ${PAGE.cellPadding}mm ${PAGE.cellGap}mm ${PAGE.cellPadding}mm 0; text-align: left; vertical-align: top; }
thead { display: table-header-group; }
thead th { font-size: 8pt; font-weight: normal; color: ${QUIET}; vertical-align: bottom; }
.ruled th, .ruled td { padding-top: ${PAGE.ruledCellPadding}mm; padding-bottom: ${PAGE.ruledCellPadding}mm; }
.ruled tbody tr, .content tbody tr:first-child { border-top: 0.15mm solid #d4d4d4; }
.content table:not(.ruled) tbody tr:nth-child(even) { background: #f3f3f3; }
.ruled tbody .remark { border: 0; page-break-before: avoid; }
.numeric { text-align: center; }

.legend { padding-top: 1.5mm; }
.journal, .legend { font-size: 8pt; }
.journal thead th { padding: 2mm 0 1mm; color: #000; font-weight: bold; border-bottom: 0.25mm solid #000; }
.journal .date { width: 17%; }
.journal .time { width: 9%; }
.journal .name { width: 20%; }
.journal td, .journal th { padding-top: 0.25mm; padding-bottom: 0.25mm; }
.journal tbody { page-break-inside: avoid; }
.journal tbody + tbody { border-top: 0.15mm solid #b5b5b5; }
.journal tbody tr:first-child > * { padding-top: 1.2mm; }
.journal tbody tr:last-child > * { padding-bottom: 1.2mm; }
.journal .symptom { font-weight: bold; }
q { font-style: italic; font-weight: normal; white-space: pre-line; quotes: none; }
`;

// A dose that its band has no room for wraps out of sight, since "10…" could be read as 10.
const CHARTS = `
svg { display: block; width: 100%; height: 100%; overflow: visible; }
path { vector-effect: non-scaling-stroke; }
.strong { fill: #000; }
.mild { fill: #969696; }
.hollow { fill: #fff; stroke: #000; stroke-width: 0.4px; }
.guide { stroke: #c8c8c8; stroke-width: 0.5px; }
figcaption, .axis, .strip span, .chart small, .band, .weeks { font-size: 8pt; }
.axis { position: relative; height: 3.9mm; color: ${QUIET}; }
.axis span { position: absolute; top: 0.5mm; padding: 0.3mm 0 0 0.8mm; border-left: 0.15mm solid ${QUIET}; line-height: 1; white-space: nowrap; }

.calendar { height: ${PAGE.calendar}mm; }
.counts { display: flex; justify-content: space-between; gap: 0 3mm; height: 9.4mm; list-style: none; font-size: 8pt; line-height: 1.1; white-space: nowrap; }
.counts b { font-size: 12pt; }
.counts span { display: block; }
.key { display: inline-block; width: 1.5mm; margin-right: 1.1mm; }
.withSymptoms { height: 2.2mm; background: linear-gradient(#000 50%, #969696 50%); }
.symptomFree { height: 2mm; border: 0.6px solid #000; }
.unanswered { height: 0.45mm; background: #000; }
.notLogged { display: none; }
.strip { position: relative; height: 10.5mm; }
.strip span { position: absolute; left: -2.6mm; margin-bottom: -0.5em; line-height: 1; color: ${QUIET}; }

.band { position: relative; height: ${PAGE.band}mm; padding-top: 0.5mm; line-height: 3.5mm; }
.band b, .band span { position: absolute; overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
.band b { right: 100%; width: ${PAGE.gutter}mm; padding-right: 1.5mm; font-weight: normal; text-align: right; }
.band div { position: relative; height: 3.5mm; }
.band span { height: 100%; text-indent: 0.8mm; background: #dedede; }
.band .begins { border-left: 0.35mm solid #000; }
.band span:nth-child(even) { background: #bdbdbd; }
.band i { font-style: normal; }
.band .dose { white-space: normal; }
.dose::before, .dose i { content: ""; display: inline-block; height: 100%; text-indent: 0; vertical-align: top; white-space: nowrap; }

.weeks { display: flex; height: 15mm; list-style: none; border-bottom: 0.15mm solid ${QUIET}; }
.weeks li { flex: 1; display: flex; flex-direction: column; justify-content: flex-end; text-align: center; }
.weeks i { margin: 0 14%; background: #969696; }
.weeks .partial { background: none; border: 0.2mm solid #000; }

.chart { display: flex; align-items: flex-end; padding-top: 1.4mm; }
.chart p { flex: none; width: 22%; padding-right: 2mm; font-size: 8pt; line-height: 1.15; }
.chart small { display: block; }
.chart svg { width: 78%; height: 5.8mm; border-bottom: 0.15mm solid ${QUIET}; }
.charts .axis, .charts figcaption { margin-left: 22%; }
`;

// On a screen the same document is the preview: sheets of paper where they fit, and one readable column on a phone.
const SCREEN = `
@media screen { .page { box-sizing: content-box; margin: 0 auto; padding: 8mm; } .page + .page { border-top: 3mm solid #e3e3e3; } }
@media screen and (max-width: 760px) {
  body, .first header, .person b, .person.long, .person.long b { font-size: 0.875rem; }
  .page { width: auto; min-height: 0; padding: 16px; font-size: 0.875rem !important; }
  header, .prose tr, .prose td, .chart { display: block; }
  h1, .heading, h1 + p, thead th { white-space: normal; }
  h1 { font-size: 1.5625rem; }
  .person { margin-top: 6px; text-align: left; }
  section, .later section { padding: 12px 0; }
  .content { margin-left: 0; }
  .title { float: none; width: auto; margin-bottom: 6px; }
  .title h2, .title small, thead th, footer, figcaption, .chart small { font-size: 0.6875rem; }
  .urgent h2 { display: inline-block; }
  .prose thead { display: none; }
  .prose tr { padding: 4px 0; }
  .content table { table-layout: auto; font-size: 0.8125rem; overflow-wrap: normal; }
  .prose td { overflow-wrap: anywhere; }
  .figures tr { display: flex; flex-wrap: wrap; }
  .figures tr > * { flex: 1 0 100%; overflow-wrap: anywhere; }
  .figures tr > .numeric { flex: 1 1 0; padding-right: 2px; text-align: left; }
  .prose td:not([data-label=""])::before { content: attr(data-label) ":"; float: left; margin-right: 4px; color: ${QUIET}; }
  .band { height: auto; padding-top: 6px; }
  .band b { position: static; }
  .weeks { font-size: 0.625rem; overflow-wrap: normal; }
  .content th { width: auto !important; }
  .calendar, .counts { height: auto; }
  .counts { display: grid; grid-template-columns: 1fr 1fr; gap: 8px; margin-bottom: 14px; font-size: 0.8125rem; white-space: normal; }
  .chart p, .chart svg { width: 100%; font-size: 0.8125rem; }
  .chart small { display: inline; }
  .charts .axis, .charts figcaption { margin-left: 0; }
  .chart { padding-top: 8px; }
  .axis span:nth-child(even) { display: none; }
  .journal, .journal tbody, .journal tr:first-child, .journal th, .journal td { display: block; font-size: 0.8125rem; }
  .journal thead, .journal td:empty:first-child { display: none; }
  .journal tr { display: grid; grid-template-columns: 68px 2fr 3fr; }
}`;

/** Where an engine has margin boxes, the later pages carry `runningTitle` and their number. */
export function styleSheet(runningTitle) {
  const margin = `font: 8pt ${SANS}; color: ${QUIET};`;
  return `
@page {
  size: ${PAPER.width}mm ${PAPER.height}mm;
  margin: ${PAPER.margin}mm;
  @top-left { content: ""; }
  @bottom-left { content: ${cssString(runningTitle)}; ${margin} }
  @bottom-right { content: counter(page) " / " counter(pages); white-space: nowrap; ${margin} }
}
@page :first { @bottom-left { content: ""; } }
${TEXT}${CHARTS}${SCREEN}`;
}
