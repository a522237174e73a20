import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { daysBetween } from '#core/basics/dates.js';
import { isStillGoing } from '#core/journal/lasting.js';
import { removeRow } from '#core/sync/changes.js';
import { symptomChanges } from '#core/journal/symptomChanges.js';
import { storedKindOf } from '#core/journal/symptomChoices.js';
import { symptomKey } from '#core/journal/symptomUse.js';
import { aboutNow, dateOfEntry, isFormerNow, timeNowOn } from '#core/journal/timeOfDay.js';
import { MAX_NOTE_LENGTH } from '#core/schema/limits.js';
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

const NO_TIME = { time: null, approximate: false, isNow: false };

export function SymptomEditor({ route: { params: { symptomId, choice } = {} } }) {
  const { t } = useTranslation('journal');
  const { date, today } = useRouteDate();
  const day = useDay(date);
  const choices = useSymptomChoices(today);
  const stored = useStoredEntry('Symptom', symptomId);
  if (!day || !choices || stored === undefined) return null;
  if (!symptomId && date > today) return <ClosedEditor title={t('symptom.add')} reason="dayAhead" />;
  return <SymptomForm {...{ day, choices, symptomId, stored, choice, today }} />;
}

function firstDraft({ day, choices, symptomId, choice }) {
  const opened = day.symptoms.find((symptom) => symptom.id === symptomId);
  if (opened) {
    const { type, label, intensity, onset, approximate, durationMinutes, allDay, note } = opened;
    const picked = [{ key: type === 'other' ? NEW_OTHER.key : symptomKey(opened), type, label, intensity }];
    const when = allDay ? NO_TIME : { time: onset, approximate };
    return { opened, picked, ...when, durationMinutes, ongoing: isStillGoing(opened), allDay, note, rescue: [] };
  }
  const timeNow = timeNowOn(day.date);
  return {
    picked: choices.filter(({ key }) => key === choice),
    ...(timeNow ? aboutNow(timeNow) : NO_TIME),
    rescue: [],
  };
}

const isBlank = ({ picked, rescue, note }) => picked.length + rescue.length === 0 && !note;

function blockerOf({ picked, time, allDay }, t) {
  if (picked.length === 0) return t('symptom.needsType');
  if (picked.some(({ type, label }) => type === 'other' && !label?.trim())) return t('symptom.needsName');
  const unrated = picked.find(({ intensity }) => !intensity);
  if (unrated) return t('symptom.needsIntensity', { name: symptomName(unrated, t) });
  return time || allDay ? null : t('symptom.needsOnset');
}

/** What a change of day or time does to the draft. */
function retimed(draft, when) {
  if (when.time) return { ...when, allDay: false };
  // This minute on another day would be a guess, and a wrong onset blames the wrong meal.
  return when.movedTo && draft.isNow ? { ...when, ...NO_TIME } : when;
}

function SymptomForm(props) {
  const { day, choices, symptomId, stored, choice, today } = props;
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

  function save() {
    const picked = draft.picked.map((one) => ({ ...one, ...storedKindOf(one) }));
    const changes = symptomChanges(date, { ...draft, picked }, stored && draft.opened);
    const taken = { date: entryDate, time: draft.allDay ? timeNowOn(entryDate) : draft.time, allDay: draft.allDay };
    return finish(doses.savedWith(changes, draft.rescue, taken), { undoable: otherDayText(names, draft) });
  }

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
          <IntensitySlider
            key={one.key}
            label={symptomName(one, t)}
            value={one.intensity}
            onChange={(intensity) => change(one.key, { intensity })}
          />
        ))}
        <WhenPicker
          label={t('symptom.began')}
          timeLabel={t('symptom.onset')}
          tone="symptoms"
          date={date}
          when={draft.allDay ? { ...draft, ...NO_TIME } : draft}
          onChange={(when) => update(retimed(draft, when))}
        />
      </Answers>
      <DurationChoices entry={draft} daysAgo={daysBetween(entryDate, today)} onChange={update} />
      <RescueDoseChips day={day} symptom={stored} edits={draft.rescue} onChange={(rescue) => update({ rescue })} />
      <Field
        multiline
        label={t('symptom.note')}
        maxLength={MAX_NOTE_LENGTH}
        value={draft.note}
        onChangeText={(note) => update({ note })}
      />
    </SheetPage>
  );
}

const styles = StyleSheet.create({ answers: { gap: space.md } });
