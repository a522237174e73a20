import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { removeRow } from '#core/sync/changes.js';
import { symptomChanges } from '#core/journal/symptomChanges.js';
import { symptomKey } from '#core/journal/symptomChoices.js';
import { dateOfEntry, isFormerNow, timeNowOn } from '#core/journal/timeOfDay.js';
import { MAX_NAME_LENGTH } from '#core/schema/values.js';
import { symptomName } from '#core/wording/translator.js';
import { WhenPicker, useOtherDayText, useStoredEntry } from '@/features/entries';
import { RescueDoseChips, useRescueDoses } from '@/features/medicines';
import { ClosedEditor, EditorFooter, Field, Revealed, SheetPage } from '@/shared/components';
import { useDayName, useRouteDate, useTimeNowOn } from '@/shared/hooks';
import { space } from '@/shared/theme';
import { useDay, useEditor } from '@/storage';
import { DurationChoices } from '../components/DurationChoices';
import { IntensitySlider } from '../components/scales';
import { NEW_OTHER, SymptomPicker } from '../components/SymptomPicker';
import { useSymptomChoices } from '../hooks/useHabits';

export function SymptomEditor({ route: { params: { symptomId, choice } = {} } }) {
  const { t } = useTranslation('journal');
  const { date, today } = useRouteDate();
  const day = useDay(date);
  const choices = useSymptomChoices(today);
  const stored = useStoredEntry('Symptom', symptomId);
  if (!day || !choices || stored === undefined) return null;
  if (!symptomId && date > today) return <ClosedEditor title={t('symptom.add')} reason="dayAhead" />;
  return <SymptomForm {...{ day, choices, symptomId, stored, choice }} />;
}

function firstDraft({ day, choices, symptomId, choice }) {
  const opened = day.symptoms.find((symptom) => symptom.id === symptomId);
  if (opened) {
    const { type, label, intensity, onset, approximate, durationMinutes } = opened;
    const key = type === 'other' ? NEW_OTHER.key : symptomKey(opened);
    return { opened, picked: [{ key, type, label, intensity }], time: onset, approximate, durationMinutes, rescue: [] };
  }
  const time = timeNowOn(day.date);
  return { picked: choices.filter(({ key }) => key === choice), time, isNow: time !== null, rescue: [] };
}

const isBlank = ({ picked, rescue }) => picked.length + rescue.length === 0;

function blockerOf({ picked, time }, t) {
  if (picked.length === 0) return t('symptom.needsType');
  const unrated = picked.find(({ intensity }) => !intensity);
  if (unrated) return t('symptom.needsIntensity', { name: symptomName(unrated, t) });
  return time ? null : t('symptom.needsOnset');
}

function SymptomForm(props) {
  const { day, choices, symptomId, stored, choice } = props;
  const { t } = useTranslation('journal');
  const dayName = useDayName();
  const { date } = day;
  const otherDayText = useOtherDayText(date);
  const timeNow = useTimeNowOn(date);
  const doses = useRescueDoses(day, stored);
  const { draft, update, finish, onDiscard } = useEditor({ date, symptomId, choice }, () => firstDraft(props), {
    isNew: !symptomId,
    isOutdated: (entry) => isBlank(entry) && isFormerNow(entry, timeNow),
  });
  if (!draft) return null;
  if (symptomId && !draft.opened) return <ClosedEditor title={t('symptom.edit')} reason="entryGone" />;

  const change = (key, patch) =>
    update((current) => ({
      ...current,
      picked: current.picked.map((one) => (one.key === key ? { ...one, ...patch } : one)),
    }));
  const entryDate = dateOfEntry(date, draft);
  const names = draft.picked.map((one) => symptomName(one, t)).join(', ');
  const save = () =>
    finish(
      doses.savedWith(symptomChanges(date, draft, stored && draft.opened), draft.rescue, {
        date: entryDate,
        time: draft.time,
      }),
      { undoable: otherDayText(names, draft) },
    );
  const erase = () =>
    finish(...doses.deletedWith([removeRow('Symptom', symptomId)], t('deleted', { name: symptomName(stored, t) })));

  // A symptom that was picked on Today still lacks these answers.
  const Answers = choice ? Revealed : View;

  return (
    <SheetPage
      tall
      title={t(symptomId ? 'symptom.edit' : 'symptom.add')}
      subtitle={dayName(entryDate)}
      footer={
        <EditorFooter onDiscard={onDiscard} blocker={blockerOf(draft, t)} onSave={save} onDelete={stored && erase} />
      }
    >
      <SymptomPicker
        choices={choices}
        picked={draft.picked}
        single={Boolean(symptomId)}
        onChange={(picked) => update({ picked })}
      />
      <Answers style={styles.answers}>
        {draft.picked.map((one) => (
          <Fragment key={one.key}>
            {one.key === NEW_OTHER.key && (
              <Field
                label={t('symptom.name')}
                maxLength={MAX_NAME_LENGTH}
                value={one.label}
                onChangeText={(label) => change(one.key, { label })}
              />
            )}
            <IntensitySlider
              label={symptomName(one, t)}
              value={one.intensity}
              onChange={(intensity) => change(one.key, { intensity })}
            />
          </Fragment>
        ))}
        <WhenPicker
          label={t('symptom.began')}
          timeLabel={t('symptom.onset')}
          tone="symptoms"
          date={date}
          when={draft}
          // This minute on another day would be a guess, and a wrong onset blames the wrong meal.
          onChange={(when) => update(when.movedTo && draft.isNow ? { ...when, time: null } : when)}
        />
      </Answers>
      <DurationChoices value={draft.durationMinutes} onChange={(durationMinutes) => update({ durationMinutes })} />
      <RescueDoseChips day={day} symptom={stored} edits={draft.rescue} onChange={(rescue) => update({ rescue })} />
    </SheetPage>
  );
}

const styles = StyleSheet.create({ answers: { gap: space.md } });
