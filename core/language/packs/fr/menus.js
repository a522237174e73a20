export default {
  sections: 'carte entrées plats salades accompagnements fromages viandes poissons glaces nos',
  recipeSections: 'soupes potages',
  drinkSections: 'boissons vins bières apéritifs digestifs',
  offers: 'choix supplément',
  traces: 'allergènes contient',
  cookedIn: 'à au aux en dans farci farcie farcis braisé braisée mijoté mariné marinée gratiné',
  served: 'servi servie accompagné accompagnée garniture',
  nutrition: 'nutritionnelles énergie glucides lipides protéines',
  smallPrint: 'prix veuillez réservation',
};
