export default {
  without: 'sin',
  and: 'y e',
  or: 'o u ni',
  with: 'con a al en sobre',
  of: 'de del',
  articles: 'el la los las un una unos unas su sus',
  common: 'yo me mi te es son tengo puedo que qué por porque como no pero para nuestro nuestra nuestros nuestras se',
  endings: 's> es> ces>z itas>a itos>o ita>a ito>o',
  agrees: true,
  headFirst: true,
};
