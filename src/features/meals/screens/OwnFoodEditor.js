import { useTranslation } from 'react-i18next';
import { ownFoodById } from '#core/meals/ownFoods.js';
import { MEAL_TYPES } from '#core/schema/choices.js';
import { MAX_NAME_LENGTH } from '#core/schema/limits.js';
import { ClosedEditor, EditorFooter, Field, SheetPage, SwitchRow } from '@/shared/components';
import { useLocal, usePersonalFoods } from '@/storage';
import { ChosenFoods } from '../components/ChosenFoods';
import { FoodSearch } from '../components/FoodSearch';
import { TermChoice } from '../components/TermChoice';
import { OWN_FOOD_START } from '../hooks/useKeepAsOwn';
import { useOwnFoodForm } from '../hooks/useOwnFoodForm';

export function OwnFoodEditor({ route: { params: { ownId, from } = {} } }) {
  const { t } = useTranslation('meals');
  const personal = usePersonalFoods();
  const start = useLocal(OWN_FOOD_START);
  if (!personal || start === undefined) return null;
  const food = ownFoodById(ownId, personal.ownFoods);
  if (ownId && !food) return <ClosedEditor title={t('own.edit')} reason="entryGone" />;
  return <OwnFoodForm food={food} start={from && start} personal={personal} />;
}

function OwnFoodForm(props) {
  const { food, personal } = props;
  const { t } = useTranslation('meals');
  const { draft, update, plate, nameError, isNewRecipe, footer } = useOwnFoodForm(props);
  if (!draft) return null;
  return (
    <SheetPage tall title={t(food ? 'own.edit' : 'own.add')} footer={<EditorFooter {...footer} />}>
      <Field
        label={t('own.name')}
        placeholder={t('own.nameExample')}
        maxLength={MAX_NAME_LENGTH}
        value={draft.name}
        error={nameError}
        onChangeText={(name) => update({ name })}
      />
      <FoodSearch plate={plate} personal={personal} />
      <ChosenFoods label={t('own.ingredients')} plate={plate} personal={personal} />
      {isNewRecipe && (
        <SwitchRow
          flush
          title={t('own.fixesPast')}
          subtitle={t('own.fixesPastHint')}
          value={draft.fixesPast}
          onChange={(fixesPast) => update({ fixesPast })}
        />
      )}
      <TermChoice
        clearable
        label={t('own.mealType')}
        terms="mealType"
        values={MEAL_TYPES}
        value={draft.mealType}
        onChange={(mealType) => update({ mealType })}
      />
    </SheetPage>
  );
}
