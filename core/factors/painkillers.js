import { anyOfWords } from '../language/wordList.js';

// Plain words, substances, and common brands where English, German and Romanian are spoken.
const namesPainkiller = anyOfWords(`
  painkiller* analges* nsaid* *schmerzmittel *schmerztablette* analgezic* antinevralgic*
  paracetamol* acetaminophen *profen* ibu naproxen* diclo* *coxib meloxicam ketorol* nimesulid* mefenam*
  aspirin* acetylsalicyl* ass metamizol* novaminsulfon* codein* codamol tramadol* tilidin*
  nurofen brufen advil motrin aleve panadol tylenol anadin solpadein* excedrin voltar* arcoxia
  dolormin aktren ibuflam ibuhexal ibudolor thomapyrin neuralgin novalgin mexalen parkemed dafalgan
  algocalmin ibalgin paduden ketonal aulin nimesil efferalgan fasconal saridon`);
const namesRub = anyOfWords('*gel cream *creme crema *salbe unguent');

// A built-in keeps its id when it is renamed.
export const isPainkiller = ({ id, name }) => id === 'painkiller' || (namesPainkiller(name) && !namesRub(name));
