export default {
  sections: 'speisekarte vorspeisen suppen hauptgerichte hauptspeisen gerichte beilagen nachspeisen nachtisch unsere',
  recipeSections: 'suppen gebackenes',
  drinkSections: 'getränke weine wein biere bier spirituosen heißgetränke aperitifs säfte',
  offers: 'wahlweise wahl wunsch',
  traces: 'spuren allergene enthält',
  cookedIn: `in im gefüllt gefüllte gefüllter geschmort geschmorte geschmorter mariniert marinierte überbacken
    gratiniert geschwenkt paniert nach`,
  served: 'dazu serviert garniert beilage beilagen',
  nutrition: 'nährwerte brennwert eiweiß kohlenhydrate fett fettsäuren',
  smallPrint: 'bitte preise mwst zusatzstoffe öffnungszeiten ruhetag aufpreis telefon',
};
