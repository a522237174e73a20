export default {
  roles: {
    number: 'due tre quattro mezzo mezza',
    unit: 'g gr kg ml cl l porzione bicchiere calice fetta pezzo bottiglia',
    plain: `griglia grigliato grigliata ferri forno vapore arrosto lesso lessa bollito bollita fresco fresca casa
      biologico naturale caldo calda freddo fredda croccante verde bianco bianca piccolo piccola medio media grande filetto
      petto coscia servito servita stagione extravergine novelle frizzante liscia gassata allergeni`,
    vague: 'salsa salse',
    smoked: 'affumicato affumicata',
    dried: 'secchi secche essiccato essiccata',
    pickled: 'sottaceto',
    canned: 'scatola',
    treated: 'stagionato stagionata marinato marinata fermentato fermentata fritto fritta',
    vegan: 'vegano vegana',
    meatless: 'vegetariano vegetariana',
  },
  names: {},
  allergies: { seafood: 'molluschi', sulphites: 'solforosa' },
};
