export default {
  without: 'without no minus non sans w/o w/out',
  and: 'and n plus',
  or: 'or nor',
  with: 'with w/ w in on over',
  of: 'of',
  articles: 'the a an any some',
  common: `i my me you your we our it its is are was were be been am do does did can could may should would will have
    has had what which why how when this that these those for to from at by if not but so as about after before`,
  endings: 's> es> ies>y ves>f >s',
  respellings:
    'yoghurt>yogurt chilli>chili soya>soy omelette>omelet flavour>flavor courgette>zucchini wholemeal>wholewheat',
};
