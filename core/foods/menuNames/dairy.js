// id | Italian | French | Spanish
export default `
egg | Uovo, uova | Œuf, œufs, oeuf, oeufs | Huevo, huevos
egg-white | Albume, albumi | Blanc d’œuf, blanc d’oeuf | Clara de huevo, claras
egg-yolk | Tuorlo, tuorli, tuorlo d’uovo | Jaune d’œuf, jaune d’oeuf | Yema, yema de huevo
quail-egg | Uova di quaglia | Œufs de caille, oeufs de caille | Huevos de codorniz, huevo de codorniz
milk | Latte | Lait | Leche
raw-milk | Latte crudo | Lait cru | Leche cruda
lactose-free-milk | Latte senza lattosio | Lait sans lactose | Leche sin lactosa
goat-milk | Latte di capra | Lait de chèvre | Leche de cabra
sheep-milk | Latte di pecora | Lait de brebis | Leche de oveja
milk-powder | Latte in polvere | Lait en poudre | Leche en polvo
condensed-milk | Latte condensato | Lait concentré | Leche condensada
whey | Siero di latte | Petit-lait | Suero de leche
buttermilk | Latticello | Babeurre, lait ribot | Suero de mantequilla
kefir | Kefir | Kéfir | Kéfir
yoghurt | Yogurt | Yaourt, yaourts | Yogur, yogures
greek-yoghurt | Yogurt greco | Yaourt grec | Yogur griego
fruit-yoghurt | Yogurt alla frutta | Yaourt aux fruits | Yogur de frutas
skyr | Skyr | Skyr | Skyr
butter | Burro | Beurre | Mantequilla
cultured-butter | Burro fermentato | Beurre de baratte | Mantequilla fermentada
ghee | Burro chiarificato, ghee | Beurre clarifié, ghee | Ghee, mantequilla clarificada
cream | Panna, panna montata | Crème liquide, chantilly, crème fouettée, à la crème | Nata, nata montada, crema de leche
sour-cream | Panna acida | Crème aigre | Crema agria, nata agria
creme-fraiche | Crème fraîche | Crème fraîche | Crème fraîche
cheese | Formaggio, formaggi, cacio | Fromage, fromages | Queso, quesos
cream-cheese | Formaggio fresco, formaggio spalmabile | Fromage frais | Queso fresco, queso crema, queso de Burgos
cottage-cheese | Fiocchi di latte | Cottage cheese | Queso cottage
curd-cheese | Quark | Fromage blanc, faisselle | Quark, queso batido
ricotta | Ricotta | Ricotta, brousse | Ricota, ricotta
urda | Formaggio di siero | Sérac | Requesón
mascarpone | Mascarpone | Mascarpone | Mascarpone
mozzarella | Mozzarella, fior di latte, fiordilatte, bufala | Mozzarella, mozza | Mozzarella
burrata | Burrata, stracciatella | Burrata | Burrata
paneer | Paneer, primo sale | Paneer | Paneer
butter-cheese | Butterkäse | Butterkäse | Butterkäse
gouda | Gouda | Gouda | Gouda
young-gouda | Gouda giovane | Gouda jeune | Gouda tierno
aged-gouda | Gouda stagionato | Gouda vieux | Gouda curado
edam | Edamer | Édam | Edam, queso de bola
feta | Feta | Feta | Feta, queso feta
telemea | Telemea | Telemea | Telemea
halloumi | Halloumi | Halloumi | Halloumi
goat-cheese | Caprino, formaggio di capra | Fromage de chèvre, chèvre, crottin | Queso de cabra, rulo de cabra
fresh-goat-cheese | Caprino fresco | Chèvre frais | Queso fresco de cabra
aged-cheese | Formaggio stagionato, caciocavallo, asiago, ricotta salata | Fromage affiné, tomme, cantal, beaufort | Queso curado, queso semicurado, idiazábal
parmesan | Parmigiano, grana, grana padano, parmigiano reggiano | Parmesan | Parmesano
pecorino | Pecorino | Pecorino | Pecorino
manchego | Manchego | Manchego | Manchego, queso manchego
emmental | Emmental | Emmental | Emmental
gruyere | Groviera | Gruyère | Gruyer
comte | Comté | Comté | Comté
kashkaval | Kashkaval | Kachkaval | Kashkaval
provolone | Provolone, provola, scamorza | Provolone, scamorza | Provolone, queso ahumado
cheddar | Cheddar | Cheddar | Cheddar
fontina | Fontina | Fontine | Fontina
raclette | Raclette | Raclette | Raclette
blue-cheese | Erborinato | Fromage bleu, bleu d’Auvergne, fourme d’Ambert | Queso azul, cabrales
gorgonzola | Gorgonzola | Gorgonzola | Gorgonzola
roquefort | Roquefort | Roquefort | Roquefort
mould-cheese | Formaggio a crosta fiorita, taleggio | Fromage à pâte molle, munster, saint-marcellin, maroilles | Queso de pasta blanda
camembert | Camembert | Camembert | Camembert
brie | Brie | Brie | Brie
raw-milk-cheese | Formaggio a latte crudo | Fromage au lait cru, reblochon, morbier | Queso de leche cruda
processed-cheese | Formaggino, sottilette | Fromage fondu | Queso fundido, quesitos
`;
