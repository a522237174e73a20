import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import { sortedByName } from '#core/foods/index.js';
import { VERDICTS } from '#core/vocabulary.js';
import { ActionButton, EmptyNote, Page, RowGroup, Section, Spinner } from '@/shared/components';
import { useFormats, useGo } from '@/shared/hooks';
import { FoodRow } from '../components/FoodRow';
import { useSourceText } from '../hooks/useSourceText';
import { useTolerances } from '../hooks/useTolerances';

export function ToleranceMapScreen() {
  const { t } = useTranslation('foods');
  const go = useGo();
  const tolerances = useTolerances()?.tolerances;
  return (
    <Page back title={t('map.title')} subtitle={t('map.subtitle')}>
      {!tolerances && <Spinner />}
      {tolerances?.length === 0 && (
        <EmptyNote icon={MapIcon} title={t('map.empty')} text={t('map.emptyHint')}>
          <ActionButton compact label={t('find')} onPress={() => go('Foods')} />
        </EmptyNote>
      )}
      {VERDICTS.map((verdict) => (
        <VerdictGroup
          key={verdict}
          verdict={verdict}
          tolerances={tolerances?.filter((each) => each.verdict === verdict)}
        />
      ))}
    </Page>
  );
}

function VerdictGroup({ verdict, tolerances }) {
  const { t } = useTranslation('terms');
  const { locale } = useFormats();
  const sourceText = useSourceText();
  if (!tolerances?.length) return null;
  const title = t(`verdict.${verdict}`);
  return (
    <Section title={`${title} · ${tolerances.length}`}>
      <RowGroup role="group" aria-label={title}>
        {sortedByName(tolerances, ({ foodId }) => foodId, locale).map((tolerance) => (
          <FoodRow key={tolerance.id} foodId={tolerance.foodId} subtitle={sourceText(tolerance)} />
        ))}
      </RowGroup>
    </Section>
  );
}
