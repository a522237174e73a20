export default {
  sections: `meniu aperitive gustări calde reci ciorbe ciorbă supe salate garnituri feluri principale preparate
    deserturi`,
  recipeSections: 'supe ciorbe',
  drinkSections: 'băuturi vinuri bere răcoritoare cafea',
  offers: 'alegere opțional',
  traces: 'urme alergeni conține',
  cookedIn: 'în umplut umplută umplute umpluți înăbușit marinat marinată gratinat gratinate',
  served: 'servit servită servite garnitură alături',
  nutrition: 'nutriționale energetică glucide zaharuri proteine grăsimi acizi grași saturați',
  smallPrint: 'rugăm prețurile tva',
};
