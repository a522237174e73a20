import { markup } from './html.js';

const classes = (flags) =>
  Object.keys(flags)
    .filter((name) => flags[name])
    .join(' ');

function paragraphHtml({ lead, text, items, separator = ', ', number, aside, quiet }) {
  const place = number && markup`<span class="place">${number}.</span> `;
  const bold = lead && markup`<b>${lead}</b> `;
  return markup`<p class="${classes({ numbered: number, aside, quiet })}">${place}${bold}${items?.join(separator) ?? text}</p>`;
}

function tableHtml({ columns, rows }) {
  const heading = ({ label, share, numeric }) =>
    markup`<th scope="col" class="${classes({ numeric })}" style="width:${share * 100}%">${label}</th>`;
  const cell = (paragraphs, index) =>
    markup`<td class="${classes({ numeric: columns[index].numeric })}">${paragraphs.map(paragraphHtml)}</td>`;
  return markup`<table class="${classes({ prose: !columns.some(({ numeric }) => numeric) })}">
<thead><tr>${columns.map(heading)}</tr></thead>
<tbody>${rows.map((cells) => markup`<tr>${cells.map(cell)}</tr>`)}</tbody></table>`;
}

/** A title in the margin, and its content beside it. @param {import('./fit.js').Section} section */
export function sectionHtml(section, { t }) {
  const { title, paragraphs = [], rows, figure, urgent, shortened } = section;
  return markup`<section class="${classes({ urgent, drawn: figure })}">
<div class="title"><h2>${title}</h2>${shortened && markup`<small>${t('page.continued')}</small>`}</div>
<div class="content">${figure}${rows && tableHtml(section)}${paragraphs.map(paragraphHtml)}</div></section>`;
}
