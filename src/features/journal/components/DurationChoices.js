import { useTranslation } from 'react-i18next';
import { MINUTES_PER_DAY } from '#core/basics/dates.js';
import { MAX_LATER_DAYS } from '#core/schema/days.js';
import { ChoiceGroup } from '@/shared/components';

const WITHIN_A_DAY = [15, 30, 60, 180, 360, 720, 1440];
const DAYS_OFFERED = [2, 3, 4, 5, 7];

/** Rounded, since few ends are known to the minute. */
export function durationText(minutes, t) {
  if (minutes >= 2 * MINUTES_PER_DAY) return t('journal:days', { count: Math.round(minutes / MINUTES_PER_DAY) });
  return minutes === 60 || minutes > 90
    ? t('journal:hours', { hours: Math.round(minutes / 60) })
    : t('journal:minutes', { minutes });
}

function lengthsFor(daysAgo, stored) {
  const possible = DAYS_OFFERED.filter((days) => days <= daysAgo).map((days) => days * MINUTES_PER_DAY);
  return [...new Set([...WITHIN_A_DAY, ...possible, stored])].filter(Boolean).sort((a, b) => a - b);
}

/**
 * Still going, all day or, unless `brief`, a length.
 * @param {{entry: import('#core/journal/symptomChanges.js').SymptomEntry, daysAgo?: number}} props
 */
export function DurationChoices({ entry, daysAgo = 0, brief, onChange }) {
  const { t } = useTranslation('journal');
  const marks = daysAgo > MAX_LATER_DAYS && !entry.ongoing ? ['allDay'] : ['ongoing', 'allDay'];
  const lengths = brief ? [] : lengthsFor(daysAgo, entry.durationMinutes);
  const choose = (value) =>
    onChange({
      ongoing: value === 'ongoing',
      allDay: value === 'allDay',
      durationMinutes: lengths.includes(value) ? value : null,
    });
  return (
    <ChoiceGroup
      clearable
      label={t('symptom.lasted')}
      tone="symptoms"
      options={[
        ...marks.map((value) => ({ value, label: t(`lasting.${value}`) })),
        ...lengths.map((value) => ({ value, label: durationText(value, t) })),
      ]}
      value={marks.find((mark) => entry[mark]) ?? entry.durationMinutes}
      hint={!brief && marks.filter((mark) => entry[mark]).map((mark) => t(`lasting.${mark}Hint`))[0]}
      onChange={choose}
    />
  );
}
