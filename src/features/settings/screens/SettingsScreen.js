import Download from 'lucide-react-native/icons/download';
import Droplet from 'lucide-react-native/icons/droplet';
import ListChecks from 'lucide-react-native/icons/list-checks';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { putRow } from '#core/sync/changes.js';
import { CONDITIONS } from '#core/schema/choices.js';
import { LanguageChoice } from '@/features/account';
import { useStandingText } from '@/features/subscription';
import { AppText, ChoiceGroup, ListRow, Page, RowGroup, Section, Spinner, SwitchRow } from '@/shared/components';
import { useGo } from '@/shared/hooks';
import { useProfile, useRecords, useSave } from '@/storage';
import { RemindersSection } from '../components/RemindersSection';
import { WaysInSection } from '../components/WaysInSection';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const profile = useProfile();
  const reminders = useRecords('Reminder');
  // Controls drawn before their values are read would show, and then save, the wrong ones.
  if (profile === undefined || !reminders) {
    return (
      <Page back title={t('title')}>
        <Spinner />
      </Page>
    );
  }
  return (
    <Page back title={t('title')}>
      <RemindersSection reminders={reminders} />
      <ProfileSections profile={profile} />
      <WaysInSection />
      <AccountSection />
      <DataSection />
      <AppText variant="small" tone="muted" centered>
        {t('terms:disclaimer')}
      </AppText>
    </Page>
  );
}

function ProfileSections({ profile }) {
  const { t } = useTranslation('settings');
  const go = useGo();
  const save = useSave();
  const change = (fields) => save([putRow('Profile', fields)]);
  return (
    <>
      <Section title={t('journal')}>
        <RowGroup>
          <ListRow
            icon={ListChecks}
            tone="factors"
            title={t('factors.title')}
            subtitle={t('factors.text')}
            onPress={() => go('Factors')}
          />
          <SwitchRow
            icon={Droplet}
            tone="cycle"
            title={t('account:cycle.title')}
            subtitle={t('account:cycle.text')}
            value={profile?.tracksCycle}
            onChange={(tracksCycle) => change({ tracksCycle })}
          />
        </RowGroup>
      </Section>
      <Section title={t('conditions')}>
        <ChoiceGroup
          multiple
          hideLabel
          label={t('conditions')}
          options={CONDITIONS.map((value) => ({ value, label: t(`terms:condition.${value}`) }))}
          value={profile?.conditions ?? []}
          onChange={(conditions) => change({ conditions })}
        />
      </Section>
      <Section title={t('account:language')}>
        <LanguageChoice onChange={(locale) => change({ locale })} />
      </Section>
    </>
  );
}

function AccountSection() {
  const { t } = useTranslation('settings');
  const go = useGo();
  return (
    <Section title={t('account')}>
      <RowGroup>
        <ListRow
          icon={Sparkles}
          title={t('subscription:paywall.title')}
          subtitle={useStandingText()}
          onPress={() => go('Paywall')}
        />
        <ListRow icon={LogOut} tone="muted" title={t('account:signOut.action')} onPress={() => go('SignOut')} />
      </RowGroup>
    </Section>
  );
}

function DataSection() {
  const { t } = useTranslation('settings');
  const go = useGo();
  return (
    <Section title={t('data')}>
      <RowGroup>
        <ListRow
          icon={Download}
          tone="transit"
          title={t('backup.title')}
          subtitle={t('backup.text')}
          onPress={() => go('Backup')}
        />
        <ListRow icon={ShieldCheck} tone="sleep" title={t('account:privacy.title')} onPress={() => go('Privacy')} />
        <ListRow
          icon={Trash}
          tone="danger"
          titleTone="danger"
          title={t('account:deletion.title')}
          onPress={() => go('DeleteAccount')}
        />
      </RowGroup>
    </Section>
  );
}
