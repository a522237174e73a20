// core/menus/vocabulary.js explains each list.
export default {
  sections: `menu starters appetizers appetisers mains main courses dishes meals sides soups salads desserts specials
    breakfast lunch dinner pizzas burgers sandwiches warm hot cold our soup curries ice creams sorbets`,
  recipeSections: 'soup soups',
  drinkSections: 'drinks beverages wines wine beers beer cocktails spirits coffees teas juices',
  offers: 'add optional choice choose',
  traces: 'may traces allergens contains',
  cookedIn: `in stuffed filled braised stewed marinated glazed crusted coated battered cooked simmered tossed infused
    mixed baked`,
  served: 'served topped garnished side sides accompanied drizzled',
  nutrition: 'kcal kj energy nutrition nutritional protein carbohydrate carbohydrates sugars fat saturates fibre',
  smallPrint: 'please prices allergies intolerances undercooked gratuity vat charge phone tel wifi',
};
