export default {
  roles: {
    number: 'deux trois quatre demi',
    unit: 'g gr kg ml cl l portion verre tranche pièce bouteille',
    plain: `grillé grillée rôti rôtie four vapeur poêlé poêlée poché bouilli frais fraîche maison bio nature chaud chaude
      froid froide croustillant fermier vert verte blanc blanche petit petite grand grande filet cuisse suprême servi servie
      saison vierge plate gazeuse allergènes`,
    vague: 'sauce',
    smoked: 'fumé fumée',
    dried: 'séché séchée',
    canned: 'conserve',
    treated: 'affiné affinée mariné marinée fermenté fermentée',
    vegan: 'vegan végétal végétale',
    meatless: 'végétarien végétarienne',
  },
  names: {},
  allergies: { seafood: 'mollusques', sulphites: 'sulfureux' },
};
