import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useTranslation } from 'react-i18next';
import { arrangeTrials, stepDue } from '#core/reintroductions/index.js';
import { useFoodName } from '@/features/meals';
import { ListRow, RowGroup } from '@/shared/components';
import { useGo, useToday } from '@/shared/hooks';
import { useTrials } from '../hooks/useTrials';

/** A row for Today, shown only while the active test waits for a check-in or its verdict. */
export function ReintroductionPrompt() {
  const today = useToday();
  const { current } = arrangeTrials(useTrials() ?? []);
  const step = current && stepDue(current, today);
  return step ? <DueRow foodId={current.foodId} step={step} /> : null;
}

function DueRow({ foodId, step }) {
  const { t } = useTranslation('reintroductions');
  const nameOf = useFoodName();
  const go = useGo();
  return (
    <RowGroup>
      <ListRow
        icon={FlaskConical}
        title={t('foods:testing', { food: nameOf(foodId) })}
        subtitle={t(`due.${step}`)}
        onPress={() => go('Reintroductions')}
      />
    </RowGroup>
  );
}
