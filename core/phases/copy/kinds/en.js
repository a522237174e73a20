export default {
  avoidance: 'Avoidance',
  test: 'Test phase',
  longTerm: 'Long-term diet',
  restricted: 'Restricted diet',
  own: 'A change of my own',
};
