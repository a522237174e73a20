import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';
import { newRowId } from '#core/sync/changes.js';
import { editedDoses, isAheadOfClock, regimenByName, usualDoseOf } from '#core/factors/index.js';
import { timeNowOn } from '#core/journal/timeOfDay.js';
import { planOn } from '#core/medicines/plans.js';
import { MAX_NAME_LENGTH } from '#core/schema/limits.js';
import { ActionButton, ChoiceGroup, Cluster, Field, Panel, RoundButton, TimeField } from '@/shared/components';
import { useRecords } from '@/storage';
import { useFactorText } from '../hooks/useFactorText';
import { AnswerChoice } from './AnswerFields';

function DosePanel({ title, dose, timeError, onChange, onRemove }) {
  const { t } = useFactorText();
  return (
    <Panel
      title={title}
      trailing={
        <RoundButton
          plain
          icon={Trash}
          tone="muted"
          label={t('common:removeNamed', { name: title })}
          onPress={onRemove}
        />
      }
    >
      <Cluster>
        <TimeField
          label={t('dose.time')}
          style={styles.half}
          error={timeError}
          value={dose.time}
          onChange={(time) => onChange({ time })}
        />
        <Field
          label={t('dose.amount')}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="none"
          style={styles.half}
          value={dose.amount}
          onChangeText={(amount) => onChange({ amount })}
        />
      </Cluster>
      <ChoiceGroup
        hideLabel
        label={t('dose.purpose')}
        tone="factors"
        options={[
          { value: false, label: t('dose.regular') },
          { value: true, label: t('dose.rescue') },
        ]}
        value={dose.rescue}
        onChange={(rescue) => onChange({ rescue })}
      />
      <AnswerChoice label={t('dose.helped')} value={dose.helped ?? null} onChange={(helped) => onChange({ helped })} />
    </Panel>
  );
}

/** A medicine's doses on one day. With none, it can be "not taken" or not recorded. */
export function DoseFields({ factor, date, entry, edits, onChange }) {
  const { t } = useFactorText();
  const regimen = planOn(useRecords('MedicinePlan') ?? [], factor.id, date) ?? regimenByName(factor);
  const doses = editedDoses(entry.doses, edits.doses);
  const notTaken = ('present' in edits ? edits.present : entry.present) === false;

  const setDose = (id, edit) =>
    onChange({ doses: { ...edits.doses, [id]: edit && { ...edits.doses?.[id], ...edit } } });
  const addDose = () => setDose(newRowId(), { isNew: true, time: timeNowOn(date), ...usualDoseOf(factor, regimen) });

  return (
    <>
      {doses.length === 0 && (
        <AnswerChoice
          label={t('dose.taken')}
          value={notTaken ? false : null}
          onChange={(present) => (present ? addDose() : onChange({ present }))}
        />
      )}
      {doses.map((dose, index) => (
        <DosePanel
          key={dose.id}
          title={t('dose.numbered', { number: index + 1 })}
          dose={dose}
          timeError={isAheadOfClock(date, edits.doses?.[dose.id]?.time) ? t('medicines:problem.timeAhead') : undefined}
          onChange={(edit) => setDose(dose.id, edit)}
          onRemove={() => setDose(dose.id, null)}
        />
      ))}
      {doses.length > 0 && (
        <ActionButton compact variant="dashed" icon={Plus} label={t('dose.add')} onPress={addDose} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: 140 } });
