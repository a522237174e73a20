// id | basis | notes | English | Romanian | German
export default `
schnitzel | of pork breading sunflower-oil | | Schnitzel, escalope | Șnițel, șnițel de porc | Schnitzel, Schweineschnitzel, Schnitzel Wiener Art
wiener-schnitzel | of veal breading lemon | | Wiener schnitzel, veal Milanese | Șnițel vienez | Wiener Schnitzel
chicken-schnitzel | of chicken breading sunflower-oil | | Chicken schnitzel | Șnițel de pui | Hähnchenschnitzel
turkey-schnitzel | of turkey breading sunflower-oil | | Turkey schnitzel | Șnițel de curcan | Putenschnitzel
fried-chicken | of chicken breading sunflower-oil black-pepper | | Fried chicken | Pui pane | Backhendl, Backhuhn
chicken-nuggets | of chicken breading sunflower-oil | label | Chicken nuggets, nuggets | Nuggets de pui, crispy de pui | Chicken Nuggets
hunter-schnitzel | of pork mushrooms cream-sauce | | Jägerschnitzel | Șnițel cu sos de ciuperci | Jägerschnitzel
cordon-bleu | of schnitzel cooked-ham emmental | | Cordon bleu | Cordon bleu | Cordon bleu
chicken-wings | of chicken hot-sauce garlic | | Chicken wings, wings, buffalo wings | Aripioare de pui, aripioare | Chicken Wings, Hähnchenflügel
spare-ribs | of pork barbecue-sauce | | Spare ribs, ribs | Coaste de porc, scăricică | Spareribs, Rippchen
pulled-pork | of pork barbecue-sauce | leftovers | Pulled pork | Pulled pork | Pulled Pork
pork-roast | of pork gravy caraway garlic | | Pork roast with gravy | Friptură de porc | Schweinebraten, Schweinsbraten, Krustenbraten
pork-knuckle | of pork beer garlic caraway | | Pork knuckle, ham hock | Ciolan, ciolan de porc | Schweinshaxe, Haxe, Eisbein, Stelze
roast-beef | of beef gravy black-pepper | | Roast beef, Sunday roast | Friptură de vită | Rinderbraten, Roastbeef, Zwiebelrostbraten
sauerbraten | of beef wine-vinegar red-wine raisins | | Sauerbraten | Friptură marinată de vită | Sauerbraten
beef-roulade | of beef bacon gherkins mustard onion | | Beef roulade | Ruladă de vită | Rinderroulade, Rouladen, Rinderrouladen
boiled-beef | of beef carrot leek celery horseradish | leftovers | Boiled beef, pot-au-feu | Rasol, rasol de vită | Tafelspitz
beef-wellington | of beef pastry mushrooms cured-ham mustard | | Beef Wellington | Vită Wellington | Filet Wellington
stew | of meat onion carrot tomato potato | leftovers | Stew, casserole, beef stew | Tocană, tocăniță | Eintopf, Ragout
goulash | of beef onion paprika tomato | leftovers | Goulash | Gulaș | Gulasch, Gulaschsuppe, Rindergulasch
bourguignon | of beef red-wine bacon mushrooms onion | | Beef bourguignon | Vită bourguignon | Bœuf bourguignon, Boeuf bourguignon
braised-beef | of beef red-wine onion carrot | leftovers | Braised beef, braised cheeks, oxtail | Vită înăbușită, obrăjori de vită | Schmorbraten, Ochsenbacke, Ochsenschwanz
stroganoff | of beef mushrooms sour-cream mustard gherkins | | Stroganoff, beef stroganoff | Vită Stroganoff | Stroganoff
veal-in-cream | of veal mushrooms cream-sauce | | Veal blanquette, blanquette | Vițel în sos alb | Kalbsblankett
geschnetzeltes | of meat mushrooms cream-sauce | | Sliced meat in cream sauce | Fâșii de carne în sos de smântână | Geschnetzeltes, Zürcher Geschnetzeltes
ossobuco | of veal white-wine tomato lemon | | Osso buco, ossobuco | Ossobuco | Ossobuco
saltimbocca | of veal cured-ham sage white-wine | | Saltimbocca | Saltimbocca | Saltimbocca
scaloppine | of veal wheat white-wine lemon butter | | Scaloppine, piccata | Scaloppine | Scaloppine, Piccata
coq-au-vin | of chicken red-wine bacon mushrooms | | Coq au vin | Cocoș în vin | Coq au Vin
chicken-cacciatore | of chicken tomato wine onion | | Chicken cacciatore | Ostropel, ostropel de pui | Hähnchen in Tomatensoße
chicken-fricassee | of chicken mushrooms cream-sauce | | Chicken fricassee | Ciulama, ciulama de pui | Hühnerfrikassee, Frikassee
paprikash | of chicken onion paprika sour-cream tomato | | Chicken paprikash | Papricaș, papricaș de pui | Paprikahuhn, Paprikahendl
duck-confit | of duck garlic black-pepper | leftovers | Duck confit, confit duck | Rață confiată | Entenconfit
meatballs | of minced-meat egg breadcrumbs onion | | Meatballs, meatball, kofta | Chiftele, chifteluțe, pârjoale | Frikadellen, Frikadelle, Buletten, Fleischbällchen, Königsberger Klopse, Fleischpflanzerl
meatloaf | of minced-meat egg bread onion | | Meatloaf | Ruladă de carne | Hackbraten
mici | of minced-meat garlic savory black-pepper baking-soda | | Mici, ćevapčići | Mici, mititei | Ćevapčići, Mici
skewers | of meat bell-pepper onion | | Skewers, souvlaki, shish kebab | Frigărui, frigăruie | Fleischspieß, Schaschlik, Souvlaki
mixed-grill | of pork chicken sausage steak | | Mixed grill | Mix grill, platou cald | Grillteller, Grillplatte
sarmale | of sauerkraut minced-meat rice onion tomato smoked-meat | | Sarmale, cabbage rolls, stuffed cabbage | Sarmale, sărmăluțe | Kohlrouladen, Krautwickel, Sarmale
stuffed-peppers | of bell-pepper minced-meat rice tomato | | Stuffed peppers | Ardei umpluți | Gefüllte Paprika
tochitura | of pork sausage polenta egg telemea garlic | | Tochitură | Tochitură, pomana porcului | Tochitură
drob | of offal egg spring-onion dill | | Lamb offal loaf | Drob, drob de miel | Lamminnereienbraten
haggis | of offal oats onion black-pepper | | Haggis | Haggis | Haggis
braised-cabbage | of sauerkraut tomato onion | | Braised cabbage | Varză călită, varză à la Cluj | Schmorkohl, Szegediner Gulasch
choucroute-garnie | of sauerkraut sausage smoked-meat white-wine | | Choucroute garnie | Varză cu ciolan | Schlachtplatte
bean-stew | of white-beans sausage smoked-meat tomato | | Bean stew, cassoulet | Fasole cu ciolan, fasole cu cârnați | Bohneneintopf, Cassoulet
cocido | of chickpeas beef chorizo black-pudding cabbage | | Cocido | Tocană de năut | Cocido
chilli-con-carne | of minced-meat kidney-beans tomato chilli cumin | | Chilli con carne, chili con carne | Chili con carne | Chili con Carne
shepherds-pie | of minced-meat mashed-potato peas gravy tomato-paste | | Shepherd’s pie, cottage pie | Plăcinta ciobanului | Shepherd’s Pie
meat-pie | of pastry meat gravy onion | | Meat pie, steak pie, steak and ale pie, chicken pie, pasty | Plăcintă cu carne | Fleischpastete
bangers-and-mash | of sausage mashed-potato gravy | | Bangers and mash, sausage and mash | Cârnați cu piure | Bratwurst mit Kartoffelbrei
moussaka | of aubergine potato minced-meat tomato bechamel | | Moussaka | Musaca | Moussaka
parmigiana | of aubergine tomato mozzarella parmesan | | Aubergine parmigiana, eggplant parmesan, parmigiana | Vinete parmigiana | Parmigiana
ratatouille | of aubergine zucchini bell-pepper tomato onion | | Ratatouille | Ratatouille | Ratatouille
vegetable-stew | of bell-pepper tomato onion carrot potato | | Vegetable stew | Ghiveci, ghiveci de legume | Gemüseeintopf, Letscho
caponata | of aubergine tomato celery olives capers vinegar | | Caponata | Caponata | Caponata
tartiflette | of potato raw-milk-cheese bacon onion white-wine | | Tartiflette | Tartiflette | Tartiflette
fondue | of gruyere emmental white-wine bread | | Cheese fondue, fondue | Fondue | Käsefondue, Fondue
curry | of curry-powder onion garlic tomato ginger | | Curry, curries, korma, masala, vindaloo | Curry | Curry
chicken-curry | of curry chicken cream | | Chicken curry, butter chicken | Curry de pui, pui cu curry | Hähnchencurry, Butter Chicken
thai-curry | of coconut-milk chilli fish-sauce lime | | Thai curry, green curry, red curry | Curry thailandez | Thai-Curry
dal | of lentils onion tomato cumin turmeric | | Dal, dhal, daal | Dal | Dal
stir-fry | of bell-pepper broccoli carrot soy-sauce ginger | | Stir-fry, stir fried vegetables | Legume la wok | Wokgemüse, Wokpfanne
tagine | of lamb onion cumin dried-apricots chickpeas | | Tagine | Tajine | Tajine
fish-and-chips | of counter-fish breading chips vinegar | | Fish and chips | Pește cu cartofi prăjiți | Fish and Chips, Backfisch mit Pommes
fish-fingers | of fresh-fish breading | label | Fish fingers, fish sticks | Batoane de pește | Fischstäbchen
fishcakes | of fish potato breading | | Fishcakes, fish cakes | Chiftele de pește | Fischfrikadellen
fish-in-brine | of fish tomato bell-pepper garlic chilli | | Grilled fish in brine | Saramură, saramură de crap | Gegrillter Fisch im Sud
fish-pie | of fish mashed-potato bechamel | | Fish pie | Plăcintă cu pește | Fischauflauf
fried-seafood | of squid prawns wheat lemon | | Fried seafood, fried calamari | Calamari prăjiți, inele de calamar | Frittierte Calamari, Tintenfischringe
moules-marinieres | of mussels white-wine shallot parsley | | Moules marinières | Midii în sos de vin | Muscheln in Weißwein
galician-octopus | of octopus potato paprika olive-oil | | Galician octopus | Caracatiță galiciană | Galicischer Oktopus
`;
