// Everyday words that cannot tell of a person's state. Before adding one, try to describe an emergency with it.
export default {
  plain: `un o niște vreun vreo unul una și sau ori nici dar iar însă dacă când că ca decât de din la în pe cu
    fără pentru pt ptr despre până înainte & + să a al ale cel cea cei cele asta ăsta acest această acestea astea
    ele le îl e este sunt are au fi fie ar se poate trebuie voie mai tot toate doar numai chiar cam prea totuși
    oricum general deloc încă des uneori ocazional zilnic fiecare acum azi astăzi mâine weekend mult multă multe
    puțin puțină pic cantitate cantități_mici porție histamină histamina intoleranță mcas dao sighi listă
    eliberator eliberează conține conțin conținut nivel evaluat considerat adevărat știu spune zici crezi
    diferență fel tip soi proaspăt proaspătă proaspete congelat congelată crud crudă fiert fiartă fierte copt
    coaptă coapte prăjit gătit gătită grătar cuptor abur bio casă acasă pahar cană felie bucată serviciu muncă
    birou școală petrecere nuntă crăciun vacanță drum magazin piață supermarket simplu simplă gustos ieftin
    cât_timp culcare sarcină însărcinată împreună poftă stă_treaba faza îndulci îndulcesc mi îmi ne îți ți li lui
    lor își său sa tu voi acel acea acela aceea aia ăla ăia alea ăștia acești aceste acesta aceasta același
    aceeași alt altul alta alții altele orice oricare ambele amândouă câteva câțiva unele unei unui unor niciun
    nicio toți toată totul aici acolo unde cine prin spre sub peste între printre lângă după contra versus vs
    față_de conform datorită deci așa adică fiindcă deoarece deși atunci apoi deja mereu niciodată întotdeauna rar
    obicei regulat câteodată din_când_în_când odată dată prima primul ultima măcar maxim minim aproximativ destul
    suficient atât atâta total complet absolut neapărat exact probabil posibil eventual cumva parcă cică practic
    teoretic efectiv realmente special ales principiu schimb liniștit liniștită fără_probleme|griji|grijă excepție
    normală obișnuit obișnuită clasic ideal perfect preferabil preferat preferată acceptabil acceptat corect
    greșit asemănător similar diferit comparație comparativ exemplu răspuns sfat informații tabel aplicație
    internet net carte sursă valoare categorie alegere varianta marcă calitate aditivi conservanți etichetă
    ambalat procesat comerț cumpărat proteine calciu fier carbohidrați îndulcitor gust gluten lactoză keto fodmap
    moderație moderat măsură limită potrivește potrivesc intră încadrează contează depinde înseamnă crește reduce
    distruge schimbă formează acumulează rezistă ține țin rămâne stă stau stat apare scrie zice pare fi_fost era
    ar_fi va vor amiază noaptea vara iarna toamna primăvara paște paști revelion sărbători zi_de_naștere
    aniversare botez musafiri familie prieteni picnic excursie munte concediu film hotel tren mașină avion cafenea
    terasă cantină bufet patiserie brutărie măcelărie raft cumpărături lidl kaufland mega carrefour grădină țară
    cămară bucătărie tigaie oală blender microunde airfryer borcan sticlă cutie pungă lingură linguriță bucățică
    feliuță păhărel ceașcă minute efort_mic repede_de ceva_repede delicios sățios hrănitor sănătoasă italian
    italienesc grecesc chinezesc asiatic indian turcesc românesc tradițional preparat pregătit făcute spălat
    înmuiat deschis prins servit condimentat combinat amestecat îmi_fac|face_rău|bine mi_face|fac_rău|bine imediat
    direct pe_loc dinainte ulterior între_timp momentan deocamdată recent curând poimâine definitiv permanent
    temporar săptămânal lunar frecvent adesea iarăși din_nou la_fel în_rest în_plus de_fapt de_asemenea oricând
    oriunde oricât cel_puțin aproape separat automat obligatoriu necesar important util accesibil disponibil
    sincer personal clar evident natural relativ rezonabil strict gol goală anumit anumite diverse felul feluri
    fiecărei restul lung lungă scurt scurtă blând lejer lejeră consistent răcoritor festiv nou nouă noi vechi
    veche tânăr pasteurizat decofeinizat vidat refrigerat semipreparat gata_făcut|făcută|preparat treaba treabă
    lucru lucruri chestie poveste situația caz cazul privința legătură capitolul punct vedere sens rost idee_de
    călătorie navetă plajă mare_la parc pădure plimbare drumeție cort concert meci ședință tură facultate curs
    pauză grădiniță caserolă sărbătoare zi_liberă ziua eveniment invitație vizită ieșire bar local pizzerie
    cofetărie gelaterie fast_food livrare benzinărie aprozar plafar fermă țăran țărani pescărie raion ofertă sezon
    forum grup facebook instagram youtube google studiu blog site nutriționist nutriționista dietetician bucătar
    multicooker tavă recipient termos plic cupă praf strop picătură urmă îmbucătură bază combinație amestec
    umplutură marinadă aluat crustă aromă colorant aperitiv felul_principal|doi dulceață aciditate amidon grăsime
    grăsimi cofeină sulfiți leguminoase coajă sâmburi miez pudră extract formă mărime grame frecvență plan etapă
    fază început începător prag toleranță risc avantaj subiect rezumat nume regulă preferință preferate lume lumea
    oameni persoane cineva_cu sensibil curiozitate apropo mda aha nu_i_așa anticipat acum_în ca_să astfel altfel
    contradictorii păreri surse încadrat clasificat trecut notat socotit cunoscut numit vândut folosit consumat
    adăugat ținut depozitat cules crescut decongelat merită ajunge diferă variază include oferă necesită permite
    găsește vinde compară influențează afectează_histamina vacă capră oaie biluțe televizor curățat fac_griji
    tocmai exclus a_fost au_fost pachet trebui făină
    de_la_bunica|mama|magazin|piață|țară|supermarket|lidl|restaurant putea poți puteți ați aveți știți vrei ia hai
    uite poftim neața servus ceau hello oh ah ba ci așadar desigur bineînțeles nevoie_de_o|un timp timpul an parte
    partea mod modul modalitate metodă dintre asupra alături inclusiv precum anume vreodată totdeauna indiferent
    majoritatea celelalte cealaltă celălalt doilea următoarea propriu propria principal comun real fapt oficial
    extrem degrabă atâtea puțini mulți acestor acelea celor celui cui căror orișice loc locul zonă oraș sat
    mare_parte perioadă perioada ocazie experiență verdict verdictul concluzie decizie soluție explicație detalii
    informație întrebări părerea idee preț număr animal plantă culoare interesant excelent grozav minunat mișto
    fain complicat plictisitor posibilă imposibil bogat sărac curios curioasă nesigură spus zis scris auzi
    reprezintă seamănă costă durează apar vin_cu vine_cu iese_bine lipsește spuneți ziceți credeți măcelar brutar
    vânzător socri soacra părinți părinții bunici bunicii bunica mătușa vecini vecina colegi colega prietenă nași
    l o_să să_l să_o să_le nu_i i_voie ok_ul cu_tot|totul în_limite liber_la undă_verde scos_din
    opțiuni|variante|alternative_am nu_mai_am_idei|inspirație nu|n_am_idei|idee|inspirație nu_sunt_sigur|sigură
    mcdonalds kfc starbucks pot|voie|mânca|bea_și_eu târziu devreme ies|ieșim|merg_în_oraș ies|ieșim_la|cu
    mi_e_tare|foarte|așa|cam_dor|poftă|foame am_o_poftă la_limită păcat_de ispită vreunul vreuna niciunul niciuna
    orișicum cam_cât pe_seară|drum|fugă la_ofertă de_sezon din_grădină gospodărie dis_de cv nush dak pls oki
    bun_așa totusi cu|la_mine tot_eu tot_eu_sunt cât_de_mare|mică|vechi|veche poftă_nebună|mare|teribilă|cumplită
    mnca mananc categoric sală antrenament foc_mic|mare|iute tocat tocată pasat ras măcinat înăbușit fript geantă
    rucsac ghiozdan poșetă sertar compot uht mai_blând|blândă|blânde încă_ceva|una|o spui digestie consideră
    tolerează`,
  doing: `acasă vreau vrem vrea aș doresc prefer caut cred credeam știu citit auzit gândesc gândeam sper fac face
    facem iau lua găsesc găsi țin păstra amestec combin combina fierb fierbe prăjesc prăji coc coace decongelez
    curăț înmoi schimb trec reduc limitez servesc gust gusta condimentez condimenta ung asezonez duc aduc
    împachetez citesc văzut invit invitat vizitez împart rămân încep introduc tai rad pasez rumenesc călesc
    încălzesc răcesc storc îngroș acresc acri dreg presar torn alternez risc decid aleg cultiv culeg ofer oferit
    primit cumpărat copt comandat plănuit plănuiesc procur includ servi gătește pregătește gătim luăm comandăm
    mănâncă folosim punem merg făcut chef întind întinde permit luat voiam vroiam vrut știi aflu afla întreb
    întrebam bănuiesc presupun înțeleg înțeles găsit scot scoate las lăsa bag băga dau da feresc
    mă_feresc|gândesc|gândeam|tentează|interesează|apuc|ating|bazez|limitez|orientez|hotărăsc elimin elimina
    exclud urăsc poftesc tentează mâncam beam făceam pus dat adus primesc verific prepar degust ciugulesc halesc
    pap papa devine_mai devin_mai murez afum fermentez usuc opăresc diluez unge aduce`,
};
