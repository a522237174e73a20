import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ROWS_A_STEP } from '#core/doctor/index.js';
import { ActionButton, CheckRow, Cluster, Glyph, ListRow, RowGroup, Section, Tag } from '@/shared/components';

function WordRow({ word, choices }) {
  const { t } = useTranslation('doctor');
  const { text, source, locked, withEntry, urgent } = word;
  const row = (state) => ({ title: text, subtitle: `${t(`words.source.${source}`)} · ${t(`words.state.${state}`)}` });
  if (locked) return <ListRow leading={<Glyph icon={Lock} size={26} />} {...row('locked')} />;
  if (withEntry) return <ListRow leading={<Glyph icon={EyeOff} size={26} />} {...row('withEntry')} />;
  const leftOut = choices.isLeftOut(word);
  return (
    <CheckRow
      checked={leftOut}
      onChange={(next) => choices.choose([word], next)}
      {...row(leftOut ? 'leftOut' : 'shared')}
    >
      {urgent && (
        <Cluster>
          <Tag tone="warning" label={t('words.urgent')} />
        </Cluster>
      )}
    </CheckRow>
  );
}

/** @param {{title: string, words: import('#core/doctor/wordReview.js').ListedWord[], choices: object}} props */
export function WordRows({ title, words, choices, action }) {
  const { t } = useTranslation('doctor');
  const [shown, setShown] = useState(ROWS_A_STEP);
  if (words.length === 0) return null;
  return (
    <Section {...{ title, action }}>
      <RowGroup role="group" aria-label={title}>
        {words.slice(0, shown).map((word) => (
          <WordRow key={word.key} {...{ word, choices }} />
        ))}
      </RowGroup>
      {words.length > shown && (
        <ActionButton
          variant="link"
          label={t('words.showMore', { shown, all: words.length })}
          onPress={() => setShown(shown + 2 * ROWS_A_STEP)}
        />
      )}
    </Section>
  );
}

/** Grouped as they stood when the list opened, so that no row moves under the finger. */
export function GroupedWords({ words, choices, isTranslated }) {
  const { t } = useTranslation('doctor');
  const groupOf = ({ locked, leftOut, withEntry }) => (locked ? 'locked' : leftOut || withEntry ? 'leftOut' : 'shared');
  return ['leftOut', 'shared', 'locked'].map((group) => (
    <WordRows
      key={group}
      title={t(`words.group.${group === 'shared' && isTranslated ? 'untranslated' : group}`)}
      words={words.filter((word) => groupOf(word) === group)}
      choices={choices}
    />
  ));
}
