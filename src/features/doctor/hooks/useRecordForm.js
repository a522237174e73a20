import { fieldProblem } from '#core/schema/validate.js';
import { useProblemText } from '@/shared/hooks';
import { useEditor } from '@/storage';

const nothingTyped = () => ({ fields: {} });

const storable = (typed) => (typeof typed === 'string' ? typed.trim() || null : (typed ?? null));

/**
 * A sheet's fields for one record. Only those that were changed are kept and saved, so another device's edits survive.
 * @param {string} table
 * @param {object} [stored] The values to start from.
 * @param {Record<string, string | undefined>} [params] The route's param that holds the record's id, unset for a new one.
 */
export function useRecordForm(table, stored, params = {}) {
  const problemText = useProblemText();
  const editor = useEditor(params, nothingTyped, { isNew: Object.values(params).includes(undefined) });
  const { draft, update } = editor;

  const fields = Object.fromEntries(
    Object.entries(draft?.fields ?? {}).map(([name, typed]) => [name, storable(typed)]),
  );
  const values = { ...stored, ...draft?.fields };
  const errorOf = (name) => (name in fields ? problemText(fieldProblem(table, name, fields[name])) : undefined);
  const setter = (name) => (value) =>
    update((last) => {
      const { [name]: _replaced, ...others } = last.fields ?? {};
      const isAsStored = (value === '' ? null : value) === (stored?.[name] ?? null);
      return { ...last, fields: isAsStored ? others : { ...others, [name]: value } };
    });

  return {
    ...editor,
    fields,
    values,
    hasError: Object.keys(fields).some(errorOf),
    text: (name) => ({ value: values[name], error: errorOf(name), onChangeText: setter(name) }),
    set: (name, value) => setter(name)(value),
    date: (name) => ({ value: values[name], error: errorOf(name), onChange: setter(name) }),
  };
}
