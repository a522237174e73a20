export default {
  roles: {
    number: 'dos tres cuatro medio media',
    unit: 'g gr kg ml cl l ración vaso copa pieza botella',
    plain: `plancha parrilla brasa horno vapor asado asada cocido cocida hervido hervida frito frita fresco fresca casero
      casera natural caliente frío fría crujiente verde blanco blanca pequeño pequeña grande filete pechuga muslo servido
      servida temporada virgen extra alérgenos`,
    vague: 'salsa',
    smoked: 'ahumado ahumada',
    dried: 'curado curada seco',
    pickled: 'encurtido encurtida',
    canned: 'lata conserva',
    treated: 'marinado marinada adobado adobada escabeche fermentado fermentada',
    vegan: 'vegano vegana',
    meatless: 'vegetariano vegetariana',
  },
  names: { fish: 'pez, pez mantequilla, pez limón', 'stir-fry': 'wok' },
  allergies: { milk: 'lácteos', nuts: 'frutos_de_cáscara', seafood: 'crustáceos moluscos', sulphites: 'azufre' },
};
