export default {
  avoidance: 'Karenz',
  test: 'Testphase',
  longTerm: 'Dauerernährung',
  restricted: 'Eingeschränkte Ernährung',
  own: 'Eigene Umstellung',
};
