import { useTranslation } from 'react-i18next';
import { RATING_OF_VERDICT, toleranceChange } from '#core/foods/index.js';
import { VERDICTS } from '#core/schema/choices.js';
import { ActionButton, ChoiceGroup, Panel } from '@/shared/components';
import { useSave } from '@/storage';
import { useSourceText } from '../hooks/useSourceText';

export function ToleranceCard({ foodId, tolerance }) {
  const { t } = useTranslation('foods');
  const save = useSave();
  const sourceText = useSourceText();

  function choose(verdict) {
    // Choosing the same again must not turn a test's result into a manual one.
    if (verdict === tolerance?.verdict) return;
    save([toleranceChange(foodId, verdict, 'manual')], { undoable: t(verdict ? 'detail.saved' : 'detail.cleared') });
  }

  return (
    <Panel
      title={t('detail.tolerance')}
      summary={tolerance ? sourceText(tolerance) : t('detail.toleranceHint')}
      trailing={
        tolerance && (
          <ActionButton
            variant="link"
            label={t('common:clear')}
            spoken={t('detail.clear')}
            onPress={() => choose(null)}
          />
        )
      }
    >
      <ChoiceGroup
        hideLabel
        label={t('detail.tolerance')}
        options={VERDICTS.map((value) => ({ value, label: t(`terms:verdict.${value}`) }))}
        value={tolerance?.verdict}
        tone={RATING_OF_VERDICT[tolerance?.verdict]}
        onChange={choose}
      />
    </Panel>
  );
}
