import Pencil from 'lucide-react-native/icons/pencil';
import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { roundsOf, slotTally } from '#core/medicines/slots.js';
import {
  ActionButton,
  Callout,
  ChoiceChip,
  ChoiceGroup,
  Cluster,
  EmptyNote,
  Glyph,
  ListRow,
  Page,
  RowGroup,
  Section,
  Spinner,
} from '@/shared/components';
import { useDayName, useFormats, useGo, useRouteDate } from '@/shared/hooks';
import { space } from '@/shared/theme';
import { useMedicines, useSlots } from '../hooks/useMedicines';
import { useTicking } from '../hooks/useTicking';

function SlotRow({ slot, slots }) {
  const { t, withAmount } = useMedicines();
  const formats = useFormats();
  const go = useGo();
  const tick = useTicking();
  const { date, factorId, key, dose, state } = slot;
  const title = withAmount(dose ?? slot);
  const ofDay = t('day.count', slotTally(slots.filter((other) => other.factorId === factorId)));
  const answers = { taken: () => tick.take([slot]), skipped: () => tick.skip(slot), null: () => tick.reopen(slot) };
  return (
    <Cluster style={styles.row}>
      <ListRow
        title={title}
        subtitle={[formats.time(dose?.time), ofDay].filter(Boolean).join(' · ')}
        leading={<Glyph icon={Pencil} size={16} />}
        trailing={null}
        accessibilityHint={t('day.editHint')}
        style={styles.details}
        onPress={() => go('PlannedDose', { date, factorId, slot: key })}
      />
      <ChoiceGroup
        hideLabel
        clearable
        label={title}
        tone={state === 'taken' ? 'factors' : 'muted'}
        options={['taken', 'skipped'].map((value) => ({ value, label: t(`state.${value}`) }))}
        value={state}
        style={styles.answers}
        chipStyle={styles.answer}
        onChange={(answer) => answers[answer]()}
      />
    </Cluster>
  );
}

function ExtraDoses({ day, slots }) {
  const { t, nameOf } = useMedicines();
  const go = useGo();
  const extras = day.doses.filter(({ id, slot }) => !slot && !slots.some(({ dose }) => dose?.id === id));
  return (
    <Section title={t('day.extra')}>
      <Cluster>
        {[...new Set(slots.map((slot) => slot.factorId))].map((factorId) => (
          <ChoiceChip
            key={factorId}
            dashed
            icon={Plus}
            label={nameOf(factorId)}
            detail={extras.filter((dose) => dose.factorId === factorId).length || undefined}
            onPress={() => go('FactorEntry', { date: day.date, factorId })}
          />
        ))}
      </Cluster>
    </Section>
  );
}

function DayDoses({ date }) {
  const { t } = useMedicines();
  const formats = useFormats();
  const { day, slots } = useSlots(date);
  if (!slots) return <Spinner />;
  if (slots.length === 0) return <EmptyNote icon={Pill} title={t('day.empty')} text={t('day.emptyText')} />;
  return (
    <>
      {roundsOf(slots).map((round) => {
        const title = round.meal ? t(`before.${round.meal}`) : formats.time(round.time);
        return (
          <Section key={round.id} title={title}>
            <RowGroup role="group" aria-label={title}>
              {round.slots.map((slot) => (
                <SlotRow key={slot.id} slot={slot} slots={slots} />
              ))}
            </RowGroup>
          </Section>
        );
      })}
      <ExtraDoses day={day} slots={slots} />
    </>
  );
}

export function DayDosesScreen() {
  const { t } = useMedicines();
  const { date, today } = useRouteDate();
  const dayName = useDayName();
  const go = useGo();
  return (
    <Page
      back
      title={t('title')}
      subtitle={dayName(date)}
      action={<ActionButton variant="link" label={t('list.title')} onPress={() => go('Medicines')} />}
    >
      {date > today ? <Callout text={t('common:dayAhead')} /> : <DayDoses date={date} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, justifyContent: 'flex-end' },
  details: { flexGrow: 1, flexBasis: 160, gap: space.sm, paddingLeft: 12, paddingRight: space.xs },
  answers: { padding: space.sm, paddingLeft: 0, maxWidth: '100%' },
  answer: { paddingHorizontal: 10 },
});
