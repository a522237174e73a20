import { useTranslation } from 'react-i18next';
import { AppText, Section } from '@/shared/components';
import { useLocal } from '@/storage';
import { figuresKey } from '@/storage/queries/assistant';

export function Paragraphs({ texts }) {
  return texts.map((text, index) => (
    <AppText key={index} selectable>
      {text}
    </AppText>
  ));
}

/** The part of a reply that this device worked out. */
export function JournalFigures({ replyId }) {
  const { t } = useTranslation('assistant');
  const text = useLocal(figuresKey(replyId));
  if (!text) return null;
  return (
    <Section title={t('fromJournal')}>
      <Paragraphs texts={text.split('\n\n')} />
    </Section>
  );
}
