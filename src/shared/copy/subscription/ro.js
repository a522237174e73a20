export default {
  banner: {
    trial_one: 'Probă gratuită: încă {{count}} zi',
    trial_few: 'Probă gratuită: încă {{count}} zile',
    trial_other: 'Probă gratuită: încă {{count}} de zile',
    expired: 'Fără abonament. Jurnalul rămâne gratuit',
  },
  standing: {
    none: 'Fără abonament',
    trial: 'Probă gratuită până pe {{date}}',
    active: 'Abonamentul tău este activ',
    expired: 'Perioada de probă sau abonamentul a expirat',
    free: 'Pe acest server totul este gratuit',
  },
  paywall: {
    title: 'Abonament',
    unlocks: 'Un abonament include asistentul, scanarea meniurilor, tiparele și reintroducerile.',
    alwaysFree: 'Jurnalul, căutarea alimentelor, pregătirea pentru medic și toate exporturile rămân gratuite.',
    locked: {
      assistant: 'Asistentul necesită un abonament',
      menuScan: 'Scanarea meniurilor necesită un abonament',
      reports: 'Tiparele și rapoartele necesită un abonament',
      reintroductions: 'Reintroducerile necesită un abonament',
    },
    included: 'Ce include',
    features: {
      assistant: { title: 'Asistent', text: 'Răspunsuri care țin cont de toleranțele tale' },
      menuScan: { title: 'Scanarea meniurilor', text: 'Ce să comanzi și ce să-i ceri ospătarului' },
      reports: { title: 'Tipare', text: 'Rapoarte săptămânale și lunare' },
      reintroductions: { title: 'Reintroduceri', text: 'Testezi un aliment timp de câteva zile' },
    },
    choosePlan: 'Alege un abonament',
    plan: { monthly: 'Lunar', yearly: 'Anual' },
    renewal: { monthly: 'O plată pe lună', yearly: 'O plată pe an' },
    subscribe: 'Abonează-te',
    restore: 'Restaurează achiziția',
    noCharge: 'Acest server folosește plăți de test. Nu plătești nimic.',
    bought: 'Mulțumim. Totul este deblocat.',
    restored: 'Achiziția ta a fost restaurată.',
    nothingToRestore: 'Nu am găsit nicio achiziție anterioară pe acest dispozitiv.',
    price: { monthly: '{{price}} pe lună', yearly: '{{price}} pe an' },
    renews:
      'Plătești prin contul tău {{store}}. Abonamentul se reînnoiește automat dacă nu îl anulezi acolo cu cel puțin 24 de ore înainte să expire.',
    terms: 'Condiții de utilizare',
    noPrices:
      'Prețurile nu s-au putut încărca. Verifică conexiunea și dacă telefonul este conectat la contul din magazin.',
    loadPrices: 'Reîncarcă prețurile',
    pending: 'Magazinul așteaptă plata ta sau o aprobare. Apoi totul se deblochează.',
    unconfirmed:
      'Achiziția a reușit, dar încă nu am putut-o confirma. Nu vei plăti de două ori. Apasă puțin mai târziu pe „Restaurează achiziția” sau redeschide aplicația.',
    lapsed: 'Magazinul a găsit un abonament mai vechi, care nu este activ. Încearcă din nou sau verifică-l în magazin.',
    elsewhere: {
      either: 'Abonează-te din aplicația de telefon',
      apple: 'Abonează-te din aplicația pentru iPhone',
      google: 'Abonează-te din aplicația pentru Android',
      text: 'Conectează-te acolo cu acest cont. Abonamentul va funcționa apoi și aici.',
    },
    noStore: {
      title: 'Aici nu se pot cumpăra încă abonamente',
      text: 'Acest server nu este conectat la un magazin de aplicații. Cere acces celui care îl administrează.',
    },
    local: { title: 'Plăți de test', expired: 'Încheie acum', trial: 'Reia perioada de probă' },
  },
  stores: { apple: 'App Store', google: 'Google Play' },
  manage: 'Schimbă sau anulează un abonament',
  failure: {
    receipt_in_use:
      'Abonamentul de pe acest telefon aparține altui cont de jurnal. Conectează-te cu acel cont ca să îl folosești.',
    store_silent: 'Magazinul nu răspunde. Încearcă din nou peste câteva minute.',
    bad_receipt: 'Magazinul nu a confirmat această achiziție. Dacă ai plătit, cere-i magazinului o rambursare.',
    unknown: 'Magazinul nu a putut finaliza cererea. Verifică conexiunea și metoda de plată, apoi încearcă din nou.',
  },
};
