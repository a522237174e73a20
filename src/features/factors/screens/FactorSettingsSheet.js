import { useState } from 'react';
import {
  changesToCountAsMedicine,
  changesToSetUsualDose,
  isMedicine,
  mayBeMedicine,
  planRename,
} from '#core/factors/index.js';
import { planOn } from '#core/medicines/plans.js';
import { EditorFooter, Field, SheetPage } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { useEditor, useRecords } from '@/storage';
import { MedicineQuestion } from '../components/MedicineQuestion';
import { MissingFactor } from '../components/MissingFactor';
import { UsualDoseField } from '../components/OwnFactorFields';
import { useFactor } from '../hooks/useFactor';
import { useFactorText } from '../hooks/useFactorText';

export function FactorSettingsSheet({ route }) {
  const { factorId } = route.params;
  const { t, name, nameError } = useFactorText();
  const { factor, factors } = useFactor(factorId);
  const { draft: edits, update, finish, onDiscard } = useEditor({ factorId }, () => ({}));
  const plan = planOn(useRecords('MedicinePlan') ?? [], factorId, useToday());
  const [problem, setProblem] = useState(null);

  if (!factor || !edits) {
    return (
      <SheetPage title={t('settings.title')}>
        <MissingFactor loading={!factors || !edits} />
      </SheetPage>
    );
  }

  function submit() {
    const rename = 'name' in edits ? planRename(factor, edits.name, factors) : { changes: [] };
    setProblem(rename.problem);
    if (rename.problem) return;
    const dose = 'usualDose' in edits ? changesToSetUsualDose(factor, edits.usualDose) : [];
    const answer = 'countsAsMedicine' in edits ? changesToCountAsMedicine(factor, edits.countsAsMedicine) : [];
    finish([...rename.changes, ...dose, ...answer]);
  }

  function editName(typed) {
    update({ name: typed });
    setProblem(null);
  }

  return (
    <SheetPage title={t('settings.title')} footer={<EditorFooter onSave={submit} onDiscard={onDiscard} />}>
      <Field
        label={t('settings.name')}
        hint={t('settings.nameHint')}
        error={nameError(problem)}
        returnKeyType="done"
        value={edits.name ?? name(factor)}
        onChangeText={editName}
        onSubmitEditing={submit}
      />
      {(factor.countsAsMedicine !== null || mayBeMedicine({ ...factor, ...edits })) && (
        <MedicineQuestion
          value={edits.countsAsMedicine ?? factor.countsAsMedicine}
          onChange={(countsAsMedicine) => update({ countsAsMedicine })}
        />
      )}
      {isMedicine(factor) && !plan && (
        <UsualDoseField value={edits.usualDose ?? factor.usualDose} onChange={(usualDose) => update({ usualDose })} />
      )}
    </SheetPage>
  );
}
