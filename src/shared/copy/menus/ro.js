export default {
  title: 'Scanare meniu',
  start: {
    title: 'Fotografiază o pagină din meniu',
    text: 'Ține-o dreaptă, în lumină bună, cât să umple cadrul. Primești preparatele ordonate pentru tine și ce să întrebi ospătarul.',
  },
  camera: 'Fă o fotografie',
  retake: 'Refă fotografia',
  library: 'Alege din galerie',
  privacy: 'Fotografia este ștearsă de pe server imediat ce a fost citită.',
  openSettings: 'Deschide setările',
  offline: {
    title: 'Ești offline',
    text: 'Citirea unui meniu are nevoie de conexiune. Căutarea alimentelor merge în continuare.',
  },
  sending: { title: 'Se trimite fotografia', text: 'Pasul 1 din 2' },
  reading: {
    title: 'Se citește meniul',
    text: 'Pasul 2 din 2. Poți părăsi ecranul și reveni.',
    offline: 'Rezultatul sosește când ești din nou online.',
  },
  notSent: 'Fotografia nu a fost trimisă',
  problem: {
    unreadable: {
      title: 'Nu s-a putut citi niciun meniu',
      text: 'Ține pagina dreaptă, în lumină bună, și umple cadrul cu preparatele.',
    },
    unsupported_language: {
      title: 'Meniul este într-o limbă pe care aplicația nu o citește',
      text: 'Acest server citește meniuri în engleză, română, germană, italiană, franceză și spaniolă. Dacă este una dintre ele, încearcă o fotografie mai clară.',
    },
    notAnImage: {
      title: 'Fișierul nu este o imagine care poate fi deschisă',
      text: 'Alege un JPEG sau un PNG, ori fă o fotografie.',
    },
    cameraDenied: {
      title: 'Aplicația nu are acces la cameră',
      text: 'Permite accesul din setări sau alege o fotografie din galerie.',
    },
    cameraFailed: {
      title: 'Fotografia nu a putut fi făcută',
      text: 'Încearcă din nou sau alege o fotografie din galerie.',
    },
  },
  found_one: '{{count}} preparat găsit',
  found_few: '{{count}} preparate, întâi cele mai potrivite',
  found_other: '{{count}} de preparate, întâi cele mai potrivite',
  newScan: 'Scanare nouă',
  guidance: 'Doar orientativ',
  confirm: 'Meniurile omit ingrediente, iar scanarea poate rata cuvinte, așa că verifică mereu cu ospătarul.',
  noneSafe:
    'Nimic de aici nu este clar sigur pentru tine. Meniurile omit ingrediente, iar scanarea poate rata cuvinte, așa că verifică mereu cu ospătarul.',
  group: {
    best: 'Cel mai bine de comandat',
    closest: 'Cele mai apropiate de ce ți se potrivește',
    safe: 'Sigure pentru tine',
    moderate: 'Cu moderație',
    unknown: 'Întreabă mai întâi',
    avoid: 'De evitat',
  },
  allergenCodes:
    'Scanarea poate omite sau citi greșit numerele și literele alergenilor și nu citește simboluri. Verifică-le și spune-i ospătarului despre alergia ta.',
  onlyClosest:
    'În fiecare preparat recunoscut rămâne ceva de evitat sau un alergen de-al tău. În acestea rămân cele mai puține.',
  noDishes: {
    title: 'Niciun preparat pe această pagină',
    text: 'Pare să conțină doar băuturi. Scanează o pagină cu mâncare.',
  },
  withChanges: 'Cu modificări: {{verdict}}',
  foods: {
    label: 'Alimente de notat',
    hint: '„?” înseamnă că nu apare clar în meniu. Atinge un aliment ca să-l scoți sau să-l adaugi.',
    unsure: '{{name}}, incert',
    edit: 'Schimbă alimentele sau ora',
  },
  askWaiter: 'Întreabă ospătarul',
  add: 'Adaugă în jurnal',
  added: 'Adăugat la ziua de azi: {{name}}',
  removed: 'Scos din jurnal: {{name}}',
};
