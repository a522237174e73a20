import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import ScanText from 'lucide-react-native/icons/scan-text';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useApiErrorText } from '@/shared/api';
import { ActionButton, AppText, Callout, EmptyNote } from '@/shared/components';
import { openSystemSettings } from '@/shared/platform/systemSettings';

const RETAKE = ['unreadable', 'unsupported_language'];

export function PhotoChoice({ online, problem, error, onChoose, onResend }) {
  const { t } = useTranslation('menus');
  const errorText = useApiErrorText();
  return (
    <>
      {problem && (
        <Callout tone="danger" title={t(`problem.${problem}.title`)} text={t(`problem.${problem}.text`)}>
          {problem === 'cameraDenied' && openSystemSettings && (
            <ActionButton compact variant="secondary" label={t('openSettings')} onPress={openSystemSettings} />
          )}
        </Callout>
      )}
      {!problem && !error && <EmptyNote icon={ScanText} title={t('start.title')} text={t('start.text')} />}
      {error && (
        <Callout tone="danger" title={t('notSent')} text={errorText(error)}>
          <ActionButton compact variant="secondary" label={t('common:retry')} onPress={onResend} />
        </Callout>
      )}
      {!online && <Callout tone="warning" icon={WifiOff} title={t('offline.title')} text={t('offline.text')} />}
      <ActionButton
        icon={Camera}
        label={t(RETAKE.includes(problem) ? 'retake' : 'camera')}
        disabled={!online}
        onPress={() => onChoose('camera')}
      />
      <ActionButton
        variant="secondary"
        icon={Images}
        label={t('library')}
        disabled={!online}
        onPress={() => onChoose('library')}
      />
      <AppText variant="small" tone="muted" centered>
        {t('privacy')}
      </AppText>
    </>
  );
}
