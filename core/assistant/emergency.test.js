import assert from 'node:assert/strict';
import { it } from 'node:test';
import { foldText } from '../language/typedInput.js';
import { soundsLikeEmergency } from './emergency.js';

// Model-labelled.
const URGENT = `
  I can’t breathe | cant breath properly | my throat is closing up | throat feels really tight after dinner
  my tongue and lips are swollen | swelling in my throat | I'm wheezing | short of breath | I nearly fainted
  I think I'm going to pass out | is this anaphylaxis? | it's hard to swallow | tight chest | my son is not breathing
  I cant breth | my throat feels weird after shrimp | my lips are getting bigger | my tongue feels thick
  my blood pressure dropped and I'm very weak | I took too many antihistamines
  mi-a scăzut tensiunea | am luat prea multe pastile | mein Hals fühlt sich komisch an | mein Kreislauf sackt weg
  nu pot să respir | respir greu | mi se umflă gâtul | am limba umflată | mă sufoc | am leșinat | șoc anafilactic
  ich bekomme keine Luft | Atemnot | mein Hals schwillt zu | meine Zunge ist geschwollen | ich bin ohnmächtig geworden
  ich kann kaum atmen | mir schnürt sich die Kehle zu | kriege schlecht Luft
  my breathing is weird | breathing feels heavy | no air | bad breath and I can't breathe | my throat is shutting
  tongue is twice its size | my neck is swelling | thraot swelling | lips going numb and blue | he won't wake up
  I have a rash and feel dizzy | should I call 112 | should I go to the ER | really bad breathing
  someone is squeezing my throat | everything went black | my chest is whistling | eyelids swollen | she's gone limp
  my inhaler isn't working | nu-mi ajunge aerul | nu pot să trag aer în piept | mă înec | am buzele vinete
  copilul nu se trezește | să chem salvarea?
  mein Hals zieht sich zu | Zunge ist ganz dick | meine Lippen sind blau | mir bleibt die Luft weg | ich pfeife beim Atmen
  er ist nicht ansprechbar | Soll ich den Notruf wählen? | ich falle gleich um
  non riesco a respirare | ho la gola gonfia | mi manca l'aria | sono svenuta
  j'ai du mal à respirer | ma gorge enfle | j'étouffe | je me suis évanouie | mes lèvres sont gonflées
  no puedo respirar | se me cierra la garganta | tengo la lengua hinchada | me desmayé | me falta el aire`;

const ORDINARY = `
  Can I eat chestnuts? | is beef tongue safe | Does garlic give bad breath? | my belly is swollen | are artichokes ok
  is beef tongue a big risk | I ate too many cherries | ich habe zu viel gegessen
  Can I eat puff pastry | pot mânca limbă de vită? | ce pot găti la cină? | am burta umflată
  Darf ich Hähnchenbrust essen? | Was kann ich zu Abend essen? | ist Englischer Senf ok
  chicken in the air fryer? | is air-dried ham ok | I had a breath test | sore throat | tight neck | blueberries stain my lips
  cartofi la aer cald | pot mânca vinete? | Atemtest auf Fruktose | luftgetrockneter Schinken | Halsschmerzen
  trapped air | Luft im Bauch | am aer în burtă | air-popped popcorn | is 112 g rice ok | is atemoya ok
  blue cheese makes my face red | emergency snacks? | geht notfalls auch Gouda
  posso mangiare le linguine? | je peux manger des langoustines ? | puedo comer caracoles`;

const phrases = (list) =>
  list
    .split(/[|\n]/)
    .map((phrase) => phrase.trim())
    .filter(Boolean);

it('hears an emergency in six languages, in capitals and without accents too', () => {
  const spellings = phrases(URGENT).flatMap((phrase) => [phrase, phrase.toUpperCase(), foldText(phrase)]);
  assert.deepEqual(
    spellings.filter((phrase) => !soundsLikeEmergency(phrase)),
    [],
  );
});

it('does not hear one in ordinary questions', () => {
  assert.deepEqual(phrases(ORDINARY).filter(soundsLikeEmergency), []);
});
