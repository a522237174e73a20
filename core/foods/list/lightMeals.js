// id | basis | notes | English | Romanian | German
export default `
porridge | of oats milk | | Porridge, oatmeal, overnight oats | Terci de ovăz, terci | Haferbrei, Porridge
omelette | of egg butter | | Omelette, omelet, frittata | Omletă | Omelett, Omelette
scrambled-eggs | of egg butter | | Scrambled eggs, scrambled egg | Ouă jumări, scrob | Rührei, Rühreier, Eierspeise
spanish-omelette | of egg potato onion olive-oil | | Spanish omelette | Omletă spaniolă | Spanische Tortilla, Bauernfrühstück
eggs-benedict | of egg ham bread hollandaise | | Eggs Benedict | Ouă Benedict | Eier Benedict
broken-eggs | of egg chips cured-ham | | Huevos rotos | Ouă cu cartofi prăjiți | Huevos rotos
shakshuka | of egg tomato bell-pepper cumin | | Shakshuka | Shakshuka | Shakshuka
full-breakfast | of egg bacon sausage baked-beans tomato mushrooms | | Full English breakfast, full English, fry-up | Mic dejun englezesc | Englisches Frühstück
baked-beans | of beans tomato-sauce | | Baked beans | Iahnie de fasole, iahnie | Baked Beans
bean-spread | of white-beans onion garlic | | Bean spread, refried beans | Fasole bătută | Bohnenpüree
sandwich | of bread butter ham cheese tomato | | Sandwich, sandwiches, panini | Sandviș, sandvișuri, sandwich, senviș | Sandwich, belegtes Brötchen
club-sandwich | of bread chicken bacon tomato mayonnaise | | Club sandwich, BLT | Club sandwich | Clubsandwich
croque-monsieur | of bread cooked-ham emmental bechamel | | Croque monsieur | Sandviș cald | Croque Monsieur, Schinken-Käse-Toast
avocado-toast | of bread avocado lemon | | Avocado toast | Toast cu avocado | Avocadobrot
bruschetta | of bread tomato garlic basil olive-oil | | Bruschetta | Bruschete, bruschetă | Bruschetta
garlic-bread | of bread garlic butter | | Garlic bread | Pâine cu usturoi | Knoblauchbrot
burger | of minced-meat bread-roll tomato gherkins ketchup | | Burger, burgers, hamburger | Burger, hamburger | Burger, Hamburger
cheeseburger | of burger cheddar | | Cheeseburger | Cheeseburger | Cheeseburger
veggie-burger | of soya beans bread-roll tomato | label | Veggie burger, vegan burger | Burger vegetarian | Veggieburger, Gemüseburger
hot-dog | of frankfurter bread-roll mustard ketchup | | Hot dog, hotdog | Hot dog | Hotdog, Hot Dog
currywurst | of sausage ketchup curry-powder | | Currywurst | Currywurst | Currywurst
kebab | of minced-meat flatbread tomato onion yoghurt cumin | | Kebab, doner | Kebab | Döner, Kebab, Dürüm
shawarma | of chicken flatbread chips gherkins aioli ketchup | | Shawarma | Șaorma, shaorma | Schawarma
gyros | of pork flatbread tzatziki tomato onion | | Gyros | Gyros | Gyros
falafel | of chickpeas garlic cumin parsley | | Falafel | Falafel | Falafel
tacos | of cornmeal minced-meat salsa cheese | | Tacos, taco | Tacos | Tacos
burrito | of tortilla-wrap rice beans minced-meat salsa | | Burrito, burritos | Burrito | Burrito
enchiladas | of cornmeal chicken tomato chilli cheese | | Enchiladas | Enchiladas | Enchiladas
fajitas | of tortilla-wrap chicken bell-pepper onion cumin chilli | | Fajitas | Fajitas | Fajitas
quesadilla | of tortilla-wrap cheese salsa | | Quesadilla, quesadillas | Quesadilla | Quesadilla
nachos | of tortilla-chips cheddar jalapeno salsa | | Nachos | Nachos | Nachos
quiche | of pastry egg cream bacon cheese | | Quiche, quiche Lorraine | Quiche, tartă sărată | Quiche
tarte-flambee | of wheat creme-fraiche onion bacon | | Tarte flambée | Tartă flambată | Flammkuchen
savoury-crepe | of buckwheat egg ham emmental | | Buckwheat galette | Clătită de hrișcă | Galette
cheese-pie | of pastry telemea egg | | Cheese pie, börek, burek | Plăcintă cu brânză, merdenea | Börek, Käsestrudel
empanada | of pastry tuna tomato onion egg | | Empanada, empanadas | Empanada | Empanada
sausage-roll | of pastry sausage | | Sausage roll | Crenvurșt în foietaj | Würstchen im Schlafrock
croquettes | of bechamel cured-ham breading | | Croquettes | Crochete | Schinkenkroketten, Croquetas
potato-croquettes | of potato egg breading | | Potato croquettes | Crochete de cartofi | Kroketten, Kartoffelkroketten
arancini | of rice bolognese mozzarella breading | | Arancini | Arancini | Arancini
fried-cheese | of cheese breading | | Fried cheese, mozzarella sticks | Cașcaval pane | Gebackener Käse, gebackener Camembert
onion-rings | of onion breading | | Onion rings | Inele de ceapă | Zwiebelringe
spring-rolls | of wheat cabbage carrot soy-sauce | | Spring rolls, spring roll | Pachețele de primăvară | Frühlingsrollen, Frühlingsrolle
gyoza | of wheat minced-meat cabbage soy-sauce | | Gyoza, dim sum, wontons | Gyoza | Gyoza, Dim Sum
samosa | of wheat potato peas curry-powder | | Samosa, samosas | Samosa | Samosa
patatas-bravas | of chips tomato hot-paprika aioli | | Patatas bravas | Cartofi bravas | Patatas bravas
padron-peppers | of bell-pepper chilli olive-oil | | Padrón peppers | Ardei Padrón | Pimientos de Padrón, Bratpaprika
fried-potatoes | of potato onion bacon | | Fried potatoes, sautéed potatoes | Cartofi țărănești | Bratkartoffeln, Gröstl
rosti | of potato butter | | Rösti, hash browns | Rösti | Rösti
potato-pancakes | of potato egg onion wheat | | Potato pancakes, latkes | Chiftele de cartofi, tocinei | Kartoffelpuffer, Reibekuchen
potato-gratin | of potato cream garlic cheese | | Potato gratin, dauphinoise, gratin | Cartofi gratinați, cartofi franțuzești | Kartoffelgratin, Gratin, Kartoffelauflauf
dumplings | of bread potato egg milk | | Dumplings, dumpling | Găluște | Knödel, Klöße, Kloß, Semmelknödel, Kartoffelklöße
yorkshire-pudding | of wheat egg milk | | Yorkshire pudding | Budincă Yorkshire | Yorkshire Pudding
grilled-vegetables | of zucchini bell-pepper aubergine onion olive-oil | | Grilled vegetables, roasted vegetables | Legume la grătar | Grillgemüse
carpaccio | of beef parmesan rocket lemon | perishable | Carpaccio | Carpaccio | Carpaccio
steak-tartare | of minced-meat egg-yolk capers mustard onion | | Steak tartare, tartare | Biftec tartar, tartar | Tatar, Rindertatar
vitello-tonnato | of veal tuna mayonnaise capers anchovies | | Vitello tonnato | Vitello tonnato | Vitello tonnato
antipasti | of cold-cuts cheese olives pickles | | Antipasti, antipasto, charcuterie board | Platou rece, platou țărănesc | Brotzeit, Vesperplatte, Antipasti
obatzda | of camembert butter onion paprika | | Obatzda | Obatzda | Obatzda, Obazda
prawn-cocktail | of prawns cocktail-sauce lettuce | | Prawn cocktail, shrimp cocktail | Cocktail de creveți | Krabbencocktail
garlic-prawns | of prawns garlic chilli olive-oil | | Garlic prawns | Creveți cu usturoi | Knoblauchgarnelen
ceviche | of fish lime onion chilli | | Ceviche | Ceviche | Ceviche
sushi | of rice fish seaweed vinegar soy-sauce | | Sushi, maki, nigiri | Sushi | Sushi, Maki
poke | of rice fish soy-sauce avocado edamame | | Poke bowl, poke | Poke bowl | Poke Bowl
aspic | of pork gelatine garlic | | Aspic, brawn | Piftie, răcitură | Sülze
grilled-cheese | of bread cheese butter | | Grilled cheese, toastie, cheese toastie, cheese on toast, grilled cheese sandwich | Sandviș cu brânză la cald | Käsetoast
`;
