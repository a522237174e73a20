import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton, AppText, Callout, Cluster, Page } from '@/shared/components';
import { setLanguage } from '@/shared/copy';
import { useGo } from '@/shared/hooks';
import { showNotice } from '@/shared/notices';
import { space } from '@/shared/theme';
import { KeptJournal } from '../components/KeptJournal';
import { LanguageChoice } from '../components/LanguageChoice';
import { WelcomeDrawing } from '../components/WelcomeDrawing';
import { useSession } from '../hooks/useSession';
import { chosenLanguage } from '../services/keychain';

export function WelcomeScreen() {
  const { t } = useTranslation('account');
  const go = useGo();
  const { kept, farewell } = useSession();
  const chooseLanguage = (language) =>
    setLanguage(language)
      .then(() => chosenLanguage.write(language))
      .catch(() => showNotice({ message: t('apiError.offline'), tone: 'error' }));

  return (
    <Page>
      <Cluster spread>
        <ActionButton variant="quiet" label={t('privacy.title')} onPress={() => go('Privacy')} />
        <LanguageChoice short onChange={chooseLanguage} />
      </Cluster>
      {farewell ? <Callout text={t(`welcome.farewell.${farewell}`)} /> : null}
      {kept.map((journal) => (
        <KeptJournal key={journal.userId} journal={journal} />
      ))}
      <WelcomeDrawing />
      <View style={styles.stack}>
        <AppText variant="eyebrow" tone="primary">
          {t('terms:appName')}
        </AppText>
        <AppText variant="display" level={1}>
          {t('welcome.title')}
        </AppText>
        <AppText tone="muted">{t('welcome.description')}</AppText>
      </View>
      <View style={[styles.stack, styles.options]}>
        <ActionButton icon={Mail} label={t('welcome.email')} onPress={() => go('EmailSignIn')} />
        <ActionButton variant="secondary" icon={KeyRound} label={t('welcome.key')} onPress={() => go('KeySignIn')} />
      </View>
      <AppText variant="small" tone="muted" centered>
        {t('terms:disclaimer')}
      </AppText>
    </Page>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.sm }, options: { marginTop: space.sm } });
