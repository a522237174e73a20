// Copies each food's shown names out of the list, for the screens that must not load all of it.
import { writeFileSync } from 'node:fs';
import { FOODS } from '#core/foods/catalogue.js';
import { LANGUAGES } from '#core/schema/choices.js';

const rows = FOODS.map(({ id, names }) => [id, ...LANGUAGES.map((language) => names[language][0])].join('|'));

writeFileSync(
  new URL('../core/foods/shownNames.js', import.meta.url),
  `// Written by scripts/food-names.js from the tables in list/. Do not edit.\nexport default \`\n${rows.join('\n')}\n\`;\n`,
);
