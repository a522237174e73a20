import { useTranslation } from 'react-i18next';
import { describeHint } from '#core/patterns/index.js';
import { AppText, ListRow, Panel, RowGroup, Section } from '@/shared/components';
import { useFormats } from '@/shared/hooks';
import { useOpenSubject } from '../hooks/useOpenSubject';
import { FindingEvidence } from './FindingEvidence';
import { FirstRows } from './FirstRows';
import { Footnote } from './Footnote';

export function FindingCard({ finding, range }) {
  const open = useOpenSubject(range);
  return (
    <Panel title={finding.text.title} onPress={open(finding.subject)}>
      <FindingEvidence finding={finding} full={finding.verdict === 'standsOut'} />
    </Panel>
  );
}

/** For a range in which nothing stands out. */
export function WhatWouldHelp({ hints, hasEarlierDays }) {
  const { t } = useTranslation('insights');
  const { locale } = useFormats();
  if (hints.length === 0) return null;
  return (
    <Panel title={t('wouldHelp')}>
      {hints.map((hint) => (
        <AppText key={hint} variant="small">
          {hint === 'moreDays' && hasEarlierDays ? t('longerSpan') : describeHint(hint, locale)}
        </AppText>
      ))}
    </Panel>
  );
}

export function OtherComparisons({ comparisons, range }) {
  const { t } = useTranslation('insights');
  const open = useOpenSubject(range);
  if (comparisons.length === 0) return null;
  return (
    <Section title={t('otherFactors')}>
      <FirstRows list={comparisons}>
        {(comparison) => (
          <ListRow key={comparison.key} title={comparison.text.title} onPress={open(comparison.subject)}>
            <FindingEvidence finding={comparison} />
          </ListRow>
        )}
      </FirstRows>
    </Section>
  );
}

/** The counting rule's suspects, kept well apart from what stands out. */
export function ChanceFoods({ foods, note, range }) {
  const { t } = useTranslation('insights');
  const open = useOpenSubject(range);
  if (foods.length === 0) return null;
  return (
    <Section title={t('byChance')}>
      <Footnote>{note}</Footnote>
      <RowGroup>
        {foods.map(({ key, text, items }) => (
          <ListRow key={key} title={text.title} subtitle={text.counts} onPress={open({ food: items[0] })} />
        ))}
      </RowGroup>
    </Section>
  );
}
