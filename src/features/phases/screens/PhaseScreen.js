import Milestone from 'lucide-react-native/icons/milestone';
import { phaseEnding, phaseRemoval } from '#core/phases/editing.js';
import { isRunning, kindAfter, nextKindDue } from '#core/phases/phases.js';
import { ActionButton, AppText, Callout, EmptyNote, Page, Spinner } from '@/shared/components';
import { useGo, useToday } from '@/shared/hooks';
import { useSave } from '@/storage';
import { BeforeAndSince } from '../components/BeforeAndSince';
import { usePhases } from '../hooks/usePhases';
import { usePhaseText } from '../hooks/usePhaseText';

export function PhaseScreen({ navigation, route: { params: { phaseId } = {} } }) {
  const { t, name, dates } = usePhaseText();
  const go = useGo();
  const today = useToday();
  const save = useSave();
  const phases = usePhases();
  const phase = phases?.find(({ id }) => id === phaseId);
  if (!phase) {
    return (
      <Page back title={t('title')}>
        {phases ? (
          <EmptyNote icon={Milestone} title={t('gone')}>
            <ActionButton compact label={t('all')} onPress={() => navigation.popTo('Phases')} />
          </EmptyNote>
        ) : (
          <Spinner />
        )}
      </Page>
    );
  }

  const isOpen = isRunning(phase, today) && !phase.to;
  const next = isOpen && kindAfter(phase.kind);
  const isDue = nextKindDue(phase, today);
  const goOn = next && (
    <ActionButton variant="secondary" label={t(`begin.${next}`)} onPress={() => go('PhaseEditor', { kind: next })} />
  );
  const end = () => save(phaseEnding(phase, today), { undoable: t('ended', { name: name(phase) }) });
  async function remove() {
    if (await save(phaseRemoval(phase), { undoable: t('removed', { name: name(phase) }) })) navigation.goBack();
  }

  return (
    <Page
      back
      title={name(phase)}
      subtitle={dates(phase, today)}
      action={<ActionButton variant="link" label={t('common:edit')} onPress={() => go('PhaseEditor', { phaseId })} />}
    >
      {phase.kind !== 'own' && <AppText variant="small">{t(`about.${phase.kind}`)}</AppText>}
      {isDue && (
        <Callout icon={Milestone} tone="meals" text={t(`due.${next}`)}>
          {goOn}
        </Callout>
      )}
      {phase.from > today ? <Callout text={t('notBegun')} /> : <BeforeAndSince phase={phase} />}
      {!isDue && goOn}
      {isOpen && <ActionButton variant="secondary" label={t('end')} onPress={end} />}
      <ActionButton variant="secondary" label={t('all')} onPress={() => navigation.popTo('Phases')} />
      <ActionButton variant="quiet" label={t('remove')} onPress={remove} />
    </Page>
  );
}
