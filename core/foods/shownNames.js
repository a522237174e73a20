// Written by scripts/food-names.js from the tables in list/. Do not edit.
export default `
artichoke|Artichoke|Anghinare|Artischocke
asparagus|Asparagus|Sparanghel|Spargel
aubergine|Aubergine|Vinete|Aubergine
avocado|Avocado|Avocado|Avocado
beetroot|Beetroot|Sfeclă roșie|Rote Bete
bell-pepper|Bell pepper|Ardei gras|Paprika
chilli|Chilli|Ardei iute|Chili
jalapeno|Jalapeño|Jalapeño|Jalapeño
pak-choi|Pak choi|Pak choi|Pak Choi
broccoli|Broccoli|Broccoli|Brokkoli
brussels-sprouts|Brussels sprouts|Varză de Bruxelles|Rosenkohl
cabbage|Cabbage|Varză|Weißkohl
red-cabbage|Red cabbage|Varză roșie|Rotkohl
savoy-cabbage|Savoy cabbage|Varză creață|Wirsing
chinese-cabbage|Chinese cabbage|Varză chinezească|Chinakohl
kale|Kale|Kale|Grünkohl
sauerkraut|Sauerkraut|Varză murată|Sauerkraut
kimchi|Kimchi|Kimchi|Kimchi
carrot|Carrot|Morcov|Karotte
cauliflower|Cauliflower|Conopidă|Blumenkohl
romanesco|Romanesco|Conopidă romanesco|Romanesco
celery|Celery|Țelină apio|Staudensellerie
celeriac|Celeriac|Țelină|Knollensellerie
chard|Chard|Mangold|Mangold
chicory|Chicory|Cicoare|Chicorée
endive|Endive|Andive|Endivie
radicchio|Radicchio|Radicchio|Radicchio
lambs-lettuce|Lamb’s lettuce|Valeriană|Feldsalat
lettuce|Lettuce|Salată verde|Kopfsalat
iceberg-lettuce|Iceberg lettuce|Salată iceberg|Eisbergsalat
rocket|Rocket|Rucola|Rucola
spinach|Spinach|Spanac|Spinat
nettles|Nettles|Urzici|Brennnessel
zucchini|Courgette|Dovlecel|Zucchini
cucumber|Cucumber|Castravete|Gurke
gherkins|Gherkins|Castraveți murați|Gewürzgurken
pickles|Pickles|Murături|Eingelegtes Gemüse
capers|Capers|Capere|Kapern
olives|Olives|Măsline|Oliven
fennel|Fennel|Fenicul|Fenchel
garlic|Garlic|Usturoi|Knoblauch
onion|Onion|Ceapă|Zwiebel
white-onion|White onion|Ceapă albă|Weiße Zwiebel
spring-onion|Spring onion|Ceapă verde|Frühlingszwiebel
shallot|Shallot|Eșalotă|Schalotte
leek|Leek|Praz|Lauch
horseradish|Horseradish|Hrean|Meerrettich
kohlrabi|Kohlrabi|Gulie|Kohlrabi
parsnip|Parsnip|Păstârnac|Pastinake
parsley-root|Parsley root|Rădăcină de pătrunjel|Petersilienwurzel
pumpkin|Pumpkin|Dovleac|Kürbis
squash|Squash|Dovleac plăcintar|Butternusskürbis
radish|Radish|Ridichi|Radieschen
white-radish|White radish|Ridiche albă|Rettich
sweetcorn|Sweetcorn|Porumb|Mais
tomato|Tomato|Roșii|Tomate
dried-tomatoes|Sun-dried tomatoes|Roșii uscate|Getrocknete Tomaten
green-beans|Green beans|Fasole verde|Grüne Bohnen
peas|Peas|Mazăre|Erbsen
split-peas|Split peas|Mazăre uscată|Schälerbsen
mangetout|Mangetout|Mazăre păstăi|Zuckerschoten
beans|Beans|Fasole|Bohnen
white-beans|White beans|Fasole albă|Weiße Bohnen
kidney-beans|Kidney beans|Fasole roșie|Kidneybohnen
black-beans|Black beans|Fasole neagră|Schwarze Bohnen
borlotti-beans|Borlotti beans|Fasole pestriță|Borlottibohnen
broad-beans|Broad beans|Bob|Dicke Bohnen
chickpeas|Chickpeas|Năut|Kichererbsen
lentils|Lentils|Linte|Linsen
soya|Soya|Soia|Soja
edamame|Edamame|Edamame|Edamame
tofu|Tofu|Tofu|Tofu
tempeh|Tempeh|Tempeh|Tempeh
mushrooms|Mushrooms|Ciuperci|Pilze
button-mushrooms|Button mushrooms|Ciuperci champignon|Champignons
porcini|Porcini|Hribi|Steinpilze
morels|Morels|Zbârciogi|Morcheln
chanterelles|Chanterelles|Gălbiori|Pfifferlinge
oyster-mushrooms|Oyster mushrooms|Pleurotus|Austernpilze
shiitake|Shiitake|Shiitake|Shiitake
truffle|Truffle|Trufe|Trüffel
seaweed|Seaweed|Alge|Algen
vegetables|Vegetables|Legume|Gemüse
okra|Okra|Bame|Okra
swede|Swede|Nap suedez|Steckrübe
turnip|Turnip|Nap|Speiserübe
watercress|Watercress|Năsturel|Brunnenkresse
cress|Cress|Creson|Kresse
sprouts|Sprouts|Germeni|Sprossen
bamboo-shoots|Bamboo shoots|Muguri de bambus|Bambussprossen
jerusalem-artichoke|Jerusalem artichoke|Topinambur|Topinambur
salsify|Salsify|Scorțonera|Schwarzwurzel
collard-greens|Collard greens|Varză furajeră|Blattkohl
sorrel|Sorrel|Măcriș|Sauerampfer
vegan-cheese|Vegan cheese|Brânză vegetală|Veganer Käse
plant-yoghurt|Plant yoghurt|Iaurt vegetal|Pflanzenjoghurt
meat-substitute|Meat substitute|Înlocuitor de carne|Fleischersatz
apple|Apple|Măr|Apfel
apple-sauce|Apple sauce|Piure de mere|Apfelmus
apricot|Apricot|Caise|Aprikose
dried-apricots|Dried apricots|Caise uscate|Getrocknete Aprikosen
acerola|Acerola|Acerola|Acerola
banana|Banana|Banană|Banane
berries|Berries|Fructe de pădure|Beeren
blackberry|Blackberries|Mure|Brombeeren
blackcurrant|Blackcurrants|Coacăze negre|Schwarze Johannisbeeren
redcurrant|Redcurrants|Coacăze roșii|Rote Johannisbeeren
blueberry|Blueberries|Afine|Heidelbeeren
cranberry|Cranberries|Merișoare|Cranberrys
lingonberry|Lingonberries|Merișoare de munte|Preiselbeeren
gooseberry|Gooseberries|Agrișe|Stachelbeeren
goji-berry|Goji berries|Goji|Gojibeeren
sea-buckthorn|Sea buckthorn|Cătină|Sanddorn
strawberry|Strawberries|Căpșuni|Erdbeeren
raspberry|Raspberries|Zmeură|Himbeeren
cherry|Cherries|Cireșe|Kirschen
sour-cherry|Sour cherries|Vișine|Sauerkirschen
coconut|Coconut|Nucă de cocos|Kokosnuss
dates|Dates|Curmale|Datteln
dragon-fruit|Dragon fruit|Fructul dragonului|Drachenfrucht
fig|Figs|Smochine|Feigen
grapes|Grapes|Struguri|Trauben
raisins|Raisins|Stafide|Rosinen
citrus|Citrus fruit|Citrice|Zitrusfrüchte
grapefruit|Grapefruit|Grepfrut|Grapefruit
pomelo|Pomelo|Pomelo|Pomelo
lemon|Lemon|Lămâie|Zitrone
lime|Lime|Limetă|Limette
orange|Orange|Portocală|Orange
mandarin|Mandarin|Mandarine|Mandarine
clementine|Clementine|Clementine|Clementine
guava|Guava|Guava|Guave
kiwi|Kiwi|Kiwi|Kiwi
lychee|Lychee|Litchi|Litschi
mango|Mango|Mango|Mango
melon|Melon|Pepene galben|Melone
watermelon|Watermelon|Pepene roșu|Wassermelone
nectarine|Nectarine|Nectarine|Nektarine
peach|Peach|Piersici|Pfirsich
papaya|Papaya|Papaya|Papaya
pear|Pear|Pară|Birne
persimmon|Persimmon|Kaki|Kaki
pineapple|Pineapple|Ananas|Ananas
plum|Plum|Prune|Pflaume
mirabelle|Mirabelle|Corcodușe|Mirabelle
prunes|Prunes|Prune uscate|Backpflaumen
pomegranate|Pomegranate|Rodie|Granatapfel
quince|Quince|Gutui|Quitte
rhubarb|Rhubarb|Rubarbă|Rhabarber
rose-hip|Rose hip|Măceșe|Hagebutte
star-fruit|Star fruit|Carambola|Sternfrucht
dried-fruit|Dried fruit|Fructe uscate|Trockenobst
fruit-salad|Fruit salad|Salată de fructe|Obstsalat
fruit|Fruit|Fructe|Obst
passion-fruit|Passion fruit|Fructul pasiunii|Passionsfrucht
jackfruit|Jackfruit|Jackfruit|Jackfrucht
elderberry|Elderberries|Fructe de soc|Holunderbeeren
mulberry|Mulberries|Dude|Maulbeeren
acai|Açaí|Acai|Açaí
aronia|Aronia|Aronia|Aronia
physalis|Physalis|Physalis|Physalis
tamarind|Tamarind|Tamarind|Tamarinde
plantain|Plantain|Banană de gătit|Kochbanane
rice|Rice|Orez|Reis
brown-rice|Brown rice|Orez brun|Naturreis
wild-rice|Wild rice|Orez sălbatic|Wildreis
rice-cakes|Rice cakes|Rondele de orez|Reiswaffeln
rice-noodles|Rice noodles|Tăiței de orez|Reisnudeln
puffed-rice|Puffed rice|Cereale de orez|Puffreis
rice-flour|Rice flour|Făină de orez|Reismehl
potato|Potato|Cartofi|Kartoffeln
mashed-potato|Mashed potato|Piure de cartofi|Kartoffelpüree
roast-potatoes|Roast potatoes|Cartofi la cuptor|Rosmarinkartoffeln
chips|Chips|Cartofi prăjiți|Pommes frites
crisps|Crisps|Chipsuri|Chips
sweet-potato|Sweet potato|Cartof dulce|Süßkartoffel
yam|Yam|Ignamă|Yamswurzel
chestnut|Chestnuts|Castane|Maronen
oats|Oats|Ovăz|Haferflocken
oatcakes|Oatcakes|Biscuiți de ovăz|Haferkekse
millet|Millet|Mei|Hirse
quinoa|Quinoa|Quinoa|Quinoa
amaranth|Amaranth|Amarant|Amaranth
buckwheat|Buckwheat|Hrișcă|Buchweizen
barley|Barley|Orz|Gerste
malt|Malt|Malț|Malz
rye|Rye|Secară|Roggen
spelt|Spelt|Spelta|Dinkel
khorasan|Khorasan wheat|Grâu khorasan|Khorasan-Weizen
wheat|Wheat|Grâu|Weizen
wheat-germ|Wheat germ|Germeni de grâu|Weizenkeime
semolina|Semolina|Griș|Grieß
couscous|Couscous|Cușcuș|Couscous
bulgur|Bulgur|Bulgur|Bulgur
gluten|Gluten|Gluten|Gluten
seitan|Seitan|Seitan|Seitan
cornmeal|Cornmeal|Mălai|Maismehl
polenta|Polenta|Mămăligă|Polenta
popcorn|Popcorn|Popcorn|Popcorn
corn-cakes|Corn cakes|Rondele de porumb|Maiswaffeln
tortilla-chips|Tortilla chips|Chipsuri de porumb|Tortillachips
cornflakes|Cornflakes|Fulgi de porumb|Cornflakes
cereal|Breakfast cereal|Cereale|Frühstücksflocken
muesli|Muesli|Musli|Müsli
granola|Granola|Granola|Granola
starch|Starch|Amidon|Speisestärke
sago|Sago|Sago|Sago
tapioca|Tapioca|Tapioca|Tapioka
pasta|Pasta|Paste|Nudeln
egg-pasta|Egg pasta|Paste cu ou|Eiernudeln
spelt-pasta|Spelt pasta|Paste de spelta|Dinkelnudeln
gluten-free-pasta|Gluten-free pasta|Paste fără gluten|Glutenfreie Nudeln
bread|Bread|Pâine|Brot
bread-roll|Bread roll|Chiflă|Brötchen
baguette|Baguette|Baghetă|Baguette
sourdough|Sourdough|Pâine cu maia|Sauerteigbrot
rye-bread|Rye bread|Pâine de secară|Roggenbrot
spelt-bread|Spelt bread|Pâine de spelta|Dinkelbrot
gluten-free-bread|Gluten-free bread|Pâine fără gluten|Glutenfreies Brot
flatbread|Flatbread|Lipie|Fladenbrot
focaccia|Focaccia|Focaccia|Focaccia
tortilla-wrap|Tortilla|Tortilla|Tortilla
bagel|Bagel|Bagel|Bagel
pretzel|Pretzel|Covrig|Brezel
crispbread|Crispbread|Pâine crocantă|Knäckebrot
crackers|Crackers|Biscuiți sărați|Cracker
rusk|Rusks|Pesmeți|Zwieback
breadcrumbs|Breadcrumbs|Pesmet|Paniermehl
breading|Breading|Pane|Panade
pastry|Pastry|Patiserie|Gebäck
cassava|Cassava|Manioc|Maniok
sorghum|Sorghum|Sorg|Sorghum
teff|Teff|Teff|Teff
bran|Bran|Tărâțe|Kleie
cornbread|Cornbread|Pâine de mălai|Maisbrot
meat|Meat|Carne|Fleisch
chicken|Chicken|Pui|Hähnchen
poultry|Poultry|Carne de pasăre|Geflügel
turkey|Turkey|Curcan|Pute
duck|Duck|Rață|Ente
goose|Goose|Gâscă|Gans
guinea-fowl|Guinea fowl|Bibilică|Perlhuhn
quail|Quail|Prepeliță|Wachtel
ostrich|Ostrich|Struț|Straußenfleisch
beef|Beef|Vită|Rindfleisch
aged-beef|Aged beef|Vită maturată|Gereiftes Rindfleisch
steak|Steak|Steak de vită|Steak
veal|Veal|Vițel|Kalbfleisch
lamb|Lamb|Miel|Lamm
goat|Goat meat|Carne de capră|Ziegenfleisch
rabbit|Rabbit|Iepure|Kaninchen
pork|Pork|Porc|Schweinefleisch
game|Game meat|Vânat|Wild
venison|Venison|Căprioară|Hirsch
wild-boar|Wild boar|Mistreț|Wildschwein
pheasant|Pheasant|Fazan|Fasan
pigeon|Pigeon|Porumbel|Taube
partridge|Partridge|Potârniche|Rebhuhn
minced-meat|Minced meat|Carne tocată|Hackfleisch
fresh-mince|Freshly minced meat|Carne proaspăt tocată|Frisch durchgedrehtes Hackfleisch
packed-mince|Pre-packed mince|Carne tocată ambalată|Abgepacktes Hackfleisch
offal|Offal|Măruntaie|Innereien
liver|Liver|Ficat|Leber
tripe|Tripe|Burtă de vită|Kutteln
tongue|Beef tongue|Limbă de vită|Rinderzunge
pate|Pâté|Pateu|Leberwurst
foie-gras|Foie gras|Foie gras|Stopfleber
ham|Ham|Șuncă|Schinken
cured-ham|Cured ham|Prosciutto crudo|Rohschinken
cooked-ham|Cooked ham|Șuncă presată|Kochschinken
bacon|Bacon|Bacon|Speck
smoked-meat|Smoked meat|Afumătură|Rauchfleisch
dried-meat|Dried meat|Carne uscată|Trockenfleisch
pastrami|Pastrami|Pastramă|Pastrami
salami|Salami|Salam|Salami
pepperoni|Pepperoni|Salam picant|Peperonisalami
chorizo|Chorizo|Chorizo|Chorizo
sausage|Sausage|Cârnați|Wurst
frankfurter|Frankfurter|Crenvurști|Wiener Würstchen
mortadella|Mortadella|Parizer|Mortadella
leberkaese|Leberkäse|Leberkäse|Leberkäse
black-pudding|Black pudding|Sângerete|Blutwurst
liver-sausage|Liver sausage|Caltaboș|Grützwurst
head-cheese|Head cheese|Tobă|Presssack
cold-cuts|Cold cuts|Mezeluri|Aufschnitt
fish|Fish|Pește|Fisch
fresh-fish|Freshly caught or frozen fish|Pește proaspăt prins sau congelat|Fangfrischer oder tiefgekühlter Fisch
counter-fish|Fish from the counter|Pește de la vitrină|Fisch von der Theke
smoked-fish|Smoked fish|Pește afumat|Räucherfisch
canned-fish|Canned fish|Conservă de pește|Fischkonserve
tuna|Tuna|Ton|Thunfisch
anchovies|Anchovies|Anșoa|Sardellen
sardines|Sardines|Sardine|Sardinen
mackerel|Mackerel|Macrou|Makrele
herring|Herring|Hering|Hering
trout|Trout|Păstrăv|Forelle
smoked-trout|Smoked trout|Păstrăv afumat|Räucherforelle
salmon|Salmon|Somon|Lachs
frozen-salmon|Frozen salmon|Somon congelat|Tiefkühllachs
smoked-salmon|Smoked salmon|Somon afumat|Räucherlachs
cod|Cod|Cod|Kabeljau
frozen-cod|Frozen cod|Cod congelat|Tiefkühlkabeljau
salt-cod|Salt cod|Cod sărat|Stockfisch
haddock|Haddock|Eglefin|Schellfisch
hake|Hake|Merluciu|Seehecht
pollock|Pollock|Cod de Alaska|Seelachs
sea-bass|Sea bass|Biban de mare|Wolfsbarsch
sea-bream|Sea bream|Doradă|Dorade
sole|Sole|Limbă de mare|Seezunge
plaice|Plaice|Cambulă|Scholle
turbot|Turbot|Calcan|Steinbutt
halibut|Halibut|Halibut|Heilbutt
monkfish|Monkfish|Pește undițar|Seeteufel
swordfish|Swordfish|Pește-spadă|Schwertfisch
red-mullet|Red mullet|Barbun|Rotbarbe
redfish|Redfish|Biban roșu|Rotbarsch
carp|Carp|Crap|Karpfen
zander|Zander|Șalău|Zander
perch|Perch|Biban|Barsch
pike|Pike|Știucă|Hecht
catfish|Catfish|Pește somn|Wels
pangasius|Pangasius|Pangasius|Pangasius
char|Arctic char|Păstrăv arctic|Saibling
eel|Eel|Anghilă|Aal
roe|Fish roe|Icre|Kaviar
surimi|Surimi|Surimi|Surimi
seafood|Seafood|Fructe de mare|Meeresfrüchte
prawns|Prawns|Creveți|Garnelen
crab|Crab|Crab|Taschenkrebs
lobster|Lobster|Homar|Hummer
crayfish|Crayfish|Raci|Flusskrebse
mussels|Mussels|Midii|Miesmuscheln
clams|Clams|Scoici|Venusmuscheln
oysters|Oysters|Stridii|Austern
scallops|Scallops|Scoici Saint-Jacques|Jakobsmuscheln
squid|Squid|Calamar|Tintenfisch
octopus|Octopus|Caracatiță|Oktopus
tilapia|Tilapia|Tilapia|Tilapia
egg|Egg|Ou|Ei
egg-white|Egg white|Albuș|Eiklar
egg-yolk|Egg yolk|Gălbenuș|Eigelb
quail-egg|Quail eggs|Ouă de prepeliță|Wachteleier
milk|Milk|Lapte|Milch
raw-milk|Raw milk|Lapte crud|Rohmilch
lactose-free-milk|Lactose-free milk|Lapte fără lactoză|Laktosefreie Milch
goat-milk|Goat’s milk|Lapte de capră|Ziegenmilch
sheep-milk|Sheep’s milk|Lapte de oaie|Schafsmilch
milk-powder|Milk powder|Lapte praf|Milchpulver
condensed-milk|Condensed milk|Lapte condensat|Kondensmilch
whey|Whey|Zer|Molke
buttermilk|Buttermilk|Lapte bătut|Buttermilch
kefir|Kefir|Chefir|Kefir
yoghurt|Yoghurt|Iaurt|Joghurt
greek-yoghurt|Greek yoghurt|Iaurt grecesc|Griechischer Joghurt
fruit-yoghurt|Fruit yoghurt|Iaurt cu fructe|Fruchtjoghurt
skyr|Skyr|Skyr|Skyr
butter|Butter|Unt|Butter
cultured-butter|Cultured butter|Unt din smântână fermentată|Sauerrahmbutter
ghee|Ghee|Unt clarifiat|Ghee
cream|Cream|Frișcă|Sahne
sour-cream|Sour cream|Smântână|Saure Sahne
creme-fraiche|Crème fraîche|Crème fraîche|Crème fraîche
cheese|Cheese|Brânză|Käse
cream-cheese|Cream cheese|Cremă de brânză|Frischkäse
cottage-cheese|Cottage cheese|Brânză cottage|Hüttenkäse
curd-cheese|Quark|Brânză de vaci|Quark
ricotta|Ricotta|Ricotta|Ricotta
urda|Whey cheese|Urdă|Molkenkäse
mascarpone|Mascarpone|Mascarpone|Mascarpone
mozzarella|Mozzarella|Mozzarella|Mozzarella
burrata|Burrata|Burrata|Burrata
paneer|Paneer|Caș|Paneer
butter-cheese|Butterkäse|Brânză Butterkäse|Butterkäse
gouda|Gouda|Gouda|Gouda
young-gouda|Young Gouda|Gouda tânără|Junger Gouda
aged-gouda|Aged Gouda|Gouda maturată|Alter Gouda
edam|Edam|Edam|Edamer
feta|Feta|Feta|Feta
telemea|Telemea|Telemea|Telemea
halloumi|Halloumi|Halloumi|Halloumi
goat-cheese|Goat’s cheese|Brânză de capră|Ziegenkäse
fresh-goat-cheese|Fresh goat’s cheese|Brânză proaspătă de capră|Ziegenfrischkäse
aged-cheese|Aged cheese|Brânză maturată|Hartkäse
parmesan|Parmesan|Parmezan|Parmesan
pecorino|Pecorino|Pecorino|Pecorino
manchego|Manchego|Manchego|Manchego
emmental|Emmental|Emmentaler|Emmentaler
gruyere|Gruyère|Gruyère|Greyerzer
comte|Comté|Comté|Comté
kashkaval|Kashkaval|Cașcaval|Kaschkawal
provolone|Provolone|Provolone|Provolone
cheddar|Cheddar|Cheddar|Cheddar
fontina|Fontina|Fontina|Fontina
raclette|Raclette|Raclette|Raclette
blue-cheese|Blue cheese|Brânză cu mucegai albastru|Blauschimmelkäse
gorgonzola|Gorgonzola|Gorgonzola|Gorgonzola
roquefort|Roquefort|Roquefort|Roquefort
mould-cheese|Mould-ripened cheese|Brânză cu mucegai|Schimmelkäse
camembert|Camembert|Camembert|Camembert
brie|Brie|Brie|Brie
raw-milk-cheese|Raw-milk cheese|Brânză din lapte crud|Rohmilchkäse
processed-cheese|Processed cheese|Brânză topită|Schmelzkäse
nuts|Nuts|Mix de nuci|Nüsse
almond|Almonds|Migdale|Mandeln
brazil-nut|Brazil nuts|Nuci braziliene|Paranüsse
cashew|Cashews|Caju|Cashewkerne
hazelnut|Hazelnuts|Alune de pădure|Haselnüsse
macadamia|Macadamias|Nuci de macadamia|Macadamia
peanut|Peanuts|Arahide|Erdnüsse
pecan|Pecans|Nuci pecan|Pekannüsse
pine-nuts|Pine nuts|Muguri de pin|Pinienkerne
pistachio|Pistachios|Fistic|Pistazien
walnut|Walnuts|Nuci|Walnüsse
tiger-nuts|Tiger nuts|Alune tigrate|Erdmandeln
chia|Chia seeds|Semințe de chia|Chiasamen
hemp-seeds|Hemp seeds|Semințe de cânepă|Hanfsamen
psyllium|Psyllium husk|Tărâțe de psyllium|Flohsamenschalen
pumpkin-seeds|Pumpkin seeds|Semințe de dovleac|Kürbiskerne
sunflower-seeds|Sunflower seeds|Semințe de floarea-soarelui|Sonnenblumenkerne
sesame|Sesame|Susan|Sesam
poppy-seeds|Poppy seeds|Semințe de mac|Mohn
oil|Oil|Ulei|Öl
olive-oil|Olive oil|Ulei de măsline|Olivenöl
rapeseed-oil|Rapeseed oil|Ulei de rapiță|Rapsöl
coconut-oil|Coconut oil|Ulei de cocos|Kokosöl
sunflower-oil|Sunflower oil|Ulei de floarea-soarelui|Sonnenblumenöl
pumpkin-seed-oil|Pumpkin seed oil|Ulei de dovleac|Kürbiskernöl
safflower-oil|Safflower oil|Ulei de șofrănel|Distelöl
palm-oil|Palm oil|Ulei de palmier|Palmöl
nigella-oil|Black seed oil|Ulei de negrilică|Schwarzkümmelöl
walnut-oil|Walnut oil|Ulei de nucă|Walnussöl
sesame-oil|Sesame oil|Ulei de susan|Sesamöl
margarine|Margarine|Margarină|Margarine
lard|Lard|Untură|Schmalz
cocoa-butter|Cocoa butter|Unt de cacao|Kakaobutter
seeds|Seeds|Semințe|Samen
flaxseed|Flaxseed|Semințe de in|Leinsamen
flaxseed-oil|Flaxseed oil|Ulei de in|Leinöl
mct-oil|MCT oil|Ulei MCT|MCT-Öl
herbs|Herbs|Verdeață|Kräuter
basil|Basil|Busuioc|Basilikum
chives|Chives|Arpagic|Schnittlauch
coriander|Coriander|Coriandru|Koriander
dill|Dill|Mărar|Dill
mint|Mint|Mentă|Minze
oregano|Oregano|Oregano|Oregano
marjoram|Marjoram|Măghiran|Majoran
parsley|Parsley|Pătrunjel|Petersilie
rosemary|Rosemary|Rozmarin|Rosmarin
sage|Sage|Salvie|Salbei
savory|Summer savory|Cimbru|Bohnenkraut
thyme|Thyme|Cimbrișor|Thymian
wild-garlic|Wild garlic|Leurdă|Bärlauch
fenugreek|Fenugreek|Schinduf|Bockshornklee
caraway|Caraway|Chimen|Kümmel
cumin|Cumin|Chimion|Kreuzkümmel
nigella|Nigella seeds|Negrilică|Schwarzkümmel
cardamom|Cardamom|Cardamom|Kardamom
cinnamon|Cinnamon|Scorțișoară|Zimt
cloves|Cloves|Cuișoare|Gewürznelken
curry-powder|Curry powder|Pudră de curry|Currypulver
ginger|Ginger|Ghimbir|Ingwer
juniper|Juniper berries|Ienupăr|Wacholderbeeren
nutmeg|Nutmeg|Nucșoară|Muskatnuss
paprika|Paprika|Boia|Paprikapulver
sweet-paprika|Sweet paprika|Boia dulce|Paprika edelsüß
hot-paprika|Hot paprika|Boia iute|Paprika rosenscharf
cayenne|Cayenne pepper|Piper Cayenne|Cayennepfeffer
pepper|Pepper|Ardei sau piper|Paprika oder Pfeffer
black-pepper|Black pepper|Piper negru|Schwarzer Pfeffer
white-pepper|White pepper|Piper alb|Weißer Pfeffer
turmeric|Turmeric|Turmeric|Kurkuma
vanilla|Vanilla|Vanilie|Vanille
iodised-salt|Iodised salt|Sare iodată|Jodsalz
yeast|Yeast|Drojdie|Hefe
yeast-extract|Yeast extract|Extract de drojdie|Hefeextrakt
nutritional-yeast|Nutritional yeast|Fulgi de drojdie|Hefeflocken
stock-cube|Stock cube|Cub de supă|Brühwürfel
meat-extract|Meat extract|Extract de carne|Fleischextrakt
baking-soda|Baking soda|Bicarbonat de sodiu|Natron
gelatine|Gelatine|Gelatină|Gelatine
agar|Agar|Agar|Agar-Agar
pectin|Pectin|Pectină|Pektin
xanthan|Xanthan gum|Gumă xantan|Xanthan
guar-gum|Guar gum|Gumă guar|Guarkernmehl
carob-gum|Locust bean gum|Gumă de roșcove|Johannisbrotkernmehl
carrageenan|Carrageenan|Caragenan|Carrageen
lecithin|Lecithin|Lecitină|Lecithin
citric-acid|Citric acid|Acid citric|Zitronensäure
glutamate|Glutamate|Glutamat|Glutamat
sulphites|Sulphites|Sulfiți|Sulfite
benzoates|Benzoates|Benzoați|Benzoate
sorbates|Sorbates|Sorbați|Sorbate
salt|Salt|Sare|Salz
spices|Spices|Condimente|Gewürze
bay-leaf|Bay leaf|Dafin|Lorbeer
tarragon|Tarragon|Tarhon|Estragon
lovage|Lovage|Leuștean|Liebstöckel
lemongrass|Lemongrass|Lemongrass|Zitronengras
saffron|Saffron|Șofran|Safran
anise|Anise|Anason|Anis
baking-powder|Baking powder|Praf de copt|Backpulver
stock|Stock|Supă de bază|Brühe
vinegar|Vinegar|Oțet|Essig
spirit-vinegar|Spirit vinegar|Oțet de alcool|Branntweinessig
cider-vinegar|Cider vinegar|Oțet de mere|Apfelessig
wine-vinegar|Wine vinegar|Oțet de vin|Weinessig
balsamic-vinegar|Balsamic vinegar|Oțet balsamic|Balsamico
soy-sauce|Soy sauce|Sos de soia|Sojasoße
teriyaki|Teriyaki sauce|Sos teriyaki|Teriyakisoße
miso|Miso|Miso|Miso
fish-sauce|Fish sauce|Sos de pește|Fischsoße
oyster-sauce|Oyster sauce|Sos de stridii|Austernsoße
worcestershire|Worcestershire sauce|Sos Worcester|Worcestersoße
mustard|Mustard|Muștar|Senf
wasabi|Wasabi|Wasabi|Wasabi
ketchup|Ketchup|Ketchup|Ketchup
tomato-paste|Tomato paste|Pastă de tomate|Tomatenmark
tomato-sauce|Tomato sauce|Sos de roșii|Tomatensoße
mayonnaise|Mayonnaise|Maioneză|Mayonnaise
aioli|Aioli|Sos de usturoi|Aioli
garlic-paste|Mujdei|Mujdei|Knoblauchpaste
tartare-sauce|Tartare sauce|Sos tartar|Remoulade
cocktail-sauce|Cocktail sauce|Sos cocktail|Cocktailsoße
vinaigrette|Vinaigrette|Vinegretă|Vinaigrette
barbecue-sauce|Barbecue sauce|Sos barbecue|Barbecuesoße
hot-sauce|Hot sauce|Sos picant|Chilisoße
sweet-and-sour|Sweet and sour sauce|Sos dulce-acrișor|Süßsaure Soße
salsa|Salsa|Sos salsa|Salsa
guacamole|Guacamole|Guacamole|Guacamole
hummus|Hummus|Humus|Hummus
tzatziki|Tzatziki|Tzatziki|Tzatziki
pesto|Pesto|Pesto|Pesto
tapenade|Tapenade|Pastă de măsline|Tapenade
chimichurri|Chimichurri|Chimichurri|Chimichurri
romesco|Romesco|Sos romesco|Romesco
chutney|Chutney|Chutney|Chutney
zacusca|Zacuscă|Zacuscă|Zacuscă
ajvar|Ajvar|Ajvar|Ajvar
bechamel|Béchamel|Sos bechamel|Béchamelsoße
hollandaise|Hollandaise|Sos olandez|Sauce hollandaise
bearnaise|Béarnaise|Sos béarnaise|Sauce béarnaise
cream-sauce|Cream sauce|Sos de smântână|Rahmsoße
pepper-sauce|Peppercorn sauce|Sos de piper|Pfeffersoße
gravy|Gravy|Sos brun|Bratensoße
herb-butter|Herb butter|Unt cu verdețuri|Kräuterbutter
bors|Fermented bran juice|Borș|Fermentierter Kleiesaft
tahini|Tahini|Tahini|Tahin
peanut-butter|Peanut butter|Unt de arahide|Erdnussbutter
almond-butter|Almond butter|Unt de migdale|Mandelmus
chocolate-spread|Chocolate spread|Cremă de ciocolată|Nuss-Nougat-Creme
jam|Jam|Gem|Marmelade
apricot-jam|Apricot jam|Gem de caise|Aprikosenmarmelade
blueberry-jam|Blueberry jam|Dulceață de afine|Heidelbeermarmelade
plum-jam|Plum jam|Magiun|Pflaumenmus
strawberry-jam|Strawberry jam|Gem de căpșuni|Erdbeermarmelade
marmalade|Marmalade|Gem de portocale|Orangenmarmelade
ranch-dressing|Ranch dressing|Sos ranch|Ranch-Dressing
sugar|Sugar|Zahăr|Zucker
honey|Honey|Miere|Honig
maple-syrup|Maple syrup|Sirop de arțar|Ahornsirup
agave-syrup|Agave syrup|Sirop de agave|Agavendicksaft
golden-syrup|Invert sugar syrup|Sirop de zahăr invertit|Invertzuckersirup
caramel|Caramel|Caramel|Karamell
glucose|Glucose|Glucoză|Traubenzucker
fructose|Fructose|Fructoză|Fruchtzucker
lactose|Lactose|Lactoză|Milchzucker
stevia|Stevia|Stevia|Stevia
xylitol|Xylitol|Xilitol|Xylit
sorbitol|Sorbitol|Sorbitol|Sorbit
sweetener|Artificial sweetener|Îndulcitor|Süßstoff
cocoa|Cocoa|Cacao|Kakao
carob|Carob|Roșcove|Johannisbrot
chocolate|Chocolate|Ciocolată|Schokolade
white-chocolate|White chocolate|Ciocolată albă|Weiße Schokolade
marzipan|Marzipan|Marțipan|Marzipan
liquorice|Liquorice|Lemn-dulce|Lakritz
gummy-sweets|Gummy sweets|Jeleuri|Gummibärchen
marshmallow|Marshmallows|Marshmallow|Marshmallows
toffee|Toffee|Caramele|Toffee
nougat|Nougat|Nuga|Weißer Nougat
halva|Halva|Halva|Halva
turkish-delight|Turkish delight|Rahat|Lokum
cereal-bar|Cereal bar|Baton de cereale|Müsliriegel
sweets|Sweets|Bomboane|Süßigkeiten
syrup|Syrup|Sirop|Sirup
chewing-gum|Chewing gum|Gumă de mestecat|Kaugummi
erythritol|Erythritol|Eritritol|Erythrit
protein-bar|Protein bar|Baton proteic|Proteinriegel
trail-mix|Trail mix|Mix de nuci și stafide|Studentenfutter
biscuits|Biscuits|Biscuiți|Kekse
shortbread|Shortbread|Biscuiți cu unt|Shortbread
wafers|Wafers|Napolitane|Waffelschnitten
gingerbread|Gingerbread|Turtă dulce|Lebkuchen
cake|Cake|Prăjitură|Kuchen
chocolate-cake|Chocolate cake|Tort de ciocolată|Schokoladenkuchen
brownie|Brownie|Negresă|Brownie
carrot-cake|Carrot cake|Tort de morcovi|Karottenkuchen
cheesecake|Cheesecake|Cheesecake|Käsekuchen
black-forest-cake|Black Forest gateau|Tort Pădurea Neagră|Schwarzwälder Kirschtorte
almond-cake|Almond cake|Prăjitură cu migdale|Mandelkuchen
muffin|Muffin|Brioșă|Muffin
scone|Scone|Scone|Scone
apple-pie|Apple pie|Plăcintă cu mere|Apfelkuchen
apple-strudel|Apple strudel|Ștrudel cu mere|Apfelstrudel
crumble|Apple crumble|Crumble|Crumble
lemon-tart|Lemon tart|Tartă cu lămâie|Zitronentarte
fruit-tart|Fruit tart|Tartă cu fructe|Obstkuchen
croissant|Croissant|Croasant|Croissant
brioche|Brioche|Pâine brioche|Brioche
cozonac|Cozonac|Cozonac|Cozonac
panettone|Panettone|Panettone|Panettone
stollen|Stollen|Stollen|Stollen
doughnut|Doughnut|Gogoși|Krapfen
papanasi|Papanași|Papanași|Papanași
churros|Churros|Churros|Churros
pancakes|Pancakes|Clătite|Pfannkuchen
waffles|Waffles|Gofre|Waffeln
kaiserschmarrn|Kaiserschmarrn|Kaiserschmarrn|Kaiserschmarrn
french-toast|French toast|Frigănele|Arme Ritter
plum-dumplings|Plum dumplings|Găluște cu prune|Zwetschgenknödel
profiteroles|Profiteroles|Profiterol|Windbeutel
eclair|Éclair|Ecler|Eclair
millefeuille|Mille-feuille|Cremșnit|Cremeschnitte
cannoli|Cannoli|Cannoli|Cannoli
rum-baba|Rum baba|Savarină|Savarin
baklava|Baklava|Baclava|Baklava
meringue|Meringue|Bezea|Baiser
macarons|Macarons|Macarons|Macarons
tiramisu|Tiramisu|Tiramisu|Tiramisu
panna-cotta|Panna cotta|Panna cotta|Panna cotta
custard|Custard|Budincă|Vanillepudding
creme-brulee|Crème brûlée|Crème brûlée|Crème brûlée
creme-caramel|Crème caramel|Cremă de zahăr ars|Karamellcreme
floating-island|Floating island|Lapte de pasăre|Schnee-Eier
chocolate-mousse|Chocolate mousse|Mousse de ciocolată|Mousse au Chocolat
rice-pudding|Rice pudding|Orez cu lapte|Milchreis
semolina-pudding|Semolina pudding|Griș cu lapte|Grießbrei
sticky-toffee-pudding|Sticky toffee pudding|Prăjitură cu curmale și caramel|Dattelkuchen mit Karamell
red-fruit-jelly|Red berry compote|Compot de fructe de pădure|Rote Grütze
ice-cream|Ice cream|Înghețată|Eis
sorbet|Sorbet|Sorbet|Sorbet
banana-bread|Banana bread|Chec cu banane|Bananenbrot
cinnamon-roll|Cinnamon roll|Melc cu scorțișoară|Zimtschnecke
water|Water|Apă|Wasser
still-water|Still mineral water|Apă plată|Stilles Wasser
sparkling-water|Sparkling water|Apă minerală|Sprudel
coffee|Coffee|Cafea|Kaffee
espresso|Espresso|Espresso|Espresso
decaf|Decaf coffee|Cafea decofeinizată|Entkoffeinierter Kaffee
latte|Coffee with milk|Cafea cu lapte|Milchkaffee
cappuccino|Cappuccino|Cappuccino|Cappuccino
tea|Tea|Ceai|Tee
black-tea|Black tea|Ceai negru|Schwarztee
green-tea|Green tea|Ceai verde|Grüntee
matcha|Matcha|Matcha|Matcha
white-tea|White tea|Ceai alb|Weißer Tee
mate|Mate tea|Ceai mate|Matetee
herbal-tea|Herbal tea|Ceai de plante|Kräutertee
chamomile-tea|Chamomile tea|Ceai de mușețel|Kamillentee
peppermint-tea|Peppermint tea|Ceai de mentă|Pfefferminztee
rooibos|Rooibos|Ceai rooibos|Rooibostee
lime-blossom-tea|Lime blossom tea|Ceai de tei|Lindenblütentee
sage-tea|Sage tea|Ceai de salvie|Salbeitee
verbena-tea|Verbena tea|Ceai de verbină|Verbenentee
fennel-tea|Fennel tea|Ceai de fenicul|Fencheltee
ginger-tea|Ginger tea|Ceai de ghimbir|Ingwertee
nettle-tea|Nettle tea|Ceai de urzică|Brennnesseltee
fruit-tea|Fruit tea|Ceai de fructe|Früchtetee
iced-tea|Iced tea|Ceai rece|Eistee
kombucha|Kombucha|Kombucha|Kombucha
hot-chocolate|Hot chocolate|Ciocolată caldă|Heiße Schokolade
juice|Juice|Suc de fructe|Saft
apple-juice|Apple juice|Suc de mere|Apfelsaft
apple-spritzer|Apple spritzer|Suc de mere cu apă minerală|Apfelschorle
grape-juice|Grape juice|Suc de struguri|Traubensaft
orange-juice|Orange juice|Suc de portocale|Orangensaft
cranberry-juice|Cranberry juice|Suc de merișoare|Cranberrysaft
tomato-juice|Tomato juice|Suc de roșii|Tomatensaft
carrot-juice|Carrot juice|Suc de morcovi|Karottensaft
pineapple-juice|Pineapple juice|Suc de ananas|Ananassaft
smoothie|Smoothie|Smoothie|Smoothie
milkshake|Milkshake|Milkshake|Milchshake
ayran|Ayran|Ayran|Ayran
coconut-water|Coconut water|Apă de cocos|Kokoswasser
coconut-milk|Coconut milk|Lapte de cocos|Kokosmilch
oat-milk|Oat milk|Lapte de ovăz|Hafermilch
rice-milk|Rice milk|Lapte de orez|Reismilch
soya-milk|Soya milk|Lapte de soia|Sojamilch
almond-milk|Almond milk|Lapte de migdale|Mandelmilch
horchata|Horchata|Horchata|Horchata
elderflower-cordial|Elderflower cordial|Sirop de soc|Holunderblütensirup
cola|Cola|Cola|Cola
soft-drink|Soft drink|Băutură răcoritoare|Limonade
fresh-lemonade|Fresh lemonade|Limonadă|Zitronenlimonade
tonic-water|Tonic water|Apă tonică|Tonic Water
energy-drink|Energy drink|Energizant|Energydrink
alcohol-free-beer|Alcohol-free beer|Bere fără alcool|Alkoholfreies Bier
plant-milk|Plant milk|Lapte vegetal|Pflanzenmilch
protein-powder|Protein powder|Pudră proteică|Proteinpulver
sports-drink|Sports drink|Băutură izotonică|Sportgetränk
coffee-creamer|Coffee creamer|Înălbitor de cafea|Kaffeeweißer
mocha|Mocha|Mocaccino|Mochaccino
alcohol|Alcohol|Alcool|Alkohol
wine|Wine|Vin|Wein
red-wine|Red wine|Vin roșu|Rotwein
white-wine|White wine|Vin alb|Weißwein
rose-wine|Rosé wine|Vin rozé|Roséwein
low-histamine-wine|Histamine-free wine|Vin fără histamină|Histaminfreier Wein
sparkling-wine|Sparkling wine|Vin spumant|Sekt
champagne|Champagne|Șampanie|Champagner
fortified-wine|Fortified wine|Vin fortificat|Likörwein
mulled-wine|Mulled wine|Vin fiert|Glühwein
sangria|Sangria|Sangria|Sangria
beer|Beer|Bere|Bier
cider|Cider|Cidru|Cidre
spirits|Spirits|Băuturi spirtoase|Schnaps
vodka|Vodka|Vodcă|Wodka
gin|Gin|Gin|Gin
whisky|Whisky|Whisky|Whisky
tequila|Tequila|Tequila|Tequila
plum-brandy|Plum brandy|Țuică|Zwetschgenwasser
brandy|Brandy|Coniac|Weinbrand
rum|Rum|Rom|Rum
liqueur|Liqueur|Lichior|Likör
cocktail|Cocktail|Cocktail|Cocktail
sake|Sake|Sake|Sake
soup|Soup|Supă|Suppe
broth|Broth|Supă de oase|Kraftbrühe
chicken-soup|Chicken soup|Supă de pui|Hühnersuppe
dumpling-soup|Dumpling soup|Supă cu găluște|Grießnockerlsuppe
vegetable-soup|Vegetable soup|Supă de legume|Gemüsesuppe
tomato-soup|Tomato soup|Supă de roșii|Tomatensuppe
pumpkin-soup|Pumpkin soup|Supă cremă de dovleac|Kürbissuppe
mushroom-soup|Mushroom soup|Supă cremă de ciuperci|Pilzsuppe
potato-soup|Potato soup|Supă de cartofi|Kartoffelsuppe
onion-soup|Onion soup|Supă de ceapă|Zwiebelsuppe
garlic-soup|Garlic soup|Supă de usturoi|Knoblauchsuppe
lentil-soup|Lentil soup|Supă de linte|Linsensuppe
pea-soup|Pea soup|Supă de mazăre|Erbsensuppe
bean-soup|Bean soup|Ciorbă de fasole|Bohnensuppe
minestrone|Minestrone|Minestrone|Minestrone
fish-soup|Fish soup|Ciorbă de pește|Fischsuppe
ciorba|Ciorbă|Ciorbă|Ciorbă
beef-ciorba|Beef sour soup|Ciorbă de văcuță|Saure Rindfleischsuppe
chicken-ciorba|Chicken sour soup|Ciorbă de pui|Saure Hühnersuppe
meatball-ciorba|Meatball sour soup|Ciorbă de perișoare|Saure Fleischklößchensuppe
tripe-soup|Tripe soup|Ciorbă de burtă|Kuttelsuppe
radauti-soup|Rădăuți chicken soup|Ciorbă rădăuțeană|Rădăuți-Hühnersuppe
borscht|Borscht|Ciorbă de sfeclă|Borschtsch
gazpacho|Gazpacho|Gazpacho|Gazpacho
salmorejo|Salmorejo|Salmorejo|Salmorejo
miso-soup|Miso soup|Supă miso|Misosuppe
ramen|Ramen|Ramen|Ramen
pho|Pho|Supă pho|Pho
mixed-salad|Salad|Salată|Salat
tomato-salad|Tomato salad|Salată de roșii|Tomatensalat
cucumber-salad|Cucumber salad|Salată de castraveți|Gurkensalat
coleslaw|Coleslaw|Salată de varză|Krautsalat
caesar-salad|Caesar salad|Salată Caesar|Caesar Salad
greek-salad|Greek salad|Salată grecească|Griechischer Salat
caprese|Caprese|Salată caprese|Caprese
nicoise|Salade niçoise|Salată niçoise|Nizzasalat
tuna-salad|Tuna salad|Salată de ton|Thunfischsalat
goat-cheese-salad|Goat’s cheese salad|Salată cu brânză de capră|Ziegenkäsesalat
potato-salad|Potato salad|Salată orientală|Kartoffelsalat
russian-salad|Russian salad|Salată de boeuf|Russischer Salat
sausage-salad|Sausage salad|Salată de parizer|Wurstsalat
aubergine-salad|Aubergine dip|Salată de vinete|Auberginencreme
baba-ganoush|Baba ganoush|Baba ganoush|Baba Ganoush
roe-salad|Taramasalata|Salată de icre|Taramas
seafood-salad|Seafood salad|Salată de fructe de mare|Meeresfrüchtesalat
tabbouleh|Tabbouleh|Tabbouleh|Taboulé
porridge|Porridge|Terci de ovăz|Haferbrei
omelette|Omelette|Omletă|Omelett
scrambled-eggs|Scrambled eggs|Ouă jumări|Rührei
spanish-omelette|Spanish omelette|Omletă spaniolă|Spanische Tortilla
eggs-benedict|Eggs Benedict|Ouă Benedict|Eier Benedict
broken-eggs|Huevos rotos|Ouă cu cartofi prăjiți|Huevos rotos
shakshuka|Shakshuka|Shakshuka|Shakshuka
full-breakfast|Full English breakfast|Mic dejun englezesc|Englisches Frühstück
baked-beans|Baked beans|Iahnie de fasole|Baked Beans
bean-spread|Bean spread|Fasole bătută|Bohnenpüree
sandwich|Sandwich|Sandviș|Sandwich
club-sandwich|Club sandwich|Club sandwich|Clubsandwich
croque-monsieur|Croque monsieur|Sandviș cald|Croque Monsieur
avocado-toast|Avocado toast|Toast cu avocado|Avocadobrot
bruschetta|Bruschetta|Bruschete|Bruschetta
garlic-bread|Garlic bread|Pâine cu usturoi|Knoblauchbrot
burger|Burger|Burger|Burger
cheeseburger|Cheeseburger|Cheeseburger|Cheeseburger
veggie-burger|Veggie burger|Burger vegetarian|Veggieburger
hot-dog|Hot dog|Hot dog|Hotdog
currywurst|Currywurst|Currywurst|Currywurst
kebab|Kebab|Kebab|Döner
shawarma|Shawarma|Șaorma|Schawarma
gyros|Gyros|Gyros|Gyros
falafel|Falafel|Falafel|Falafel
tacos|Tacos|Tacos|Tacos
burrito|Burrito|Burrito|Burrito
enchiladas|Enchiladas|Enchiladas|Enchiladas
fajitas|Fajitas|Fajitas|Fajitas
quesadilla|Quesadilla|Quesadilla|Quesadilla
nachos|Nachos|Nachos|Nachos
quiche|Quiche|Quiche|Quiche
tarte-flambee|Tarte flambée|Tartă flambată|Flammkuchen
savoury-crepe|Buckwheat galette|Clătită de hrișcă|Galette
cheese-pie|Cheese pie|Plăcintă cu brânză|Börek
empanada|Empanada|Empanada|Empanada
sausage-roll|Sausage roll|Crenvurșt în foietaj|Würstchen im Schlafrock
croquettes|Croquettes|Crochete|Schinkenkroketten
potato-croquettes|Potato croquettes|Crochete de cartofi|Kroketten
arancini|Arancini|Arancini|Arancini
fried-cheese|Fried cheese|Cașcaval pane|Gebackener Käse
onion-rings|Onion rings|Inele de ceapă|Zwiebelringe
spring-rolls|Spring rolls|Pachețele de primăvară|Frühlingsrollen
gyoza|Gyoza|Gyoza|Gyoza
samosa|Samosa|Samosa|Samosa
patatas-bravas|Patatas bravas|Cartofi bravas|Patatas bravas
padron-peppers|Padrón peppers|Ardei Padrón|Pimientos de Padrón
fried-potatoes|Fried potatoes|Cartofi țărănești|Bratkartoffeln
rosti|Rösti|Rösti|Rösti
potato-pancakes|Potato pancakes|Chiftele de cartofi|Kartoffelpuffer
potato-gratin|Potato gratin|Cartofi gratinați|Kartoffelgratin
dumplings|Dumplings|Găluște|Knödel
yorkshire-pudding|Yorkshire pudding|Budincă Yorkshire|Yorkshire Pudding
grilled-vegetables|Grilled vegetables|Legume la grătar|Grillgemüse
carpaccio|Carpaccio|Carpaccio|Carpaccio
steak-tartare|Steak tartare|Biftec tartar|Tatar
vitello-tonnato|Vitello tonnato|Vitello tonnato|Vitello tonnato
antipasti|Antipasti|Platou rece|Brotzeit
obatzda|Obatzda|Obatzda|Obatzda
prawn-cocktail|Prawn cocktail|Cocktail de creveți|Krabbencocktail
garlic-prawns|Garlic prawns|Creveți cu usturoi|Knoblauchgarnelen
ceviche|Ceviche|Ceviche|Ceviche
sushi|Sushi|Sushi|Sushi
poke|Poke bowl|Poke bowl|Poke Bowl
aspic|Aspic|Piftie|Sülze
grilled-cheese|Grilled cheese|Sandviș cu brânză la cald|Käsetoast
pizza|Pizza|Pizza|Pizza
salami-pizza|Pepperoni pizza|Pizza cu salam|Salamipizza
ham-mushroom-pizza|Ham and mushroom pizza|Pizza prosciutto e funghi|Pizza mit Schinken und Pilzen
four-cheese-pizza|Four-cheese pizza|Pizza quattro formaggi|Vier-Käse-Pizza
hawaiian-pizza|Hawaiian pizza|Pizza Hawaii|Pizza Hawaii
calzone|Calzone|Calzone|Calzone
bolognese|Bolognese sauce|Sos bolognese|Bolognese
spaghetti-bolognese|Spaghetti bolognese|Spaghete bolognese|Spaghetti Bolognese
tomato-pasta|Pasta with tomato sauce|Paste cu sos de roșii|Nudeln mit Tomatensoße
carbonara|Carbonara|Paste carbonara|Spaghetti Carbonara
amatriciana|Amatriciana|Paste amatriciana|Amatriciana
arrabbiata|Arrabbiata|Paste arrabbiata|Arrabbiata
puttanesca|Puttanesca|Paste puttanesca|Puttanesca
aglio-e-olio|Aglio e olio|Paste aglio e olio|Aglio e Olio
cacio-e-pepe|Cacio e pepe|Cacio e pepe|Cacio e Pepe
pasta-norma|Pasta alla Norma|Paste alla Norma|Pasta alla Norma
alfredo|Fettuccine Alfredo|Paste Alfredo|Fettuccine Alfredo
seafood-pasta|Seafood pasta|Paste cu fructe de mare|Pasta mit Meeresfrüchten
lasagne|Lasagne|Lasagna|Lasagne
cannelloni|Cannelloni|Cannelloni|Cannelloni
ravioli|Ravioli|Ravioli|Ravioli
tortellini|Tortellini|Tortellini|Tortellini
gnocchi|Gnocchi|Gnocchi|Gnocchi
macaroni-cheese|Macaroni cheese|Macaroane cu brânză|Käsemakkaroni
spaetzle|Spätzle|Spätzle|Spätzle
cheese-spaetzle|Cheese spätzle|Spätzle cu brânză|Käsespätzle
maultaschen|Maultaschen|Colțunași cu carne|Maultaschen
risotto|Risotto|Risotto|Risotto
mushroom-risotto|Mushroom risotto|Risotto cu ciuperci|Pilzrisotto
paella|Paella|Paella|Paella
black-rice|Squid ink rice|Orez cu cerneală de sepie|Reis mit Tintenfischtinte
pilaf|Pilaf|Pilaf|Pilaw
fried-rice|Fried rice|Orez prăjit|Gebratener Reis
fried-noodles|Fried noodles|Tăiței prăjiți|Gebratene Nudeln
pad-thai|Pad thai|Pad thai|Pad Thai
biryani|Biryani|Biryani|Biryani
polenta-with-cheese|Polenta with cheese|Mămăligă cu brânză|Polenta mit Käse
schnitzel|Schnitzel|Șnițel|Schnitzel
wiener-schnitzel|Wiener schnitzel|Șnițel vienez|Wiener Schnitzel
chicken-schnitzel|Chicken schnitzel|Șnițel de pui|Hähnchenschnitzel
turkey-schnitzel|Turkey schnitzel|Șnițel de curcan|Putenschnitzel
fried-chicken|Fried chicken|Pui pane|Backhendl
chicken-nuggets|Chicken nuggets|Nuggets de pui|Chicken Nuggets
hunter-schnitzel|Jägerschnitzel|Șnițel cu sos de ciuperci|Jägerschnitzel
cordon-bleu|Cordon bleu|Cordon bleu|Cordon bleu
chicken-wings|Chicken wings|Aripioare de pui|Chicken Wings
spare-ribs|Spare ribs|Coaste de porc|Spareribs
pulled-pork|Pulled pork|Pulled pork|Pulled Pork
pork-roast|Pork roast with gravy|Friptură de porc|Schweinebraten
pork-knuckle|Pork knuckle|Ciolan|Schweinshaxe
roast-beef|Roast beef|Friptură de vită|Rinderbraten
sauerbraten|Sauerbraten|Friptură marinată de vită|Sauerbraten
beef-roulade|Beef roulade|Ruladă de vită|Rinderroulade
boiled-beef|Boiled beef|Rasol|Tafelspitz
beef-wellington|Beef Wellington|Vită Wellington|Filet Wellington
stew|Stew|Tocană|Eintopf
goulash|Goulash|Gulaș|Gulasch
bourguignon|Beef bourguignon|Vită bourguignon|Bœuf bourguignon
braised-beef|Braised beef|Vită înăbușită|Schmorbraten
stroganoff|Stroganoff|Vită Stroganoff|Stroganoff
veal-in-cream|Veal blanquette|Vițel în sos alb|Kalbsblankett
geschnetzeltes|Sliced meat in cream sauce|Fâșii de carne în sos de smântână|Geschnetzeltes
ossobuco|Osso buco|Ossobuco|Ossobuco
saltimbocca|Saltimbocca|Saltimbocca|Saltimbocca
scaloppine|Scaloppine|Scaloppine|Scaloppine
coq-au-vin|Coq au vin|Cocoș în vin|Coq au Vin
chicken-cacciatore|Chicken cacciatore|Ostropel|Hähnchen in Tomatensoße
chicken-fricassee|Chicken fricassee|Ciulama|Hühnerfrikassee
paprikash|Chicken paprikash|Papricaș|Paprikahuhn
duck-confit|Duck confit|Rață confiată|Entenconfit
meatballs|Meatballs|Chiftele|Frikadellen
meatloaf|Meatloaf|Ruladă de carne|Hackbraten
mici|Mici|Mici|Ćevapčići
skewers|Skewers|Frigărui|Fleischspieß
mixed-grill|Mixed grill|Mix grill|Grillteller
sarmale|Sarmale|Sarmale|Kohlrouladen
stuffed-peppers|Stuffed peppers|Ardei umpluți|Gefüllte Paprika
tochitura|Tochitură|Tochitură|Tochitură
drob|Lamb offal loaf|Drob|Lamminnereienbraten
haggis|Haggis|Haggis|Haggis
braised-cabbage|Braised cabbage|Varză călită|Schmorkohl
choucroute-garnie|Choucroute garnie|Varză cu ciolan|Schlachtplatte
bean-stew|Bean stew|Fasole cu ciolan|Bohneneintopf
cocido|Cocido|Tocană de năut|Cocido
chilli-con-carne|Chilli con carne|Chili con carne|Chili con Carne
shepherds-pie|Shepherd’s pie|Plăcinta ciobanului|Shepherd’s Pie
meat-pie|Meat pie|Plăcintă cu carne|Fleischpastete
bangers-and-mash|Bangers and mash|Cârnați cu piure|Bratwurst mit Kartoffelbrei
moussaka|Moussaka|Musaca|Moussaka
parmigiana|Aubergine parmigiana|Vinete parmigiana|Parmigiana
ratatouille|Ratatouille|Ratatouille|Ratatouille
vegetable-stew|Vegetable stew|Ghiveci|Gemüseeintopf
caponata|Caponata|Caponata|Caponata
tartiflette|Tartiflette|Tartiflette|Tartiflette
fondue|Cheese fondue|Fondue|Käsefondue
curry|Curry|Curry|Curry
chicken-curry|Chicken curry|Curry de pui|Hähnchencurry
thai-curry|Thai curry|Curry thailandez|Thai-Curry
dal|Dal|Dal|Dal
stir-fry|Stir-fry|Legume la wok|Wokgemüse
tagine|Tagine|Tajine|Tajine
fish-and-chips|Fish and chips|Pește cu cartofi prăjiți|Fish and Chips
fish-fingers|Fish fingers|Batoane de pește|Fischstäbchen
fishcakes|Fishcakes|Chiftele de pește|Fischfrikadellen
fish-in-brine|Grilled fish in brine|Saramură|Gegrillter Fisch im Sud
fish-pie|Fish pie|Plăcintă cu pește|Fischauflauf
fried-seafood|Fried seafood|Calamari prăjiți|Frittierte Calamari
moules-marinieres|Moules marinières|Midii în sos de vin|Muscheln in Weißwein
galician-octopus|Galician octopus|Caracatiță galiciană|Galicischer Oktopus
`;
