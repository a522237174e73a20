import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { factorKind } from '#core/factors/catalogue.js';
import { factorEntry, factorsOnDay, isAskedAsFactor, unansweredFactors } from '#core/factors/entries.js';
import { ActionButton, AnswerTile, AppText, Cluster, Panel, ScaleSlider, TileCard } from '@/shared/components';
import { useGo, useToday } from '@/shared/hooks';
import { space } from '@/shared/theme';
import { useRecords } from '@/storage';
import { useFactorText } from '../hooks/useFactorText';
import { useQuickRecording } from '../hooks/useQuickRecording';
import { useTypedDrinks } from '../hooks/useTypedDrinks';
import { DoseFollowUp } from './DoseFollowUp';

const TILES_IN_A_ROW = 3;

const isScale = (factor) => factorKind(factor) === 'scale';

const sameRecords = (some, others) => some.length === others.length && some.every((one, at) => one === others[at]);

// The card reads nothing else of the day, so a symptom or a night's sleep does not redraw its tiles.
const sameFactorData = ({ day }, { day: next }) =>
  day.date === next.date && ['factorValues', 'doses', 'meals'].every((list) => sameRecords(day[list], next[list]));

export const FactorsCard = memo(function FactorsCard({ day }) {
  const { t, name, answer } = useFactorText();
  const go = useGo();
  const today = useToday();
  const factors = useRecords('Factor');
  const plans = useRecords('MedicinePlan');
  const drinksIn = useTypedDrinks(factors, day);
  const record = useQuickRecording(day.date);
  const card = { title: t('title'), icon: Tags, tone: 'factors' };
  if (!factors || !plans) return <Panel {...card} />;

  const shown = factorsOnDay(factors, day, today).filter((factor) => isAskedAsFactor(factor, plans, day));
  const followUps = factors.flatMap((factor) =>
    day.doses
      .filter(({ factorId, rescue, helped }) => factorId === factor.id && rescue && helped == null)
      .map((dose) => (
        <DoseFollowUp
          key={dose.id}
          factor={factor}
          dose={dose}
          onAnswer={(helped) => record.rateDose(factor, dose, helped)}
        />
      )),
  );
  const addFactor = () => go('NewFactor');
  if (shown.length === 0) {
    if (day.date > today) return null;
    return (
      <Panel {...card} summary={t('card.invitation')}>
        <ActionButton compact variant="dashed" icon={Plus} label={t('addFactor')} onPress={addFactor} />
        {followUps}
      </Panel>
    );
  }

  const open = unansweredFactors(shown, day, drinksIn).length;
  const summary =
    open === 0 ? t('card.complete') : t('card.progress', { done: shown.length - open, total: shown.length });

  const tileOf = (factor) => {
    const kind = factorKind(factor);
    const entry = factorEntry(day, factor.id, drinksIn);
    const words = { name: name(factor), answer: answer(factor, entry) };
    return (
      <AnswerTile
        key={factor.id}
        {...words}
        look={{ true: 'yes', false: 'no', null: 'open' }[entry.present]}
        icon={entry.present ? (kind === 'yesNo' ? Check : Plus) : undefined}
        spoken={t('state', words)}
        accessibilityHint={t(`tapHint.${kind}`)}
        repeats={kind === 'count'}
        onPress={() => record.tap(factor)}
        onLongPress={() => go('FactorEntry', { date: day.date, factorId: factor.id })}
      />
    );
  };
  const tiles = shown.filter((factor) => !isScale(factor)).map(tileOf);
  // "Add factor" never takes a row of its own. The day's list always has it.
  const hasRoom = tiles.length % TILES_IN_A_ROW > 0;
  if (hasRoom)
    tiles.push(
      <AnswerTile key="+" look="open" name={t('addFactor')} spoken={t('addFactor')} icon={Plus} onPress={addFactor} />,
    );
  const action =
    open > 0 ? (
      <ActionButton
        compact
        variant="secondary"
        label={t(open === shown.length ? 'noneOfThese' : 'noneOfTheOthers')}
        style={styles.rest}
        onPress={() => record.answerRestWithNo(shown)}
      />
    ) : (
      !hasRoom && <ActionButton variant="quiet" icon={Plus} label={t('addFactor')} onPress={addFactor} />
    );

  return (
    <TileCard
      title={card.title}
      summary={summary}
      pressLabel={t('card.open', { summary })}
      action={action}
      tiles={tiles}
      onPress={() => go('FactorsEditor', { date: day.date })}
    >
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
      {followUps}
    </TileCard>
  );
}, sameFactorData);

const styles = StyleSheet.create({
  scale: { gap: space.xs },
  rest: { paddingHorizontal: 10 },
});
