import { foldText } from '../typedInput.js';

// Folded words in English, German and Romanian. A * stands for the rest of a word, for compounds and endings.
const WORDS = {
  alcohol: `
    *alcohol* wine wines beer beers ale lager cider champagne prosecco cava spirits liquor liqueur* cocktail*
    whisky whiskey vodka gin rum tequila brandy cognac sherry sangria spritz aperol mojito booze drunk tipsy hangover*
    hungover merlot chardonnay riesling sauvignon pinot rioja chianti stout ipa guinness pint pints pub bourbon grappa
    ouzo martini margarita negroni
    *alkohol* wein weine *rotwein* weisswein* gluhwein* weinschorle* weinprobe* pils pilsner *bier biere sekt radler *schnaps *likor wodka
    champagner kater verkatert betrunken
    *alcool* vin vinul vinului vinuri* bere berea beri tuica palinca rachiu vodca votca coniac sampani* lichior* cidru
    sprit visinata mahmur*`,
  cycle: `
    period periods cycle cycles *menstru* menses pms pmdd ovula* luteal* tampon*
    periode* *zyklus* mens regelschmerz* regelblutung* monatsblutung* eisprung*
    ciclu ciclul ciclului menstr*`,
};

const patternOf = (words) => new RegExp(`\\b(?:${words.trim().split(/\s+/).join('|').replaceAll('*', '\\w*')})\\b`);

const PATTERNS = { alcohol: patternOf(WORDS.alcohol), cycle: patternOf(WORDS.cycle) };

/** Whether the user's own words name one of the subjects. @param {('alcohol' | 'cycle')[]} subjects */
export function namesSubject(text, subjects) {
  if (!text || subjects.length === 0) return false;
  const folded = foldText(text);
  return subjects.some((subject) => PATTERNS[subject].test(folded));
}
