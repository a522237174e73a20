// id | basis | notes | English | Romanian | German
export default `
biscuits | of wheat butter sugar egg | label | Biscuits, biscuit, cookies, cookie, digestives | Biscuiți, fursecuri | Kekse, Keks, Plätzchen, Butterkeks, Butterkekse
shortbread | of wheat butter sugar | | Shortbread | Biscuiți cu unt | Shortbread, Mürbegebäck
wafers | of wheat sugar palm-oil cocoa | label | Wafers, wafer | Napolitane | Waffelschnitten
gingerbread | of wheat honey ginger cinnamon egg | | Gingerbread | Turtă dulce | Lebkuchen
cake | of wheat egg sugar butter | | Cake, cakes, sponge cake, cupcake | Prăjitură, prăjituri, tort, chec, pandișpan | Kuchen, Torte, Rührkuchen, Marmorkuchen
chocolate-cake | of cake chocolate | | Chocolate cake, chocolate fondant | Tort de ciocolată, amandină, lava cake | Schokoladenkuchen, Sachertorte
brownie | of chocolate egg butter sugar wheat | | Brownie, brownies | Negresă, brownie | Brownie, Brownies
carrot-cake | of cake carrot walnut cream-cheese | | Carrot cake | Tort de morcovi | Karottenkuchen, Rüeblitorte
cheesecake | of cream-cheese egg sugar biscuits lemon | | Cheesecake | Cheesecake, pască | Käsekuchen, Topfentorte
black-forest-cake | of chocolate-cake sour-cherry cream spirits | | Black Forest gateau, Black Forest cake | Tort Pădurea Neagră | Schwarzwälder Kirschtorte
almond-cake | of almond egg sugar lemon | | Almond cake, Bakewell tart | Prăjitură cu migdale | Mandelkuchen
muffin | of cake | | Muffin, muffins | Brioșă, brioșe | Muffin, Muffins
scone | of wheat butter milk egg | | Scone, scones | Scone | Scone, Scones
apple-pie | of apple pastry sugar cinnamon egg | | Apple pie, apple tart, tarte Tatin | Plăcintă cu mere | Apfelkuchen
apple-strudel | of apple pastry raisins cinnamon lemon | | Apple strudel | Ștrudel cu mere | Apfelstrudel
crumble | of apple wheat butter sugar | | Apple crumble, crumble | Crumble | Crumble
lemon-tart | of pastry lemon egg sugar | | Lemon tart, lemon meringue pie | Tartă cu lămâie | Zitronentarte
fruit-tart | of pastry custard berries | | Fruit tart | Tartă cu fructe | Obstkuchen, Obsttorte
croissant | of pastry yeast egg | | Croissant, croissants | Croasant, croissant, corn | Croissant, Kipferl
brioche | of bread egg butter sugar | | Brioche | Pâine brioche | Brioche, Hefezopf
cozonac | of brioche walnut cocoa raisins | | Cozonac | Cozonac | Cozonac, Nusszopf
panettone | of brioche raisins orange | | Panettone | Panettone | Panettone
stollen | of brioche raisins orange marzipan | | Stollen | Stollen | Stollen, Christstollen
doughnut | of wheat yeast egg sugar sunflower-oil | | Doughnut, doughnuts, donut, donuts | Gogoși, gogoașă | Krapfen, Berliner, Donut
papanasi | of curd-cheese egg wheat sour-cream jam | | Papanași | Papanași | Papanași, Quarkkrapfen
churros | of wheat sugar sunflower-oil | | Churros | Churros | Churros
pancakes | of wheat egg milk | | Pancakes, pancake, crêpe, crêpes | Clătite, clătită | Pfannkuchen, Palatschinken, Eierkuchen, Crêpe, Crêpes
waffles | of wheat egg milk butter sugar | | Waffles, waffle | Gofre, vafe | Waffeln, Waffel
kaiserschmarrn | of pancakes raisins sugar | | Kaiserschmarrn | Kaiserschmarrn | Kaiserschmarrn
french-toast | of bread egg milk sugar | | French toast, bread and butter pudding | Frigănele | Arme Ritter
plum-dumplings | of potato wheat egg plum breadcrumbs | | Plum dumplings | Găluște cu prune, gomboți | Zwetschgenknödel
profiteroles | of wheat egg cream chocolate | | Profiteroles | Profiterol | Windbeutel, Profiteroles
eclair | of wheat egg custard chocolate | | Éclair, éclairs | Ecler, eclere | Eclair
millefeuille | of pastry custard | | Mille-feuille, custard slice | Cremșnit | Cremeschnitte
cannoli | of wheat ricotta sugar chocolate fortified-wine | | Cannoli | Cannoli | Cannoli
rum-baba | of brioche rum cream | | Rum baba | Savarină | Savarin
baklava | of pastry walnut pistachio honey | | Baklava | Baclava | Baklava
meringue | of egg-white sugar | | Meringue, pavlova | Bezea, bezele | Baiser
macarons | of egg-white almond sugar | | Macarons, macaron | Macarons | Macarons, Makronen
tiramisu | of mascarpone egg coffee cocoa biscuits | | Tiramisu | Tiramisu | Tiramisu
panna-cotta | of cream sugar gelatine vanilla | | Panna cotta | Panna cotta | Panna cotta
custard | of milk egg sugar vanilla | | Custard, vanilla pudding | Budincă, cremă de vanilie | Vanillepudding, Pudding, Vanillesoße
creme-brulee | of cream egg-yolk sugar vanilla | | Crème brûlée | Crème brûlée | Crème brûlée
creme-caramel | of milk egg caramel vanilla | | Crème caramel, flan | Cremă de zahăr ars | Karamellcreme, Flan
floating-island | of meringue custard | | Floating island | Lapte de pasăre | Schnee-Eier
chocolate-mousse | of chocolate egg cream | | Chocolate mousse | Mousse de ciocolată | Mousse au Chocolat, Schokoladenmousse
rice-pudding | of rice milk sugar cinnamon | | Rice pudding | Orez cu lapte | Milchreis
semolina-pudding | of semolina milk sugar | | Semolina pudding | Griș cu lapte | Grießbrei
sticky-toffee-pudding | of cake dates toffee | | Sticky toffee pudding | Prăjitură cu curmale și caramel | Dattelkuchen mit Karamell
red-fruit-jelly | of berries sour-cherry sugar starch | | Red berry compote | Compot de fructe de pădure | Rote Grütze
ice-cream | of milk cream sugar vanilla carob-gum | label | Ice cream, gelato, sundae | Înghețată | Eis, Eiscreme, Speiseeis, Vanilleeis, Eisbecher
sorbet | of sugar lemon berries | label | Sorbet | Sorbet | Sorbet
banana-bread | of banana wheat egg sugar butter | | Banana bread | Chec cu banane | Bananenbrot
cinnamon-roll | of brioche cinnamon | | Cinnamon roll, cinnamon bun | Melc cu scorțișoară | Zimtschnecke
`;
