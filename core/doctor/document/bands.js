import { grouped } from '../../basics/grouped.js';
import { regimenText } from '../../medicines/index.js';
import { phaseName, phasesOf } from '../../phases/index.js';
import { isInRange } from '../range.js';
import { markup } from './html.js';
import { list } from './paragraphs.js';
import { spanOn, timelineOf } from './timeline.js';

/** The phases that ran at some time in the range. */
export const phasesIn = ({ journal, range }) => phasesOf(journal).filter(reaches(range));

const reaches = (range) => (span) => span.from <= range.to && !(span.to && span.to < range.from);

function bandHtml({ name, spans }, timeline) {
  const spanHtml = ({ from, to, text, isDose, startKnown = true }) => {
    const kind = list([isDose && 'dose', startKnown && from >= timeline.range.from && 'begins'], ' ');
    const { left, width } = spanOn(timeline, from, to);
    return markup`<span class="${kind}" style="left:${left}%;width:${width}%"><i>${text}</i></span>`;
  };
  return markup`<div class="band"><b>${name}</b><div>${spans.map(spanHtml)}</div></div>`;
}

/**
 * A band for the diet, for each change of the user's own and for each medicine that changed, on the days' timeline.
 * The medicines that stayed the same share one, so that what changed stands out.
 */
export function treatmentBands(facts, turns, { t, factor, language }) {
  const { range, days } = facts;
  const phases = phasesIn(facts).map((phase) => ({ ...phase, text: phaseName(phase, language) }));
  const scheduled = facts.courses.filter((course) => course.regimen.kind === 'scheduled' && reaches(range)(course));
  const changing = { from: days[1]?.date ?? range.from, to: range.to };
  const changes = turns.filter(({ date }) => isInRange(date, changing));
  const changesOf = ({ spans }) =>
    changes.filter(({ subjectId }) => spans.some(({ id, factorId = id }) => factorId === subjectId));
  // What began or changed most recently is the last to give way, then what was stopped.
  function rankOf(band) {
    const own = changesOf(band);
    return own.length === 0 ? 2 : -changes.indexOf(own.findLast(({ type }) => type !== 'stop'));
  }
  const medicines = [...grouped(scheduled, ({ factorId }) => factorId)].map(([id, courses]) => ({
    name: factor(id),
    spans: courses.map((course) => ({ ...course, text: regimenText(course.regimen, language), isDose: true })),
  }));
  const steady = medicines.filter((band) => changesOf(band).length === 0 && !band.spans.at(-1).to);
  const sharing = steady.length > 1 ? steady : [];
  const allTakenFrom = sharing
    .map(({ spans }) => spans[0].from)
    .sort()
    .slice(-1);

  const timeline = timelineOf(range);
  return [
    { name: t('diet.title'), spans: phases.filter(({ kind }) => kind !== 'own') },
    ...phases.filter(({ kind }) => kind === 'own').map((phase) => ({ name: t('bands.own'), spans: [phase] })),
    ...medicines.filter((medicine) => !sharing.includes(medicine)),
    {
      name: t('bands.unchanged'),
      spans: allTakenFrom.map((from) => ({ from, to: null, text: list(sharing.map(({ name }) => name)) })),
    },
  ]
    .filter(({ spans }) => spans.length > 0)
    .map((band) => ({ html: bandHtml(band, timeline), rank: rankOf(band) }));
}
