import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton, EmptyNote, Progress } from '@/shared/components';
import { useGo, useToday } from '@/shared/hooks';
import { space } from '@/shared/theme';

export function TooFewDays({ title, hint, progress, fraction, lastDate }) {
  const { t } = useTranslation('insights');
  const go = useGo();
  const isPast = lastDate < useToday();
  return (
    <EmptyNote icon={ChartColumn} title={title} text={hint}>
      <View style={styles.next}>
        <Progress label={progress} fraction={fraction} />
        <ActionButton
          label={t(isPast ? 'fillInDays' : 'logToday')}
          onPress={() => go('Today', { date: isPast ? lastDate : undefined })}
        />
      </View>
    </EmptyNote>
  );
}

const styles = StyleSheet.create({ next: { alignSelf: 'stretch', gap: space.md, marginTop: space.sm } });
