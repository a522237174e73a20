import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { foodName, foodsIn } from '#core/foods/index.js';
import { toggledInReading } from '#core/meals/corrections.js';
import { ownFoodNamed } from '#core/meals/ownFoods.js';
import { AppText, ChoiceChip, Cluster, Labelled, Revealed } from '@/shared/components';
import { useFormats } from '@/shared/hooks';
import { useSave } from '@/storage';
import { useKeepAsOwn } from '../hooks/useKeepAsOwn';
import { FoodLookup } from './FoodLookup';

function hintFor({ foodIds, foods, unread, complete }, t) {
  if (foodIds.length === 0) return t('reading.nothing');
  const words = unread.map(({ text }) => text).join(', ');
  const doubt = foods.some(({ guessed }) => guessed) ? `${t('guessed')}.` : t('reading.partly');
  return [words ? t('reading.unread', { words }) : !complete && doubt, t('reading.hint')].filter(Boolean).join(' ');
}

function CorrectableReading({ text, reading, keepable }) {
  const { t } = useTranslation('meals');
  const { locale } = useFormats();
  const save = useSave();
  const keepAsOwn = useKeepAsOwn();
  const [isAdding, setAdding] = useState(false);
  // A food that was taken out keeps its chip, so that another tap puts it back.
  const [seen, setSeen] = useState(() => foodsIn(text, locale));
  // A tap made while the one before is being saved adds to it.
  const [pending, setPending] = useState(null);
  const held = pending?.reading === reading ? pending.foodIds : reading.foodIds;
  const shown = [...new Set([...seen, ...held])];

  async function toggle(foodId) {
    setSeen([...shown, foodId]);
    const change = toggledInReading(text, held, foodId, locale);
    setPending({ reading, foodIds: change.fields.foodIds ?? foodsIn(text, locale) });
    if (!(await save([change]))) setPending(null);
  }

  function add(foodId) {
    setAdding(false);
    if (!held.includes(foodId)) toggle(foodId);
  }

  return (
    <Labelled label={t('reading.holds')} hideLabel={shown.length === 0} hint={hintFor(reading, t)}>
      <Cluster role="group" aria-label={t('reading.of', { text })}>
        {shown.map((id) => (
          <ChoiceChip
            key={id}
            tone="meals"
            icon={held.includes(id) ? Check : X}
            label={foodName(id, locale)}
            selected={held.includes(id)}
            onPress={() => toggle(id)}
          />
        ))}
        <ChoiceChip
          dashed
          icon={Plus}
          label={t('reading.add')}
          spoken={t('reading.addSpoken', { text })}
          aria-expanded={isAdding}
          onPress={() => setAdding(!isAdding)}
        />
        {keepable && (
          <ChoiceChip
            dashed
            icon={BookmarkPlus}
            label={t('reading.keep')}
            spoken={t('reading.keepSpoken', { text })}
            onPress={() => keepAsOwn({ name: text, items: held.map((foodId) => ({ foodId })) })}
          />
        )}
      </Cluster>
      {isAdding && (
        <Revealed>
          <FoodLookup autoFocus label={t('reading.search')} onPick={add} />
        </Revealed>
      )}
    </Labelled>
  );
}

/** What a typed food was understood to hold. One tap corrects it for every entry with these words. */
export function TypedReading({ item, personal, keepable }) {
  const { t } = useTranslation('meals');
  const { locale } = useFormats();
  const reading = personal.read(item);
  if (!ownFoodNamed(item.freeText, personal.ownFoods))
    return <CorrectableReading text={item.freeText} reading={reading} keepable={keepable} />;
  const foods = reading.foodIds.map((id) => foodName(id, locale)).join(', ');
  return (
    <AppText variant="small" tone="muted">
      {foods ? t('reading.dish', { foods }) : t('reading.ownFood')}
    </AppText>
  );
}
