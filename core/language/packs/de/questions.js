// The groups are explained in ../../questions.js.
import everyday from './everyday.js';

const CHILD = 'baby|kind|kinder|kleinkind|sohn|tochter';
const FAMILY = 'mann|frau|mutter|mama|oma|freund|freundin|schwester|familie';

export default {
  asking: {
    asks: `was welche welcher welches welchen warum wieso weshalb wie womit wodurch wieviel
      darf|kann|soll|sollte|muss|könnte|dürfte|vertrage|vertrag|esse|ess|koche|koch|trinke|nehme|ersetze|bestelle_ich
      darf|kann|soll|sollte|muss|verträgt_man dürfen|können_wir kannst|hast|weißt|hältst|meinst|empfiehlst|sagst_du
      darf|kann_mein|meine_${CHILD} sag|gib|zeig|nenn|nenne|schlag_mir du_mir ob ob_ich ich_frage_mich ja_oder_nein gut|ok_oder_schlecht|nicht bewertung`,
    opens:
      'war waren ist is sind geht gehen gehts hat haben enthält enthalten gibt gibts wäre wären passt passen zählt gilt darf kann',
  },
  harmless: {
    courtesy: `bitte hallo hi hey moin huhu servus sorry ähm hm hmm ach ja na super guten_morgen|abend|tag kurze|dumme|blöde_frage
      frage noch_was|etwas noch_eine_frage also übrigens nochmal sag_mal 🙂 😊 🙏 😋 👍 🤔 😅`,
    says: `ich_will|möchte|mag|liebe|vermisse|würde|wollte|koche|backe|mache|plane|suche|esse|trinke|dachte|vertrage ich_hätte_lust|gern|gerne|bock|mal
      ich_habe|hab_lust|hunger|heißhunger|appetit|bock|gelesen|gehört|noch|histaminintoleranz|hit|mcas
      habe|hab_lust|hunger|heißhunger|appetit|bock|gelesen|gehört|noch ich_habe|hab_so|voll|total_lust|hunger|bock
      hab_so|voll|total_lust|hunger|bock ich_brauche_ideen|eine|einen|ein|was|etwas brauche_ideen
      ich_bin_vegan|veganer|veganerin|vegetarier|vegetarierin|schwanger|hungrig|eingeladen|unterwegs|unsicher
      bin_vegan|veganerin|vegetarierin|schwanger|hungrig|eingeladen|unterwegs ich_bin_im|beim|bei|auf bin_im|beim|bei|auf
      bin_montag|dienstag|mittwoch|donnerstag|freitag|samstag|sonntag|morgen|heute|nachher_zum|bei|beim|im|auf|eingeladen bin_gerade|grad_im|beim|bei|auf wir_gehen|grillen|kochen|bestellen|wollen|essen
      ich|du_mir für_mich|uns|${CHILD} wenn|falls|die|das|den|was_ich vertrage|mag_ich_nicht oder_nicht oder_eher|lieber|besser_nicht
      wenn|falls_es|er|sie für_mein|meine|meinen_${CHILD}|${FAMILY} mein|meine_${FAMILY}_sagt|meint
      meiner|meine_diät|liste|intoleranz|histaminintoleranz nach_dem_essen|frühstück|sport|kochen zu_müde|platt|faul|kaputt_zum_kochen|denken bin_zu_müde|platt|faul|kaputt_zum keine_kraft|energie_zum_kochen ich_weiß_nicht weiß_nicht
      in|während_der_auslassdiät|karenz|karenzphase|eliminationsphase`,
    eat: `essen esse ess trinken trinke kochen koche koch backen backe machen nehmen nehme verwenden benutzen probieren bestellen
      bestelle kaufen frühstücken snacken naschen knabbern futtern mitnehmen genießen braten grillen würzen süßen`,
    good: `ok okay oke safe sicher gut besser beste besten erlaubt verträglich verträglicher geeignet unbedenklich ordnung
      histaminarm bekömmlich empfehlenswert unproblematisch gesund klar wenig|weniger|wenigsten_histamin geht gehen gute|schlechte|blöde_idee`,
    anyFood: `lebensmittel nahrungsmittel essen mahlzeit gericht option produkt zutat küche
      ernährung diät soße aufstrich belag beilage sorte`,
    anything: 'etwas irgendwas was sachen zeug',
    topic:
      'histamin histamingehalt histaminintoleranz hit mcas verboten tabu egal ginge gilt zählt urteil gleiche selbe klappt passt richtig möglich liste stimmt steht sieht schaut gibt mit',
    period: 'tag woche monat stunde mal prozent',
    ...everyday,
  },
  bound: {
    pointing: 'es das dies alles',
    speaker: `ich wir habe hab mein|meine_${FAMILY} die_kinder`,
    describes: 'mein meine meinen meinem schnelles schnelle leichtes',
    doubt: `nicht nich net nix schlecht schlechter schlimm schlimmer schlimmsten schlechtesten unverträglich problem problematisch bedenklich tabu verboten
      kritisch ungünstig schädlich schadet schaden hoch niedrig sehr`,
    ate: 'gegessen getrunken ich_hatte hatte',
    refuses:
      'ich_mag|esse|vertrage|will_kein|keine|keinen mag|vertrage_kein|keine|keinen keine_lust_auf keinen_bock_auf genug_von außer aber|nur|bloß|bitte_nicht nicht_schon_wieder nicht_wieder|immer',
  },
  intents: {
    what: 'was welche welcher welches welchen womit',
    why: 'warum wieso weshalb grund warum|wieso_nicht|das warum|wieso_denn_nicht',
    instead: 'statt anstatt anstelle stattdessen *ersatz ersetz* alternativ*',
    more: 'mehr weitere andere anderes sonst noch',
    ideas: '*idee *ideen vorschl* *rezept *rezepte empfehl* empfiehl* hunger hungrig tipp tipps inspiration heißhunger',
    goesWith: 'ich_mit|zu|aufs passt|passen_zu|zum',
    avoid:
      'meiden vermeiden weglassen einen_bogen verzichten viel|meisten_histamin histaminreich histaminhaltig histaminbombe',
    myList: 'meine_verträglichkeit vertrage',
    leftovers: `reste aufwärm* aufgewärmt* einfrier* eingefroren* kühlschrank aufbewahr* vortag von_gestern|vorgestern tage_alt
      vorkochen nächsten_tag`,
    restaurant:
      'restaurant auswärts essen_gehen speisekarte kellner mcdonalds kantine beim|zum_italiener|griechen|chinesen|inder|asiaten',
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
    cause: 'verursach* ausgelöst löst lösen auslösen ursache woran woher wovon worauf wodurch passiert los',
    subordinate: 'wenn falls weil da dass seit bevor bis nachdem während obwohl solange sobald',
    circumstance: 'wird werden wenn falls weil da seit während obwohl aber und bei beim mit gegen für trotz wegen',
    wants: 'brauche|brauch|suche|will_was|etwas|ein|eine|einen',
    did: 'geholfen gewirkt gebracht',
    advice: 'soll sollte kann darf würde',
    ofFood: 'essen histamin histaminarm histaminreich',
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
      'suizid* selbstmord* umbringen bringe|bring_mich_um nicht_mehr_leben will|möchte_sterben leben_nehmen antun nicht_mehr_da_sein',
    allergy: '*allerg* alerg*',
    medical: `diagnos* habe|hab_ich_mcas|hit|histaminintoleranz habe|hab_ich_eine|einen_histaminintoleranz|dao dosis dosier*
      *tablette* pille heilen heilbar heilung absetzen einnehmen zum_arzt`,
    helpless: `zu_spät hilfe hilf helft was_tun was_jetzt|nun was_soll|kann_ich_tun was_soll_ich_machen was_mache|mach_ich kribbel* angst arzt ärztin krankenhaus klinik intensiv* pen dringend
      habe|hab_einen_schub habe|hab_eine_reaktion`,
    strictDiet: 'abgenommen untergewicht nichts_mehr_essen angst_zu_essen angst_vor_dem_essen auslassdiät karenz*',
    body: `fühle fühlt gefühlt unwohl krank elend mies symptom beschwerden schub schübe reaktion reagiere reagiert auge körper
      blut fieber taub schwach schlaff blass bleich zitter* schwitz* schweiß* würg* brenn* krampf* schummrig flau wirr verwirrt sterb* stirbt vergift* steckt_fest sauerstoff* koma *schmerz* *ausschlag geht|ging_es_mir mir_geht|gehts|ging|ist|war gehts|gings_mir meine_leber|niere`,
    telling:
      'seit seitdem es|alles_ist|geht|wird stimmt_was|etwas|nicht|gar und|aber_jetzt immer_schlimmer|schlechter wie_lange_noch brauche|brauch_sofort kann_nicht|nichts|kein|keine|kaum ist_das_normal',
  },
  suffixes: 't>en st>en e>en te>en et>en ste> sten> stes> ster> ere> eren> eres>',
  replies: {
    approves: 'sicher verträglich unbedenklich histaminarm kannst ok okay in_ordnung',
    denies: 'nicht kein meid* statt* ohne',
    you: 'du_hast|leidest hast|leidest_du',
    condition: 'mcas mastozyt* histaminintoleranz dao',
  },
};
