import { anyOfWords } from '../language/wordList.js';

// In English, German and Romanian.
const WORDS = {
  alcohol: `
    *alcohol* wine wines beer beers ale lager cider champagne prosecco cava spirits liquor liqueur* cocktail*
    whisky whiskey vodka gin rum tequila brandy cognac sherry sangria spritz aperol mojito booze drunk tipsy hangover*
    hungover merlot chardonnay riesling sauvignon pinot rioja chianti stout ipa guinness pint pints pub bourbon grappa
    ouzo martini margarita negroni vermouth marsala madeira schnapps slivovitz amaretto limoncello
    *alkohol* wein weine *rotwein* weisswein* rosewein* schaumwein* portwein* apfelwein* gluhwein* weinschorle*
    weinprobe* weinglas weinbrand pils pilsner *bier biere bierchen biergarten sekt radler cidre *schnaps *likor*
    wodka wermut spirituosen obstler zwetschgenwasser kirschwasser obstbrand birnenbrand sliwowitz
    hefeweizen kristallweizen champagner kater verkatert betrunken
    *alcool* vin vinul vinului vinuri* bere berea beri tuica palinca rachiu vodca votca coniac sampani* lichior* cidru
    sprit visinata afinata roze vermut rom tarie spirtoase mahmur*`,
  cycle: `
    period periods cycle cycles *menstru* menses pms pmdd ovula* luteal* tampon* spotting *menorrh*
    *periode* *zyklus* mens regel meine_tage meinen_tagen regelschmerz* regelblutung* monatsblutung* schmierblutung*
    zwischenblutung* eisprung* regelkr* regelbeschwerde* mittelschmerz*
    ciclu ciclul ciclului menstr* *menoree*`,
};

const NAMES = { alcohol: anyOfWords(WORDS.alcohol), cycle: anyOfWords(WORDS.cycle) };

/** Whether the user's own words name one of the subjects. @param {('alcohol' | 'cycle')[]} subjects */
export const namesSubject = (text, subjects) => Boolean(text) && subjects.some((subject) => NAMES[subject](text));
