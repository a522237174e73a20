import { factorKind } from '#core/factors/index.js';
import { parseDecimal } from '#core/language/typedInput.js';
import { ChoiceGroup, ScaleSlider, SteppedField, TimeField } from '@/shared/components';
import { useFormats } from '@/shared/hooks';
import { useFactorText } from '../hooks/useFactorText';

export function AnswerChoice({ label, value, onChange }) {
  const { t } = useFactorText();
  const options = [
    { value: true, label: t('terms:yes') },
    { value: false, label: t('terms:no') },
    { value: null, label: t('terms:notRecorded') },
  ];
  return <ChoiceGroup label={label} tone={value ? 'factors' : 'muted'} {...{ options, value, onChange }} />;
}

/** The answer, amount and time of any factor but a medicine. Typing an amount answers, and "no" empties the amount. */
export function AnswerFields({ factor, entry, edits, amountError, timeError, onChange }) {
  const { t } = useFactorText();
  const formats = useFormats();
  const kind = factorKind(factor);
  const shown = { ...entry, amount: entry.amount === null ? '' : formats.number(entry.amount), ...edits };
  const amount = parseDecimal(shown.amount);

  function setAmount(typed) {
    const number = parseDecimal(typed);
    onChange(number >= 0 ? { amount: typed, present: number > 0 } : { amount: typed });
  }
  const stepBy = (step) => setAmount(formats.number(Math.max(0, (amount || 0) + step)));
  const setAnswer = (present) =>
    onChange(present && amount > 0 ? { present } : { present, amount: '', ...(!present && { time: null }) });

  return (
    <>
      <AnswerChoice label={t('entry.answer')} value={shown.present} onChange={setAnswer} />
      {kind === 'count' && (
        <SteppedField
          label={t('entry.count')}
          inputMode="decimal"
          error={amountError}
          onStep={stepBy}
          value={shown.amount}
          onChangeText={setAmount}
        />
      )}
      {kind === 'scale' && (
        <ScaleSlider
          label={t('entry.level')}
          tone="factors"
          low={t('scale.low')}
          high={t('scale.high')}
          value={amount || null}
          onChange={(level) => setAmount(String(level ?? ''))}
        />
      )}
      {shown.present && (
        <TimeField
          clearable
          label={t('entry.time')}
          hint={t('entry.timeHint')}
          error={timeError}
          value={shown.time}
          onChange={(time) => onChange({ time })}
        />
      )}
    </>
  );
}
