// id | Italian | French | Spanish
export default `
porridge | Porridge | Porridge | Gachas de avena
omelette | Frittata, omelette | Omelette | Tortilla francesa
scrambled-eggs | Uova strapazzate | Œufs brouillés, oeufs brouillés | Huevos revueltos, revuelto
spanish-omelette | Frittata di patate | Tortilla espagnole | Tortilla de patatas, tortilla de patata, tortilla española, tortilla
eggs-benedict | Uova alla Benedict | Œufs Bénédicte | Huevos benedictinos
broken-eggs | Huevos rotos | Huevos rotos | Huevos rotos, huevos estrellados
shakshuka | Shakshuka | Chakchouka | Shakshuka
full-breakfast | Colazione inglese | Petit déjeuner anglais | Desayuno inglés
baked-beans | Fagioli all’uccelletto | Haricots à la tomate | Alubias con tomate
bean-spread | Purè di fagioli | Purée de haricots | Frijoles refritos
sandwich | Panino, panini, tramezzino | Sandwich, panini, jambon-beurre | Bocadillo, sándwich, montadito
club-sandwich | Club sandwich | Club sandwich | Sándwich club
croque-monsieur | Toast | Croque-monsieur, croque-madame | Sándwich mixto
avocado-toast | Avocado toast | Toast à l’avocat | Tostada de aguacate
bruschetta | Bruschetta, bruschette | Bruschetta | Pan con tomate, bruschetta
garlic-bread | Pane all’aglio | Pain à l’ail | Pan de ajo
burger | Hamburger, burger | Burger, hamburger | Hamburguesa, hamburguesas, burger
cheeseburger | Cheeseburger | Cheeseburger | Hamburguesa con queso
veggie-burger | Burger vegetariano | Burger végétarien | Hamburguesa vegetal
hot-dog | Hot dog | Hot-dog | Perrito caliente
currywurst | Currywurst | Currywurst | Currywurst
kebab | Kebab | Kebab | Kebab
shawarma | Shawarma | Chawarma | Shawarma
gyros | Gyros | Gyros | Gyros
falafel | Falafel | Falafel, falafels | Falafel
tacos | Tacos | Tacos | Tacos, taco
burrito | Burrito | Burrito | Burrito
enchiladas | Enchiladas | Enchiladas | Enchiladas
fajitas | Fajitas | Fajitas | Fajitas
quesadilla | Quesadilla | Quesadilla | Quesadilla, quesadillas
nachos | Nachos | Nachos | Nachos
quiche | Quiche, torta salata | Quiche, quiche lorraine | Quiche
tarte-flambee | Tarte flambée | Tarte flambée, flammekueche | Tarta flambeada
savoury-crepe | Galette | Galette, galette complète | Galette
cheese-pie | Torta al formaggio | Feuilleté au fromage | Hojaldre de queso
empanada | Empanada | Empanada | Empanada, empanadas, empanadillas
sausage-roll | Rustico con würstel | Friand | Hojaldre de salchicha
croquettes | Crocchette | Croquettes | Croquetas, croqueta
potato-croquettes | Crocchette di patate, crocchè | Pommes croquettes | Croquetas de patata
arancini | Arancini, arancino, supplì | Arancini | Arancini
fried-cheese | Mozzarella in carrozza | Fromage pané | Queso frito
onion-rings | Anelli di cipolla | Rondelles d’oignon | Aros de cebolla
spring-rolls | Involtini primavera | Nems, rouleaux de printemps | Rollitos de primavera
gyoza | Gyoza, ravioli cinesi | Gyozas, raviolis chinois | Gyozas
samosa | Samosa | Samoussa, samoussas | Samosa, samosas
patatas-bravas | Patatas bravas | Patatas bravas | Patatas bravas, bravas
padron-peppers | Friggitelli | Piments de Padrón | Pimientos de Padrón
fried-potatoes | Patate saltate | Pommes sautées, pommes de terre sautées | Patatas a lo pobre
rosti | Rösti | Rösti | Rösti
potato-pancakes | Frittelle di patate | Galettes de pommes de terre | Tortitas de patata
potato-gratin | Patate gratinate | Gratin dauphinois, gratin, aligot | Patatas gratinadas
dumplings | Canederli | Quenelles, quenelle | Knödel
yorkshire-pudding | Yorkshire pudding | Yorkshire pudding | Pudin de Yorkshire
grilled-vegetables | Verdure grigliate, verdure alla griglia | Légumes grillés | Parrillada de verduras, verduras a la plancha, escalivada
carpaccio | Carpaccio | Carpaccio | Carpaccio
steak-tartare | Tartare, battuta | Tartare, steak tartare | Steak tartar, tartar
vitello-tonnato | Vitello tonnato | Vitello tonnato | Vitello tonnato
antipasti | Antipasto misto, tagliere | Planche mixte, assiette de charcuterie | Tabla de embutidos, entremeses
obatzda | Obatzda | Obatzda | Obatzda
prawn-cocktail | Cocktail di gamberi | Cocktail de crevettes | Cóctel de gambas
garlic-prawns | Gamberi all’aglio | Gambas à l’ail | Gambas al ajillo
ceviche | Ceviche | Ceviche | Ceviche
sushi | Sushi, sashimi | Sushi, sushis, makis | Sushi, sashimi
poke | Poke | Poke bowl | Poke
aspic | Carne in gelatina | Fromage de tête | Cabeza de jabalí
grilled-cheese | Toast al formaggio | Toast au fromage | Tostada de queso
`;
