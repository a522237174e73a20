// id | basis | notes | English | Romanian | German
export default `
herbs | any basil parsley oregano chives dill | form | Herbs, fresh herbs, mixed herbs | Verdeață, verdețuri, ierburi aromatice | Kräuter
basil | safe | | Basil | Busuioc | Basilikum
chives | moderate | portion | Chives, chive | Arpagic, chives | Schnittlauch
coriander | safe | portion | Coriander, cilantro | Coriandru | Koriander
dill | moderate | portion | Dill | Mărar | Dill
mint | safe | | Mint, peppermint | Mentă | Minze, Pfefferminze
oregano | safe | | Oregano | Oregano | Oregano
marjoram | like oregano | | Marjoram | Măghiran | Majoran
parsley | safe | | Parsley | Pătrunjel | Petersilie
rosemary | safe | | Rosemary | Rozmarin | Rosmarin
sage | safe | | Sage | Salvie | Salbei
savory | safe | | Summer savory | Cimbru | Bohnenkraut
thyme | safe | | Thyme | Cimbrișor | Thymian
wild-garlic | moderate | liberator portion | Wild garlic, ramsons | Leurdă | Bärlauch
fenugreek | avoid | | Fenugreek | Schinduf | Bockshornklee
caraway | safe | | Caraway, caraway seeds | Chimen | Kümmel
cumin | avoid | liberator | Cumin | Chimion | Kreuzkümmel
nigella | safe | | Nigella seeds, black cumin | Negrilică, chimen negru | Schwarzkümmel
cardamom | safe | portion | Cardamom | Cardamom | Kardamom
cinnamon | safe | | Cinnamon | Scorțișoară | Zimt
cloves | safe | portion | Cloves | Cuișoare | Gewürznelken, Nelken
curry-powder | avoid | | Curry powder, curry paste, garam masala | Pudră de curry, pastă de curry | Currypulver, Currypaste
ginger | moderate | portion | Ginger | Ghimbir | Ingwer
juniper | safe | | Juniper berries, juniper | Ienupăr | Wacholderbeeren, Wacholder
nutmeg | moderate | portion | Nutmeg | Nucșoară | Muskatnuss, Muskat
paprika | any sweet-paprika hot-paprika | form | Paprika, paprika powder, smoked paprika | Boia, paprika, boia de ardei | Paprikapulver
sweet-paprika | safe | | Sweet paprika | Boia dulce | Paprika edelsüß
hot-paprika | avoid | hot | Hot paprika | Boia iute | Paprika rosenscharf
cayenne | like chilli | hot | Cayenne pepper, cayenne, chilli powder, chilli flakes | Piper Cayenne, fulgi de chili | Cayennepfeffer, Chilipulver, Chiliflocken
pepper | any bell-pepper black-pepper chilli | form | Pepper | Ardei sau piper | Paprika oder Pfeffer
black-pepper | avoid | portion | Black pepper, peppercorn, peppercorns, ground pepper | Piper negru, piper, piper verde | Schwarzer Pfeffer, Pfeffer
white-pepper | avoid | portion | White pepper | Piper alb | Weißer Pfeffer
turmeric | safe | | Turmeric | Turmeric, curcuma | Kurkuma
vanilla | moderate | fermented portion | Vanilla, vanilla extract, vanilla sugar | Vanilie | Vanille, Vanillezucker
iodised-salt | avoid | iodine | Iodised salt, iodized salt | Sare iodată | Jodsalz
yeast | moderate | varies | Yeast, baker’s yeast | Drojdie | Hefe, Germ
yeast-extract | avoid | liberator glutamate | Yeast extract, Marmite, Vegemite | Extract de drojdie | Hefeextrakt
nutritional-yeast | like yeast | varies | Nutritional yeast | Fulgi de drojdie | Hefeflocken
stock-cube | avoid | glutamate | Stock cube, bouillon, stock powder, chicken stock cube, beef stock cube, vegetable stock cube | Cub de supă, bază pentru mâncăruri, Vegeta | Brühwürfel, Bouillon, Brühpulver
meat-extract | avoid | glutamate | Meat extract | Extract de carne | Fleischextrakt
baking-soda | safe | | Baking soda, bicarbonate of soda | Bicarbonat de sodiu, bicarbonat | Natron
gelatine | moderate | varies | Gelatine, gelatin | Gelatină | Gelatine
agar | moderate | | Agar, agar-agar | Agar, agar-agar | Agar-Agar, Agar
pectin | safe | | Pectin, E440 | Pectină, E440 | Pektin, E440
xanthan | safe | | Xanthan gum, E415 | Gumă xantan, E415 | Xanthan, E415
guar-gum | moderate | liberator | Guar gum, E412 | Gumă guar, E412 | Guarkernmehl, E412
carob-gum | avoid | liberator | Locust bean gum, carob gum, E410 | Gumă de roșcove, E410 | Johannisbrotkernmehl, E410
carrageenan | avoid | liberator | Carrageenan, E407 | Caragenan, E407 | Carrageen, E407
lecithin | safe | | Lecithin, E322 | Lecitină, E322 | Lecithin, E322
citric-acid | moderate | varies | Citric acid, E330 | Acid citric, sare de lămâie, E330 | Zitronensäure, E330
glutamate | avoid | liberator | Glutamate, MSG, monosodium glutamate, E621 | Glutamat, E621 | Glutamat, Geschmacksverstärker, E621
sulphites | avoid | liberator | Sulphites, sulfites, E220 | Sulfiți, E220 | Sulfite, Schwefeldioxid, E220
benzoates | avoid | liberator | Benzoates, sodium benzoate, E211 | Benzoați, benzoat de sodiu, E211 | Benzoate, Natriumbenzoat, E211
sorbates | avoid | liberator | Sorbates, potassium sorbate, E202 | Sorbați, sorbat de potasiu, E202 | Sorbate, Kaliumsorbat, E202
salt | unrated | | Salt, sea salt, table salt, rock salt | Sare, sare de mare | Salz, Meersalz, Steinsalz
spices | unrated | | Spices, seasoning | Condimente, mirodenii | Gewürze, Gewürz
bay-leaf | unrated | | Bay leaf, bay leaves | Dafin, foi de dafin | Lorbeer, Lorbeerblatt
tarragon | unrated | | Tarragon | Tarhon | Estragon
lovage | unrated | | Lovage | Leuștean | Liebstöckel
lemongrass | unrated | | Lemongrass | Lemongrass | Zitronengras
saffron | unrated | | Saffron | Șofran | Safran
anise | unrated | | Anise, aniseed, star anise | Anason | Anis, Sternanis
baking-powder | unrated | | Baking powder | Praf de copt | Backpulver
stock | any stock-cube broth | form | Stock, chicken stock, beef stock, vegetable stock, chicken broth, beef broth, vegetable broth | Supă de bază | Brühe, Gemüsebrühe
`;
