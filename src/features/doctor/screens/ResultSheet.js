import { useTranslation } from 'react-i18next';
import { USUAL_TESTS, latestByName, parseMinutes } from '#core/doctor/index.js';
import { byField } from '#core/journal/days.js';
import { foldText } from '#core/language/typedInput.js';
import { MAX_MINUTES_AFTER_ONSET } from '#core/schema/doctor.js';
import { putRow, removeRow } from '#core/sync/changes.js';
import { ActionButton, ChoiceChip, ChoiceGroup, Cluster, DateField, Field } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { useRecords } from '@/storage';
import { EditorSheet } from '../components/EditorSheet';
import { useRecordForm } from '../hooks/useRecordForm';

const MOST_OFFERS = 8;
const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false };

/** A field with chips that complete it. Nothing is filled in unasked, since laboratories differ in unit and range. */
function OfferingField({ offers, ...field }) {
  const typed = foldText(field.value ?? '');
  const fitting = [...new Set(offers)].filter((offer) => offer && foldText(offer).includes(typed));
  const isComplete = fitting.some((offer) => foldText(offer) === typed);
  return (
    <>
      <Field {...field} />
      {fitting.length > 0 && !isComplete && (
        <Cluster>
          {fitting.slice(0, MOST_OFFERS).map((offer) => (
            <ChoiceChip key={offer} dashed label={offer} onPress={() => field.onChangeText(offer)} />
          ))}
        </Cluster>
      )}
    </>
  );
}

/** The delay is typed as text, so the draft holds it beside the record's fields. */
function delayOf({ draft, values }) {
  const typed = draft?.delay ?? (values.minutesAfterOnset == null ? '' : `${values.minutesAfterOnset} min`);
  const minutes = values.duringEpisode && typed.trim() ? parseMinutes(typed) : null;
  return { typed, minutes, isWrong: !(minutes <= MAX_MINUTES_AFTER_ONSET) };
}

export function ResultSheet({ route }) {
  const { resultId } = route.params ?? {};
  const { t } = useTranslation('doctor');
  const today = useToday();
  const results = useRecords('TestResult');
  // If another device has deleted the result meanwhile, what is typed here is saved as a new one.
  const result = results?.find(({ id }) => id === resultId);
  const form = useRecordForm('TestResult', result ?? { date: today }, { resultId });
  const { date, name, value, duringEpisode } = form.values;
  const delay = delayOf(form);

  const earlier = latestByName([...(results ?? [])].sort(byField('date')));
  const usual = Object.entries(USUAL_TESTS).map(([key, units]) => ({ name: t(`results.usual.${key}`), units }));
  const isNamed = (test) => foldText(test.name) === foldText(name ?? '');
  const last = earlier.find(isNamed);

  function changes() {
    const isDelayChanged = delay.minutes !== (result?.minutesAfterOnset ?? null);
    const fields = { ...form.fields, ...(isDelayChanged && { minutesAfterOnset: delay.minutes }) };
    return [putRow('TestResult', result ? fields : { date, ...fields }, result?.id)];
  }

  return (
    <EditorSheet
      tall
      title={t(resultId ? 'results.editTitle' : 'results.newTitle')}
      form={form}
      loaded={Boolean(results)}
      hasError={date > today || delay.isWrong}
      missing={name?.trim() && value?.trim() ? null : t('results.needsMore')}
      changes={changes}
    >
      <DateField
        label={t('results.date')}
        max={today}
        {...form.date('date')}
        {...(date > today && { error: t('background.future') })}
      />
      <OfferingField
        label={t('results.name')}
        offers={[...earlier, ...usual].map((test) => test.name)}
        {...form.text('name')}
      />
      <Field label={t('results.value')} hint={t('results.valueHint')} {...AS_TYPED} {...form.text('value')} />
      <OfferingField
        label={t('results.unit')}
        offers={[last?.unit, ...(usual.find(isNamed)?.units ?? [])]}
        {...AS_TYPED}
        {...form.text('unit')}
      />
      <OfferingField label={t('results.range')} offers={[last?.range]} {...AS_TYPED} {...form.text('range')} />
      <ChoiceGroup
        clearable
        label={t('results.duringFlare')}
        options={[true, false].map((answer) => ({ value: answer, label: t(answer ? 'terms:yes' : 'terms:no') }))}
        value={duringEpisode}
        onChange={(answer) => form.set('duringEpisode', answer)}
      />
      {duringEpisode && (
        <Field
          label={t('results.delay')}
          hint={delay.minutes === null ? t('results.delayHint') : t('results.afterOnset', { minutes: delay.minutes })}
          error={delay.isWrong ? t('results.delayWrong') : undefined}
          value={delay.typed}
          onChangeText={(typed) => form.update({ delay: typed })}
          {...AS_TYPED}
        />
      )}
      {result && (
        <ActionButton
          variant="quiet"
          label={t('results.remove')}
          onPress={() => form.finish([removeRow('TestResult', result.id)], { undoable: t('results.removed') })}
        />
      )}
    </EditorSheet>
  );
}
