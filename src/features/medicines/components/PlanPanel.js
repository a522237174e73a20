import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Pencil from 'lucide-react-native/icons/pencil';
import { shiftDate } from '#core/basics/dates.js';
import { planOn, plansOf, regimenText, slotTimesText } from '#core/medicines/index.js';
import { changesToSavePlan, planForm } from '#core/medicines/planning.js';
import { ActionButton, AppText, Cluster, Glyph, ListRow, Panel } from '@/shared/components';
import { useFormats, useGo, useToday } from '@/shared/hooks';
import { useSave } from '@/storage';
import { useMedicines } from '../hooks/useMedicines';
import { useSuggestions } from '../hooks/useSuggestions';

function Suggestion({ factor, regimen, today, onAdjust }) {
  const { t, nameOf } = useMedicines();
  const { locale } = useFormats();
  const save = useSave();
  const accept = () =>
    save(changesToSavePlan(factor.id, planForm(factor, regimen, today)), {
      undoable: t('plan.saved', { name: nameOf(factor.id) }),
    });
  return (
    <>
      <ListRow flush title={regimenText(regimen, locale)} subtitle={slotTimesText(regimen, locale)} />
      {regimen.timesGuessed && (
        <AppText variant="small" tone="muted">
          {t('plan.timesGuessed')}
        </AppText>
      )}
      <Cluster>
        <ActionButton compact label={t('plan.accept')} onPress={accept} />
        <ActionButton compact variant="secondary" label={t('plan.adjust')} onPress={onAdjust} />
      </Cluster>
    </>
  );
}

function PlanRow({ plan, next }) {
  const { t } = useMedicines();
  const { locale, date } = useFormats();
  const go = useGo();
  const { factorId, startsOn, kind } = plan;
  const [lastDay] = [plan.endsOn, next && shiftDate(next.startsOn, -1)].filter(Boolean).sort();
  const span = t(lastDay ? 'plan.between' : 'plan.from', { from: date(startsOn), to: lastDay && date(lastDay) });
  const reminded = plan.slots?.some(({ remind }) => remind) && t('plan.reminded');
  return (
    <ListRow
      flush
      title={kind === 'stopped' ? t('kind.stopped') : regimenText(plan, locale)}
      subtitle={[span, slotTimesText(plan, locale), reminded].filter(Boolean).join(' · ')}
      accessibilityHint={t('editor.correct')}
      trailing={<Glyph icon={Pencil} size={16} />}
      onPress={() => go('MedicinePlan', { factorId, startsOn })}
    />
  );
}

/**
 * A medicine's plans, newest first, or else the plan that its doses suggest.
 * @param {{brief?: boolean}} props `brief` leaves out the earlier plans, and links to the medicine's page.
 */
export function PlanPanel({ factor, brief }) {
  const { t, journal, nameOf } = useMedicines();
  const go = useGo();
  const today = useToday();
  const suggestions = useSuggestions(today);
  if (!journal || !suggestions) return null;

  const factorId = factor.id;
  const plans = plansOf(journal.medicinePlans, factorId);
  const suggested = plans.length === 0 && suggestions[factorId];
  const shown = plans.filter((_, index) => !brief || !(plans[index + 1]?.startsOn <= today));
  const edit = () => go('MedicinePlan', { factorId });
  const header = brief
    ? { title: nameOf(factorId), onPress: () => go('FactorDetail', { factorId }) }
    : { title: t('plan.title'), icon: CalendarClock, tone: 'factors' };

  return (
    <Panel {...header} summary={plans.length === 0 ? t(suggested ? 'plan.suggested' : 'plan.none') : undefined}>
      {shown.map((plan, index) => <PlanRow key={plan.id} plan={plan} next={shown[index + 1]} />).reverse()}
      {suggested && <Suggestion factor={factor} regimen={suggested} today={today} onAdjust={edit} />}
      {!suggested && !factor.archived && (
        <ActionButton
          compact
          variant="secondary"
          label={t(planOn(plans, factorId, today) ? 'plan.change' : 'plan.set')}
          onPress={edit}
        />
      )}
    </Panel>
  );
}
