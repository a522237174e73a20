import { markup } from './html.js';
import { textOf } from './shorten.js';

const classes = (flags) =>
  Object.keys(flags)
    .filter((name) => flags[name])
    .join(' ');

function paragraphHtml(paragraph) {
  const { lead, number, aside, quiet } = paragraph;
  const place = number && markup`<span class="place">${number}.</span> `;
  const bold = lead && markup`<b>${lead}</b> `;
  return markup`<p class="${classes({ numbered: number, aside, quiet })}">${place}${bold}${textOf(paragraph)}</p>`;
}

function tableHtml({ columns, rows, ruled }) {
  const heading = ({ label, share, numeric }) =>
    markup`<th scope="col" class="${classes({ numeric })}" style="width:${share * 100}%">${label}</th>`;
  const figures = columns.some(({ numeric }) => numeric);
  // A phone stacks the cells of a wide table, so each carries its heading.
  const labelOf = ([first], index) =>
    !figures && !ruled && columns.length > 2 && index > 0 && textOf(first) && columns[index].label;
  const cell = (paragraphs, index) =>
    markup`<td class="${classes({ numeric: columns[index].numeric })}" data-label="${labelOf(paragraphs, index)}">${paragraphs.map(paragraphHtml)}</td>`;
  const row = ({ cells, remark }) => markup`<tr>${cells.map(cell)}</tr>
${remark && markup`<tr class="remark"><td colspan="${columns.length}">${paragraphHtml(remark)}</td></tr>`}`;
  return markup`<table class="${classes({ ruled, figures, prose: !figures })}">
<thead><tr>${columns.map(heading)}</tr></thead>
<tbody>${rows.map(row)}</tbody></table>`;
}

/**
 * @param {import('./fit.js').Section} section
 * @param {{more?: string, long?: boolean}} [options] `more` says where a shortened one goes on. A long one may span pages.
 */
export function sectionHtml(section, { more, long } = {}) {
  const { title, figure, bands = [], paragraphs = [], rows = [], notes = [], urgent, shortened } = section;
  return markup`<section class="${classes({ urgent, long })}">
<div class="title"><h2>${title}</h2>${shortened && more && markup`<small>${more}</small>`}</div>
<div class="content">${figure?.html}${bands.map(({ html }) => html)}${paragraphs.map(paragraphHtml)}
${rows.length > 0 && tableHtml(section)}${notes.map(paragraphHtml)}</div></section>`;
}
