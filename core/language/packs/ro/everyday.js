// Everyday words that cannot tell of a person's state. Before adding one, try to describe an emergency with it.
export default {
  plain: `un o niște vreun vreo unul una și sau ori nici dar iar însă dacă când că ca decât de din la în pe cu fără pentru
    pt ptr despre până înainte & + să a al ale cel cea cei cele asta ăsta acest această acestea astea ele le îl
    e este sunt are au fi fie ar se poate trebuie voie mai tot toate doar numai chiar cam prea totuși oricum
    general deloc încă des uneori ocazional zilnic fiecare acum azi astăzi mâine weekend mult multă multe puțin
    puțină pic cantitate cantități_mici porție histamină histamina intoleranță mcas dao sighi listă eliberator
    eliberează conține conțin conținut nivel evaluat considerat adevărat știu spune zici crezi diferență fel tip
    soi proaspăt proaspătă proaspete congelat congelată crud crudă fiert fiartă fierte copt coaptă coapte prăjit
    gătit gătită grătar cuptor abur bio casă acasă pahar cană felie bucată serviciu muncă birou școală petrecere
    nuntă crăciun vacanță drum magazin piață supermarket simplu simplă gustos ieftin cât_timp culcare sarcină
    însărcinată împreună poftă stă_treaba faza îndulci îndulcesc mi îmi ne îți ți li lui lor își său sa tu voi
    acel acea acela aceea aia ăla ăia alea ăștia acești aceste acesta aceasta același aceeași alt altul alta
    alții altele orice oricare ambele amândouă câteva câțiva unele unei unui unor niciun nicio nimic toți toată
    totul aici acolo unde cine prin spre sub peste între printre lângă după contra versus vs față_de conform
    datorită deci așa adică fiindcă deoarece deși atunci apoi deja mereu niciodată întotdeauna rar obicei
    regulat câteodată din_când_în_când odată dată prima primul ultima măcar maxim minim aproximativ destul
    suficient atât atâta total complet absolut neapărat exact probabil posibil eventual cumva parcă cică practic
    teoretic efectiv realmente special ales principiu schimb liniștit liniștită fără_probleme|griji|grijă
    excepție normală obișnuit obișnuită clasic ideal perfect preferabil preferat preferată acceptabil acceptat
    corect greșit asemănător similar diferit comparație comparativ exemplu răspuns sfat informații tabel
    aplicație internet net carte sursă valoare categorie alegere varianta marcă calitate aditivi conservanți
    etichetă ambalat procesat comerț cumpărat proteine calciu fier carbohidrați îndulcitor gust gluten lactoză
    keto fodmap moderație moderat măsură limită potrivește potrivesc intră încadrează contează depinde înseamnă
    crește reduce distruge schimbă formează acumulează rezistă ține țin rămâne stă stau stat apare scrie zice
    pare fi_fost era ar_fi va vor amiază noaptea vara iarna toamna primăvara paște paști revelion sărbători
    zi_de_naștere aniversare botez musafiri familie prieteni picnic excursie munte concediu film hotel tren
    mașină avion cafenea terasă cantină bufet patiserie brutărie măcelărie raft cumpărături lidl kaufland mega
    carrefour grădină țară cămară bucătărie tigaie oală blender microunde airfryer borcan sticlă cutie pungă
    lingură linguriță bucățică feliuță păhărel ceașcă minute efort_mic repede_de ceva_repede delicios sățios
    hrănitor sănătoasă italian italienesc grecesc chinezesc asiatic indian turcesc românesc tradițional preparat
    pregătit făcute spălat înmuiat deschis prins servit condimentat combinat amestecat îmi_fac|face_rău|bine
    mi_face|fac_rău|bine`,
  doing: `acasă vreau vrem vrea aș doresc prefer caut cred credeam știu citit auzit gândesc gândeam sper fac face facem iau lua
    găsesc găsi țin păstra amestec combin combina fierb fierbe prăjesc prăji coc coace decongelez curăț înmoi
    schimb trec reduc limitez servesc gust gusta condimentez condimenta ung asezonez`,
};
