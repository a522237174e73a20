import { earlierRegimenText, regimenText } from '../../medicines/index.js';
import { medicineFigures } from '../medicineFigures.js';
import { columnsOf, list, ofAllDays, sharesAll, textSection, unbroken, withNote } from './paragraphs.js';

/** With no regimen to state it, an amount that every dose had stands beside the name. */
const onlyAmount = ({ course, otherAmounts }) => !course && otherAmounts.length === 1 && otherAmounts[0].amount;

/** Which of a course's dates are stated, as a key of the wording. */
function datesStated({ course: { from, to }, began, mayBeOlder }, range) {
  if (!to) return began && (mayBeOlder ? 'sinceOrEarlier' : 'since');
  return began && !mayBeOlder && (began.before || from >= range.from) ? 'fromUntil' : 'until';
}

/** "200 mg 4× a day since 27 Dec (before: 100 mg)" */
function regimenLine(medicine, range, { t, day, language }) {
  const { course, began, rescue, unplanned } = medicine;
  const isForSymptoms = rescue.doses > 0 && unplanned.doses === 0;
  if (!course) return list([onlyAmount(medicine), isForSymptoms && t('medicines.forSymptoms')], ' ');
  const { regimen, source, from, to } = course;
  const dates = datesStated(medicine, range);
  const notes = [
    began?.before && t('medicines.before', { regimen: earlierRegimenText(began.before, regimen, language) }),
    source === 'doses' && t('medicines.asRecorded'),
  ];
  const when = dates && t(`medicines.${dates}`, { from: day(from), to: to && day(to) });
  return withNote(list([regimenText(regimen, language), when], ' '), list(notes, '; '));
}

/** The same without its date, for a medicine that was begun before the range and never changed. */
function briefLine(medicine, range, words) {
  const { course, began, mayBeOlder } = medicine;
  const isSettled = began && !began.before && !course.to && (mayBeOlder || course.from < range.from);
  return isSettled ? regimenLine({ ...medicine, began: null }, range, words) : undefined;
}

function recordedParts(medicine, { t, day }) {
  const { planned, unplanned, rescue, tickedDays, otherAmounts, rated, helped, lapsedOn } = medicine;
  const counted = (key, { doses, days }) =>
    doses > 0 && `${t(`medicines.${key}`, { count: doses })} ${t('onDays', { count: days })}`;
  const amounts = otherAmounts.map(
    ({ amount, times }) =>
      `${unbroken(amount) ?? t('medicines.noAmount')}${/\d$/.test(amount) ? ':' : ''} ${t('times', { count: times })}`,
  );
  const counts = [
    planned.planned > 0 && t('medicines.ofPlanned', planned),
    planned.skipped > 0 && t('medicines.skipped', planned),
    counted(planned.planned > 0 ? 'furtherDoses' : 'doses', unplanned),
    counted('rescueDoses', rescue),
    tickedDays > 0 && `${t('medicines.ticked')} ${t('onDays', { count: tickedDays })}`,
  ].filter(Boolean);
  return [
    ...(counts.length > 0 ? counts : [t('medicines.noDoses')]),
    amounts.length > 0 && !onlyAmount(medicine) && t('medicines.amounts', { amounts: list(amounts) }),
    rated > 0 && t('medicines.helped', { helped, rated }),
    lapsedOn && t('medicines.lastLogged', { date: day(lapsedOn) }),
  ].filter(Boolean);
}

/** @returns {import('./fit.js').Section} A row is `stopped` if its medicine is no longer taken. */
export function medicinesSection(facts, words) {
  const { t } = words;
  const rows = medicineFigures(facts).map((medicine) => {
    const { factorId, course, takenSince } = medicine;
    const [name, text] = [words.factor(factorId), regimenLine(medicine, facts.range, words)];
    const stopped = Boolean(course?.to) && !takenSince;
    // With only a space, two of "Ibuprofen 400" would read as 400 2.
    const lead = /\d$/.test(name) && text ? `${name},` : name;
    const ended = stopped && { text: t(`medicines.ended.${course.source}`, { medicine: `${lead} ${text}` }) };
    return {
      stopped,
      cells: [
        [{ ...(ended || { lead, text, brief: briefLine(medicine, facts.range, words) }), lines: 4 }],
        [{ items: recordedParts(medicine, words), separator: '; ', lines: 4 }],
      ],
    };
  });
  if (rows.length === 0) {
    const hasNone = [ofAllDays('doses'), ({ medicinePlans }) => medicinePlans].every((pick) => sharesAll(facts, pick));
    return textSection(t('medicines.title'), [], hasNone && t('medicines.none'));
  }
  return {
    title: t('medicines.title'),
    columns: columnsOf('medicines', { regimen: 0.56, recorded: 0.44 }, words),
    rows,
  };
}
