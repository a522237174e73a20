import { useTranslation } from 'react-i18next';
import { itemName } from '#core/foods/index.js';
import { describeTimeEaten } from '#core/patterns/index.js';
import { AppText, ListRow, Panel, Section, Spinner } from '@/shared/components';
import { useFormats, useGo } from '@/shared/hooks';
import { readFoodHistory } from '@/storage/queries/patterns';
import { useRangeQuery } from '../hooks/useRangeQuery';
import { useSpan } from '../hooks/useSpan';
import { FindingEvidence } from './FindingEvidence';
import { FirstRows } from './FirstRows';
import { Footnote } from './Footnote';
import { SpanChoice } from './SpanChoice';

function TimeEaten({ time, looksAt }) {
  const { t } = useTranslation('insights');
  const formats = useFormats();
  const go = useGo();
  const { date, meal, isReaction } = time;
  const when = meal.approximate ? t(`terms:mealType.${meal.type}`) : formats.time(meal.time);
  const followed = describeTimeEaten(time, looksAt, formats.locale);
  return (
    <ListRow
      title={`${formats.date(date)} · ${when}`}
      subtitle={meal.items.map((item) => itemName(item, formats.locale)).join(', ')}
      onPress={() => go('Today', { date })}
    >
      <AppText variant="small" tone={isReaction ? 'symptoms' : 'muted'}>
        {isReaction
          ? t('eaten.reaction', { followed })
          : time.symptoms.length > 0
            ? t('eaten.notCounted', { followed })
            : followed}
      </AppText>
    </ListRow>
  );
}

function History({ comparison, times }) {
  const { t } = useTranslation('insights');
  if (!comparison) return <Footnote>{t('eaten.never')}</Footnote>;
  return (
    <>
      <Panel>
        <FindingEvidence finding={comparison} full />
      </Panel>
      <FirstRows list={times}>
        {(time) => <TimeEaten key={time.meal.id} time={time} looksAt={comparison.window} />}
      </FirstRows>
    </>
  );
}

/** Each time that a food was eaten, also inside a dish, and what followed. `opened` is as for `useSpan`. */
export function FoodHistory({ foodId, opened }) {
  const { t } = useTranslation('insights');
  const { range, firstDate, ...choices } = useSpan(opened);
  const history = useRangeQuery(readFoodHistory, range, foodId);
  return (
    <Section title={t('eaten.title')}>
      {firstDate ? <SpanChoice {...choices} /> : null}
      {history ? <History {...history} /> : <Spinner />}
    </Section>
  );
}
