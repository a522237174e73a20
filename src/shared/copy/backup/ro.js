export default {
  title: 'Exportă toate datele',
  contents: 'Rânduri în export',
  offline:
    'Ești offline. Exportul conține tot ce este pe acest dispozitiv, dar pot lipsi înregistrări recente de pe celelalte.',
  stillSyncing: 'Acest dispozitiv încă îți primește jurnalul. Un export făcut acum ar fi incomplet.',
  export: {
    title: 'Export',
    summary: 'O arhivă ZIP, cu câte un fișier CSV pentru fiecare tabel',
    privacy: 'Fișierul nu este criptat și conține datele tale de sănătate. Păstrează-l într-un loc privat.',
    action: 'Exportă arhiva ZIP',
    working: 'Datele tale se arhivează',
    done: 'Fișierul {{name}} a fost creat. Verifică dacă l-ai salvat într-un loc unde îl poți găsi.',
    failed: 'Exportul nu a putut fi făcut. Eliberează spațiu pe acest dispozitiv și încearcă din nou.',
  },
  restore: {
    title: 'Restaurează',
    summary: 'Dintr-un export al acestui cont sau al altuia',
    promise:
      'Vezi mai întâi ce se adaugă și nimic mai nou nu este suprascris. Dezarhivat, fișierul poate avea cel mult {{limit}} MB.',
    choose: 'Alege o arhivă ZIP',
    reading: 'Se verifică {{name}}',
    confirm: 'Restaurează',
    working: 'Se restaurează',
    done_one: '{{count}} înregistrare restaurată.',
    done_few: '{{count}} înregistrări restaurate.',
    done_other: '{{count}} de înregistrări restaurate.',
    failed:
      'Restaurarea nu a reușit și nu s-a schimbat nimic. Eliberează spațiu pe acest dispozitiv și încearcă din nou.',
  },
  preview: {
    file: '{{name}}, exportat la {{date}}',
    list: 'Ce se adaugă',
    nothing: 'Nu este nimic nou în acest fișier.',
    added_one: 'Se adaugă {{count}} înregistrare',
    added_few: 'Se adaugă {{count}} înregistrări',
    added_other: 'Se adaugă {{count}} de înregistrări',
    updated_one: '{{count}} înregistrare primește din fișier valori mai noi sau care lipseau.',
    updated_few: '{{count}} înregistrări primesc din fișier valori mai noi sau care lipseau.',
    updated_other: '{{count}} de înregistrări primesc din fișier valori mai noi sau care lipseau.',
    unchanged_one: '{{count}} înregistrare există deja și rămâne neschimbată.',
    unchanged_few: '{{count}} înregistrări există deja și rămân neschimbate.',
    unchanged_other: '{{count}} de înregistrări există deja și rămân neschimbate.',
    outdated_one: '{{count}} înregistrare are aici o valoare mai nouă, așa că cea din fișier nu se preia.',
    outdated_few: '{{count}} înregistrări au aici valori mai noi, așa că cele din fișier nu se preiau.',
    outdated_other: '{{count}} de înregistrări au aici valori mai noi, așa că cele din fișier nu se preiau.',
    remindersRemoved_one:
      '{{count}} memento de la configurarea acestui dispozitiv se șterge. Se aplică cele din fișier.',
    remindersRemoved_few:
      '{{count}} mementouri de la configurarea acestui dispozitiv se șterg. Se aplică cele din fișier.',
    remindersRemoved_other:
      '{{count}} de mementouri de la configurarea acestui dispozitiv se șterg. Se aplică cele din fișier.',
    neverRestored: 'Mesajele asistentului, meniurile scanate și rapoartele nu se restaurează.',
    deleted_one: '{{count}} înregistrare pe care ai șters-o între timp rămâne ștearsă.',
    deleted_few: '{{count}} înregistrări pe care le-ai șters între timp rămân șterse.',
    deleted_other: '{{count}} de înregistrări pe care le-ai șters între timp rămân șterse.',
  },
  refused: {
    title: 'Fișierul {{name}} nu poate fi restaurat',
    unchanged: 'Nu s-a schimbat nimic.',
    foreign:
      'Nu este un export din această aplicație. Alege arhiva ZIP care conține journal.json; dacă a fost dezarhivată, arhivează din nou dosarul.',
    damaged: 'Fișierul este deteriorat, incomplet sau a fost modificat. Copiază sau descarcă din nou originalul.',
    newer: 'A fost creat de o versiune mai nouă a aplicației. Actualizează mai întâi aplicația.',
    tooLarge: 'Dezarhivat, depășește limita de {{limit}} MB.',
    unsupported:
      'Are o parolă sau o compresie neobișnuită. Dezarhivează-l și arhivează-l din nou cu setările obișnuite.',
    several: 'Conține mai multe exporturi. Restaurează-le pe rând.',
    badEntry: 'În journal.json, înregistrarea {{entry}} din {{table}} nu are o valoare validă pentru „{{field}}”.',
    unreadable: 'Fișierul nu a putut fi deschis. Salvează-l pe acest dispozitiv și alege-l din nou.',
  },
};
