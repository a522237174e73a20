// id | Italian | French | Spanish
export default `
artichoke | Carciofi, carciofo, carciofini | Artichaut, artichauts | Alcachofa, alcachofas
asparagus | Asparagi, asparago | Asperges, asperge | Espárragos, espárrago, trigueros
aubergine | Melanzane, melanzana | Aubergine, aubergines | Berenjena, berenjenas
avocado | Avocado | Avocat, avocats | Aguacate, aguacates, palta
beetroot | Barbabietola, barbabietole, rapa rossa | Betterave, betteraves | Remolacha, remolachas
bell-pepper | Peperoni, peperone | Poivron, poivrons | Pimiento, pimientos, piquillo, piquillos
chilli | Peperoncino, peperoncini | Piment, piments | Guindilla, guindillas, chile, chiles, ají
jalapeno | Jalapeño | Jalapeño, jalapeños | Jalapeño, jalapeños
pak-choi | Pak choi | Pak-choï | Pak choi
broccoli | Broccoli, broccolo, broccoletti | Brocoli, brocolis | Brócoli, brécol
brussels-sprouts | Cavoletti di Bruxelles, cavolini | Choux de Bruxelles | Coles de Bruselas
cabbage | Cavolo, cavolo cappuccio, cavoli | Chou, chou blanc | Repollo, col
red-cabbage | Cavolo rosso, cavolo viola | Chou rouge | Lombarda, col lombarda
savoy-cabbage | Verza | Chou de Milan, chou vert | Berza, col de Milán
chinese-cabbage | Cavolo cinese | Chou chinois | Col china
kale | Cavolo nero, cavolo riccio | Chou kale, kale, chou frisé | Kale, col rizada
sauerkraut | Crauti | Choucroute | Chucrut
kimchi | Kimchi | Kimchi | Kimchi
carrot | Carote, carota | Carotte, carottes | Zanahoria, zanahorias
cauliflower | Cavolfiore, cavolfiori | Chou-fleur | Coliflor
romanesco | Broccolo romanesco | Chou romanesco | Romanesco
celery | Sedano | Céleri | Apio
celeriac | Sedano rapa | Céleri-rave | Apionabo
chard | Bietole, bietola, biete | Blettes, blette | Acelgas, acelga
chicory | Cicoria | Chicorée | Achicoria
endive | Indivia, scarola | Endive, endives, frisée, scarole | Endibia, endibias, escarola
radicchio | Radicchio | Trévise | Radicchio
lambs-lettuce | Valeriana, songino | Mâche | Canónigos
lettuce | Lattuga, insalata verde, misticanza | Laitue, salade verte, mesclun, sucrine | Lechuga, lechugas, cogollos, ensalada verde
iceberg-lettuce | Lattuga iceberg | Laitue iceberg | Lechuga iceberg
rocket | Rucola, rughetta | Roquette | Rúcula
spinach | Spinaci, spinacino | Épinards, épinard | Espinacas, espinaca
nettles | Ortiche, ortica | Orties, ortie | Ortigas, ortiga
zucchini | Zucchine, zucchina, zucchini | Courgette, courgettes | Calabacín, calabacines
cucumber | Cetriolo, cetrioli | Concombre, concombres | Pepino, pepinos
gherkins | Cetriolini | Cornichons, cornichon | Pepinillos, pepinillo
pickles | Sottaceti, giardiniera | Pickles, légumes au vinaigre | Encurtidos
capers | Capperi | Câpres | Alcaparras
olives | Olive, taggiasche | Olives, olive | Aceitunas, aceituna, olivas
fennel | Finocchio, finocchi | Fenouil | Hinojo
garlic | Aglio | Ail | Ajo, ajos, ajillo
onion | Cipolla, cipolle | Oignon, oignons | Cebolla, cebollas
white-onion | Cipolla bianca | Oignon blanc | Cebolla blanca
spring-onion | Cipollotto, cipollotti | Cébette, oignon nouveau | Cebolleta, cebolletas
shallot | Scalogno | Échalote, échalotes | Chalota, chalotas
leek | Porro, porri | Poireau, poireaux | Puerro, puerros
horseradish | Rafano | Raifort | Rábano picante
kohlrabi | Cavolo rapa | Chou-rave | Colirrábano
parsnip | Pastinaca | Panais | Chirivía
parsley-root | Radice di prezzemolo | Persil tubéreux | Raíz de perejil
pumpkin | Zucca | Potiron, citrouille, potimarron | Calabaza
squash | Zucca butternut, zucca violina | Courge, butternut | Calabaza cacahuete
radish | Ravanelli, ravanello | Radis | Rábano, rábanos, rabanitos
white-radish | Daikon | Radis blanc, daïkon | Rábano blanco, daikon
sweetcorn | Mais, pannocchia | Maïs | Maíz, mazorca
tomato | Pomodoro, pomodori, pomodorini, pomodorino, datterini, pachino, ciliegini | Tomate, tomates, tomates cerises | Tomate, tomates, tomate cherry, tomates cherry, jitomate
dried-tomatoes | Pomodori secchi | Tomates séchées, tomates confites | Tomates secos, tomate seco
green-beans | Fagiolini | Haricots verts | Judías verdes
peas | Piselli, pisellini | Petits pois, pois | Guisantes
split-peas | Piselli spezzati | Pois cassés | Guisantes secos
mangetout | Taccole | Pois gourmands | Tirabeques
beans | Fagioli, legumi | Haricots, flageolets | Alubias, judías, frijoles, legumbres
white-beans | Cannellini, fagioli bianchi | Haricots blancs | Alubias blancas, fabes, judiones
kidney-beans | Fagioli rossi | Haricots rouges | Alubias rojas
black-beans | Fagioli neri | Haricots noirs | Frijoles negros
borlotti-beans | Borlotti | Haricots borlotti | Alubias pintas
broad-beans | Fave | Fèves | Habas, habitas
chickpeas | Ceci | Pois chiches | Garbanzos
lentils | Lenticchie | Lentilles | Lentejas
soya | Soia | Soja | Soja
edamame | Edamame | Edamame | Edamame
tofu | Tofu | Tofu | Tofu
tempeh | Tempeh | Tempeh | Tempeh
mushrooms | Funghi, fungo | Champignons, champignon | Setas, seta, hongos
button-mushrooms | Champignon, funghi champignon | Champignons de Paris | Champiñones, champiñón
porcini | Porcini, funghi porcini | Cèpes | Boletus
morels | Spugnole | Morilles | Colmenillas
chanterelles | Finferli | Girolles, chanterelles | Rebozuelos
oyster-mushrooms | Pleurotus, cardoncelli | Pleurotes | Setas de cardo
shiitake | Shiitake | Shiitaké | Shiitake
truffle | Tartufo, tartufi, tartufata | Truffe, truffes | Trufa, trufas
seaweed | Alghe, alga, nori, wakame | Algues, algue, nori, wakamé | Algas, alga, nori, wakame
vegetables | Verdure, verdura, ortaggi | Légumes, légume | Verduras, verdura, hortalizas
okra | Okra | Gombo | Okra
swede | Rutabaga | Rutabaga | Colinabo sueco
turnip | Rapa | Navet | Nabo
watercress | Crescione | Cresson | Berros
cress | Crescione inglese | Cresson alénois | Mastuerzo
sprouts | Germogli | Graines germées | Brotes
bamboo-shoots | Germogli di bambù | Pousses de bambou | Brotes de bambú
jerusalem-artichoke | Topinambur | Topinambour | Tupinambo
salsify | Scorzonera | Salsifis | Salsifí
collard-greens | Cavolo da foglia | Chou cavalier | Berza forrajera
sorrel | Acetosa | Oseille | Acedera
vegan-cheese | Formaggio vegano | Fromage végétal | Queso vegano
plant-yoghurt | Yogurt vegetale | Yaourt végétal | Yogur vegetal
meat-substitute | Carne vegetale | Substitut de viande | Carne vegetal
`;
