import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, AppText, ChoiceChip, Cluster, Panel } from '@/shared/components';
import { Remark } from './Remark';
import { WordRows } from './WordRows';

function TermChip({ term: { text, words }, choices }) {
  const leftOut = words.every(choices.isLeftOut);
  return (
    <ChoiceChip
      label={text}
      detail={words.length > 1 ? `${words.length}×` : null}
      icon={leftOut ? EyeOff : null}
      selected={leftOut}
      onPress={() => choices.choose(words, !leftOut)}
    />
  );
}

/** Many typed meals, shown as the words that they are made of. @param {{step: import('#core/doctor/wordSteps.js').Step}} props */
export function FoldedMeals({ step: { folded, terms }, choices }) {
  const { t } = useTranslation('doctor');
  const [unfolded, setUnfolded] = useState(false);
  const unknown = terms.filter(({ known }) => !known);
  const known = terms.flatMap((term) => (term.known ? term.text : []));
  return (
    <>
      <AppText>{t('words.folded', { all: folded.length })}</AppText>
      {unknown.length > 0 && (
        <Panel title={t('words.unknown')} summary={t('words.unknownHint')}>
          <Cluster>
            {unknown.map((term) => (
              <TermChip key={term.text} {...{ term, choices }} />
            ))}
          </Cluster>
        </Panel>
      )}
      {known.length > 0 && (
        <Panel title={t('words.known')}>
          <Remark text={known.join(', ')} />
        </Panel>
      )}
      {unfolded ? (
        <WordRows title={t('words.eachMeal')} words={folded} choices={choices} />
      ) : (
        <ActionButton variant="link" label={t('words.showEach')} onPress={() => setUnfolded(true)} />
      )}
    </>
  );
}
