import { useTranslation } from 'react-i18next';
import { putRow } from '#core/sync/changes.js';
import { bleedingAnswer, bleedingOf } from '#core/journal/cycle.js';
import { stoolContradicts } from '#core/journal/stool.js';
import { fieldProblem } from '#core/schema/validate.js';
import { parseDecimal, parseHours } from '#core/language/typedInput.js';
import { ChoiceGroup, ClosedEditor, EditorFooter, SheetPage, SteppedField } from '@/shared/components';
import { useDayName, useFormats, useProblemText, useRouteDate } from '@/shared/hooks';
import { useDay, useEditor } from '@/storage';
import { BristolChoices } from '../components/BristolChoices';
import { bleedingOptions } from '../components/CycleCard';
import { MeasureSlider, transitOptions } from '../components/scales';
import { useCycleDay } from '../hooks/useCycleDay';

const PARTS = {
  sleep: ['sleepHours', 'sleepQuality'],
  stress: ['stress'],
  energy: ['energy'],
  transit: ['transit', 'stoolCount', 'bristolType'],
  cycle: ['menstruating', 'spotting', 'cycleDay'],
};

const WHOLE_NUMBER = { parse: parseDecimal, step: 1, start: 1, keyboardType: 'number-pad' };
const TYPED = {
  // A decimal keypad has no colon for 7:30.
  sleepHours: { parse: parseHours, step: 0.5, start: 7, keyboardType: 'numbers-and-punctuation' },
  stoolCount: WHOLE_NUMBER,
  cycleDay: WHOLE_NUMBER,
};

function valueOf(field, entered) {
  if (!TYPED[field]) return entered;
  return entered.trim() === '' ? null : TYPED[field].parse(entered);
}

export function DayEditor({
  route: {
    params: { part },
  },
}) {
  const { date, today } = useRouteDate();
  const dayName = useDayName();
  const day = useDay(date);
  if (!day) return null;
  if (!Object.hasOwn(PARTS, part)) return <ClosedEditor title={dayName(date)} reason="entryGone" />;
  if (date > today && !day.log.id) return <ClosedEditor title={dayName(date)} reason="dayAhead" />;
  return part === 'cycle' ? <CycleForm day={day} /> : <DayForm day={day} part={part} />;
}

function CycleForm({ day }) {
  const cycleDay = useCycleDay(day.date);
  return cycleDay === undefined ? null : <DayForm day={day} part="cycle" counted={{ cycleDay }} />;
}

// The draft holds only the fields that were touched, so the others keep following the stored day.
// `counted` has the values that the app works out for a field which is left empty.
function DayForm({ day: { date, log }, part, counted = {} }) {
  const { t } = useTranslation('journal');
  const formats = useFormats();
  const dayName = useDayName();
  const problemText = useProblemText();
  const { draft, update, finish, onDiscard } = useEditor({ date, part }, () => ({}));
  if (!draft) return null;

  const fields = PARTS[part];
  const title = part === 'cycle' ? t('cycle.card') : t(`terms:measure.${part}`);
  const changed = Object.fromEntries(Object.entries(draft).map(([field, entered]) => [field, valueOf(field, entered)]));
  const values = { ...log, ...changed };

  function errorOf(field) {
    const problem = fieldProblem('DayLog', field, values[field] ?? null);
    return problem?.code === 'bad_value' ? t(`typed.${field}.unreadable`) : problemText(problem);
  }

  function step(field, direction) {
    const { step: size, start } = TYPED[field];
    const from = (errorOf(field) ? null : values[field]) ?? counted[field];
    const next = from == null ? start : from + direction * size;
    if (!fieldProblem('DayLog', field, next)) update({ [field]: formats.number(next) });
  }

  function controlFor(field) {
    const label = t(`terms:measure.${field}`);
    if (TYPED[field]) {
      const shown = draft[field] ?? (log[field] == null ? '' : formats.number(log[field]));
      return (
        <SteppedField
          key={field}
          label={label}
          hint={t(`typed.${field}.hint`)}
          error={errorOf(field)}
          keyboardType={TYPED[field].keyboardType}
          placeholder={counted[field]?.toString()}
          value={shown}
          onChangeText={(text) => update({ [field]: text })}
          onStep={(direction) => step(field, direction)}
        />
      );
    }
    const control = { value: values[field], onChange: (value) => update({ [field]: value || null }) };
    const group = { clearable: true, even: true, tone: part };
    if (field === 'transit') {
      return <ChoiceGroup key={field} hideLabel label={label} options={transitOptions(t)} {...group} {...control} />;
    }
    if (field === 'bristolType') return <BristolChoices key={field} {...control} />;
    if (field === 'menstruating') {
      return (
        <ChoiceGroup
          key={field}
          label={t('cycle.bleeding')}
          hint={t('cycle.bleedingHint')}
          options={bleedingOptions(t)}
          value={bleedingOf(values)}
          onChange={(bleeding) => update(bleedingAnswer(bleeding))}
          {...group}
        />
      );
    }
    return field !== 'spotting' && <MeasureSlider key={field} field={field} {...control} />;
  }

  const save = () => finish(Object.keys(changed).length > 0 ? [putRow('DayLog', { date, ...changed })] : []);
  const clear = () =>
    finish([putRow('DayLog', { date, ...Object.fromEntries(fields.map((field) => [field, null])) })], {
      undoable: t('cleared', { name: title }),
    });
  const invalid = fields.find(errorOf);
  const blocker = invalid
    ? t('check', { name: t(`terms:measure.${invalid}`) })
    : part === 'transit' && stoolContradicts(values) && t('stool.contradiction');

  return (
    <SheetPage
      // The footer grows with the first change, which would move a plus button from under the finger.
      tall={fields.some((field) => TYPED[field])}
      title={title}
      subtitle={dayName(date)}
      footer={
        <EditorFooter
          onDiscard={onDiscard}
          blocker={blocker}
          onSave={save}
          onDelete={fields.some((field) => log[field] != null) && clear}
        />
      }
    >
      {fields.map(controlFor)}
    </SheetPage>
  );
}
