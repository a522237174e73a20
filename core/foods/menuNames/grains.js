// id | Italian | French | Spanish
export default `
rice | Riso, riso basmati | Riz, riz basmati | Arroz, arroz blanco
brown-rice | Riso integrale | Riz complet | Arroz integral
wild-rice | Riso selvatico | Riz sauvage | Arroz salvaje
rice-cakes | Gallette di riso | Galettes de riz | Tortitas de arroz
rice-noodles | Spaghetti di riso | Nouilles de riz, vermicelles de riz | Fideos de arroz
puffed-rice | Riso soffiato | Riz soufflé | Arroz inflado
rice-flour | Farina di riso | Farine de riz | Harina de arroz
potato | Patate, patata, patate lesse | Pommes de terre, pomme de terre, pommes vapeur, grenailles, pommes grenaille | Patatas, patata, papas
mashed-potato | Purè di patate | Purée de pommes de terre, écrasé de pommes de terre | Puré de patatas, puré de patata
roast-potatoes | Patate al forno, patate arrosto | Pommes de terre rôties | Patatas asadas, patatas al horno
chips | Patatine fritte, patate fritte | Frites, pommes frites | Patatas fritas, papas fritas
crisps | Patatine, chips | Chips | Patatas chips, chips
sweet-potato | Patata dolce, patate dolci | Patate douce, patates douces | Boniato, batata
yam | Igname | Igname | Ñame
chestnut | Castagne, castagna, marroni | Châtaignes, châtaigne, marrons | Castañas, castaña
oats | Avena, fiocchi d’avena | Avoine, flocons d’avoine | Avena, copos de avena
oatcakes | Gallette d’avena | Galettes d’avoine | Galletas de avena
millet | Miglio | Millet | Mijo
quinoa | Quinoa | Quinoa | Quinoa, quinua
amaranth | Amaranto | Amarante | Amaranto
buckwheat | Grano saraceno | Sarrasin, blé noir | Trigo sarraceno, alforfón
barley | Orzo, orzo perlato | Orge | Cebada
malt | Malto | Malt | Malta
rye | Segale | Seigle | Centeno
spelt | Farro, spelta | Épeautre | Espelta
khorasan | Grano khorasan, kamut | Blé khorasan, kamut | Trigo khorasan, kamut
wheat | Grano, frumento, farina | Blé, farine, froment | Trigo, harina
wheat-germ | Germe di grano | Germe de blé | Germen de trigo
semolina | Semolino, semola | Semoule | Sémola
couscous | Cuscus, cous cous, couscous | Couscous | Cuscús
bulgur | Bulgur | Boulgour | Bulgur
gluten | Glutine | Gluten | Gluten
seitan | Seitan | Seitan | Seitán
cornmeal | Farina di mais | Farine de maïs | Harina de maíz
polenta | Polenta | Polenta | Polenta
popcorn | Popcorn | Pop-corn | Palomitas
corn-cakes | Gallette di mais | Galettes de maïs | Tortitas de maíz
tortilla-chips | Chips di mais | Chips de maïs | Totopos
cornflakes | Corn flakes | Corn flakes | Copos de maíz
cereal | Cereali | Céréales | Cereales
muesli | Muesli | Muesli | Muesli
granola | Granola | Granola | Granola
starch | Amido, fecola | Fécule, amidon | Almidón, maicena
sago | Sago | Sagou | Sagú
tapioca | Tapioca | Tapioca | Tapioca
pasta | Pasta, spaghetti, penne, rigatoni, linguine, fusilli, maccheroni, bucatini, paccheri, orecchiette, trofie, farfalle | Pâtes, spaghetti, spaghettis, penne, macaronis, linguine, coquillettes | Pasta, espaguetis, macarrones, fideos
egg-pasta | Pasta all’uovo, tagliatelle, fettuccine, pappardelle, tagliolini, tonnarelli | Pâtes aux œufs, tagliatelles, nouilles, pâtes fraîches | Pasta al huevo, tallarines, tagliatelle
spelt-pasta | Pasta di farro | Pâtes d’épeautre | Pasta de espelta
gluten-free-pasta | Pasta senza glutine | Pâtes sans gluten | Pasta sin gluten
bread | Pane, pane tostato, crostini, crostone | Pain, pain de mie, pain complet, toast, toasts | Pan, tostada, tostadas, pan integral
bread-roll | Rosetta, michetta | Petit pain | Panecillo, mollete
baguette | Baguette, ciabatta | Baguette, ciabatta | Baguette, chapata
sourdough | Pane a lievitazione naturale | Pain au levain | Pan de masa madre
rye-bread | Pane di segale | Pain de seigle | Pan de centeno
spelt-bread | Pane di farro | Pain d’épeautre | Pan de espelta
gluten-free-bread | Pane senza glutine | Pain sans gluten | Pan sin gluten
flatbread | Piadina, pita | Pain pita, pita, naan | Pan de pita, pita, naan
focaccia | Focaccia | Focaccia, fougasse | Focaccia
tortilla-wrap | Tortilla, wrap | Tortilla, wrap | Tortilla de trigo, wrap
bagel | Bagel | Bagel | Bagel
pretzel | Brezel | Bretzel | Pretzel
crispbread | Pane croccante | Pain croustillant | Pan crujiente
crackers | Cracker, grissini, taralli | Crackers, gressins | Galletas saladas, picos, colines
rusk | Fette biscottate | Biscottes, biscotte | Biscotes
breadcrumbs | Pangrattato | Chapelure, croûtons | Pan rallado, picatostes
breading | Panatura, impanato, impanata, pastella | Panure, pané, panée, panés | Rebozado, rebozada, rebozados, empanado
pastry | Pasta sfoglia, sfoglia, pasta frolla | Viennoiserie, pâte feuilletée, feuilleté | Hojaldre, bollería
cassava | Manioca | Manioc | Yuca
sorghum | Sorgo | Sorgho | Sorgo
teff | Teff | Teff | Teff
bran | Crusca | Son de céréales | Salvado
cornbread | Pane di mais | Pain de maïs | Pan de maíz
`;
