import { fieldProblem } from '#core/schema/validate.js';
import { useProblemText } from '@/shared/hooks';
import { useDraft, useSaveAndClose } from '@/storage';

const NOTHING_TYPED = {};

const storable = (typed) => typed?.trim() || null;

/**
 * A sheet's fields for one record. Only those that were touched are kept and saved, so another device's edits survive.
 * @param {string} key
 * @param {string} table
 * @param {object} [stored] The values to start from.
 */
export function useRecordForm(key, table, stored) {
  const saveAndClose = useSaveAndClose();
  const problemText = useProblemText();
  const { draft, update, discard } = useDraft(`doctor.${key}`, NOTHING_TYPED);

  const fields = Object.fromEntries(
    Object.entries(draft?.fields ?? {}).map(([name, typed]) => [name, storable(typed)]),
  );
  const values = { ...stored, ...draft?.fields };
  const errorOf = (name) => (name in fields ? problemText(fieldProblem(table, name, fields[name])) : undefined);
  const setter = (name) => (value) => update((last) => ({ ...last, fields: { ...last.fields, [name]: value } }));

  return {
    draft,
    update,
    fields,
    values,
    hasError: Object.keys(fields).some(errorOf),
    text: (name) => ({ value: values[name], error: errorOf(name), onChangeText: setter(name) }),
    date: (name) => ({ value: values[name], error: errorOf(name), onChange: setter(name) }),
    finish: async (changes, options) => (await saveAndClose(changes, options)) && discard(),
  };
}
