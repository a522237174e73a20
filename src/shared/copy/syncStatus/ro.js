export default {
  badge: {
    synced: 'Sincronizat',
    syncing: 'Se sincronizează…',
    stalled: 'Nesincronizat',
    offline: 'Offline',
    pending: 'În așteptare: {{number}}',
    failed: 'Eșuate: {{number}}',
    receiving: 'Se încarcă istoricul: {{number}}%',
  },
  title: 'Sincronizare',
  summary: {
    synced: 'Totul este salvat pe acest dispozitiv și în contul tău.',
    syncing: 'Însemnările tale sunt salvate pe acest dispozitiv și sunt în drum spre contul tău.',
    stalled:
      'Însemnările tale sunt salvate pe acest dispozitiv. Aplicația reîncearcă singură. Dacă situația persistă, verifică spațiul liber.',
    offline:
      'Serverul nu poate fi contactat. Poți nota în continuare: totul rămâne pe acest dispozitiv și se trimite automat mai târziu.',
    failed:
      'Serverul a refuzat modificările de mai jos. Ele rămân doar pe acest dispozitiv până le editezi sau le retrimiți.',
    receiving: 'Istoricul tău se încarcă. Între timp poți nota ca de obicei.',
  },
  syncNow: 'Sincronizează acum',
  failed: {
    heading: 'Modificări eșuate',
    retry: 'Retrimite',
    retryAll: 'Retrimite tot',
    edit: 'Editează',
    delete: 'Șterge',
    spoken: '{{action}}: {{entry}}',
    deleted: 'Însemnare ștearsă',
    deletion: 'Ștergere făcută pe acest dispozitiv',
    partial: 'Vezi ultimele {{shown}} din {{total}}.',
    accountFull:
      'Contul tău a atins limita de {{limit}} MB. Șterge însemnări sau cere mai mult spațiu administratorului serverului, apoi retrimite.',
  },
  waiting: {
    heading: 'Încă netrimise',
    refused: 'Serverul a refuzat înregistrarea.',
    olderServer: 'Serverul are nevoie de o actualizare. Apoi înregistrarea se trimite singură.',
  },
  kept: {
    heading: 'Păstrate după ștergere',
    notice: 'O înregistrare ștearsă pe un dispozitiv a fost modificată mai târziu pe altul, așa că a fost păstrată.',
    text: 'Acestea au fost șterse pe un dispozitiv și modificate mai târziu pe altul. Dacă nu vrei una dintre ele, deschide-o și șterge-o din nou.',
    show: 'Arată',
    dismiss: 'Am înțeles',
  },
  newerEntry: 'Înregistrare dintr-o aplicație mai nouă',
  table: {
    Profile: 'Profil',
    DayLog: 'Valorile zilei',
    Meal: 'Masă',
    MealItem: 'Aliment dintr-o masă',
    OwnFood: 'Aliment propriu',
    Correction: 'Interpretare corectată',
    Symptom: 'Simptom',
    Factor: 'Factor',
    FactorValue: 'Însemnare pentru un factor',
    Dose: 'Doză',
    MedicinePlan: 'Plan de administrare',
    DoseMark: 'Doză planificată',
    Tolerance: 'Toleranță personală',
    Reintroduction: 'Reintroducere',
    ReintroCheck: 'Însemnare zilnică din test',
    Reminder: 'Memento',
    Appointment: 'Programare',
    Question: 'Întrebare pentru medic',
  },
  save: {
    failed: 'Nu s-a putut salva pe dispozitiv. Verifică spațiul liber, apoi încearcă din nou.',
    deleted: 'Această însemnare a fost ștearsă, poate de pe alt dispozitiv. Adaug-o din nou ca să o păstrezi.',
  },
  newRelease: {
    title: 'O versiune nouă este gata',
    text: 'Actualizarea durează o clipă. Înregistrările tale se păstrează.',
    install: 'Actualizează acum',
  },
  homeScreen: {
    title: 'Adaugă jurnalul pe ecranul principal',
    text: 'După 7 zile fără nicio vizită, acest browser te poate deconecta și poate șterge înregistrările nesincronizate. Ca să eviți asta, alege „Partajați”, apoi „Adăugați la ecranul principal” (pe Mac, „Adaugă în Dock”) și conectează-te acolo.',
    showKey: 'Arată-mi cheia',
    dismiss: 'Am înțeles',
  },
  gate: {
    elsewhere: {
      title: 'Jurnalul tău este deschis în altă filă',
      text: 'Continuă acolo sau închide acea filă, iar jurnalul se va deschide singur aici.',
    },
    noStorage: {
      title: 'Această fereastră nu îți poate păstra jurnalul',
      text: 'Ferestrele private nu lasă aplicația să salveze nimic. Deschide adresa într-o fereastră obișnuită. Dacă ești deja într-una, permite acestui site să stocheze date sau actualizează browserul.',
    },
    insecure: {
      title: 'Această adresă nu este sigură',
      text: 'Browserul îți poate păstra jurnalul doar pe o pagină sigură. Deschide aplicația la adresa ei https sau pe localhost.',
    },
  },
};
