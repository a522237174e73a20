// id | Italian | French | Spanish
export default `
schnitzel | Cotoletta | Escalope panée | Escalope, filete empanado
wiener-schnitzel | Cotoletta alla milanese | Escalope viennoise, escalope milanaise | Milanesa
chicken-schnitzel | Cotoletta di pollo | Poulet pané | Pollo empanado
turkey-schnitzel | Cotoletta di tacchino | Escalope de dinde panée | Pavo empanado
fried-chicken | Pollo fritto | Poulet frit | Pollo frito
chicken-nuggets | Crocchette di pollo | Nuggets | Nuggets
hunter-schnitzel | Scaloppine ai funghi | Escalope à la crème | Escalope con setas
cordon-bleu | Cordon bleu | Cordon bleu | San Jacobo, cachopo, flamenquín
chicken-wings | Alette di pollo | Ailes de poulet | Alitas de pollo, alitas
spare-ribs | Costine | Travers de porc | Costillas, costillar
pulled-pork | Pulled pork | Effiloché de porc | Cerdo desmigado
pork-roast | Arrosto di maiale | Rôti de porc | Asado de cerdo
pork-knuckle | Stinco | Jarret de porc, jambonneau | Codillo
roast-beef | Arrosto di manzo, roast beef | Rôti de bœuf, rosbif | Rosbif
sauerbraten | Sauerbraten | Sauerbraten | Sauerbraten
beef-roulade | Involtini di manzo | Paupiettes | Rollitos de ternera
boiled-beef | Bollito di manzo, bollito misto | Pot-au-feu | Carne cocida
beef-wellington | Filetto alla Wellington | Bœuf Wellington | Solomillo Wellington
stew | Spezzatino, stufato | Ragoût, navarin | Estofado, guiso, caldereta
goulash | Gulasch | Goulash | Gulash
bourguignon | Manzo alla borgognona | Bœuf bourguignon, boeuf bourguignon | Ternera a la borgoñona
braised-beef | Brasato, guancia di manzo, coda alla vaccinara | Bœuf braisé, joue de bœuf, daube | Carne estofada, carrilleras, carrillada, rabo de toro
stroganoff | Stroganoff | Bœuf Stroganoff | Strogonoff
veal-in-cream | Vitello alla panna | Blanquette de veau, blanquette | Ternera a la crema
geschnetzeltes | Straccetti alla panna | Émincé à la crème | Tiras de carne a la crema
ossobuco | Ossobuco | Osso-buco | Osobuco
saltimbocca | Saltimbocca | Saltimbocca | Saltimbocca
scaloppine | Scaloppine, scaloppina | Piccata | Escalopines
coq-au-vin | Pollo al vino | Coq au vin | Pollo al vino
chicken-cacciatore | Pollo alla cacciatora, cacciatora | Poulet basquaise, poulet chasseur | Pollo al chilindrón
chicken-fricassee | Fricassea di pollo | Fricassée de poulet, vol-au-vent | Pollo en pepitoria
paprikash | Pollo alla paprika | Poulet au paprika | Pollo al pimentón
duck-confit | Confit d’anatra | Confit de canard | Confit de pato
meatballs | Polpette, polpettine | Boulettes | Albóndigas
meatloaf | Polpettone | Pain de viande | Pastel de carne
mici | Mici | Mici | Mici
skewers | Spiedini, arrosticini | Brochettes, brochette | Brochetas, brocheta, pincho moruno
mixed-grill | Grigliata mista | Grillades | Parrillada
sarmale | Involtini di verza, sarmale | Chou farci, sarmale | Rollitos de col, sarmale
stuffed-peppers | Peperoni ripieni | Poivrons farcis | Pimientos rellenos
tochitura | Tochitură | Tochitură | Tochitură
drob | Coratella | Pain d’abats d’agneau | Pastel de asadura
haggis | Haggis | Haggis | Haggis
braised-cabbage | Cavolo stufato | Chou braisé | Col estofada
choucroute-garnie | Crauti con salsicce | Choucroute garnie | Chucrut con salchichas
bean-stew | Fagioli con salsiccia | Cassoulet | Fabada, fabada asturiana
cocido | Cocido | Cocido | Cocido madrileño, potaje de garbanzos
chilli-con-carne | Chili con carne | Chili con carne | Chili con carne
shepherds-pie | Pasticcio di carne | Hachis Parmentier, parmentier | Pastel de patata y carne
meat-pie | Tortino di carne | Tourte | Empanada de carne
bangers-and-mash | Salsicce e purè | Saucisse purée | Salchichas con puré
moussaka | Moussaka | Moussaka | Musaka
parmigiana | Parmigiana, parmigiana di melanzane | Aubergines à la parmesane | Berenjenas a la parmesana
ratatouille | Ratatouille | Ratatouille | Pisto
vegetable-stew | Stufato di verdure, peperonata | Ragoût de légumes, piperade | Menestra
caponata | Caponata | Caponata | Caponata
tartiflette | Tartiflette | Tartiflette | Tartiflette
fondue | Fonduta | Fondue savoyarde, fondue | Fondue
curry | Curry | Curry | Curry
chicken-curry | Pollo al curry | Poulet au curry | Pollo al curry
thai-curry | Curry thailandese | Curry thaï | Curry tailandés
dal | Dal | Dahl | Dal
stir-fry | Verdure al wok | Wok de légumes | Wok de verduras
tagine | Tajine | Tajine | Tajín
fish-and-chips | Fish and chips | Fish and chips | Pescado con patatas fritas
fish-fingers | Bastoncini di pesce | Bâtonnets de poisson | Palitos de pescado
fishcakes | Polpette di pesce | Accras | Buñuelos de bacalao
fish-in-brine | Pesce alla griglia in salamoia | Poisson grillé en saumure | Pescado asado en salmuera
fish-pie | Pasticcio di pesce | Parmentier de poisson | Pastel de pescado
fried-seafood | Fritto misto, frittura di pesce | Friture | Fritura, pescaíto frito, calamares a la romana
moules-marinieres | Impepata di cozze | Moules marinières, moules-frites | Mejillones a la marinera
galician-octopus | Polpo e patate | Poulpe à la galicienne | Pulpo a la gallega, pulpo a feira
`;
