export default {
  readme: `{{app}}: alle deine Daten, exportiert am {{date}}

Das sind Gesundheitsdaten, und sie sind nicht verschlüsselt. Bewahre sie an einem privaten Ort auf.

Jede CSV-Datei ist eine Tabelle und lässt sich in einer Tabellenkalkulation öffnen. In Klammern steht die Zahl der Zeilen.

{{files}}

Eine leere Zelle bedeutet „nicht erfasst“. Das ist etwas anderes als false (nein) oder 0.
Datum und Uhrzeit stehen so da, wie deine Uhr sie zeigte. dayLogId ist das Datum des Eintrags.
Ein Apostroph vor Text wie '- juckt verhindert, dass er als Formel oder Datum gelesen wird.

journal.json enthält dieselben Daten unverändert. Um dein Tagebuch in ein beliebiges Konto zurückzuholen, wähle diese
ZIP-Datei unter Einstellungen, Alle Daten exportieren, Wiederherstellen. Änderungen an den CSV-Dateien werden nicht übernommen.
`,
  newerTable: 'Aus einer neueren App ({{table}})',
  table: {
    User: 'Konto',
    Profile: 'Profil',
    DayLog: 'Tage',
    Meal: 'Mahlzeiten',
    MealItem: 'Lebensmittel in Mahlzeiten',
    OwnFood: 'Eigene Lebensmittel und Gerichte',
    Correction: 'Korrigierte Zuordnungen',
    Symptom: 'Symptome',
    Factor: 'Faktoren und Medikamente',
    FactorValue: 'Einträge zu Faktoren',
    Dose: 'Einnahmen',
    DoseMark: 'Ausgelassene Einnahmen',
    MedicinePlan: 'Einnahmepläne',
    Tolerance: 'Eigene Verträglichkeiten',
    Reintroduction: 'Wiedereinführungen',
    ReintroCheck: 'Check-ins',
    Phase: 'Ernährungsphasen',
    Reminder: 'Erinnerungen',
    Appointment: 'Termine',
    Question: 'Fragen für den Arzttermin',
    Printout: 'Für Termine gedruckte Übersichten',
    TestResult: 'Befunde',
    WordChoice: 'Auswahl, was in der Übersicht weggelassen wird',
    ChatMessage: 'Nachrichten im Assistenten',
    MenuScan: 'Gescannte Speisekarten',
    Report: 'Berichte',
  },
};
