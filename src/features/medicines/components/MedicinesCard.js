import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { shiftDate } from '#core/basics/dates.js';
import { roundsOf, slotTally, slotsOn } from '#core/medicines/slots.js';
import { isBeingTaken, isDue, isEveningOf, isFarAhead, minutesLate, momentNow } from '#core/medicines/ticking.js';
import { ActionButton, AnswerTile, AppText, Tap, TileCard } from '@/shared/components';
import { useFormats, useGo } from '@/shared/hooks';
import { TOUCH_TARGET, space } from '@/shared/theme';
import { useMedicines, useSlots } from '../hooks/useMedicines';
import { useMomentNow, useTicking } from '../hooks/useTicking';

const LATE_EVENING = '21:00';

const openOf = ({ slots }) => slots.filter(({ state }) => !state);

function lookOf(round, now) {
  const [open] = openOf(round);
  if (open) return isDue(open, now) ? 'due' : 'open';
  return slotTally(round.slots).taken > 0 ? 'yes' : 'no';
}

function Rounds({ title, date, slots, now }) {
  const { t, withAmount } = useMedicines();
  const formats = useFormats();
  const go = useGo();
  const tick = useTicking();
  if (!slots?.length) return null;

  const rounds = roundsOf(slots);
  const showList = () => go('DayDoses', { date });
  const whenOf = ({ meal, time }) => (meal ? t(`before.${meal}`) : formats.time(time));
  const summary = t('takenOf', slotTally(slots));
  const distance = (round) => Math.abs(minutesLate(round.slots[0], now));
  const [nearest] = rounds.filter((round) => openOf(round).length > 0).sort((a, b) => distance(a) - distance(b));

  const tileOf = (round) => {
    const open = openOf(round);
    const tally = slotTally(round.slots);
    const ticksAt = (moment) => open.length > 0 && !isFarAhead(open[0], moment);
    const look = lookOf(round, now);
    return (
      <AnswerTile
        key={round.id}
        look={look}
        name={round.meal ? t(`terms:mealType.${round.meal}`) : formats.time(round.time)}
        answer={t(look === 'due' && isBeingTaken(open[0], now) ? 'card.countNow' : 'card.count', tally)}
        icon={look === 'yes' ? Check : undefined}
        spoken={`${whenOf(round)}: ${t('takenOf', tally)}. ${round.slots.map(withAmount).join(', ')}`}
        accessibilityHint={t(ticksAt(now) ? 'card.tickHint' : 'card.change')}
        onPress={() => (ticksAt(momentNow()) ? tick.take(open) : showList())}
        onLongPress={showList}
      />
    );
  };

  const hasDue = slots.some((slot) => isDue(slot, now));
  const hasLater = slots.some((slot) => !slot.state && !isDue(slot, now));
  const allTaken = hasDue && (
    <ActionButton
      compact
      variant="secondary"
      icon={CheckCheck}
      label={t(hasLater ? 'card.allTakenSoFar' : 'card.allTaken')}
      style={styles.action}
      onPress={() => tick.takeAll(slots)}
    />
  );

  return (
    <TileCard
      {...{ title, summary }}
      pressLabel={t('card.open', { title, summary })}
      action={allTaken}
      tiles={rounds.map(tileOf)}
      onPress={showList}
    >
      {nearest && (
        <Tap style={styles.next} onPress={showList}>
          <AppText variant="small" tone="muted">
            {`${whenOf(nearest)}: ${openOf(nearest).map(withAmount).join(', ')}. `}
            <AppText variant="small" tone="primary">
              {t('card.change')}
            </AppText>
          </AppText>
        </Tap>
      )}
    </TileCard>
  );
}

/** An earlier day is read together with the next, which holds what was taken after midnight. */
function EarlierRounds({ from = '00:00', ...card }) {
  const { slots } = useSlots(card.date);
  return <Rounds {...card} slots={slots?.filter(({ time }) => time >= from) ?? card.slots} />;
}

const sameDoseData = ({ day }, { day: next }) =>
  day.date === next.date &&
  ['doses', 'doseMarks', 'meals'].every(
    (list) => day[list] === next[list] || day[list].length + next[list].length === 0,
  );

/** The day's planned doses, grouped by time. It draws nothing for someone who has none. */
export const MedicinesCard = memo(function MedicinesCard({ day }) {
  const { t, journal } = useMedicines();
  const now = useMomentNow();
  const { date } = day;
  if (!journal?.medicinePlans.length || date > now.date) return null;

  const card = { title: t('title'), date, now, slots: slotsOn(journal, day) };
  if (date < now.date) return <EarlierRounds {...card} />;
  const yesterday = shiftDate(date, -1);
  return (
    <>
      {isEveningOf(yesterday, now) && (
        <EarlierRounds title={t('card.lastNight')} date={yesterday} from={LATE_EVENING} now={now} />
      )}
      <Rounds {...card} />
    </>
  );
}, sameDoseData);

const styles = StyleSheet.create({
  action: { paddingHorizontal: 10, gap: 6 },
  next: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: space.xs },
});
