import { useState } from 'react';
import { changesToSetUsualDose, isMedicine, planRename } from '#core/factors/index.js';
import { EditorFooter, Field, SheetPage } from '@/shared/components';
import { useEditor } from '@/storage';
import { MissingFactor } from '../components/MissingFactor';
import { UsualDoseField } from '../components/OwnFactorFields';
import { useFactor } from '../hooks/useFactor';
import { useFactorText } from '../hooks/useFactorText';

export function FactorSettingsSheet({ route }) {
  const { factorId } = route.params;
  const { t, name, nameError } = useFactorText();
  const { factor, factors } = useFactor(factorId);
  const { draft: edits, update, finish, onDiscard } = useEditor({ factorId }, () => ({}));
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
    finish([...rename.changes, ...dose]);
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
      {isMedicine(factor) && (
        <UsualDoseField value={edits.usualDose ?? factor.usualDose} onChange={(usualDose) => update({ usualDose })} />
      )}
    </SheetPage>
  );
}
