// id | basis | notes | English | Romanian | German
export default `
rice | safe | leftovers | Rice, white rice, basmati, basmati rice, jasmine rice, steamed rice | Orez, orez fiert, orez alb, orez basmati | Reis, Basmatireis, Jasminreis
brown-rice | of rice | leftovers | Brown rice, wholegrain rice | Orez brun, orez integral | Naturreis, Vollkornreis
wild-rice | safe | | Wild rice | Orez sălbatic | Wildreis
rice-cakes | safe of rice | | Rice cakes, rice cake, rice crackers | Rondele de orez, orez expandat | Reiswaffeln, Reiswaffel
rice-noodles | safe of rice | | Rice noodles, rice pasta | Tăiței de orez, paste de orez | Reisnudeln
puffed-rice | safe of rice | label | Puffed rice, rice crispies | Cereale de orez | Puffreis
rice-flour | of rice | | Rice flour | Făină de orez | Reismehl
potato | safe | | Potato, potatoes, boiled potatoes, baked potato, jacket potato, new potatoes | Cartofi, cartof, cartofi fierți, cartofi natur, cartofi noi | Kartoffeln, Kartoffel, Salzkartoffeln, Pellkartoffeln, Ofenkartoffel, Erdäpfel, Backkartoffel
mashed-potato | of potato milk butter | | Mashed potato, mashed potatoes, mash | Piure de cartofi, pireu | Kartoffelpüree, Kartoffelbrei, Kartoffelstampf
roast-potatoes | of potato olive-oil rosemary | | Roast potatoes, roasted potatoes | Cartofi la cuptor, cartofi copți | Rosmarinkartoffeln, Ofenkartoffeln
chips | of potato sunflower-oil | | Chips, fries, French fries, potato wedges, wedges | Cartofi prăjiți, cartofi pai, cartofi wedges | Pommes frites, Pommes, Fritten
crisps | of potato sunflower-oil | label | Crisps, potato chips | Chipsuri, chips | Chips, Kartoffelchips
sweet-potato | safe | | Sweet potato, sweet potatoes | Cartof dulce, cartofi dulci | Süßkartoffel, Süßkartoffeln
yam | safe | | Yam, yams | Ignamă | Yamswurzel
chestnut | safe | | Chestnuts, chestnut | Castane, castană | Maronen, Maroni, Esskastanien, Kastanien
oats | safe | | Oats, oat, oat flakes, rolled oats, oat bran, oat flour | Ovăz, fulgi de ovăz | Haferflocken, Hafer, Haferkleie, Hafermehl
oatcakes | of oats sunflower-oil | label | Oatcakes | Biscuiți de ovăz | Haferkekse
millet | safe | | Millet | Mei | Hirse
quinoa | safe | | Quinoa | Quinoa | Quinoa
amaranth | safe | | Amaranth | Amarant | Amaranth, Amarant
buckwheat | avoid | varies | Buckwheat, soba | Hrișcă | Buchweizen
barley | moderate | | Barley, pearl barley | Orz, arpacaș | Gerste, Graupen
malt | avoid | | Malt, barley malt, malt extract | Malț | Malz, Gerstenmalz, Malzextrakt
rye | moderate | | Rye | Secară | Roggen
spelt | safe | | Spelt, spelt flour | Spelta, alac, făină de spelta | Dinkel, Dinkelmehl, Dinkelflocken
khorasan | safe | | Khorasan wheat, kamut | Grâu khorasan, kamut | Khorasan-Weizen, Kamut
wheat | moderate | digestion | Wheat, wheat flour, flour | Grâu, făină, făină de grâu | Weizen, Mehl, Weizenmehl
wheat-germ | avoid | amines liberator | Wheat germ | Germeni de grâu | Weizenkeime
semolina | of wheat | | Semolina | Griș | Grieß
couscous | of wheat | | Couscous | Cușcuș, couscous | Couscous
bulgur | of wheat | | Bulgur | Bulgur | Bulgur
gluten | moderate | digestion | Gluten | Gluten | Gluten
seitan | of gluten soy-sauce | label | Seitan | Seitan | Seitan
cornmeal | safe | | Cornmeal, maize flour, corn flour | Mălai, făină de porumb | Maismehl, Maisgrieß
polenta | of cornmeal | | Polenta | Mămăligă, mămăliguță | Polenta
popcorn | of cornmeal sunflower-oil | label | Popcorn | Popcorn, floricele | Popcorn
corn-cakes | of cornmeal | | Corn cakes | Rondele de porumb, pufuleți | Maiswaffeln
tortilla-chips | of cornmeal sunflower-oil | label | Tortilla chips, corn chips | Chipsuri de porumb | Tortillachips
cornflakes | safe | label | Cornflakes, corn flakes | Fulgi de porumb | Cornflakes
cereal | of wheat malt sugar | label | Breakfast cereal, cereal | Cereale | Frühstücksflocken, Cerealien
muesli | of oats wheat raisins hazelnut sunflower-seeds | label | Muesli | Musli, muesli | Müsli
granola | of oats honey almond sunflower-seeds | label | Granola | Granola | Granola, Knuspermüsli
starch | safe | | Starch, cornstarch, potato starch | Amidon | Speisestärke, Stärke, Maisstärke
sago | safe | | Sago | Sago | Sago
tapioca | like starch | | Tapioca | Tapioca | Tapioka
pasta | of wheat | | Pasta, spaghetti, penne, macaroni, fusilli, linguine, rigatoni | Paste, spaghete, macaroane, penne | Nudeln, Pasta, Spaghetti, Penne, Makkaroni, Vollkornnudeln
egg-pasta | of wheat egg | | Egg pasta, egg noodles, tagliatelle, fettuccine, pappardelle | Paste cu ou, tăiței, tagliatelle | Eiernudeln, Bandnudeln, Tagliatelle
spelt-pasta | of spelt | label | Spelt pasta | Paste de spelta | Dinkelnudeln
gluten-free-pasta | of cornmeal rice | label | Gluten-free pasta, corn pasta | Paste fără gluten | Glutenfreie Nudeln, Maisnudeln
bread | moderate of wheat yeast | label | Bread, white bread, toast, wholemeal bread, brown bread, whole wheat bread, wholegrain bread | Pâine, pâine albă, pâine prăjită, pâine integrală, toast, pâine neagră, franzelă | Brot, Weißbrot, Toast, Toastbrot, Vollkornbrot, Mischbrot, Graubrot
bread-roll | of bread | label | Bread roll, roll, rolls, bun, buns | Chiflă, chifle | Brötchen, Semmel, Semmeln, Weckerl, Vollkornbrötchen, Schrippe
baguette | of bread | | Baguette, ciabatta | Baghetă, ciabatta | Baguette, Ciabatta
sourdough | like bread of wheat | fermented varies | Sourdough, sourdough bread | Pâine cu maia | Sauerteigbrot, Sauerteig
rye-bread | like bread of rye | fermented | Rye bread, pumpernickel | Pâine de secară | Roggenbrot, Schwarzbrot, Pumpernickel
spelt-bread | like bread of spelt yeast | label | Spelt bread | Pâine de spelta | Dinkelbrot, Dinkelbrötchen
gluten-free-bread | like bread of rice starch yeast | label | Gluten-free bread | Pâine fără gluten | Glutenfreies Brot
flatbread | of bread | | Flatbread, pitta, pita, naan | Lipie, pita | Fladenbrot, Pita, Naan
focaccia | of bread olive-oil | | Focaccia | Focaccia | Focaccia
tortilla-wrap | of wheat sunflower-oil | label | Tortilla, tortillas, wrap, wraps | Tortilla, wrap | Tortilla, Wrap, Wraps
bagel | of bread malt | | Bagel, bagels | Bagel | Bagel
pretzel | of bread malt | | Pretzel, pretzels | Covrig, covrigi, sticksuri | Brezel, Brezeln, Breze, Laugenstange, Salzstangen
crispbread | of rye | label | Crispbread | Pâine crocantă | Knäckebrot
crackers | of wheat yeast sunflower-oil | label | Crackers, cracker, breadsticks | Biscuiți sărați, crackers, grisine | Cracker, Grissini
rusk | of bread sugar | | Rusks, rusk | Pesmeți | Zwieback
breadcrumbs | of bread | | Breadcrumbs, croutons, panko | Pesmet, crutoane | Paniermehl, Semmelbrösel, Croûtons
breading | of breadcrumbs egg | | Breading, breaded, batter, battered, tempura | Pane, crustă de pesmet | Panade, paniert, panierte, paniertes, Backteig
pastry | moderate of wheat butter | label | Pastry, pastries, puff pastry, baked goods | Patiserie, foietaj | Gebäck, Blätterteig, Backwaren
cassava | unrated | | Cassava, manioc, yuca | Manioc | Maniok
sorghum | unrated | | Sorghum | Sorg | Sorghum
teff | unrated | | Teff | Teff | Teff
bran | unrated | | Bran | Tărâțe | Kleie
cornbread | of cornmeal wheat egg milk | | Cornbread | Pâine de mălai | Maisbrot
`;
