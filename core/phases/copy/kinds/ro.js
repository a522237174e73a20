export default {
  avoidance: 'Faza de eliminare',
  test: 'Faza de testare',
  longTerm: 'Dietă pe termen lung',
  restricted: 'Dietă restrictivă',
  own: 'O schimbare proprie',
};
