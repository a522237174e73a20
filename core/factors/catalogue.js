import en from '../wording/copy/en.js';

/** The built-in factors and their kinds, in the order they are offered. A built-in's row id is its key. */
export const FACTOR_CATALOGUE = {
  coffee: 'count',
  alcohol: 'count',
  weatherChange: 'yesNo',
  exercise: 'yesNo',
  heat: 'yesNo',
  cold: 'yesNo',
  pollen: 'yesNo',
  strongScents: 'yesNo',
  infection: 'yesNo',
  travel: 'yesNo',
  painkiller: 'medicine',
  antihistamine: 'medicine',
  daoSupplement: 'medicine',
};

export const isCatalogueKey = (id) => Object.hasOwn(FACTOR_CATALOGUE, id);

/** A built-in as it is stored. It holds the English name, which stands for "not renamed". */
export const catalogueFactor = (key) => ({ id: key, name: en.factor[key], builtIn: true, kind: FACTOR_CATALOGUE[key] });

export const factorKind = (factor) =>
  factor.kind ?? (isCatalogueKey(factor.id) ? FACTOR_CATALOGUE[factor.id] : 'yesNo');
export const isMedicine = (factor) => factorKind(factor) === 'medicine';

export const hasCatalogueName = ({ id, name }) => isCatalogueKey(id) && (name === en.factor[id] || name === id);

/** A built-in's name in the language of `t`; a name that the user gave stays as written. */
export const factorName = (factor, t) => (hasCatalogueName(factor) ? t(`terms:factor.${factor.id}`) : factor.name);
