import Milestone from 'lucide-react-native/icons/milestone';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { isNewlyDue, nextKindDue, phasesOn } from '#core/phases/phases.js';
import { Glyph, ListRow, RowGroup } from '@/shared/components';
import { useGo } from '@/shared/hooks';
import { TOUCH_TARGET } from '@/shared/theme';
import { usePhases } from '../hooks/usePhases';
import { usePhaseText } from '../hooks/usePhaseText';

/** Today's one row for the phases that run on a date. It stands `atTop` while the next phase is newly due. */
export const PhaseLine = memo(function PhaseLine({ date, atTop = false }) {
  const { t, name, progress } = usePhaseText();
  const go = useGo();
  const [phase, ...others] = phasesOn(usePhases() ?? [], date);
  if (!phase || isNewlyDue(phase, date) !== atTop) return null;
  const more = others.length > 0 && t('more', { number: others.length });
  const next = nextKindDue(phase, date);
  return (
    <RowGroup>
      <ListRow
        leading={<Glyph icon={Milestone} tone="meals" />}
        title={[name(phase), progress(phase, date), more].filter(Boolean).join(' · ')}
        subtitle={next && t(`due.${next}`)}
        style={styles.row}
        onPress={() => (more ? go('Phases') : go('Phase', { phaseId: phase.id }))}
      />
    </RowGroup>
  );
});

const styles = StyleSheet.create({ row: { minHeight: TOUCH_TARGET } });
