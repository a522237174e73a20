import { nothing } from './paragraphs.js';

export function findingParagraph(finding, words) {
  const { title, counts } = words.finding(finding);
  return { lead: `${title}.`, text: counts, lines: 4 };
}

/** Whether histamine itself goes with the reactions is a doctor's first question, so it is answered either way. */
function loadParagraph(load, words) {
  if (!load) return { lead: words.t('patterns.load'), text: words.t('patterns.noLoad'), lines: 2 };
  const { title, counts, verdict, meaning } = words.finding(load);
  const hasCounts = load.with.total > 0 && load.without.total > 0;
  const lead = `${title}: ${verdict[0].toLowerCase()}${verdict.slice(1)}.`;
  return { lead, text: hasCounts ? counts : meaning, lines: 4 };
}

/** Everything that stands out, then the histamine load, which is the last to be cut. @returns {import('./fit.js').Section} */
export function findingsSection({ findings, load, hidesFinding }, words) {
  const isLoad = ({ subject }) => subject.kind === 'load';
  const paragraphs = [
    ...findings.filter((finding) => !isLoad(finding)).map((finding) => findingParagraph(finding, words)),
    findings.length === 0 && !hidesFinding && nothing(words.t('patterns.none')),
    (load || !hidesFinding) && { ...loadParagraph(findings.find(isLoad) ?? load, words), rank: -1 },
  ].filter(Boolean);
  return paragraphs.length > 0 && { title: words.t('patterns.title'), paragraphs };
}
