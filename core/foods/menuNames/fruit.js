// id | Italian | French | Spanish
export default `
apple | Mela, mele | Pomme, pommes | Manzana, manzanas
apple-sauce | Purea di mele, mele cotte | Compote de pommes | Compota de manzana, manzana asada
apricot | Albicocca, albicocche | Abricot, abricots | Albaricoque, albaricoques
dried-apricots | Albicocche secche | Abricots secs | Orejones
acerola | Acerola | Acérola | Acerola
banana | Banana, banane | Banane, bananes | Plátano, plátanos, banana
berries | Frutti di bosco, frutti rossi | Fruits rouges, fruits des bois | Frutos rojos, frutos del bosque
blackberry | More, mora | Mûres, mûre | Moras, mora
blackcurrant | Ribes nero | Cassis | Grosellas negras
redcurrant | Ribes, ribes rosso | Groseilles, groseille | Grosellas, grosella
blueberry | Mirtilli, mirtillo | Myrtilles, myrtille | Arándanos, arándano
cranberry | Mirtilli rossi | Canneberges, canneberge, cranberries | Arándanos rojos
lingonberry | Mirtilli rossi selvatici | Airelles | Arándanos encarnados
gooseberry | Uva spina | Groseilles à maquereau | Grosellas espinosas
goji-berry | Bacche di goji | Baies de goji | Bayas de goji
sea-buckthorn | Olivello spinoso | Argousier | Espino amarillo
strawberry | Fragole, fragola, fragoline | Fraises, fraise | Fresas, fresa, fresones
raspberry | Lamponi, lampone | Framboises, framboise | Frambuesas, frambuesa
cherry | Ciliegie, ciliegia | Cerises, cerise | Cerezas, cereza
sour-cherry | Amarene, amarena, visciole | Griottes, griotte | Guindas
coconut | Cocco, noce di cocco | Noix de coco, coco | Coco
dates | Datteri, dattero | Dattes, datte | Dátiles, dátil
dragon-fruit | Frutto del drago, pitaya | Fruit du dragon, pitaya | Pitahaya
fig | Fichi, fico | Figues, figue | Higos, higo
grapes | Uva | Raisin, raisins | Uvas, uva
raisins | Uvetta, uva passa | Raisins secs | Pasas, uvas pasas
citrus | Agrumi | Agrumes | Cítricos
grapefruit | Pompelmo | Pamplemousse | Pomelo
pomelo | Pomelo | Pomelo | Pomelo chino
lemon | Limone, limoni | Citron, citrons | Limón, limones
lime | Lime | Citron vert | Lima
orange | Arancia, arance | Orange, oranges | Naranja, naranjas
mandarin | Mandarino, mandarini | Mandarine, mandarines | Mandarina, mandarinas
clementine | Clementine, clementina | Clémentine, clémentines | Clementina, clementinas
guava | Guava | Goyave | Guayaba
kiwi | Kiwi | Kiwi, kiwis | Kiwi, kiwis
lychee | Litchi | Litchi, litchis | Lichi, lichis
mango | Mango | Mangue, mangues | Mango, mangos
melon | Melone | Melon | Melón
watermelon | Anguria, cocomero | Pastèque | Sandía
nectarine | Pesca noce, nettarina | Nectarine, nectarines, brugnon | Nectarina, nectarinas
peach | Pesca, pesche | Pêche, pêches | Melocotón, melocotones, durazno
papaya | Papaya | Papaye | Papaya
pear | Pera, pere | Poire, poires | Pera, peras
persimmon | Cachi | Kaki | Caqui
pineapple | Ananas | Ananas | Piña
plum | Prugna, prugne, susine | Prune, prunes, quetsches | Ciruela, ciruelas
mirabelle | Mirabelle | Mirabelle, mirabelles | Ciruela mirabel
prunes | Prugne secche | Pruneaux, pruneau | Ciruelas pasas
pomegranate | Melagrana, melograno | Grenade | Granada
quince | Mela cotogna | Coing, coings | Membrillo
rhubarb | Rabarbaro | Rhubarbe | Ruibarbo
rose-hip | Rosa canina | Cynorhodon | Escaramujo
star-fruit | Carambola | Carambole | Carambola
dried-fruit | Frutta disidratata | Fruits séchés | Fruta deshidratada
fruit-salad | Macedonia | Salade de fruits | Macedonia, ensalada de frutas
fruit | Frutta | Fruits, fruit | Fruta, frutas
passion-fruit | Frutto della passione | Fruit de la passion | Maracuyá
jackfruit | Giaca | Jacquier | Yaca
elderberry | Bacche di sambuco | Baies de sureau | Bayas de saúco
mulberry | Gelsi | Mûres du mûrier | Moras de morera
acai | Açaí | Açaï | Açaí
aronia | Aronia | Aronia | Aronia
physalis | Alchechengi | Physalis | Physalis
tamarind | Tamarindo | Tamarin | Tamarindo
plantain | Platano verde | Banane plantain | Plátano macho
`;
