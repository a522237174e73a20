import { useTranslation } from 'react-i18next';
import { factorKind, factorName } from '#core/factors/catalogue.js';
import { itemName } from '#core/foods/names.js';
import { symptomName } from '#core/wording/translator.js';
import { useTimeText } from '@/features/entries';
import { useTrialText } from '@/features/reintroductions';
import { useFormats } from '@/shared/hooks';

const spaced = (...parts) => parts.filter(Boolean).join(' ');

/** Words a Find of the day `date` as one line. */
export function useFindText() {
  const { t } = useTranslation('search');
  const formats = useFormats();
  const timeText = useTimeText();
  const trialText = useTrialText();

  function symptom(entry, date) {
    const named = `${symptomName(entry, t)} (${entry.intensity}/5)`;
    if (entry.dayLogId !== date) return t('since', { named, date: formats.date(entry.dayLogId, 'dayMonth') });
    return entry.allDay ? t('allDay', { named }) : spaced(timeText(entry.onset, entry.approximate), named);
  }

  function factor({ factor: tracked, doses, time, amount }) {
    const name = factorName(tracked, t);
    const taken = doses.map((dose) => spaced(formats.time(dose.time), dose.amount && `(${dose.amount})`));
    const measure = factorKind(tracked) === 'scale' ? 'factors:level' : 'factors:times';
    return doses.length > 0
      ? spaced(name, taken.filter(Boolean).join(', '))
      : spaced(formats.time(time), name, amount && t(measure, { amount: formats.number(amount) }));
  }

  const byKind = {
    meal: ({ time, approximate, items }) =>
      spaced(timeText(time, approximate), items.map((item) => itemName(item, formats.locale)).join(', ')),
    checkIn: (checkIn) => `${trialText.title(checkIn)} (${trialText.answers(checkIn)})`,
    symptom,
    factor,
    note: ({ text }) => spaced(t('note'), text),
  };
  return ({ kind, record }, date) => byKind[kind](record, date);
}
