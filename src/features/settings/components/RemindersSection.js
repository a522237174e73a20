import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { minutesOf } from '#core/basics/dates.js';
import { EVERY_DAY } from '@/features/account';
import { askToRemind, useReminderPermission } from '@/features/reminders';
import { ActionButton, AppText, Callout, ListRow, RowGroup, Section } from '@/shared/components';
import { useFormats, useGo, useWeekdays } from '@/shared/hooks';
import { openSystemSettings } from '@/shared/platform/systemSettings';

// iOS keeps 64 notifications, which these share with the dose reminders.
const MOST_REMINDERS = 10;

export function RemindersSection({ reminders }) {
  const { t } = useTranslation('settings');
  const go = useGo();
  const inOrder = [...reminders].sort((a, b) => minutesOf(a.time) - minutesOf(b.time));
  return (
    <Section title={t('reminders.title')}>
      <PermissionBanner wanted={reminders.some((reminder) => reminder.enabled)} />
      {reminders.length > 0 && (
        <RowGroup>
          {inOrder.map((reminder) => (
            <ReminderRow key={reminder.id} reminder={reminder} />
          ))}
        </RowGroup>
      )}
      {reminders.length < MOST_REMINDERS ? (
        <ActionButton
          compact
          variant="dashed"
          icon={Plus}
          label={t('reminders.add')}
          onPress={() => go('ReminderEditor')}
        />
      ) : (
        <AppText variant="small" tone="muted">
          {t('reminders.full', { limit: MOST_REMINDERS })}
        </AppText>
      )}
    </Section>
  );
}

function ReminderRow({ reminder: { id, time, days, enabled } }) {
  const { t } = useTranslation('settings');
  const go = useGo();
  const formats = useFormats();
  const chosen = useWeekdays().filter(({ value }) => days.includes(value));
  const when =
    chosen.length === EVERY_DAY.length ? t('reminders.everyDay') : chosen.map(({ label }) => label).join(', ');
  return (
    <ListRow
      icon={enabled ? Bell : BellOff}
      tone={enabled ? 'primary' : 'muted'}
      title={formats.time(time)}
      subtitle={enabled ? when : t('reminders.off')}
      onPress={() => go('ReminderEditor', { reminderId: id })}
    />
  );
}

function PermissionBanner({ wanted }) {
  const { t } = useTranslation('settings');
  const permission = useReminderPermission();
  if (permission === 'unavailable') return <Callout text={t('account:remindersOnWeb')} />;
  const denied = permission === 'denied';
  if (!denied && !(permission === 'undetermined' && wanted)) return null;
  return (
    <Callout tone="warning" icon={BellOff} title={t('reminders.blocked')} text={t('reminders.blockedText')}>
      <ActionButton
        compact
        variant="secondary"
        label={t(denied ? 'reminders.openSettings' : 'reminders.allow')}
        onPress={denied ? openSystemSettings : askToRemind}
      />
    </Callout>
  );
}
