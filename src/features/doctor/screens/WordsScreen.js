import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ROWS_A_STEP, inReadingOrder, stepsToCheck } from '#core/doctor/index.js';
import { foldText } from '#core/language/typedInput.js';
import { ActionButton, Callout, ChoiceGroup, Field, Page, Spinner } from '@/shared/components';
import { showNotice } from '@/shared/notices';
import { ObstacleNote } from '../components/DatesPicker';
import { FoldedMeals } from '../components/FoldedMeals';
import { Remark } from '../components/Remark';
import { GroupedWords, WordRows } from '../components/WordRows';
import { useSummary } from '../hooks/useSummary';
import { useWordChoices } from '../hooks/useWordChoices';

const FORMATS = ['pdf', 'csv'];

/** Makes the list once. Words that reach the file later are caught when it is shared. */
function Gathering({ format, onGathered }) {
  const { t } = useTranslation('doctor');
  const summary = useSummary();
  useEffect(() => {
    if (!summary.document) return;
    const words = inReadingOrder(summary.wordsIn(format));
    onGathered({ summary, format, words, steps: stepsToCheck(words, summary.facts.read) });
  }, [summary, format, onGathered]);
  return (
    <Page back title={t('words.title')}>
      {summary.obstacle ? <ObstacleNote obstacle={summary.obstacle} /> : <Spinner />}
    </Page>
  );
}

function Matches({ words, query, choices }) {
  const { t } = useTranslation('doctor');
  const found = words.filter(({ key }) => key.includes(query, key.indexOf('/') + 1));
  if (found.length === 0) return <Callout text={t('words.noMatch')} />;
  const changeable = found.filter(({ locked }) => !locked);
  const allLeftOut = changeable.every(choices.isLeftOut);
  const action = changeable.length > 1 && (
    <ActionButton
      variant="link"
      label={t(allLeftOut ? 'words.shareAll' : 'words.leaveOutAll', { all: changeable.length })}
      onPress={() => choices.choose(changeable, !allLeftOut)}
    />
  );
  return <WordRows title={t('words.matches')} words={found} {...{ choices, action }} />;
}

/** Step by step while there are words that the user has not seen, and otherwise the whole list. */
function WordList({ list: { summary, format, words, steps }, navigation }) {
  const { t } = useTranslation('doctor');
  const choices = useWordChoices(summary);
  const [typed, setTyped] = useState('');
  const [done, setDone] = useState(0);
  const query = foldText(typed);
  const step = steps[done];
  const isLast = done >= steps.length - 1;
  const rows = step ? [...step.rows, ...words.filter(({ locked }) => locked && done === 0)] : words;

  async function confirm() {
    if (step && !(await choices.confirm([...step.rows, ...step.folded]))) return;
    if (!isLast) return setDone(done + 1);
    if (navigation.isFocused()) navigation.goBack();
    if (step) showNotice({ message: t('words.checked') });
  }

  const footer = query ? (
    <ActionButton variant="secondary" label={t('words.endSearch')} onPress={() => setTyped('')} />
  ) : (
    <ActionButton label={t(step ? (isLast ? 'words.confirm' : 'words.next') : 'common:done')} onPress={confirm} />
  );
  return (
    <Page key={done} back title={t('words.title')} subtitle={t('words.subtitle')} footer={footer}>
      {step ? (
        <Remark text={t(`words.newIn.${format}`, { step: done + 1, steps: steps.length })} />
      ) : (
        <ChoiceGroup
          label={t('words.file')}
          options={FORMATS.map((value) => ({ value, label: value.toUpperCase() }))}
          value={format}
          onChange={(next) => navigation.setParams({ format: next })}
        />
      )}
      {words.length > ROWS_A_STEP && (
        <Field
          hideLabel
          label={t('words.search')}
          placeholder={t('words.search')}
          value={typed}
          onChangeText={setTyped}
        />
      )}
      {words.length === 0 && <Callout text={t('words.none')} />}
      {query ? (
        <Matches {...{ words, query, choices }} />
      ) : (
        <>
          {step?.folded.length > 0 && <FoldedMeals {...{ step, choices }} />}
          <GroupedWords words={rows} choices={choices} isTranslated={summary.isTranslated} />
        </>
      )}
    </Page>
  );
}

export function WordsScreen({ route, navigation }) {
  const format = FORMATS.includes(route.params?.format) ? route.params.format : FORMATS[0];
  const [list, setList] = useState(null);
  return list?.format === format ? (
    <WordList {...{ list, navigation }} />
  ) : (
    <Gathering format={format} onGathered={setList} />
  );
}
