import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { BEST_FIRST, rateAgain } from '#core/menus/rateDishes.js';
import { AppText, Callout, Section, Spinner } from '@/shared/components';
import { useFormats } from '@/shared/hooks';
import { usePersonalFoods } from '@/storage';
import { useDishMeals } from '../hooks/useDishMeals';
import { DishCard } from './DishCard';

const GROUPS = ['best', 'closest', ...BEST_FIRST];

export function RankedDishes({ result, mealIds, rememberMeal }) {
  const { t } = useTranslation('menus');
  const { locale } = useFormats();
  const personal = usePersonalFoods();
  const { mealOf, toggle } = useDishMeals(mealIds, rememberMeal);
  const dishes = useMemo(() => personal && rateAgain(result, { ...personal, locale }), [result, personal, locale]);
  if (!dishes) return <Spinner />;
  if (dishes.length === 0) return <Callout title={t('noDishes.title')} text={t('noDishes.text')} />;

  const dishesIn = (group) => dishes.filter(({ lead, verdict }) => (lead ?? verdict) === group);
  const groups = GROUPS.filter((group) => dishesIn(group).length > 0);
  return (
    <>
      <Callout title={t('guidance')} text={t(['best', 'safe'].includes(groups[0]) ? 'confirm' : 'noneSafe')}>
        {Boolean(personal.profile.allergies) && <AppText variant="small">{t('allergenCodes')}</AppText>}
      </Callout>
      {groups.map((group) => (
        <Section key={group} title={t(`group.${group}`)}>
          {group === 'closest' && <AppText variant="small">{t('onlyClosest')}</AppText>}
          {dishesIn(group).map((dish) => (
            <DishCard
              key={dish.index}
              dish={dish}
              menuLanguage={result.language}
              meal={mealOf(dish)}
              onToggle={(eaten) => toggle(dish, eaten)}
            />
          ))}
        </Section>
      ))}
    </>
  );
}
