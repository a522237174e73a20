import { useTranslation } from 'react-i18next';
import { foodName } from '#core/foods/index.js';
import { foodNotes } from '#core/foods/wording.js';
import { AppText, Panel, Tag } from '@/shared/components';
import { useFormats } from '@/shared/hooks';

function basisOf({ basis, like, forms }) {
  if (basis !== 'derived') return basis;
  if (like) return 'like';
  return forms.length > 0 ? 'forms' : 'ingredients';
}

export function ListRatingCard({ food }) {
  const { t } = useTranslation('foods');
  const { locale } = useFormats();
  return (
    <Panel
      title={t('detail.listRating')}
      trailing={<Tag tone={food.listRating} label={t(`terms:rating.${food.listRating}`)} />}
    >
      {food.notes.length > 0 && <AppText>{foodNotes(food, locale).join(' ')}</AppText>}
      <AppText variant="small" tone="muted">
        {t(`basis.${basisOf(food)}`, { like: food.like && foodName(food.like, locale) })}
      </AppText>
    </Panel>
  );
}
