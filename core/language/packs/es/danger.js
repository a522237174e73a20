export default {
  signs: { alarm: 'respiro respirar falta_el|de_aire ahog* asfixi* desmay* inconsciente el_conocimiento' },
  parts: { throat: 'garganta', tongue: 'lengua', lips: 'labio', face: 'cara', chest: 'pecho', voice: 'tragar' },
  complaints: { swollen: 'hinch* inflam*', tight: 'cierr* cerr*', pain: 'dolor', hard: 'no cuesta dificultad apenas' },
};
