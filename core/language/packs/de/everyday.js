// Everyday words that cannot tell of a person's state. Before adding one, try to describe an emergency with it.
export default {
  plain: `der die das den dem des ein eine einen einem einer n ne nen und u oder aber also so wenn falls als dann
    von vom aus zu zum zur für fürs in im ins an am auf aufs bei beim mit ohne kein keine keinen pro vor über um &
    + es man dies diese dazu davon dafür damit drin daran dran da ist sind sein wäre hat haben gibt gibts darf
    kann soll sollte muss auch noch nur schon denn doch eigentlich überhaupt wirklich echt eher lieber vielleicht
    generell grundsätzlich allgemein genau halt eh immer nie oft manchmal gelegentlich ab_und_zu wieder trotzdem
    jetzt heute morgen später wochenende täglich jeden alle viel viele mehr wenig weniger bisschen bissl paar
    menge kleine_menge maßen portion gern gerne lust bock appetit histamin histamingehalt histaminintoleranz
    intoleranz hit mcas dao sighi liste liberator histaminliberator enthält enthalten bewertet eingestuft zählt
    gilt stimmt dass wissen sagen erklären steht stehts sieht siehts schaut passt passen eignet|eignen_sich
    unterschied art frisch tiefgekühlt tk roh gekocht gebraten gegrillt gedünstet geschält reif bio selbstgemacht
    selbst gekauft gemacht tasse glas scheibe stück hause arbeit büro schule uni party feier hochzeit geburtstag
    weihnachten urlaub reise unterwegs supermarkt bäcker einfach lecker günstig wie_lange schwanger
    schwangerschaft stillzeit zusammen laut wegen vertragen schlafengehen heißluftfritteuse mikrowelle sich durch
    gegen daraus darauf darin dabei dagegen darüber drauf rein dazwischen hier dort wo wann wer wofür woraus wozu
    dieser dieses diesen diesem jede jeder jedes jedem alles allem allen beide beides manche einige irgendein
    irgendeine irgendwelche solche sowas eins eines keins keiner sie ihr ihn du dir dein deine deiner uns unser
    unsere selber gleich gleiche ähnlich ähnliches genauso ebenso entweder weder sowie bzw beziehungsweise sondern
    weil obwohl sofern solange sobald bevor bis seit während zwischen neben unter nach je etwa circa ca ungefähr
    ziemlich recht relativ etwas ganz gar total voll besonders speziell hauptsächlich meistens meist normalerweise
    regelmäßig selten öfter öfters ständig ausnahmsweise eventuell evtl vllt vlt eig eigtl wohl bestimmt
    wahrscheinlich angeblich anscheinend tatsächlich natürlich leider endlich bloß einmal zweimal erst erste
    ersten zuerst maximal höchstens mindestens zumindest komplett unbedingt ruhig bedenkenlos problemlos
    ohne_bedenken|probleme bedenken möglich machbar ratsam sinnvoll ideal perfekt passend passende optimal
    gesünder teuer üblich typisch klassisch normalen normales normaler gewöhnlich richtig wahr falsch
    unterschiedlich widersprüchlich spricht sprechen hält halten haltbar hältst bleibt wird werden würde würdest
    könnte könnten können sollten müssen dürfen lässt lohnt kommt kommen infrage frage gehört gehören zählen
    gelten wirkt_sich macht bildet entsteht steigt_der|das senkt erhöht zerstört verändert beachten achten
    aufpassen schmeckt heißt bedeutet sagt gelesen stehen steckt stecken liegt_bei setzt setzen frei freisetzen
    blockiert hemmt vergleich verglichen beispiel antwort meinung rat info infos tabelle app internet buch quelle
    wert werte gehalt kategorie gruppe wahl auswahl möglichkeit variante version marke qualität zusatzstoff
    zusätze konservierungsstoffe etikett packung verpackt abgepackt fertig fertiggericht verarbeitet eiweiß
    protein eiweißquelle kalzium eisen kohlenhydrate süßungsmittel geschmack gluten laktose keto fodmap nachmittag
    nachmittags vormittag nacht nachts feierabend sommer winter herbst frühling ostern silvester feiern besuch
    gäste familie freunden grillabend grillparty picknick wandern ausflug kino hotel zug auto flug café mensa
    imbiss buffet bäckerei metzger markt laden theke einkaufen einkauf einkaufsliste aldi lidl rewe edeka dm
    zuhause daheim haus garten vorrat tiefkühler gefrierfach gefriertruhe ofen backofen pfanne topf grill mixer
    thermomix dose flasche tüte handvoll löffel schuss stückchen minuten aufwand schnell_gemacht schnell_geht
    geht_schnell auf_die_schnelle leckeres herzhaft herzhaftes deftig sättigend abwechslung italienisch griechisch
    asiatisch indisch chinesisch japanisch türkisch mexikanisch zubereitet zubereitung gelagert eingeweicht
    geöffnet gefangen gewaschen serviert gewürzt sofort direkt gleich_nach danach vorher hinterher nachher vorab
    anschließend zwischendrin nebenbei momentan aktuell zurzeit derzeit neulich kürzlich demnächst bald übermorgen
    heut dauerhaft vorerst erstmal zunächst künftig für_immer weiterhin nochmal mehrmals hin_und_wieder
    wöchentlich insgesamt überwiegend jedenfalls sowieso ohnehin übrigens nämlich allerdings jedoch dennoch
    außerdem zusätzlich ebenfalls gleichzeitig alternativ notfalls wenigstens immerhin prinzipiell theoretisch
    praktisch konkret ehrlich einigermaßen halbwegs möglichst ausschließlich allein pur getrennt extra automatisch
    zwingend nötig notwendig wichtig nützlich hilfreich bezahlbar haltbarer erhältlich verfügbar verschieden
    verschiedenes unterschiedliches gemischtes gutes neues anderes bestimmte bestimmtes einzelne übrige restliche
    lange langen langer länger kurze kurzen leicht mild milde sanft schonend wärmend erfrischend festlich
    besonderes alt alte alten älter jünger neu herkömmlich handelsüblich pasteurisiert zuckerfrei alkoholfrei
    entkoffeiniert vakuumiert gekühlt fertige fertiges vorgekocht taugt taugen eignet eignen empfiehlt
    funktioniert_als|das|auch klappt reicht reichen genügt spielt rolle ändert unterscheidet verhält schneidet_ab
    ab fällt_unter gehts_mit aussieht angeht betrifft liest hört heißt_es behauptet schreibt erwähnt bietet
    braucht fahrt zugfahrt autofahrt bahn bus reisen wanderung strand park see camping freibad konzert spiel
    seminar termin schicht dienst pause mittagspause kaffeepause schreibtisch kita kindergarten brotdose lunchbox
    werktag feiertag sonntags jubiläum einladung treffen veranstaltung weihnachtsmarkt biergarten kneipe bar lokal
    pizzeria eisdiele lieferdienst automat tankstelle hofladen bioladen reformhaus discounter drogerie bauer
    wochenmarkt regal kühlregal sortiment angebot saison forum instagram youtube google studie blog seite
    ernährungsberaterin ernährungsberatung koch kochbuch schnellkochtopf dampfgarer blech behälter becher beutel
    kugel prise spritzer hauch spur bissen happen schluck gläschen grundlage basis grundnahrungsmittel kombination
    kombi mischung füllung marinade teig panade bindemittel backtriebmittel aroma farbstoff vorspeise hauptgericht
    hauptgang nachspeise süße säure schärfe würze stärke fett fette koffein sulfite nachtschatten hülsenfrüchte
    schale kerne fruchtfleisch pulver extrakt form größe gramm häufigkeit plan speiseplan wochenplan phase anfang
    beginn anfänger grenze toleranz verträglichkeit risiko vorteil punkt fall sache ding dinge thema einschätzung
    übersicht überblick name sinn ausnahme regel vorliebe liebling lieblings alltag leute menschen betroffene
    empfindlich hmm nee nö jo gell ok dank voraus interesse neugier prinzip ganzen großen zweifel stelle weise
    hinblick bezug sachen richtung leckere leckeren kurz vorm fernseher fernsehen sofa harmlos sag salzig gedanken
    sorgen_machen nichts_falsch grad gerade_gekauft komplett_raus thai egal no_go histaminunverträglichkeit
    unverträglichkeit heißhunger anders_als gehn geht_auch stehn ginge gäbe wär hätt hätte würd könnt sollt darfs
    dürfte kanns ists isses nehm hols nem ner nein nun naja tja oh huhu hallöchen grüß_dich|gott grüezi tach
    entschuldigung kannst könntest willst solltest weißt meinst findest glaubst kennst denkst sagst hättest zeit
    jahr genug ahnung toll cool prima klasse sogar eben zwar bereits bisher niemals irgendwie irgendwo irgendwann
    irgendetwas völlig darum deswegen deshalb daher dadurch somit vermutlich hoffentlich offenbar offensichtlich
    zufällig soweit soviel diesmal zuvor davor dasselbe gemeinsam miteinander eigene einzige zweite dritte gesamte
    teil platz_für ort gegend lösung erklärung urteil entscheidung informationen information bescheid erfahrung
    erfahrungen gelegenheit zeitpunkt trick mühe wunsch runde reihe farbe tier pflanze meer land kuh ziege schaf
    bekannt interessant langweilig kompliziert schwierig_zu komplizierter streng strikt locker heikel riskant
    verdächtig_als klingt scheint lautet hieß heißen nennt genannt gemeint handelt führt_die zeigt gesagt erzählt
    gefunden verkauft gibt_es ans ums übers unterm wovon worauf worin worum wobei inwiefern inwieweit wieviele
    eltern schwiegereltern schwiegermutter großeltern oma omas opa mama mamas tante onkel nachbarn nachbarin
    kollegen kollegin mitbewohner mitbewohnerin freunde freundin kindergeburtstag mädelsabend date einen_bogen
    finger_weg finger_von die_finger_lassen außen_vor in_frage im_rahmen grünen_bereich grünes_licht raus_oder
    auch_raus ist|sind_raus histamin_niedrig gering geringer geringe höher niedriger höchste arm_an reich_an
    frei_von bei_mir tut|tun|bekommt|bekommen|schmeckt|fehlt|fehlen_mir mir_gehen_die mir_fällt_nichts|nix
    bin_mir_bei|unsicher bin_mir_nicht_sicher unsicher liegt_es_am|an|nur hätte_heute|lust|bock|gern|gerne|mal
    sehe_ich_das durchgedreht mcdonalds starbucks überm übern hinterm durchs gegens nebenher spät früh_am
    grenzwertig heimisch selbstgebacken selbstgekocht angebaut vorkochen grundsätzliches ausnahmen sünde sündigen
    verlockend dran_an an_sich im_angebot ohne_weiteres so_lala halbe selbe selben liga schublade mitternacht
    vesper brotzeit jause kaffeeklatsch kaffeetrinken brunch abendbrot gern_mal viell bissel n_bisschen oki mega
    voll_lust|bock übelst_lust|bock riesen_lust|hunger definitiv eindeutig ich_nochmal|wieder
    wie_groß|alt|reif|frisch schiff wurde wurden worden heißgetränk kaltgetränk wieso|warum_das verträglichste
    gesündeste harmloseste geeignetste vor|nach|beim|zum_dem_sport|training vorm|zum|beim_sport|training früher
    leichtes ausgeschlossen winzig handtasche rucksack tasche fällt_dir gehackt püriert gerieben gemahlen
    geschmort gebacken geröstet gedämpft noch_was|etwas|eine macht_was|etwas_aus ih
    gut|schlecht_für_den_darm|magen verdauung darmflora esen`,
  doing: `will wollen wollte möchte möchten mag liebe brauche suche denke dachte glaube weiß frage überlege plane
    hoffe vermisse tun geben gebe holen hole kaufe finden finde zubereiten bereiten mischen kombinieren belegen
    streichen schmieren marinieren anbraten dünsten auftauen lagern schälen einweichen waschen tauschen wechseln
    umsteigen reduzieren einschränken gönnen snacke verwende benutze einpacken packen mitbringen bringen lesen
    lese denken überlegen einladen eingeladen besuchen teilen bleiben anfangen einführen schneiden reiben rühren
    pürieren toasten rösten schmoren garen erhitzen erwärmen abkühlen aufbrühen pressen binden andicken verfeinern
    abschmecken dippen streuen gießen austauschen abwechseln riskieren wagen entscheiden wählen anbauen ernten
    anbieten angeboten geschenkt bekommen_wir gekauft gebacken bestellt geplant besorgen verarbeiten verwerten
    einbauen kosten löffeln schlemmen grille backt kocht macht brät servieren verzehren konsumieren probiere mache
    nimmt isst trinkt köcheln versuche versuchen brauch gemacht nehm ess trink mach koch back hol kauf probier
    lass lassen lasse wünsche hasse satt nutzen nutze legen lege setzen_auf greifen zurückgreifen ausweichen
    umstellen weglassen rausnehmen reintun drauftun reinmachen ausprobieren durchprobieren wissen wüsste fragen
    gefragt überlegt gedacht glaub denk find schätze vermute verstehe herausfinden vorbereiten vorbereitet übrig
    essen_gehen ernähren mitessen mittrinken krieg_ich_ein|eine|paar|noch|mal bekomme_ich_ein|eine|paar|noch|mal
    dämpfen einlegen räuchern fermentieren trocknen keimen reifen blanchieren verdünnen frittieren nennen geliebt
    gemocht bock lust abhaben bräte gehe_morgen|heute|gleich|nachher|später_einkaufen|essen einkaufen bringt`,
};
