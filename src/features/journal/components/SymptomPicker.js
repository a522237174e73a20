import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { needsUrgentCare } from '#core/journal/symptomChoices.js';
import { symptomName } from '#core/wording/translator.js';
import { EMERGENCY_SIGNS } from '#core/schema/choices.js';
import { ChoiceChip, Cluster, Revealed, UrgentCare } from '@/shared/components';
import { SymptomNameField } from './SymptomNameField';

/** An "other" that is being named in this editor. */
export const NEW_OTHER = { key: 'other', type: 'other', label: null };

const SIGNS = EMERGENCY_SIGNS.map((type) => ({ key: type, type, label: null }));
const SHOWN_AT_FIRST = 10;
const MORE_IF_LOGGED = 5;

/** Any number of symptoms, or with `single` exactly one, which keeps its intensity. */
export function SymptomPicker({ choices, picked, single, onChange }) {
  const { t } = useTranslation('journal');
  const [showsAll, setShowsAll] = useState(false);
  const isPicked = ({ key }) => picked.some((other) => other.key === key);
  const allBut = (key) => picked.filter((other) => other.key !== key);
  const alsoShown = choices
    .filter((choice, index) => index >= SHOWN_AT_FIRST && choice.wasLogged)
    .slice(0, MORE_IF_LOGGED);
  const isShown = (choice, index) =>
    showsAll || index < SHOWN_AT_FIRST || alsoShown.includes(choice) || isPicked(choice);
  const named = picked.find(({ key }) => key === NEW_OTHER.key);

  function toggle({ key, type, label }) {
    if (single) return isPicked({ key }) || onChange([{ key, type, label, intensity: picked[0].intensity }]);
    return onChange(isPicked({ key }) ? allBut(key) : [...picked, { key, type, label, intensity: null }]);
  }

  const rename = (label) => onChange(picked.map((one) => (one === named ? { ...one, label } : one)));
  const pickInstead = ({ key, type, label }) =>
    onChange([...allBut(named.key), ...(isPicked({ key }) ? [] : [{ key, type, label, intensity: named.intensity }])]);

  const chip = (choice, look) => (
    <ChoiceChip
      key={choice.key}
      role={single ? 'radio' : 'checkbox'}
      tone="symptoms"
      label={symptomName(choice, t)}
      selected={isPicked(choice)}
      onPress={() => toggle(choice)}
      {...look}
    />
  );

  return (
    <>
      <Cluster role={single ? 'radiogroup' : 'group'} aria-label={t('symptom.card')}>
        {choices.filter(isShown).map((choice) => chip(choice))}
        {!showsAll && (
          <ChoiceChip dashed icon={ChevronDown} label={t('symptom.more')} onPress={() => setShowsAll(true)} />
        )}
        {chip(NEW_OTHER, { dashed: true, icon: Plus })}
        {SIGNS.map((sign) => chip(sign, { icon: TriangleAlert, tone: 'danger' }))}
      </Cluster>
      {named && (
        <SymptomNameField symptom={named} choices={[...choices, ...SIGNS]} onRename={rename} onPick={pickInstead} />
      )}
      {picked.some(needsUrgentCare) && (
        <Revealed whileTyping>
          <UrgentCare />
        </Revealed>
      )}
    </>
  );
}
