export default {
  roles: {
    number: 'unu una doi două trei patru cinci șase zece jumătate sfert câteva câțiva',
    unit: `x g gr gram grame kg ml cl l litru litri pahar pahare cană ceașcă cești sticlă halbă bol castron farfurie felie
      bucată buc porție lingură linguriță mână pumn cupă pachet pungă plic cub cuburi cățel căței legătură`,
    plain: `grătar cuptor abur aburi tigaie ceaun jar plită rotisor tavă grill fript friptă
      copt coaptă fiert fiartă fierte prăjit prăjită sotat sotată sote călit călită înăbușit înăbușită
      rumenit rumenită gătit gătită poșat poșată tocat tocată tăiat tăiată feliat feliată ras rasă
      măcinat măcinată pasat pasată zdrobit zdrobită stors stoarsă decojit decojită dezosat dezosată
      topit topită congelat congelată decongelat crud crudă cruzi proaspăt proaspătă proaspeți proaspete
      casă casei țară grădină bio eco simplu simplă natur natural naturală clasic clasică tradițional
      tradițională cald caldă rece fierbinte crocant crocantă fraged fragedă moale moi tare verde verzi
      alb albă negru neagră negre roșu galben galbenă brun brună blondă mic mică mare mari mediu
      medie mini baby întreg întreagă dublu slab slabă gras grasă degresat degresată integral integrală
      sec demisec demidulce lung scurt light zero fresh extra virgin extravirgin plată nesărat nesărată
      neîndulcit asortat asortată mixt mixtă file piept pulpă pulpe ciocănele cotlet cotlete mușchi
      mușchiuleț spată fulgi boabe frunze rondele fâșii bucățele garnitură servit servită sezon mult
      multă doar apoi cam azi dejun prânz cină gustare dimineața seara mâncat băut alergeni bob_lung
      bob_rotund`,
    vague: `cremă pastă pudră praf mix amestec umplut umplută gratinat gratinată picant
      picantă iute dulce acru acră sărat sărată baton desert meniu platou mâncare mâncărică preparat
      specialitate băutură compot topping crustă friptură ruladă țărănesc țărănească țărănești românesc
      românească grecesc italian mexican bunica mama restaurant merită vine vina masă roma suc_propriu
      durere_de_burtă dureri_de_burtă cherry`,
    smoked: 'afumat afumată',
    dried: 'uscat uscată deshidratat deshidratată',
    pickled: 'murat murată',
    canned: 'conservă doză',
    treated: 'fermentat fermentată maturat maturată marinat marinată confiat confiată crispy',
    leftover: 'resturi rămas rămasă reîncălzit reîncălzită de_ieri de_aseară',
    vegan: 'vegan vegană vegetal vegetală de_post',
    meatless: 'vegetarian vegetariană',
    alcoholFree: 'non_alcool non_alcoolic 0%_alcool',
    instead: 'în_loc_de',
    // Without its accent, pește (fish) is peste (over).
    idiom:
      'peste_noapte peste_zi peste_tot peste_un peste_o peste_două peste_trei peste_câteva peste_weekend peste_care',
  },
  // Tripe, millet and mici, but far more often a belly, "my" and "small". They are food after the words of `beforeFood`.
  rarelyFood: 'burtă mei mici',
  beforeFood: 'mânca mănânc mâncat consuma consum cu și sau fără despre de',
  // A small word that is a food when the text is typed without accents.
  unaccentedFood: 'peste',
  flavour: 'aromă gust',
  purpose: 'sos blat aluat stil',
  general:
    'budincă ciulama saramură rasol ciolan ceafă aripioare tartar dressing cocktail chips chipsuri piure iahnie drob',
  names: {
    apple: 'mere roșii',
    grapes: 'struguri roșii',
    orange: 'portocale roșii',
    berries: 'fructe roșii',
    lentils: 'linte roșie',
    potato: 'cartofi roșii',
    radish: 'ridichi roșii',
    'bell-pepper': 'ardei roșii, kapia, capia',
    lettuce: 'salată roșie, frunze de salată, mix de salată, salată mix',
    meat: 'carne roșie, cărnuri',
    beef: 'văcuță, mânzat, vițică',
    steak: 'vrăbioară',
    chicken: 'cocoșel',
    pork: 'purcel, fleică, jumări, șorici, mangaliță, cotlet de porc',
    'chicken bread-roll': 'burger de pui',
    vegetables: 'foi de viță, crudități',
    juice: 'nectar',
    vodka: 'Stalinskaya',
    lamb: 'berbec, carne de oaie',
    meatballs: 'perișoare, chiftea, chifteluță',
    sausage: 'cabanos, virșli, pleșcoi, cabanossi, cârnăței',
    egg: 'ochi de ou, ou de găină, ouă de găină, ou ochi',
    cheese: 'brânză de oaie, brânză de oi',
    'curd-cheese': 'brânză de vacă, brânzică',
    'mashed-potato': 'piure, cartofi piure',
    chips: 'scrijele, cartofi wedges',
    'tomato-paste': 'pastă de roșii',
    'sunflower-seeds': 'semințe de floare',
    'sunflower-oil': 'ulei de floare',
    pasta: 'fidea, fusilli, spaghetti',
    pastry: 'plăcintă, tartă, pateuri, saleuri, ștrudel, foi de plăcintă',
    millet: 'terci de mei',
    'herbal-tea': 'infuzie, ceai de sunătoare, ceai de gălbenele',
    'elderflower-cordial': 'socată',
    'soft-drink': 'băutură carbogazoasă, suc carbogazos',
    water: 'Dorna, Borsec, Aqua Carpatica',
    beer: 'Ursus, Timișoreana, Ciuc, Bergenbier',
    wine: 'Fetească, Jidvei, Cotnari, Murfatlar, Purcari, Tămâioasă, Busuioacă',
    brandy: 'vinars, Alexandrion',
    'plum-brandy': 'horincă, palincă',
    pizza: 'pizza Margarita',
    'apple-pie': 'plăcintă de mere',
    'rice-pudding': 'budincă de orez, budincă de orez cu lapte',
    kebab: 'kebap',
    'spare-ribs': 'costițe, costițe de porc',
    soup: 'supă cream',
    telemea: 'telemea de oaie, telemea de vacă, telemea de capră',
    'sour-cream': 'smântânică',
    cream: 'smântână dulce, smântână de gătit, smântână lichidă',
    'wheat yeast mozzarella': 'pizza albă',
    tzatziki: 'cacik',
    olives: 'kalamata',
    mushrooms: 'ghebe',
    'black-pepper': 'piper verde',
    chilli: 'ardei picant, peperoncino',
    sweetcorn: 'porumb dulce',
    bread: 'pită de casă',
    'caesar-salad': 'salată Cezar',
    'biscuits cocoa': 'salam de biscuiți',
    'blue-cheese': 'Dor Blue',
    herbs: 'ierburi aromate',
    'steak-tartare': 'tartar de vită',
    nuts: 'fructe cu coajă',
  },
  allergies: {
    milk: 'lactate cazein*',
    gluten: 'celiachi*',
    nuts: 'fructe_cu_coajă',
    seafood: 'crustacee moluște',
    celery: 'țelină',
    sulphites: 'sulf',
  },
};
