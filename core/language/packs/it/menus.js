export default {
  sections: 'antipasti primi secondi piatti contorni insalate pizze dolci fritti dessert gelati panini nostri',
  recipeSections: 'zuppe minestre fritti fritture',
  drinkSections: 'bevande bibite vini birre caffetteria liquori amari',
  offers: 'scelta aggiunta richiesta',
  traces: 'tracce allergeni contiene',
  cookedIn: 'in al allo alla ai agli alle all ripieno ripiena ripieni farcito brasato marinato gratinato mantecato',
  served: 'servito servita serviti contorno accompagnato guarnito',
  nutrition: 'nutrizionali energia carboidrati zuccheri grassi',
  smallPrint: 'coperto servizio prezzi prenotazione surgelato surgelati',
};
