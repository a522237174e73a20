import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet } from 'react-native';
import { AppText, ChoiceGroup, Cluster, Glyph, ListRow } from '@/shared/components';
import { space } from '@/shared/theme';
import { useFactorText } from '../hooks/useFactorText';

/** One factor on one day: its details open the editor, and Yes and No save at once. */
export function DayFactorRow({ factor, entry, onAnswer, onOpen }) {
  const { t, name, answer, clock } = useFactorText();
  const doseLine = ({ time, amount, rescue, helped }) =>
    [
      clock(time),
      amount,
      rescue != null && t(rescue ? 'dose.rescue' : 'dose.regular'),
      helped != null && t(helped ? 'dose.didHelp' : 'dose.didNotHelp'),
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <Cluster style={styles.row}>
      <ListRow
        title={name(factor)}
        subtitle={[answer(factor, entry), clock(entry.time)].filter(Boolean).join(' · ')}
        leading={<Glyph icon={Pencil} size={16} />}
        trailing={null}
        style={styles.details}
        onPress={onOpen}
      >
        {entry.doses.map((dose) => (
          <AppText key={dose.id} variant="small">
            {doseLine(dose)}
          </AppText>
        ))}
        {entry.note ? <AppText variant="small">{entry.note}</AppText> : null}
      </ListRow>
      {onAnswer && entry.doses.length === 0 && !entry.inMeal && (
        <ChoiceGroup
          hideLabel
          clearable
          label={name(factor)}
          tone={entry.present ? 'factors' : 'muted'}
          options={[
            { value: true, label: t('terms:yes') },
            { value: false, label: t('terms:no') },
          ]}
          value={entry.present}
          style={styles.answers}
          chipStyle={styles.answer}
          onChange={onAnswer}
        />
      )}
    </Cluster>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, justifyContent: 'flex-end' },
  details: { flexGrow: 1, flexBasis: 176, paddingRight: space.sm },
  answers: { paddingRight: space.md, paddingVertical: space.sm },
  answer: { minWidth: 58 },
});
