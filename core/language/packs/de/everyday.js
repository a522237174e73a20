// Everyday words that cannot tell of a person's state. Before adding one, try to describe an emergency with it.
export default {
  plain: `der die das den dem des ein eine einen einem einer n ne nen und u oder aber also so wenn falls als dann von vom
    aus zu zum zur für fürs in im ins an am auf aufs bei beim mit ohne kein keine keinen pro vor über um & + es
    man dies diese dazu davon dafür damit drin daran dran da ist sind sein wäre hat haben gibt gibts darf kann
    soll sollte muss auch noch nur schon denn doch eigentlich überhaupt wirklich echt eher lieber vielleicht
    generell grundsätzlich allgemein genau halt eh immer nie oft manchmal gelegentlich ab_und_zu wieder trotzdem
    jetzt heute morgen später wochenende täglich jeden alle viel viele mehr wenig weniger bisschen bissl paar
    menge kleine_menge maßen portion gern gerne lust bock appetit histamin histamingehalt histaminintoleranz
    intoleranz hit mcas dao sighi liste liberator histaminliberator enthält enthalten bewertet eingestuft zählt
    gilt stimmt dass wissen sagen erklären steht stehts sieht siehts schaut passt passen eignet|eignen_sich
    unterschied art frisch tiefgekühlt tk roh gekocht gebraten gegrillt gedünstet geschält reif bio
    selbstgemacht selbst gekauft gemacht tasse glas scheibe stück hause arbeit büro schule uni party feier
    hochzeit geburtstag weihnachten urlaub reise unterwegs supermarkt bäcker einfach lecker günstig wie_lange
    schwanger schwangerschaft stillzeit zusammen laut wegen vertragen schlafengehen
    heißluftfritteuse mikrowelle sich durch gegen daraus darauf darin dabei dagegen darüber drauf rein
    dazwischen hier dort wo wann wer wofür woraus wozu dieser dieses diesen diesem jede jeder jedes jedem alles
    allem allen beide beides manche einige irgendein irgendeine irgendwelche solche sowas eins eines keins
    keiner sie ihr ihn du dir dein deine deiner uns unser unsere selber gleich gleiche ähnlich ähnliches genauso
    ebenso entweder weder sowie bzw beziehungsweise sondern weil obwohl sofern solange sobald bevor bis seit
    während zwischen neben unter nach je etwa circa ca ungefähr ziemlich recht relativ etwas ganz gar total voll
    besonders speziell hauptsächlich meistens meist normalerweise regelmäßig selten öfter öfters ständig
    ausnahmsweise eventuell evtl vllt vlt eig eigtl wohl bestimmt wahrscheinlich angeblich anscheinend
    tatsächlich natürlich leider endlich bloß einmal zweimal erst erste ersten zuerst letzte maximal höchstens
    mindestens zumindest komplett unbedingt ruhig bedenkenlos problemlos ohne_bedenken|probleme bedenken möglich
    machbar ratsam sinnvoll ideal perfekt passend passende optimal gesünder teuer üblich typisch klassisch
    normalen normales normaler gewöhnlich richtig wahr falsch unterschiedlich widersprüchlich spricht sprechen
    hält halten haltbar hältst bleibt wird werden würde würdest könnte könnten können sollten müssen dürfen
    lässt lohnt kommt kommen infrage frage gehört gehören zählen gelten wirkt_sich macht bildet entsteht
    steigt_der|das senkt erhöht zerstört verändert beachten achten aufpassen schmeckt heißt bedeutet sagt
    gelesen stehen steckt stecken liegt_bei setzt setzen frei freisetzen blockiert hemmt vergleich verglichen
    beispiel antwort meinung rat info infos tabelle app internet buch quelle wert werte gehalt kategorie gruppe
    wahl auswahl möglichkeit variante version marke qualität zusatzstoff zusätze konservierungsstoffe etikett
    packung verpackt abgepackt fertig fertiggericht verarbeitet eiweiß protein eiweißquelle kalzium eisen
    kohlenhydrate süßungsmittel geschmack gluten laktose keto fodmap nachmittag nachmittags vormittag nacht
    nachts feierabend sommer winter herbst frühling ostern silvester fest feiern besuch gäste familie freunden
    grillabend grillparty picknick wandern ausflug kino hotel zug auto flug café mensa imbiss buffet bäckerei
    metzger markt laden theke einkaufen einkauf einkaufsliste aldi lidl rewe edeka dm zuhause daheim haus garten
    vorrat tiefkühler gefrierfach gefriertruhe ofen backofen pfanne topf grill mixer thermomix dose flasche tüte
    handvoll löffel schuss stückchen minuten aufwand schnell_gemacht schnell_geht geht_schnell auf_die_schnelle
    leckeres herzhaft herzhaftes deftig sättigend abwechslung italienisch griechisch asiatisch indisch
    chinesisch japanisch türkisch mexikanisch zubereitet zubereitung gelagert eingeweicht geöffnet gefangen
    gewaschen serviert gewürzt`,
  doing: `will wollen wollte möchte möchten mag liebe brauche suche denke dachte glaube weiß frage überlege plane hoffe
    vermisse tun geben gebe holen hole kaufe finden finde zubereiten bereiten mischen kombinieren belegen
    streichen schmieren marinieren anbraten dünsten auftauen lagern schälen einweichen waschen tauschen wechseln
    umsteigen reduzieren einschränken gönnen snacke verwende benutze`,
};
