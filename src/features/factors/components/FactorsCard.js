import CheckCheck from 'lucide-react-native/icons/check-check';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { factorEntry, factorKind, factorsOnDay, openPointOf, unansweredFactors } from '#core/factors/index.js';
import { ActionButton, AppText, Cluster, Panel, ScaleSlider } from '@/shared/components';
import { useGo, useToday } from '@/shared/hooks';
import { space } from '@/shared/theme';
import { useRecords } from '@/storage';
import { useFactorText } from '../hooks/useFactorText';
import { useQuickRecording } from '../hooks/useQuickRecording';
import { DoseFollowUp } from './DoseFollowUp';
import { FactorTile } from './FactorTile';

const isScale = (factor) => factorKind(factor) === 'scale';

const sameRecords = (some, others) => some.length === others.length && some.every((one, at) => one === others[at]);

// The card reads nothing else of the day, so a meal or a symptom does not redraw its tiles.
const sameFactorData = ({ day }, { day: next }) =>
  day.date === next.date && sameRecords(day.factorValues, next.factorValues) && sameRecords(day.doses, next.doses);

export const FactorsCard = memo(function FactorsCard({ day }) {
  const { t, name, answer } = useFactorText();
  const go = useGo();
  const today = useToday();
  const factors = useRecords('Factor');
  const record = useQuickRecording(day.date);
  const card = { title: t('title'), icon: Tags, tone: 'factors' };
  if (!factors) return <Panel {...card} />;

  const shown = factorsOnDay(factors, day, today);
  const addFactor = () => go('NewFactor');
  if (shown.length === 0) {
    if (day.date > today) return null;
    return (
      <Panel {...card} summary={t('card.invitation')}>
        <ActionButton compact variant="dashed" icon={Plus} label={t('addFactor')} onPress={addFactor} />
      </Panel>
    );
  }

  const open = unansweredFactors(shown, day).length;
  const summary =
    open === 0 ? t('card.complete') : t('card.progress', { done: shown.length - open, total: shown.length });
  const tiles = shown.filter((factor) => !isScale(factor));
  return (
    <Panel
      {...card}
      summary={summary}
      pressLabel={t('card.open', { summary })}
      onPress={() => go('FactorsEditor', { date: day.date })}
    >
      {tiles.length > 0 && (
        <Cluster style={styles.tiles}>
          {tiles.map((factor) => (
            <FactorTile
              key={factor.id}
              factor={factor}
              entry={factorEntry(day, factor.id)}
              onPress={() => record.tap(factor)}
              onLongPress={() => go('FactorEntry', { date: day.date, factorId: factor.id })}
            />
          ))}
        </Cluster>
      )}
      {shown.filter(isScale).map((factor) => (
        <View key={factor.id} style={styles.scale}>
          <Cluster spread>
            <AppText variant="label">{name(factor)}</AppText>
            <AppText variant="small" tone="muted">
              {answer(factor, factorEntry(day, factor.id))}
            </AppText>
          </Cluster>
          <ScaleSlider
            hideLabel
            label={name(factor)}
            tone="factors"
            low={t('scale.low')}
            high={t('scale.high')}
            value={factorEntry(day, factor.id).amount}
            onChange={(level) => record.setLevel(factor, level)}
          />
        </View>
      ))}
      <Cluster spread>
        {open > 0 && (
          <ActionButton
            compact
            variant="secondary"
            icon={CheckCheck}
            label={t(open === shown.length ? 'noneOfThese' : 'noneOfTheOthers')}
            style={styles.rest}
            onPress={() => record.answerRestWithNo(shown)}
          />
        )}
        <ActionButton variant="quiet" icon={Plus} label={t('addFactor')} onPress={addFactor} />
      </Cluster>
      {shown.flatMap((factor) =>
        factorEntry(day, factor.id)
          .doses.filter(openPointOf)
          .map((dose) => (
            <DoseFollowUp
              key={dose.id}
              factor={factor}
              dose={dose}
              onAnswer={(point, yes) => record.answerAboutDose(factor, dose, point, yes)}
            />
          )),
      )}
    </Panel>
  );
}, sameFactorData);

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  scale: { gap: space.xs },
  rest: { flexGrow: 1, paddingHorizontal: space.sm },
});
