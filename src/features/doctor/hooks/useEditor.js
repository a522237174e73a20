import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { fieldProblem } from '#core/schema/validate.js';
import { useProblemText } from '@/shared/hooks';
import { useDraft, useSave } from '@/storage';

const NOTHING_TYPED = {};

const storable = (typed) => (typeof typed === 'string' && typed.trim()) || null;

/**
 * A sheet's input. Only the fields that were touched are kept and saved, so another device's edits survive.
 * @param {string} key
 * @param {string} table
 * @param {object} [stored] The values to start from.
 */
export function useEditor(key, table, stored) {
  const navigation = useNavigation();
  const save = useSave();
  const problemText = useProblemText();
  const { draft, update, discard } = useDraft(`doctor.${key}`, NOTHING_TYPED);
  const [busy, setBusy] = useState(false);

  const fields = Object.fromEntries(
    Object.entries(draft?.fields ?? {}).map(([name, typed]) => [name, storable(typed)]),
  );
  const values = { ...stored, ...draft?.fields };
  const errorOf = (name) => (name in fields ? problemText(fieldProblem(table, name, fields[name])) : undefined);
  const setter = (name) => (value) => update((last) => ({ ...last, fields: { ...last.fields, [name]: value } }));

  return {
    ready: draft !== undefined,
    draft,
    update,
    fields,
    values,
    busy,
    valid: !Object.keys(fields).some(errorOf),
    text: (name) => ({ value: values[name], error: errorOf(name), onChangeText: setter(name) }),
    date: (name) => ({ value: values[name], error: errorOf(name), onChange: setter(name) }),

    /** Closes the sheet once saved. After a failure the input stays. */
    async finish(changes, options) {
      setBusy(true);
      if (!(await save(changes, options))) return setBusy(false);
      discard();
      navigation.goBack();
    },
  };
}
