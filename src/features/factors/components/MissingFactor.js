import { EmptyNote, Spinner } from '@/shared/components';
import { useFactorText } from '../hooks/useFactorText';

/** Stands in while a factor loads, or when a link names one that this device does not have. */
export function MissingFactor({ loading }) {
  const { t } = useFactorText();
  return loading ? <Spinner /> : <EmptyNote title={t('missing.title')} text={t('missing.text')} />;
}
