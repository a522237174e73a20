export default {
  without: 'sans',
  and: 'et',
  or: 'ou ni',
  with: 'avec à au aux en sur dans',
  of: 'de du des d',
  articles: 'le la les l un une son sa ses',
  common: 'je j mon ma mes est sont ai peux puis que quoi pourquoi ne pas mais pour par notre nos ce',
  endings: 's> x>',
  agrees: true,
  headFirst: true,
};
