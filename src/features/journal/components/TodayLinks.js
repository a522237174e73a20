import Milestone from 'lucide-react-native/icons/milestone';
import ScanText from 'lucide-react-native/icons/scan-text';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/shared/components';
import { useGo } from '@/shared/hooks';

export const TodayLinks = memo(function TodayLinks() {
  const { t } = useTranslation('journal');
  const go = useGo();
  return (
    <RowGroup>
      <ListRow icon={ScanText} title={t('scanMenu')} subtitle={t('scanMenuHint')} onPress={() => go('MenuScan')} />
      <ListRow
        icon={Stethoscope}
        title={t('doctorPrep')}
        subtitle={t('doctorPrepHint')}
        onPress={() => go('DoctorPrep')}
      />
      <ListRow
        icon={Milestone}
        title={t('phases:title')}
        subtitle={t('phases:invitation')}
        onPress={() => go('Phases')}
      />
    </RowGroup>
  );
});
