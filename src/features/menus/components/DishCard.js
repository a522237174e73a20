import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { expectedFoods } from '#core/menus/dishMeal.js';
import { ActionButton, AppText, CheckRow, Cluster, Tag } from '@/shared/components';
import { useGo } from '@/shared/hooks';
import { corners, space, themedStyles } from '@/shared/theme';
import { DishFoods } from './DishFoods';

/** `meal` is the journal's entry for this dish, while it is ticked. */
export function DishCard({ dish, menuLanguage, meal, onToggle }) {
  const { t } = useTranslation('menus');
  const styles = useStyles();
  const go = useGo();
  const [corrected, setCorrected] = useState(null);
  const eaten = corrected ?? expectedFoods(dish);
  const { name, original, lead, reason, waiterAsk, waiterAskOriginal } = dish;
  const verdict = lead ? dish.verdictAsOrdered : dish.verdict;
  const known = verdict !== 'unknown';
  const rating = t(known ? `terms:rating.${verdict}` : 'group.unknown');
  return (
    <View role="group" aria-label={name} style={styles.card}>
      <View style={styles.body}>
        <View>
          <Cluster spread>
            <AppText variant="heading" level={3}>
              {name}
            </AppText>
            <Tag
              tone={known ? verdict : 'unrated'}
              label={verdict === dish.verdict ? rating : t('withChanges', { verdict: rating })}
              style={styles.tag}
            />
          </Cluster>
          {original !== name && (
            <AppText variant="small" tone="muted" lang={menuLanguage}>
              {original}
            </AppText>
          )}
        </View>
        <AppText variant="small">{reason}</AppText>
        <View style={styles.request}>
          <AppText variant="eyebrow" tone="muted">
            {t('askWaiter')}
          </AppText>
          {waiterAskOriginal !== waiterAsk && (
            <AppText variant="label" lang={menuLanguage} selectable>
              {waiterAskOriginal}
            </AppText>
          )}
          <AppText variant="small" tone={waiterAskOriginal === waiterAsk ? 'text' : 'muted'} selectable>
            {waiterAsk}
          </AppText>
        </View>
        {meal ? (
          <ActionButton
            variant="quiet"
            label={t('foods.edit')}
            onPress={() => go('MealEditor', { date: meal.dayLogId, mealId: meal.id })}
          />
        ) : (
          <DishFoods foods={dish.foods} eaten={eaten} onChange={setCorrected} />
        )}
      </View>
      <CheckRow title={t('add')} checked={Boolean(meal)} style={styles.tick} onChange={() => onToggle(eaten)} />
    </View>
  );
}

const useStyles = themedStyles(({ colors, boxes }) => ({
  card: { ...boxes.card, overflow: 'hidden' },
  body: { gap: 12, padding: space.md },
  tag: { flexShrink: 1 },
  request: { gap: 6, padding: 12, borderRadius: corners.md, backgroundColor: colors.raised },
  tick: { borderTopWidth: 1, borderColor: colors.hairline },
}));
