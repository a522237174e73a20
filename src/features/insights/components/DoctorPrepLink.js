import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/shared/components';
import { useGo } from '@/shared/hooks';

export function DoctorPrepLink() {
  const { t } = useTranslation('insights');
  const go = useGo();
  return (
    <RowGroup>
      <ListRow
        icon={Stethoscope}
        title={t('journal:doctorPrep')}
        subtitle={t('journal:doctorPrepHint')}
        onPress={() => go('DoctorPrep')}
      />
    </RowGroup>
  );
}
