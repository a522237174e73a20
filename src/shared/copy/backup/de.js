export default {
  title: 'Alle Daten exportieren',
  contents: 'Zeilen im Export',
  offline:
    'Du bist offline. Der Export enthält alles auf diesem Gerät, aber neue Einträge deiner anderen Geräte können fehlen.',
  stillSyncing: 'Dieses Gerät empfängt dein Tagebuch noch. Ein Export wäre jetzt unvollständig.',
  export: {
    title: 'Export',
    summary: 'Eine ZIP-Datei mit einer CSV-Datei je Tabelle',
    privacy:
      'Die Datei ist nicht verschlüsselt und enthält deine Gesundheitsdaten. Bewahre sie an einem privaten Ort auf.',
    action: 'ZIP exportieren',
    working: 'Deine Daten werden gepackt',
    done: '{{name}} wurde erstellt. Prüfe, ob du die Datei so gespeichert hast, dass du sie wiederfindest.',
    failed: 'Der Export ließ sich nicht erstellen. Schaffe Platz auf diesem Gerät und versuche es noch einmal.',
  },
  restore: {
    title: 'Wieder\u00adherstellen',
    summary: 'Aus einem Export dieses oder eines anderen Kontos',
    promise:
      'Du siehst vorher, was hinzukommt, und nichts Neueres wird überschrieben. Entpackt darf die ZIP-Datei höchstens {{limit}} MB groß sein.',
    choose: 'ZIP-Datei auswählen',
    reading: '{{name}} wird geprüft',
    confirm: 'Wieder\u00adherstellen',
    working: 'Wird wiederhergestellt',
    done_one: '{{count}} Eintrag wiederhergestellt.',
    done_other: '{{count}} Einträge wiederhergestellt.',
    failed:
      'Das Wiederherstellen ist fehlgeschlagen, nichts wurde geändert. Schaffe Platz auf diesem Gerät und versuche es noch einmal.',
  },
  preview: {
    file: '{{name}}, exportiert am {{date}}',
    list: 'Was hinzukommt',
    nothing: 'Diese Datei enthält nichts Neues.',
    added_one: '{{count}} Eintrag kommt hinzu',
    added_other: '{{count}} Einträge kommen hinzu',
    updated_one: '{{count}} Eintrag erhält neuere oder fehlende Werte aus der Datei.',
    updated_other: '{{count}} Einträge erhalten neuere oder fehlende Werte aus der Datei.',
    unchanged_one: '{{count}} Eintrag ist schon da und bleibt, wie er ist.',
    unchanged_other: '{{count}} Einträge sind schon da und bleiben, wie sie sind.',
    outdated_one: '{{count}} Eintrag hat hier einen neueren Wert. Der aus der Datei wird nicht übernommen.',
    outdated_other: '{{count}} Einträge haben hier neuere Werte. Die aus der Datei werden nicht übernommen.',
    remindersRemoved_one:
      '{{count}} Erinnerung aus der Einrichtung dieses Geräts entfällt. Stattdessen gelten die Erinnerungen aus der Datei.',
    remindersRemoved_other:
      '{{count}} Erinnerungen aus der Einrichtung dieses Geräts entfallen. Stattdessen gelten die aus der Datei.',
    neverRestored: 'Nachrichten des Assistenten, gescannte Speisekarten und Berichte werden nicht wiederhergestellt.',
    deleted_one: '{{count}} Eintrag, den du inzwischen gelöscht hast, bleibt gelöscht.',
    deleted_other: '{{count}} Einträge, die du inzwischen gelöscht hast, bleiben gelöscht.',
  },
  refused: {
    title: '{{name}} lässt sich nicht wieder\u00adherstellen',
    unchanged: 'Es wurde nichts geändert.',
    foreign:
      'Das ist kein Export aus dieser App. Wähle die ZIP-Datei, die journal.json enthält. Wurde sie entpackt, packe den Ordner wieder als ZIP.',
    damaged:
      'Die Datei ist beschädigt, unvollständig oder wurde bearbeitet. Kopiere das Original noch einmal oder lade es erneut herunter.',
    newer: 'Sie stammt aus einer neueren Version der App. Aktualisiere zuerst die App.',
    tooLarge: 'Entpackt ist sie größer als die erlaubten {{limit}} MB.',
    unsupported:
      'Sie hat ein Passwort oder eine unübliche Komprimierung. Entpacke sie und packe sie mit den Standardeinstellungen neu.',
    several: 'Sie enthält mehrere Exporte. Stelle sie einzeln wieder her.',
    badEntry: 'In journal.json hat Eintrag {{entry}} von {{table}} keinen gültigen Wert für „{{field}}“.',
    unreadable: 'Die Datei ließ sich nicht öffnen. Speichere sie auf diesem Gerät und wähle sie noch einmal aus.',
  },
};
