import { GRAMMAR, isLink, isSmallWord } from '../mentions/grammar.js';
import { dictionaryForms } from '../mentions/lexicon.js';
import { splitWords, wordSet } from '../mentions/words.js';

// Words that add no ingredient. Any other word that is not a food keeps a dish from being called safe,
// so "sauce", "stuffed" and "breaded" do not belong here.
const PLAIN = {
  en: wordSet(`grilled roast roasted baked boiled steamed poached fried pan seared mashed sliced chopped fresh freshly
    homemade organic local seasonal plain warm cold crispy tender young baby new green white small large half whole
    portion side bowl plate glass cup slice piece fillet breast leg thigh wing served oven grill free range extra virgin
    pure squeezed still sparkling allergens`),
  ro: wordSet(`grătar cuptor abur tigaie fript friptă copt coaptă copți coapte fiert fiartă fierți fierte prăjit prăjită
    prăjiți prăjite proaspăt proaspătă proaspeți proaspete casă simplu simplă natur cald caldă rece crocant verde alb
    mic mică mare porție garnitură pahar felie bucată buc file piept pulpă aripioare piure servit servită sezon
    extravirgin plată alergeni`),
  de: wordSet(`gegrillt gebraten gebacken gekocht gedämpft gedünstet frisch hausgemacht bio regional natur warm kalt
    heiß knusprig zart jung grün weiß klein groß halb portion beilage glas tasse scheibe stück filet brust keule
    serviert grill ofen saison still allergene`),
  it: wordSet(`griglia grigliato grigliata ferri forno vapore arrosto lesso lessa bollito bollita fritto fritta fresco
    fresca casa biologico naturale caldo calda freddo fredda croccante verde bianco bianca piccolo piccola medio media grande mezzo
    porzione bicchiere fetta pezzo filetto petto coscia servito servita stagione extravergine novelle frizzante liscia
    gassata allergeni`),
  fr: wordSet(`grillé grillée rôti rôtie four vapeur poêlé poêlée poché bouilli frais fraîche maison bio nature chaud
    chaude froid froide croustillant fermier vert verte blanc blanche petit petite grand grande demi portion verre tranche
    pièce filet cuisse suprême servi servie saison vierge plate gazeuse allergènes`),
  es: wordSet(`plancha parrilla brasa horno vapor asado asada cocido cocida hervido hervida frito frita fresco fresca
    casero casera natural caliente frío fría crujiente verde blanco blanca pequeño pequeña grande medio media ración vaso
    copa pieza filete pechuga muslo servido servida temporada virgen extra alérgenos`),
};

// These name no food either, but often stand for a batter.
const BATTERED = /^(?:crispy|gebacken|fritt[oaie]$)/;

// Of all six languages together, since many menus give their headings twice.
const SECTIONS =
  wordSet(`menu starters appetizers appetisers mains main courses dishes meals sides soups salads desserts
  drinks beverages specials breakfast lunch dinner pizzas burgers sandwiches warm hot cold our soup
  curries ice creams sorbets wines
  meniu aperitive gustări calde reci ciorbe ciorbă supe salate garnituri feluri principale preparate deserturi băuturi vinuri
  speisekarte vorspeisen suppen hauptgerichte hauptspeisen gerichte beilagen nachspeisen nachtisch getränke weine unsere
  antipasti primi secondi piatti contorni insalate pizze dolci bevande bibite fritti dessert gelati panini vini nostri
  carte entrées plats salades accompagnements boissons fromages viandes poissons glaces vins nos
  carta entrantes primeros segundos platos tapas raciones ensaladas sopas carnes pescados postres helados vinos
  bebidas frías calientes`);

// Under these headings a dish is named for its main food alone, without its stock or batter.
const RECIPE_SECTIONS = wordSet(`soup soups supe ciorbe suppen zuppe minestre soupes potages sopas cremas
  fritti fritture frituras gebackenes`);

const NOT_A_DISH = /www\.|@|\b(?:tel|telefon|phone|wifi|coperto|servizio|service charge|cubierto)\b|\d\d:\d\d/i;

export const isPlainWord = (key, language) => dictionaryForms(key, language).some((form) => PLAIN[language].has(form));

/** A treatment after which the plain food's rating no longer holds. */
export const changesFood = (key, language) => GRAMMAR[language].cured.has(key) || BATTERED.test(key);

export const hidesIngredients = (heading) => splitWords(heading).some(({ key }) => RECIPE_SECTIONS.has(key));

/** "Cream of broccoli" is a soup. */
export const hidesStock = (title) => /^cream of\b/i.test(title);

/** An address, opening hours or a cover charge. */
export const isSmallPrint = (text) => NOT_A_DISH.test(text);

/** What grouping lines into dishes needs to know of a language. */
export function layoutWords(language) {
  return {
    namesSection(text) {
      const words = splitWords(text).filter(({ key }) => key.length > 1 && !isSmallWord(key, language));
      return words.length > 0 && words.every(({ key }) => SECTIONS.has(key));
    },
    endsOpen: (text) => /[,/&:-]$/.test(text) || isLink(splitWords(text).at(-1).key, language),
    startsWithLink(text) {
      const [{ key }] = splitWords(text);
      return isLink(key, language) || GRAMMAR[language].without.has(key);
    },
  };
}
