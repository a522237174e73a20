export default {
  without: 'senza',
  and: 'e ed',
  or: 'o oppure né',
  with: 'con al allo alla ai agli alle all in su sul sulla da',
  of: 'di del dello della dei degli delle dell d',
  articles: 'il lo la i gli le l un uno una',
  common: 'io mi mio mia è sono ho posso che cosa perché come non ma per nostro nostra nostri',
  endings: 'i>o i>e i>io e>a che>ca chi>co ghe>ga ghi>go ce>cia',
  agrees: true,
  headFirst: true,
};
