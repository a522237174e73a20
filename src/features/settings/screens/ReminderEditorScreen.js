import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { putRow, removeRow } from '#core/sync/changes.js';
import { EVERY_DAY } from '@/features/account';
import { askToRemind } from '@/features/reminders';
import { ChoiceGroup, ClosedEditor, EditorFooter, SheetPage, SwitchRow, TimeField } from '@/shared/components';
import { useWeekdays } from '@/shared/hooks';
import { corners, space } from '@/shared/theme';
import { useEditor, useRecords } from '@/storage';

const USUAL_TIMES = ['20:00', '08:00', '13:00', '17:00'];

function newReminderBeside(reminders) {
  const free = USUAL_TIMES.find((usual) => reminders.every(({ time }) => time !== usual));
  return { time: free ?? USUAL_TIMES[0], days: EVERY_DAY, enabled: true };
}

export function ReminderEditorScreen({ route }) {
  const reminders = useRecords('Reminder');
  return reminders ? <ReminderForm id={route.params?.reminderId} reminders={reminders} /> : null;
}

function ReminderForm({ id, reminders }) {
  const { t } = useTranslation('settings');
  const weekdays = useWeekdays();
  const [initial] = useState(() => (id ? reminders.find((each) => each.id === id) : newReminderBeside(reminders)));
  const { draft: edits, update: edit, finish, onDiscard } = useEditor({ reminderId: id }, () => ({}), { isNew: !id });
  if (!initial) return <ClosedEditor title={t('reminders.editor')} reason="entryGone" />;
  if (!edits) return null;

  const reminder = { ...initial, ...edits };

  async function save() {
    // Only what was changed here is written, so that another device's edit of the rest stands.
    const change = putRow('Reminder', id ? edits : reminder, id);
    if ((await finish([change])) && reminder.enabled) askToRemind();
  }

  const remove = () => finish([removeRow('Reminder', id)], { undoable: t('reminders.removed') });
  const blocker = reminder.days.length === 0 && t('reminders.noDays');

  return (
    <SheetPage
      title={t('reminders.editor')}
      footer={<EditorFooter blocker={blocker} onSave={save} onDelete={id && remove} onDiscard={onDiscard} />}
    >
      <TimeField label={t('reminders.time')} value={reminder.time} onChange={(time) => edit({ time })} />
      <ChoiceGroup
        multiple
        label={t('reminders.days')}
        options={weekdays}
        value={reminder.days}
        chipStyle={styles.weekday}
        onChange={(days) => edit({ days })}
      />
      {id && (
        <SwitchRow
          flush
          title={t('reminders.enabled')}
          value={reminder.enabled}
          onChange={(enabled) => edit({ enabled })}
        />
      )}
    </SheetPage>
  );
}

// Close enough together for a week to fit one line from 360 points up.
const styles = StyleSheet.create({
  weekday: { flexGrow: 1, maxWidth: 96, marginHorizontal: -3, paddingHorizontal: space.xs, borderRadius: corners.sm },
});
