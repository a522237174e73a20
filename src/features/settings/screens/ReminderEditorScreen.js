import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { newRowId, putRow, removeRow } from '#core/changes.js';
import { EVERY_DAY, askToRemind } from '@/features/account';
import { ActionButton, ChoiceGroup, SheetPage, SwitchRow, TimeField } from '@/shared/components';
import { useRecords, useSave } from '@/storage';
import { useWeekdays } from '../hooks/useWeekdays';

const NEW_REMINDER = { time: '20:00', days: EVERY_DAY, enabled: true };

export function ReminderEditorScreen({ navigation, route }) {
  const { t } = useTranslation('settings');
  const [id] = useState(() => route.params?.reminderId ?? newRowId());
  const reminders = useRecords('Reminder');
  const weekdays = useWeekdays();
  const save = useSave();
  const [edits, setEdits] = useState({});
  const [busy, setBusy] = useState(false);
  if (!reminders) return null;

  const stored = reminders.find((reminder) => reminder.id === id);
  const { time, days, enabled } = { ...(stored ?? NEW_REMINDER), ...edits };
  const edit = (patch) => setEdits({ ...edits, ...patch });

  async function finish(change, options) {
    setBusy(true);
    if (!(await save([change], options))) return setBusy(false);
    navigation.goBack();
    if (enabled && !change.remove) askToRemind();
  }

  const footer = (
    <ActionButton
      label={t('common:save')}
      busy={busy}
      disabled={days.length === 0}
      onPress={() => finish(putRow('Reminder', { time, days, enabled }, id))}
    />
  );

  return (
    <SheetPage title={t('reminders.editor')} footer={footer}>
      <TimeField label={t('reminders.time')} value={time} onChange={(chosen) => edit({ time: chosen })} />
      <ChoiceGroup
        multiple
        label={t('reminders.days')}
        options={weekdays}
        value={days}
        error={days.length === 0 ? t('reminders.noDays') : undefined}
        onChange={(chosen) => edit({ days: chosen })}
      />
      {route.params?.reminderId && (
        <>
          <SwitchRow flush title={t('reminders.enabled')} value={enabled} onChange={(on) => edit({ enabled: on })} />
          <ActionButton
            compact
            variant="danger"
            label={t('reminders.remove')}
            disabled={busy}
            onPress={() => finish(removeRow('Reminder', id), { undoable: t('reminders.removed') })}
          />
        </>
      )}
    </SheetPage>
  );
}
