import { wordSet } from './words.js';

/**
 * @typedef {object} Grammar
 * @property {Set<string>} without Words that take away the food after them.
 * @property {Set<string>} and
 * @property {Set<string>} or
 * @property {Set<string>} with Words that add a food, or tie one to another.
 * @property {Set<string>} articles
 * @property {Set<string>} common Other small words. With the sets above, they tell the languages apart.
 * @property {Set<string>} cured Treatments that raise histamine, so that the plain food's rating no longer holds.
 * @property {[string, string][]} endings An inflected ending, and what the dictionary form has in its place.
 */

const grammar = ({ endings, ...lists }) => ({
  ...Object.fromEntries(Object.entries(lists).map(([kind, list]) => [kind, wordSet(list)])),
  endings: endings.split(' ').map((rule) => rule.split('>')),
});

/** @type {Record<string, Grammar>} */
export const GRAMMAR = {
  en: grammar({
    without: 'without no minus',
    and: 'and',
    or: 'or nor',
    with: 'with in on of over plus',
    articles: 'the a an any some',
    common: `i my me you your we our it its is are was were be been am do does did can could may should would will have
      has had what which why how when this that these those for to from at by if not but so as about after before`,
    cured: 'smoked cured pickled fermented aged matured canned tinned marinated dried preserved leftover reheated',
    endings: 's> es> ies>y ves>f',
  }),
  ro: grammar({
    without: 'fără',
    and: 'și',
    or: 'sau ori nici',
    with: 'cu de din în la pe peste',
    articles: 'un o niște pic puțin puțină',
    common: `eu mea meu mele mei mă îmi mi am ai are e este sunt pot poate să ce care cum când dacă nu dar pentru după
      înainte acest această asta mai foarte ar aș se al ale lui`,
    cured: `afumat afumată afumați afumate murat murată murați murate fermentat fermentată fermentate maturat maturată
      maturate conservă conserve marinat marinată marinate uscat uscată uscate reîncălzit reîncălzită`,
    endings: `ul> ului> l> lui> le> lor> a> a>e ua> i> ii> ii>ie ii>iu ile>ie ile>a ile>e ilor>ie ilor>a ilor> e>a ele>a
      elor>a ei>a ii>a i>a i>e uri> urile>`.replace(/\s+/g, ' '),
  }),
  de: grammar({
    without: 'ohne kein keine keinen',
    and: 'und u sowie',
    or: 'oder noch',
    with: 'mit in im an auf vom von aus dazu nach',
    articles: 'der die das den dem des ein eine einen einem einer etwas',
    common: `ich mein meine meinen meiner mir mich du es ist sind war bin habe hat hatte kann darf soll sollte was welche
      warum wie wann wenn nicht aber für zu zum zur bei vor auch man`,
    cured: `geräuchert geräucherte geräucherter geräuchertes geräuchertem geräucherten gepökelt gepökelter eingelegt
      eingelegte eingelegter eingelegtem eingelegten fermentiert fermentierte fermentierter gereift gereifter gereiftem
      mariniert marinierte marinierter mariniertem marinierten getrocknet getrocknete getrockneten dose aufgewärmt
      aufgewärmter aufgewärmten aufgewärmtes`,
    endings: 'n> en> e> s> es> er> ern> em>er en>er em>es en>es em>e',
  }),
  it: grammar({
    without: 'senza',
    and: 'e ed',
    or: 'o oppure né',
    with: 'con di del dello della dei degli delle dell d al allo alla ai agli alle all in su sul sulla da',
    articles: 'il lo la i gli le l un uno una',
    common: 'io mi mio mia è sono ho posso che cosa perché come non ma per nostro nostra nostri',
    cured: `affumicato affumicata affumicati affumicate stagionato stagionata stagionati marinato marinata marinati
      marinate fermentato fermentata sottaceto sottaceti secchi secche essiccato scatola`,
    endings: 'i>o i>e i>io e>a che>ca chi>co ghe>ga ghi>go ce>cia',
  }),
  fr: grammar({
    without: 'sans',
    and: 'et',
    or: 'ou ni',
    with: 'avec de du des d à au aux en sur dans',
    articles: 'le la les l un une son sa ses',
    common: 'je j mon ma mes est sont ai peux puis que quoi pourquoi ne pas mais pour par notre nos ce',
    cured: `fumé fumée fumés fumées affiné affinée affinés mariné marinée marinés marinées fermenté fermentée séché
      séchée séchés séchées conserve`,
    endings: 's> x>',
  }),
  es: grammar({
    without: 'sin',
    and: 'y e',
    or: 'o u ni',
    with: 'con de del a al en sobre',
    articles: 'el la los las un una unos unas su sus',
    common: 'yo me mi te es son tengo puedo que qué por porque como no pero para nuestro nuestra nuestros nuestras se',
    cured: `ahumado ahumada ahumados ahumadas curado curada curados marinado marinada marinados adobado adobada
      escabeche encurtido encurtidos fermentado fermentada seco secos lata conserva`,
    endings: 's> es> ces>z itas>a itos>o ita>a ito>o',
  }),
};

const SMALL_WORDS = ['without', 'and', 'or', 'with', 'articles', 'common'];

export const isSmallWord = (key, language) => SMALL_WORDS.some((kind) => GRAMMAR[language][kind].has(key));

/** Whether a word ties the foods on its two sides together. */
export const isLink = (key, language) => ['and', 'or', 'with'].some((kind) => GRAMMAR[language][kind].has(key));
