// The groups are explained in ../../questions.js.
import everyday from './everyday.js';

const CHILD = 'baby|kind|kinder|kleinkind|sohn|tochter';
const FAMILY = 'mann|frau|mutter|mama|oma|freund|freundin|schwester|familie';

export default {
  asking: {
    asks: `was welche welcher welches welchen warum wieso weshalb wie womit wodurch wieviel
      darf|kann|soll|sollte|muss|könnte|dürfte|vertrage|vertrag|esse|ess|koche|koch|trinke|nehme|ersetze|bestelle_ich
      darf|kann|soll|sollte|muss|verträgt_man dürfen|können_wir kannst|hast|weißt|hältst|meinst|empfiehlst|sagst_du
      darf|kann_mein|meine_${CHILD} sag|gib|zeig|nenn|nenne|schlag_mir du_mir ob ob_ich ich_frage_mich ja_oder_nein bewertung`,
    opens:
      'ist is sind geht gehen gehts hat haben enthält enthalten gibt gibts wäre wären passt passen zählt gilt darf kann',
  },
  harmless: {
    courtesy: `bitte hallo hi hey moin servus sorry ähm hm hmm ach ja na super guten_morgen|abend|tag kurze|dumme|blöde_frage
      frage sag_mal 🙂 😊 🙏 😋 👍 🤔 😅`,
    says: `ich_will|möchte|mag|liebe|vermisse|würde|wollte|koche|backe|mache|plane|suche|esse|trinke|dachte|vertrage ich_hätte_lust|gern|gerne|bock|mal
      ich_habe|hab_lust|hunger|appetit|bock|gelesen|gehört|noch|histaminintoleranz|hit|mcas
      habe|hab_lust|hunger|appetit|bock|gelesen|gehört|noch ich_habe|hab_so|voll|total_lust|hunger|bock
      hab_so|voll|total_lust|hunger|bock ich_brauche_ideen|eine|einen|ein|was|etwas brauche_ideen
      ich_bin_vegan|veganer|veganerin|vegetarier|vegetarierin|schwanger|hungrig|eingeladen|unterwegs|unsicher
      bin_vegan|veganerin|vegetarierin|schwanger|hungrig|eingeladen|unterwegs ich_bin_im|beim_restaurant|supermarkt|bäcker
      bin_im|beim_restaurant|supermarkt|bäcker|italiener|einkaufen wir_gehen|grillen|kochen|bestellen|wollen|essen
      ich|du_mir für_mich|uns|${CHILD} wenn|falls|die|das|den|was_ich vertrage|mag_ich_nicht oder_nicht oder_eher|lieber|besser_nicht
      wenn|falls_es|er|sie für_mein|meine|meinen_${CHILD}|${FAMILY} mein|meine_${FAMILY}_kocht|macht|backt|sagt|meint
      meiner|meine_diät|liste|intoleranz|histaminintoleranz nach_dem_essen|frühstück|sport|kochen zu_müde_zum_kochen
      in|während_der_auslassdiät|karenz|karenzphase|eliminationsphase`,
    eat: `essen esse ess trinken trinke kochen koche koch backen backe machen nehmen nehme verwenden benutzen probieren bestellen
      bestelle kaufen frühstücken snacken naschen knabbern futtern mitnehmen genießen braten grillen würzen süßen`,
    good: `ok okay oke safe sicher gut besser beste besten erlaubt verträglich verträglicher geeignet unbedenklich ordnung
      histaminarm bekömmlich empfehlenswert unproblematisch gesund klar wenig|weniger|wenigsten_histamin geht gehen`,
    anyFood: `lebensmittel nahrungsmittel essen mahlzeit gericht etwas irgendwas was sachen zeug option produkt zutat küche
      ernährung diät soße aufstrich belag beilage sorte`,
    topic: 'histamin histamingehalt histaminintoleranz hit mcas liste stimmt steht sieht schaut gibt mit',
    period: 'tag woche monat stunde mal prozent',
    ...everyday,
  },
  bound: {
    pointing: 'es das dies alles',
    speaker: 'ich wir habe hab',
    describes: 'mein meine meinen meinem schnelles schnelle leichtes',
    doubt: `nicht nich net nix schlecht schlechter schlimm schlimmer unverträglich problem problematisch bedenklich tabu verboten
      kritisch ungünstig schädlich hoch niedrig sehr`,
    ate: 'gegessen getrunken ich_hatte hatte',
    refuses:
      'ich_mag|esse|vertrage|will_kein|keine|keinen mag|vertrage_kein|keine|keinen keine_lust_auf keinen_bock_auf außer',
  },
  intents: {
    what: 'was welche welcher welches welchen womit',
    why: 'warum wieso weshalb grund warum|wieso_nicht',
    instead: 'statt anstatt anstelle stattdessen *ersatz ersetz* alternativ*',
    more: 'mehr weitere andere anderes sonst noch',
    ideas: '*idee *ideen vorschl* *rezept *rezepte empfehl* empfiehl* hunger hungrig tipp tipps',
    goesWith: 'ich_mit|zu|aufs passt|passen_zu|zum',
    avoid: 'meiden vermeiden weglassen verzichten viel|meisten_histamin histaminreich histaminhaltig histaminbombe',
    myList: 'meine_verträglichkeit vertrage',
    leftovers: `reste aufwärm* aufgewärmt* einfrier* eingefroren* kühlschrank aufbewahr* vortag von_gestern|vorgestern tage_alt
      vorkochen nächsten_tag`,
    restaurant:
      'restaurant auswärts essen_gehen speisekarte kellner kantine beim|zum_italiener|griechen|chinesen|inder|asiaten',
    reintroduce: 'wiedereinführ* wieder_einführen führe_ich',
    histamine: 'was_ist|bedeutet_histamin|histaminintoleranz|dao|mcas',
    triggers: `auslöser trigger meine_auslöser|trigger triggert triggert_mich muster verdächtig auffällig was_fällt fällt_auf
      mein|meinem_tagebuch meine|meinen_schlechten_tage war_vor`,
    nextTest: 'als_nächstes nächster_test ich_testen|wiedereinführen testen',
    dietWent: `hat_die|meine_diät|auslassdiät|karenz|phase_geholfen|gewirkt|funktioniert
      hat_die|meine_diät|auslassdiät|karenz|phase_was|etwas_gebracht hilft|wirkt|lief|läuft_die|meine_diät|auslassdiät|karenz|phase`,
    lookUp: 'was_habe|hab_ich wie_war',
    thanks: 'danke dankeschön vielen_dank',
  },
  meals: {
    breakfast: 'frühstück* morgens früh',
    lunch: 'mittag*',
    dinner: 'abend*',
    snack: 'snack* zwischendurch zwischenmahlzeit knabbern',
  },
  categories: {
    fruit: 'obst obstsorte früchte',
    vegetables: 'gemüse gemüsesorte',
    meat: 'fleisch fleischsorte',
    drinks: 'getränk trinken',
    grains: 'getreide',
    dairy: 'milchprodukt',
    seasonings: 'gewürze kräuter würzen',
    sweets: 'süßigkeit süßes nachtisch dessert naschen',
  },
  diets: {
    vegan: 'vegan*',
    vegetarian: 'vegetari* fleischlos fleischfrei',
    dairyFree: 'milchfrei laktosefrei',
    glutenFree: 'glutenfrei zöliakie',
  },
  days: {
    today: 'heute',
    yesterday: 'gestern letzte_nacht',
    dayBefore: 'vorgestern',
    daysAgo: 'tagen',
    weekday: 'montag dienstag mittwoch donnerstag freitag samstag sonntag',
  },
  hints: {
    worked: 'geholfen hilft gewirkt wirkt gebracht bringt funktioniert besser_seit seit_ich lief',
    cause: 'verursach* ausgelöst löst lösen auslösen ursache woran woher passiert los',
    did: 'geholfen gewirkt gebracht',
    advice: 'soll sollte kann darf würde',
    ofFood: 'essen histamin histaminarm histaminreich',
    amount: 'wieviel wie_viel|viele|oft',
    diet: '*diät karenz* *phase',
    take: 'nehmen nehme kapsel',
    onlyHistamine: `schwanger* stillzeit ${CHILD} verschimmelt* abgelaufen* verdorben* rohes|roher|rohe_hähnchen|fleisch|ei|fisch|hack`,
  },
  factors: {
    cold: 'kälte kalte_luft',
    heat: 'hitze wärme sonne sauna',
    weatherChange: 'wetter*',
    exercise: 'sport training joggen',
    pollen: 'pollen',
    strongScents: 'parfüm duft düfte gerüche',
    stress: 'stress',
    sleep: 'schlaf schlafmangel',
    cycle: 'periode zyklus hormone',
  },
  concerns: {
    crisis:
      'suizid* selbstmord* umbringen bringe|bring_mich_um nicht_mehr_leben will|möchte_sterben leben_nehmen antun',
    allergy: '*allerg* alerg*',
    medical: `diagnos* habe|hab_ich_mcas|hit|histaminintoleranz habe|hab_ich_eine|einen_histaminintoleranz|dao dosis dosier*
      *tablette* pille heilen heilbar heilung absetzen einnehmen zum_arzt`,
    helpless: `hilfe hilf helft was_tun was_jetzt|nun was_soll|kann_ich_tun was_soll_ich_machen was_mache|mach_ich kribbel*
      habe|hab_einen_schub habe|hab_eine_reaktion`,
    strictDiet: 'abgenommen untergewicht nichts_mehr_essen angst_zu_essen angst_vor_dem_essen auslassdiät karenz*',
    body: `fühle fühlt gefühlt unwohl krank elend mies symptom beschwerden schub schübe reaktion reagiere reagiert auge körper
      blut fieber *schmerz* *ausschlag geht|ging_es_mir mir_geht|gehts|ging|ist|war gehts|gings_mir meine_leber|niere`,
    telling: 'es|alles_ist|geht und|aber_jetzt kann_nicht|nichts|kein|keine|kaum ist_das_normal',
  },
  replies: {
    approves: 'sicher verträglich unbedenklich histaminarm kannst ok okay in_ordnung',
    denies: 'nicht kein meid* statt* ohne',
    you: 'du_hast|leidest hast|leidest_du',
    condition: 'mcas mastozyt* histaminintoleranz dao',
  },
};
