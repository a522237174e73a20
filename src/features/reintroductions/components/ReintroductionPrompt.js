import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useTranslation } from 'react-i18next';
import { foodName } from '#core/foods/names.js';
import { arrangeTrials, stepDue } from '#core/reintroductions/index.js';
import { useEntitlement } from '@/features/subscription';
import { ListRow, RowGroup } from '@/shared/components';
import { useFormats, useGo, useToday } from '@/shared/hooks';
import { useTrials } from '../hooks/useTrials';

/** A row for Today, shown only while the active test waits for a check-in or its verdict. */
export function ReintroductionPrompt() {
  const { t } = useTranslation('reintroductions');
  const { locale } = useFormats();
  const go = useGo();
  const today = useToday();
  const { paid } = useEntitlement();
  const { current } = arrangeTrials(useTrials() ?? []);
  const step = paid && current && stepDue(current, today);
  if (!step) return null;
  return (
    <RowGroup>
      <ListRow
        icon={FlaskConical}
        title={t('foods:testing', { food: foodName(current.foodId, locale) })}
        subtitle={t(`due.${step}`)}
        onPress={() => go('Reintroductions')}
      />
    </RowGroup>
  );
}
