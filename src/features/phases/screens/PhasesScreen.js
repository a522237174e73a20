import Milestone from 'lucide-react-native/icons/milestone';
import Plus from 'lucide-react-native/icons/plus';
import { phasesOn } from '#core/phases/index.js';
import { GUIDELINE_KINDS } from '#core/schema/phases.js';
import { UnsavedEdits } from '@/features/drafts';
import { ActionButton, AppText, EmptyNote, ListRow, Page, RowGroup, Section, Spinner } from '@/shared/components';
import { useGo, useToday } from '@/shared/hooks';
import { usePhases } from '../hooks/usePhases';
import { usePhaseText } from '../hooks/usePhaseText';

function PhaseList({ title, phases, today }) {
  const { name, dates } = usePhaseText();
  const go = useGo();
  if (phases.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup role="group" aria-label={title}>
        {phases.map((phase) => (
          <ListRow
            key={phase.id}
            title={name(phase)}
            subtitle={dates(phase, today)}
            onPress={() => go('Phase', { phaseId: phase.id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function OwnPhases() {
  const { t } = usePhaseText();
  const today = useToday();
  const phases = usePhases();
  if (!phases) return <Spinner />;
  if (phases.length === 0) return <EmptyNote icon={Milestone} title={t('list.none')} text={t('list.noneHint')} />;
  return (
    <>
      <PhaseList title={t('list.now')} phases={phasesOn(phases, today)} today={today} />
      <PhaseList title={t('list.ahead')} phases={phases.filter(({ from }) => from > today)} today={today} />
      <PhaseList title={t('list.past')} phases={phases.filter(({ to }) => to && to < today).reverse()} today={today} />
    </>
  );
}

export function PhasesScreen() {
  const { t, name } = usePhaseText();
  const go = useGo();
  const add = <ActionButton icon={Plus} label={t('add')} onPress={() => go('PhaseEditor')} />;
  return (
    <Page back title={t('title')} footer={add}>
      <UnsavedEdits of="Phase" />
      <OwnPhases />
      <Section title={t('guideline.title')}>
        {GUIDELINE_KINDS.map((kind, index) => (
          <ListRow flush key={kind} title={`${index + 1}. ${name({ kind })}`} subtitle={t(`about.${kind}`)} />
        ))}
        <AppText variant="small" tone="muted">
          {t('guideline.source')}
        </AppText>
      </Section>
    </Page>
  );
}
