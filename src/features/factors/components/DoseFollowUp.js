import { View } from 'react-native';
import { ActionButton, AppText, Cluster } from '@/shared/components';
import { space, themedStyles } from '@/shared/theme';
import { useFactorText } from '../hooks/useFactorText';

/** Asks what a doctor will ask about a rescue dose, while the user still remembers. */
export function DoseFollowUp({ factor, dose, onAnswer }) {
  const { t, name, clock } = useFactorText();
  const styles = useStyles();
  const subject = [name(factor), clock(dose.time)].filter(Boolean).join(' · ');
  const question = t('dose.helped');
  return (
    <Cluster role="group" aria-label={`${subject}: ${question}`} style={styles.row}>
      <View style={styles.words}>
        <AppText variant="label">{question}</AppText>
        <AppText variant="small" tone="muted">
          {subject}
        </AppText>
      </View>
      <Cluster>
        {[true, false].map((yes) => (
          <ActionButton
            key={String(yes)}
            compact
            variant="secondary"
            label={t(yes ? 'terms:yes' : 'terms:no')}
            onPress={() => onAnswer(yes)}
          />
        ))}
      </Cluster>
    </Cluster>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { paddingTop: space.sm + space.xs, borderTopWidth: 1, borderColor: colors.hairline },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
}));
