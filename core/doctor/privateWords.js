import { anyOfWords } from './wordList.js';

// In English, German and Romanian.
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

const NAMES = { alcohol: anyOfWords(WORDS.alcohol), cycle: anyOfWords(WORDS.cycle) };

/** Whether the user's own words name one of the subjects. @param {('alcohol' | 'cycle')[]} subjects */
export const namesSubject = (text, subjects) => Boolean(text) && subjects.some((subject) => NAMES[subject](text));
