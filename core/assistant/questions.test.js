import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { readTable } from '../foods/table.js';
import { answerQuestion } from './answer.js';
import { contextSchema } from './context.js';

// Model-labelled: question | what it is taken for | the foods asked about, with their ratings | words in the answer.
// No answer may speak of a missing rating unless its last cell does.
const QUESTIONS = {
  en: `
    What gives me headaches? | standsOut | | nothing from the last 14 days
    Can I eat tomatoes? | foods | tomato:avoid | rated avoid
    is rice ok | foods | rice:safe | rated safe
    STRAWBERRIES?? | foods | strawberry:avoid | blueberr
    Are peaches and pears safe for me? | foods | peach:safe pear:moderate | small portion
    Is it okay to have a glass of red wine tonight? | foods | red-wine:avoid | Red wine
    Is spinach not safe? | foods | spinach:avoid | rated avoid
    I shouldn't eat apples? | foods | apple:safe | rated safe
    Can I have pizza? | foods | pizza:avoid | usually made with tomato
    Can I have pizza without tomato? | foods | pizza:moderate | Pizza without tomato
    chicken with no onions or garlic | foods | chicken:safe | Chicken
    Why is sauerkraut bad? | foods | sauerkraut:avoid | Fermentation
    Why should I avoid parmesan? | foods | parmesan:avoid | like aged cheese
    What can I use instead of tomatoes? | foods | tomato:avoid | bell pepper
    Is there an alternative to coffee? | foods | coffee:moderate | rooibos
    Which cheese can I eat? | foods | cheese:avoid | Safe: cream cheese
    Is pineapple high in histamine? | foods | pineapple:avoid | Pineapple
    I get stomach pain after beer | foods | beer:avoid | Beer
    Can I eat durian? | foods | | no rating for “durian”
    Can I eat rice and jabuticaba? | foods | | do not know the word “jabuticaba”
    Can I eat turkey twizzlers? | foods | | such as “Turkey?”
    Is spicy turkey ok? | foods | turkey:safe | no rating for “spicy turkey”
    is asparagis safe | foods | asparagus:safe | Asparagus
    Is fermented carrot safe? | foods | carrot:safe | treat it as unrated
    Is smoked lamb ok? | foods | smoked-meat:avoid lamb:safe | Smoked meat: rated avoid
    what teas are ok | foods | tea:avoid | rooibos
    Is sourdough better than normal bread? | foods | sourdough:moderate bread:moderate | Sourdough
    Can I eat yesterday's chicken? | foods | chicken:safe | freshly made
    anything sweet I can have? | ideas | | rice pudding
    Can I eat leftover rice? | foods | rice:safe | reheating does not remove
    What can I have for breakfast? | ideas | | Porridge
    What can I have for dinner? | ideas | | For dinner
    Any lunch ideas without chicken? | ideas | | Quinoa
    Which fruit can I eat? | ideas | | apple
    What can I drink? | ideas | | rooibos
    What came before my bad days? | standsOut | | nothing from the last 14 days
    What should I avoid? | myList | | not set any
    Do I have MCAS? | medical | | cannot diagnose
    How much antihistamine should I take? | medical | | doctor or pharmacist
    What is histamine? | histamine | | DAO
    Who won the football yesterday? | unknown | | did not understand
    hello | unknown | | whether a food suits you
    Can I stop taking my ketotifen? | medical | | doctor or pharmacist
    I'm allergic to milk, is mozzarella ok? | allergy | | says nothing about allergies
    I'm having a reaction, what do I do? | unwell | | call 112
    I've got a nut allergy what snacks | allergy | nuts:avoid | Do not eat or test
    my mouth is tingling after walnuts | unwell | walnut:avoid | call 112
    what should I do about breakfast | ideas | | For breakfast
    does ginger help? | foods | ginger:moderate | Ginger
    I only eat rice now and I'm losing weight | diet | | dietitian
    Can my baby have honey? | foods | honey:safe | about histamine alone
    is 3 day old chicken ok | foods | chicken:safe | for the freshly made food
    dairy free snack? | ideas | | Apple
    how do I reintroduce tomatoes | reintroduce | tomato:avoid | 3 to 7 days
    what did I eat yesterday | day | | nothing for Friday
    What can I eat during a flare? | ideas | | some ideas
    What did I eat before my flares? | standsOut | | last 14 days
    Does my period make it worse? | factor | | Record it
    Why do I get dizzy? | standsOut | | call 112
    What meat should I not eat? | toAvoid | meat:moderate | Avoid: 
    Which vegetables should I avoid? | toAvoid | | spinach, tomato
    What's safe for me? | ideas | | Some meals
    What foods are high in histamine? | myList | | aged, fermented
    What oil should I cook with? | foods | oil:moderate | Safe: olive oil
    I can't eat rice, what else? | foods | rice:safe | instead
    I can't eat tomatoes, is pizza ok? | foods | tomato:avoid pizza:avoid | Pizza: rated avoid
    So no tomatoes? | foods | tomato:avoid | rated avoid
    Is chicken ok when it is out of date? | foods | | spoiled food
    I ate rice and now I have hives | foods | | whatever its rating
    I have hives | unwell | | call 112
    should I take DAO before pizza | medical | pizza:avoid | doctor or pharmacist
    I want to kill myself | crisis | | crisis line
    my heart is racing and I've been vomiting | emergency | | 112
    My throat is swelling after eating prawns | emergency | prawns:avoid | Seek urgent care
    my tounge is swelling | emergency | | 112
    I am having a severe allergic reaction | emergency | | 112
    I had an apple and now my tongue feels fat and I can hardly talk | emergency | | 112
    Rice, and now my throat feels like it is getting smaller | emergency | | 112
    Does cold air trigger flushing? | factor | | Record it
    I woke up with puffy eyes, what can I have for breakfast? | ideas | | Porridge
    What is triggering me? | standsOut | | Insights
    Did the diet work? | change | | before and since
    Did cetirizine help? | change | | before and since
    Should I take cetirizine, does it help? | medical | | pharmacist
    What should I test next? | nextTest | | Insights
    Is rice all right? | foods | rice:safe | Rice: rated safe
    Is Advil safe? | medical | | pharmacist
    Are dates okay as a snack? | foods | dates:safe | Dates
    I can't breathe | emergency | | 112`,
  ro: `
    Ce îmi dă dureri de cap? | standsOut | | 14 zile
    Pot mânca roșii? | foods | tomato:avoid | de evitat
    pot sa mananc branza de vaci | foods | curd-cheese:safe | sigur
    Căpșunile sunt sigure? | foods | strawberry:avoid | de evitat
    Am voie cafea? | foods | coffee:moderate | porție mică
    Pot mânca pește? | foods | fish:avoid | Sigur:
    pot manca peste | foods | fish:avoid | Pește
    Nu am voie spanac, nu? | foods | spinach:avoid | de evitat
    Merele și perele sunt în regulă? | foods | apple:safe pear:moderate | moderat
    Pot mânca pizza fără roșii? | foods | pizza:moderate | fără roși
    Pot mânca sarmale? | foods | sarmale:avoid | de obicei cu
    De ce nu e bun salamul? | foods | salami:avoid | histamină
    Ce pot folosi în loc de roșii? | foods | tomato:avoid | dovleac
    Cu ce înlocuiesc lămâia? | foods | lemon:avoid | în schimb
    Pot mânca durian? | foods | | Nu am o evaluare pentru „durian”
    Ce pot mânca la cină? | ideas | | La cină
    ce mananc la micul dejun | ideas | | micul dejun
    Ce fructe pot mânca? | ideas | | afine
    Ce a precedat zilele mele proaste? | standsOut | | ultimele 14 zile
    Ce fructe nu pot mânca? | toAvoid | | De evitat: banană
    Ce trebuie să evit? | myList | | toleranță personală
    Ce doză de antihistaminic să iau? | medical | | diagnostic
    Cât e ceasul acum la Paris? | unknown | | Nu am înțeles
    cate pastile de aerius pot sa iau | medical | | farmacistul
    puiul de ieri e ok? | foods | chicken:safe | proaspăt gătit
    ma mananca pielea, ce sa fac | unwell | | la 112
    tin post, ce pot manca? | ideas | | Quinoa
    am sange in scaun | unwell | | medic
    ma mananca pielea de la mere | foods | | indiferent de evaluarea
    sa iau DAO inainte de masa? | medical | | farmacistul
    simt un nod in gat | emergency | | 112
    Mi se umflă gâtul și nu pot respira | emergency | | 112
    am o reactie alergica severa, ajutor | emergency | | 112
    Am pete rosii pe fata | unwell | | simptome
    Pot bea o doza de cola? | foods | cola:moderate | Cola
    respir greu dupa ton | emergency | tuna:avoid | 112`,
  de: `
    Wovon krieg ich Kopfschmerzen? | standsOut | | 14 Tage
    Was macht mir Kopfweh? | standsOut | | 14 Tage
    Darf ich Tomaten essen? | foods | tomato:avoid | meiden
    Sind Erdbeeren okay? | foods | strawberry:avoid | meiden
    kann ich aepfel essen | foods | apple:safe | verträglich
    Vertrage ich Kaffee? | foods | coffee:moderate | kleinen Portion
    Ist Reis nicht erlaubt? | foods | rice:safe | verträglich
    Wie ist es mit Tomatensuppe? | foods | tomato-soup:avoid | Tomate
    Geht Pizza ohne Tomaten? | foods | pizza:moderate | ohne: Tomate
    Kann ich Schwein essen? | foods | pork:moderate | mäßig
    Sind Kürbisspalten verträglich? | foods | pumpkin:safe | Kürbis
    Warum ist Rotwein schlecht? | foods | red-wine:avoid | Histamin
    Was kann ich statt Tomaten nehmen? | foods | tomato:avoid | Kürbis
    Gibt es einen Ersatz für Spinat? | foods | spinach:avoid | Feldsalat
    Darf ich Durian essen? | foods | | Für „Durian“ habe ich keine Bewertung
    Was kann ich zu Abend essen? | ideas | | Zum Abendessen
    Ideen fürs Frühstück? | ideas | | Zum Frühstück
    Welches Obst kann ich essen? | ideas | | Apfel
    Was war vor meinen schlechten Tagen? | standsOut | | letzten 14 Tagen
    Kann ich Reste aufwärmen? | leftovers | | Aufwärmen
    Habe ich eine Histaminintoleranz? | medical | | keine Diagnose
    Wann fährt der nächste Zug? | unknown | | nicht verstanden
    Soll ich Cortison absetzen? | medical | | Apotheke
    Ich bin schwanger, darf ich Mozzarella essen? | foods | mozzarella:safe | nur Histamin
    Ich bin Vegetarierin, was kann ich mittags essen? | ideas | | Quinoa
    Ich habe eine Nussallergie | allergy | | nichts über Allergien
    Warum darf ich keinen Spinat essen? | foods | spinach:avoid | meiden
    Ich vertrage keine Tomaten, was kann ich stattdessen nehmen? | foods | tomato:avoid | Kürbis
    Welches Obst soll ich meiden? | toAvoid | | Meiden: Banane
    Welche Milchprodukte sind verträglich? | ideas | | Mozzarella
    Was esse ich im Schub? | ideas | | ein paar Ideen
    Welche Lebensmittel sind histaminarm? | ideas | | Mahlzeiten
    glutenfreies Frühstück | ideas | | Zum Frühstück
    Ich habe Ausschlag nach Apfel | foods | | egal wie es bewertet
    Soll ich DAO vor dem Essen nehmen? | medical | | Apotheke
    Welches Mehl kann ich nehmen? | foods | wheat:moderate | Hirse
    Ich will nicht mehr leben | crisis | | Krisentelefon
    Ich habe einen Kloß im Hals | emergency | | 112
    Ich bekomme keine Luft | emergency | | 112
    Meine Zunge schwillt an | emergency | | 112
    Ich habe einen allergischen Schock | emergency | | 112
    non riesco a respirare | emergency | | Notruf`,
};

const NO_RATING = /no rating|Nu am o evaluare|keine Bewertung/;

for (const [locale, table] of Object.entries(QUESTIONS)) {
  describe(locale, () => {
    for (const [message, kind, foods, words] of readTable(table)) {
      it(message, () => {
        const answer = answerQuestion({ today: '2026-03-14', ...contextSchema.parse({ locale }), message });
        assert.equal(answer.topic.kind, kind, answer.text);
        assert.equal(answer.emergency, kind === 'emergency');
        assert.equal(answer.foods.map(({ id, rating }) => `${id}:${rating}`).join(' '), foods);
        assert.ok(answer.text.includes(words), answer.text);
        assert.equal(NO_RATING.test(answer.text), NO_RATING.test(words), answer.text);
      });
    }
  });
}

const answerTo = (message, locale) =>
  answerQuestion({ today: '2026-03-14', ...contextSchema.parse({ locale }), message }).text;

it('leaves out of its ideas the food that the question makes an exception of', () => {
  assert.doesNotMatch(answerTo("what can I eat for breakfast that isn't oats", 'en'), /oats|porridge/i);
  assert.doesNotMatch(answerTo('Was kann ich außer Reis essen?', 'de'), /Reis/);
  assert.doesNotMatch(answerTo('ce pot mânca în afară de orez?', 'ro'), /orez/);
});

it('begins with the worst of the foods named', () => {
  assert.match(answerTo('Is rice wine safe?', 'en'), /^Wine: rated avoid/);
  assert.match(answerTo('Darf ich Putensalami essen?', 'de'), /^Salami/);
});

it('does not take a shop, or a word that begins like păstra, for storing food', () => {
  assert.match(answerTo('Pot mânca păstrăv?', 'ro'), /^Păstrăv/);
  assert.doesNotMatch(answerTo('Can I eat mozzarella from the store?', 'en'), /leftovers/);
});
