import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useTranslation } from 'react-i18next';
import { describeFinding, describeFoodToTest } from '#core/patterns/index.js';
import { ListRow, RowGroup, Section } from '@/shared/components';
import { useFormats, useGo } from '@/shared/hooks';
import { useOpenSubject } from '../hooks/useOpenSubject';
import { FirstRows } from './FirstRows';
import { Footnote } from './Footnote';

export function ToleratedFoods({ foods, range }) {
  const { t } = useTranslation('insights');
  const { locale } = useFormats();
  const open = useOpenSubject(range);
  if (foods.length === 0) return null;
  return (
    <Section title={t('tolerated')}>
      <Footnote>{t('toleratedNote')}</Footnote>
      <FirstRows list={foods}>
        {(food) => {
          const { title, counts } = describeFinding(food, locale);
          return <ListRow key={food.key} title={title} subtitle={counts} onPress={open(food.subject)} />;
        }}
      </FirstRows>
    </Section>
  );
}

export function NextToTest({ food }) {
  const { t } = useTranslation('insights');
  const { name, reason } = describeFoodToTest(food, useFormats().locale);
  const go = useGo();
  return (
    <Section title={t('nextToTest')}>
      <RowGroup>
        <ListRow
          icon={FlaskConical}
          title={name}
          subtitle={reason}
          onPress={() => go('StartReintroduction', { foodId: food.foodId })}
        />
      </RowGroup>
    </Section>
  );
}
