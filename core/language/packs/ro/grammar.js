export default {
  without: 'fără',
  and: 'și plus',
  or: 'sau ori nici',
  with: 'cu în la pe peste',
  of: 'de din',
  articles: 'un o niște pic puțin puțină',
  common: `eu mea meu mele mei mă îmi mi am ai are e este sunt pot poate să ce care cum când dacă nu dar pentru după
    înainte acest această asta mai foarte ar aș se a al ale lui până ales pare`,
  // Articles and cases, then diminutives.
  endings: `ul> ului> l> lui> le> lor> a> a>e ua> i> ii> ii>ie ii>iu ile>ie ile>a ile>e ilor>ie ilor>a ilor> e>a ele>a
    elor>a ei>a ii>a i>a i>e ele>ea uri> urile>
    ut> uti> uta>a ute>a eluta>ea ita>a ita>e ite>a ulita>a ica>a ica>e ic>e el> ei> ior> iori> ioara>ie ioare>ie isor>e
    usor> ulet> uleti>`,
  respellings:
    'suc_de_>suc_natural_de_ suc_de_>fresh_de_ supă_de_>supă_cremă_de_ supă_cremă_>supă_ _de_>_din_ _de_>_ â>î',
  shortWords: 'ou',
  agrees: true,
  headFirst: true,
};
