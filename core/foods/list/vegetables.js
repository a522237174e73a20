// id | basis | notes | English | Romanian | German
export default `
artichoke | safe | | Artichoke, artichokes | Anghinare | Artischocke, Artischocken
asparagus | safe | | Asparagus | Sparanghel | Spargel
aubergine | avoid | histamine | Aubergine, aubergines, eggplant, eggplants, brinjal | Vinete, vânătă | Aubergine, Auberginen, Melanzani
avocado | avoid | histamine liberator | Avocado, avocados | Avocado | Avocado, Avocados
beetroot | safe | | Beetroot, beet, beets | Sfeclă roșie, sfeclă | Rote Bete, Rote Beete, Rote Rübe, Randen
bell-pepper | safe | | Bell pepper, bell peppers, peppers, sweet pepper, red pepper, green pepper, yellow pepper, capsicum, red bell pepper | Ardei gras, ardei, ardei grași, ardei capia, gogoșar, gogoșari, ardei copt, ardei copți, ardei roșu | Paprika, Paprikaschote, Paprikaschoten, Gemüsepaprika, Spitzpaprika, rote Paprika
chilli | avoid | hot | Chilli, chillies, chili, chilies, chilli pepper, hot pepper, hot peppers | Ardei iute, ardei iuți, chili | Chili, Chilischote, Chilischoten, Peperoni, Pfefferoni
jalapeno | like chilli | hot | Jalapeño, jalapeños | Jalapeño | Jalapeño, Jalapeños
pak-choi | safe | | Pak choi, bok choy, bok choi | Pak choi | Pak Choi
broccoli | safe | | Broccoli, tenderstem, broccolini | Broccoli, brocoli | Brokkoli, Broccoli
brussels-sprouts | moderate | liberator | Brussels sprouts, brussel sprouts | Varză de Bruxelles | Rosenkohl, Kohlsprossen
cabbage | safe | | Cabbage, white cabbage, green cabbage | Varză, varză albă, varză dulce | Weißkohl, Kohl, Weißkraut, Spitzkohl
red-cabbage | safe | | Red cabbage | Varză roșie | Rotkohl, Rotkraut, Blaukraut
savoy-cabbage | moderate | | Savoy cabbage | Varză creață | Wirsing
chinese-cabbage | safe | | Chinese cabbage, napa cabbage, Chinese leaf | Varză chinezească | Chinakohl
kale | like cabbage | | Kale, cavolo nero | Kale, varză kale | Grünkohl, Federkohl
sauerkraut | avoid | histamine fermented | Sauerkraut, pickled cabbage | Varză murată, varză acră | Sauerkraut
kimchi | like sauerkraut | histamine fermented | Kimchi | Kimchi | Kimchi
carrot | safe | | Carrot, carrots, baby carrots | Morcov, morcovi | Karotte, Karotten, Möhre, Möhren, Rüebli, Mohrrüben, Gelbe Rüben
cauliflower | safe | | Cauliflower | Conopidă | Blumenkohl, Karfiol
romanesco | like cauliflower | | Romanesco | Conopidă romanesco | Romanesco
celery | safe | | Celery | Țelină apio, apio | Staudensellerie, Sellerie, Stangensellerie
celeriac | like celery | | Celeriac, celery root | Țelină, rădăcină de țelină | Knollensellerie
chard | moderate | | Chard, Swiss chard | Mangold | Mangold
chicory | safe | | Chicory | Cicoare | Chicorée
endive | safe | | Endive, endives, frisée, escarole | Andive, andivă | Endivie, Endivien, Frisée
radicchio | like chicory | | Radicchio | Radicchio | Radicchio
lambs-lettuce | safe | | Lamb’s lettuce, corn salad | Valeriană, fetică | Feldsalat, Vogerlsalat
lettuce | safe | | Lettuce, salad leaves, green salad, mixed leaves, romaine, little gem, romaine lettuce | Salată verde, lăptucă, mix de salată | Kopfsalat, Blattsalat, Blattsalate, grüner Salat, Römersalat
iceberg-lettuce | safe | | Iceberg lettuce, iceberg | Salată iceberg, iceberg | Eisbergsalat
rocket | avoid | liberator | Rocket, arugula | Rucola | Rucola, Rauke
spinach | avoid | | Spinach, baby spinach | Spanac | Spinat, Blattspinat
nettles | avoid | histamine | Nettles, nettle, stinging nettle | Urzici, urzică | Brennnessel, Brennnesseln
zucchini | safe | | Courgette, courgettes, zucchini, zucchinis, marrow | Dovlecel, dovlecei, zucchini | Zucchini, Zucchetti
cucumber | safe | | Cucumber, cucumbers | Castravete, castraveți | Gurke, Gurken, Salatgurke
gherkins | avoid | histamine | Gherkins, gherkin, pickled cucumber, cornichons | Castraveți murați, castravete murat, castraveciori | Gewürzgurken, Gewürzgurke, Essiggurke, Essiggurken, saure Gurken, Salzgurke, Salzgurken
pickles | avoid | histamine | Pickles, pickle, pickled vegetables, pickled onions | Murături, gogonele | Eingelegtes Gemüse, Mixed Pickles
capers | like pickles | histamine | Capers | Capere | Kapern
olives | avoid | fermented | Olives, olive | Măsline, măslină | Oliven, Olive
fennel | safe | | Fennel | Fenicul | Fenchel
garlic | moderate | portion | Garlic, garlic powder | Usturoi | Knoblauch
onion | moderate | liberator portion | Onion, onions, red onion, red onions, yellow onion, onion powder | Ceapă, cepe, ceapă roșie | Zwiebel, Zwiebeln, Röstzwiebeln
white-onion | safe | | White onion, white onions | Ceapă albă | Weiße Zwiebel, weiße Zwiebeln
spring-onion | like onion | portion | Spring onion, spring onions, scallion, scallions, green onion | Ceapă verde | Frühlingszwiebel, Frühlingszwiebeln, Lauchzwiebeln
shallot | like onion | portion | Shallot, shallots | Eșalotă, șalotă | Schalotte, Schalotten
leek | moderate | portion | Leek, leeks | Praz | Lauch, Porree
horseradish | moderate | liberator | Horseradish | Hrean | Meerrettich, Kren
kohlrabi | moderate | | Kohlrabi | Gulie, gulii | Kohlrabi
parsnip | safe | | Parsnip, parsnips | Păstârnac | Pastinake, Pastinaken
parsley-root | like parsley | | Parsley root | Rădăcină de pătrunjel | Petersilienwurzel
pumpkin | safe | | Pumpkin, pumpkins | Dovleac | Kürbis, Hokkaido
squash | safe | | Squash, butternut squash, butternut, acorn squash | Dovleac plăcintar | Butternusskürbis, Butternut
radish | safe | | Radish, radishes | Ridichi, ridiche | Radieschen
white-radish | safe | | White radish, daikon, mooli | Ridiche albă, daikon | Rettich, Radi
sweetcorn | safe | digestion | Sweetcorn, corn, sweet corn, corn on the cob, maize | Porumb, porumb fiert, porumb dulce | Mais, Maiskolben, Zuckermais
tomato | avoid | histamine liberator | Tomato, tomatoes, cherry tomato, cherry tomatoes, tinned tomatoes, canned tomatoes | Roșii, roșie, tomate, roșii cherry | Tomate, Tomaten, Kirschtomaten, Cherrytomaten, Paradeiser
dried-tomatoes | like tomato | histamine liberator | Sun-dried tomatoes, dried tomatoes, sundried tomatoes | Roșii uscate | Getrocknete Tomaten
green-beans | moderate | varies | Green beans, French beans, runner beans, string beans | Fasole verde, păstăi, fasole păstăi | Grüne Bohnen, Fisolen, Prinzessbohnen
peas | moderate | | Peas, pea, green peas, garden peas, frozen peas | Mazăre | Erbsen, Erbse
split-peas | moderate | | Split peas | Mazăre uscată | Schälerbsen
mangetout | moderate | | Mangetout, snow peas, sugar snap peas | Mazăre păstăi | Zuckerschoten, Kaiserschoten
beans | avoid | liberator | Beans, bean, pulses | Fasole, fasole boabe | Bohnen, Bohne, Hülsenfrüchte
white-beans | like beans | liberator | White beans, cannellini beans, butter beans | Fasole albă | Weiße Bohnen
kidney-beans | like beans | liberator | Kidney beans, red beans | Fasole roșie | Kidneybohnen
black-beans | like beans | liberator | Black beans | Fasole neagră | Schwarze Bohnen
borlotti-beans | avoid | | Borlotti beans, pinto beans | Fasole pestriță | Borlottibohnen, Wachtelbohnen
broad-beans | avoid | | Broad beans, fava beans | Bob | Dicke Bohnen, Saubohnen
chickpeas | avoid | | Chickpeas, chickpea, garbanzo beans | Năut | Kichererbsen
lentils | avoid | | Lentils, lentil | Linte | Linsen
soya | avoid | | Soya, soy, soya beans, soybeans | Soia | Soja, Sojabohnen
edamame | of soya | | Edamame | Edamame | Edamame
tofu | avoid | | Tofu | Tofu | Tofu, Räuchertofu
tempeh | like soya | fermented | Tempeh | Tempeh | Tempeh
mushrooms | avoid | | Mushrooms, mushroom, wild mushrooms | Ciuperci, ciupercă, bureți | Pilze, Pilz, Waldpilze, Schwammerl
button-mushrooms | moderate | amines | Button mushrooms, button mushroom, white mushrooms | Ciuperci champignon, champignon | Champignons, Champignon
porcini | avoid | | Porcini, ceps | Hribi | Steinpilze, Steinpilz
morels | avoid | | Morels, morel | Zbârciogi | Morcheln
chanterelles | like mushrooms | | Chanterelles, chanterelle | Gălbiori | Pfifferlinge, Pfifferlingen, Eierschwammerl
oyster-mushrooms | like mushrooms | | Oyster mushrooms | Pleurotus | Austernpilze, Kräuterseitlinge
shiitake | like mushrooms | | Shiitake | Shiitake | Shiitake
truffle | like mushrooms | | Truffle, truffles, truffle oil | Trufe, trufă | Trüffel, Trüffeln
seaweed | avoid | liberator iodine | Seaweed, algae, nori, wakame, kombu, kelp | Alge, nori, wakame | Algen, Nori, Wakame, Seetang
vegetables | unrated | | Vegetables, vegetable, veg, veggies, veggie, mixed vegetables | Legume, legumă, zarzavat | Gemüse, Mischgemüse
okra | unrated | | Okra | Bame | Okra, Okraschoten
swede | unrated | | Swede, rutabaga | Nap suedez | Steckrübe, Kohlrübe
turnip | unrated | | Turnip, turnips | Nap, napi | Speiserübe, Mairübe, Rübe
watercress | unrated | | Watercress | Năsturel | Brunnenkresse
cress | unrated | | Cress, garden cress | Creson | Kresse, Gartenkresse
sprouts | unrated | | Sprouts, bean sprouts, alfalfa, microgreens | Germeni, vlăstari | Sprossen, Keimlinge
bamboo-shoots | unrated | | Bamboo shoots | Muguri de bambus | Bambussprossen, Bambus
jerusalem-artichoke | unrated | | Jerusalem artichoke, sunchoke | Topinambur | Topinambur
salsify | unrated | | Salsify | Scorțonera | Schwarzwurzel, Schwarzwurzeln
collard-greens | unrated | | Collard greens, collards, spring greens | Varză furajeră | Blattkohl
sorrel | unrated | | Sorrel | Măcriș, ștevie | Sauerampfer
vegan-cheese | unrated | | Vegan cheese | Brânză vegetală, cașcaval vegetal | Veganer Käse
plant-yoghurt | unrated | | Plant yoghurt | Iaurt vegetal | Pflanzenjoghurt
meat-substitute | unrated | | Meat substitute | Înlocuitor de carne | Fleischersatz
`;
