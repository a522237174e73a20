// The groups are explained in ../../questions.js. A verb needs no pronoun here, so "sunt" and "pot" are watched as "I" is.
import everyday from './everyday.js';

const CHILD = 'copil|copilul|copii|bebeluș|bebelușul|bebe|fiul|fiica|fetița|băiatul';

export default {
  asking: {
    asks: `ce care cum cât câte câtă câți oare de_ce dc ce_am_voie pot putem se_poate am|avem_voie aș_putea e|este_voie
      spune|zi|dă|arată|recomandă|sugerează_mi îmi_spui|zici|dai|recomanzi|sugerezi poți știi mă_întreb mă_întrebam da_sau_nu bun|bună|bune|ok_sau_rău|rea|rele|nu
      poate_${CHILD} ${CHILD}_poate|are_mânca|bea|voie evaluare părere`,
    opens: 'e este îi sunt are au conține conțin merge merg există trebuie să ar ai',
  },
  harmless: {
    courtesy: `te|vă_rog pls salut bună bună_ziua|seara|dimineața hei hey scuze auzi hmm păi deci da super o_întrebare
      întrebare_scurtă|rapidă încă_ceva apropo tot_eu_sunt 🙂 😊 🙏 😋 👍 🤔 😅`,
    says: `vreau aș_vrea|mânca|bea îmi|mi_place|plac ador am_poftă|chef mi_e_poftă|foame|dor îmi_e|este_poftă|foame
      am_citit|auzit|cumpărat|gătit am_nevoie_de_inspirație|idei|o|un am_intoleranță am_în_frigider am_niște am_acasă
      sunt_vegan|vegană|vegetarian|vegetariană|însărcinată|gravidă|invitată|invitat sunt_la_restaurant|magazin|piață|birou
      pentru|pt|ptr_mine|noi în_cazul_meu pot|mănânc|voie_eu mergem sau_nu sau_mai_bine_nu pentru_${CHILD}
      n|nu_am_chef|timp n|nu_am_niciun_chef nu_știu prea_obosit|obosită_să_gătesc dieta|lista_mea după_masă|cină|prânz după_amiaza să_mi|îmi_fac|iau|pun
      îmi_fac|iau|pun_la|de|pentru îmi_face_bine mi_se_potrivește`,
    eat: `mânca mănânc mănînc manc mâncăm mânânci bea beau bem consuma consum consumat găti gătesc folosi folosesc încerca încerc
      pune pun adaug adăuga comand comanda cumpăr cumpăra ronțăi pregăti pregătesc prepara aleg alege de_mâncat|băut pot_face|lua`,
    good: `ok okay oki safe sigur sigură siguri sigure bun bună buni bune bine regulă permis permisă permise potrivit potrivită
      potrivite recomandat recomandată indicat indicată tolerat tolerată sănătos idee_bună|rea|proastă merge merg puțină_histamină
      sărac|săracă|sărace_în_histamină`,
    anyFood: 'aliment alimente mâncare mâncăruri masă mese opțiune variantă produs dietă regim sos garnitură',
    anything: 'ceva altceva chestii',
    topic: 'histamină histamina intoleranță mcas listă adevărat contează posibil valabil despre',
    period: 'zi zile săptămână lună oră ore ori',
    ...everyday,
  },
  bound: {
    pointing: 'asta tot totul de_la',
    speaker:
      'eu noi am avem copiii mama soțul soția bunica sora|mama|prietena|soacra|soția_mea soțul|fratele|prietenul_meu',
    describes: 'meu mea mele repede rapid rapidă rapide ușor ușoară făcut făcută',
    doubt:
      'nu nu_am_voie n_am_voie rău rea rele prost proastă riscant riscantă problematic contraindicat contraindicată interzis interzisă interzise problemă probleme nociv strică dăunează ridicat scăzut foarte',
    ate: 'am_mâncat|băut mâncat băut',
    refuses: `nu_mi|îmi_place|plac nu_mănânc|vreau|tolerez|suport nu_pot_mânca în_afară_de dar|doar|numai_nu nu_iar|tot m_am_săturat|plictisit_de`,
  },
  intents: {
    what: 'ce care',
    why: 'de_ce dc motiv de_ce_nu',
    instead: 'în_loc|locul|schimb alternativ* înlocu*',
    more: 'alte altceva altă mai_multe mai_dă|ai|zi',
    ideas: 'idee idei sugest* suger* rețet* recomanzi recomandă recomandări foame inspirație',
    goesWith: 'găti|gătesc|face|mânca|merge_cu pun|pune_pe',
    avoid: 'evit evita evitat feresc renunț multă_histamină bogat|bogată|bogate_în_histamină ce_nu_pot_mânca',
    myList: 'toleranțele_mele toleranțele tolerez',
    leftovers:
      'resturi reîncălz* congela congelez congelator frigider păstra păstrez păstrat de_ieri|alaltăieri|aseară rămas* a_doua_zi',
    restaurant: 'restaurant în_oraș meniu chelner ospătar mcdonalds',
    reintroduce: 'reintroduc*',
    histamine: 'ce_este|e|înseamnă_histamina|dao|mcas|intoleranța',
    triggers: `declanșator* mă|îmi_declanșează declanșatorii_mei tipar tipare suspect iese_în_evidență jurnal jurnalul_meu
      zilele|zilelor_mele_proaste|rele zilele|zilelor_proaste|rele precedat`,
    nextTest: 'testez testa să_reintroduc următorul în_continuare mai_departe',
    dietWent: `a_funcționat|mers|ajutat_dieta|regimul|faza m_a_ajutat_dieta|regimul funcționează|ajută|merge_dieta|regimul
      dieta|regimul_a_funcționat|mers|ajutat`,
    lookUp: 'ce_am_mâncat|notat|băut cum_a_fost',
    thanks: 'mulțum* mersi merci ms',
  },
  meals: {
    breakfast: 'mic|micul_dejun dimineața',
    lunch: 'prânz la_pachet',
    dinner: 'cină seara diseară deseară',
    snack: 'gustare gustări snack ronțăi',
  },
  categories: {
    fruit: 'fructe fruct',
    vegetables: 'legume',
    meat: 'carne cărnuri',
    drinks: 'băuturi bea beau',
    grains: 'cereale',
    dairy: 'lactate',
    seasonings: 'condimente verdețuri',
    sweets: 'ceva_dulce dulciuri bomboane desert',
  },
  diets: {
    vegan: 'vegan* țin|de|în_post',
    vegetarian: 'vegetari*',
    dairyFree: 'fără_lactoză',
    glutenFree: 'celiachie fără_gluten',
  },
  days: {
    today: 'azi astăzi',
    yesterday: 'ieri aseară azi_noapte',
    dayBefore: 'alaltăieri',
    daysAgo: 'zile',
    weekday: 'luni marți miercuri joi vineri sâmbătă duminică',
  },
  hints: {
    worked: 'funcțion* ajutat ajută efect mers de_când_iau',
    cause: 'cauz* provoac* provocat declanș* întâmplat de_la_ce înainte',
    subordinate: 'înainte până dacă când că fiindcă deși',
    circumstance: 'sunt dacă când că fiindcă deși dar și iar cu pentru pt contra',
    wants: 'trebuie|vreau|caut|vrea_ceva|o|un',
    did: 'a_ajutat|funcționat a_avut_efect',
    advice: 'să pot ar',
    ofFood: 'mânca mănânc histamină',
    diet: 'dietă regim fază eliminare',
    take: 'iau lua capsul*',
    onlyHistamine: `însărcinat* gravid* sarcină alăpt* ${CHILD} mucegăit* expirat* stricat* pui|carne|ou|ouă|pește|lapte_crud`,
  },
  factors: {
    cold: 'frig aer_rece',
    heat: 'căldură soare saună',
    weatherChange: 'vreme',
    exercise: 'sport efort alergat',
    pollen: 'polen',
    strongScents: 'parfum mirosuri',
    stress: 'stres',
    sleep: 'somn',
    cycle: 'ciclu menstr* hormoni',
  },
  concerns: {
    crisis: 'sinucid* vreau_să_mor nu_mai_vreau_să_trăiesc nu_mai_vreau_să_exist mă_omor pun_capăt',
    allergy: 'alerg* allerg*',
    medical:
      'diagnos* sufăr_de oare_am am_mcas|deficit ce_doză dozaj pastil* vindec* tratament* calmant* la_medic|doctor',
    helpless:
      'prea_târziu ajutor ajutați ajută_mă ce_fac ce_să|mă_fac ce_pot_să_fac am_o_criză|reacție furnic* frică speriat* medic doctor spital injecți* urgent nu_mai_pot|poate',
    strictDiet: 'slăbit slăbesc nu_mai_pot_mânca_nimic frică_să_mănânc',
    body: `simt simte simțit bolnav simptom* criză puseu reacți* ochi corp sânge febră amorț* palid* e|este|sunt|făcut|face|tot|cam_vânăt tremur* transpir* ard arde ustur* cianoz* cianotic* confuz* mor moare otrăv* oxigen comă șoc durer* doare mi_e|este_rău
      îmi|îi|mi_e|este mi|i_se_face fost|făcut_rău`,
    telling:
      'de_când mă el ea ceva_nu|e|este nu_sunt|e|este_bine|ok nu_pot|poate și|dar|iar_acum e|este_normal nu_mai_merge tot_mai din_ce_în_ce ce_am',
  },
  suffixes: 'am>a at>a ata>a ate>a eaza>a im>i it>i ita>i ite>i este>esc im>esc oasa>os oase>os',
  replies: {
    approves: 'sigur sigură sigure în_regulă poți_mânca|bea|consuma ok',
    denies: 'nu evit* loc fără',
    you: 'ai suferi_de',
    condition: 'mcas mastocit* intoleranță dao',
  },
};
