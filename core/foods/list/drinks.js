// id | basis | notes | English | Romanian | German
export default `
water | safe | | Water, tap water | Apă, apă de la robinet | Wasser, Leitungswasser
still-water | safe | | Still mineral water, still water | Apă plată | Stilles Wasser, stilles Mineralwasser
sparkling-water | moderate | liberator | Sparkling water, soda water, fizzy water, seltzer, club soda | Apă minerală, apă carbogazoasă, sifon | Sprudel, Mineralwasser, Sprudelwasser
coffee | moderate | caffeine | Coffee, black coffee, americano, filter coffee, instant coffee, iced coffee | Cafea, ness | Kaffee, Filterkaffee
espresso | moderate | caffeine | Espresso | Espresso | Espresso
decaf | like coffee | | Decaf coffee, decaf | Cafea decofeinizată | Entkoffeinierter Kaffee
latte | of coffee milk | caffeine | Coffee with milk, latte, flat white | Cafea cu lapte, latte | Milchkaffee, Latte macchiato, Kaffee mit Milch
cappuccino | of espresso milk | caffeine | Cappuccino | Cappuccino | Cappuccino
tea | any black-tea green-tea herbal-tea | form | Tea | Ceai | Tee
black-tea | avoid | histamine blocker | Black tea, Earl Grey, English breakfast tea, chai | Ceai negru | Schwarztee, schwarzer Tee
green-tea | moderate | blocker | Green tea | Ceai verde | Grüntee, grüner Tee
matcha | of green-tea | blocker | Matcha | Matcha | Matcha
white-tea | like green-tea | blocker | White tea | Ceai alb | Weißer Tee
mate | moderate | blocker | Mate tea, yerba mate | Ceai mate | Matetee
herbal-tea | moderate | varies | Herbal tea, herbal blend | Ceai de plante | Kräutertee
chamomile-tea | safe | | Chamomile tea, camomile tea, chamomile | Ceai de mușețel, mușețel | Kamillentee, Kamille
peppermint-tea | safe | | Peppermint tea, mint tea | Ceai de mentă | Pfefferminztee, Minztee
rooibos | safe | label | Rooibos, rooibos tea, redbush | Ceai rooibos, rooibos | Rooibostee, Rooibos
lime-blossom-tea | safe | | Lime blossom tea, linden tea | Ceai de tei | Lindenblütentee
sage-tea | safe | | Sage tea | Ceai de salvie | Salbeitee
verbena-tea | safe | | Verbena tea | Ceai de verbină | Verbenentee, Eisenkrauttee
fennel-tea | of fennel | | Fennel tea | Ceai de fenicul | Fencheltee
ginger-tea | of ginger | | Ginger tea | Ceai de ghimbir | Ingwertee
nettle-tea | moderate | histamine | Nettle tea | Ceai de urzică | Brennnesseltee
fruit-tea | of rose-hip apple orange | label | Fruit tea | Ceai de fructe | Früchtetee
iced-tea | of black-tea sugar lemon | label | Iced tea, ice tea | Ceai rece, ice tea | Eistee
kombucha | like black-tea | fermented | Kombucha | Kombucha | Kombucha
hot-chocolate | avoid | | Hot chocolate, chocolate milk, cocoa drink | Ciocolată caldă, cacao cu lapte | Heiße Schokolade, Trinkschokolade
juice | any apple-juice grape-juice orange-juice | form | Juice, fruit juice | Suc de fructe, suc natural, suc | Saft, Fruchtsaft
apple-juice | of apple | label | Apple juice | Suc de mere | Apfelsaft
apple-spritzer | of apple-juice sparkling-water | | Apple spritzer | Suc de mere cu apă minerală | Apfelschorle
grape-juice | of grapes | label | Grape juice | Suc de struguri | Traubensaft
orange-juice | avoid | liberator | Orange juice | Suc de portocale, fresh de portocale | Orangensaft, O-Saft
cranberry-juice | safe | label | Cranberry juice | Suc de merișoare | Cranberrysaft
tomato-juice | avoid | liberator | Tomato juice | Suc de roșii | Tomatensaft
carrot-juice | of carrot | label | Carrot juice | Suc de morcovi | Karottensaft, Möhrensaft
pineapple-juice | of pineapple | | Pineapple juice | Suc de ananas | Ananassaft
smoothie | of banana berries orange-juice | | Smoothie | Smoothie | Smoothie
milkshake | of milk ice-cream | | Milkshake | Milkshake | Milchshake
ayran | of yoghurt | fermented | Ayran, lassi | Ayran | Ayran, Lassi
coconut-water | of coconut | | Coconut water | Apă de cocos | Kokoswasser
coconut-milk | safe of coconut | label | Coconut milk, coconut cream | Lapte de cocos | Kokosmilch
oat-milk | moderate of oats | fermented | Oat milk, oat drink | Lapte de ovăz | Hafermilch, Haferdrink
rice-milk | moderate of rice | fermented | Rice milk, rice drink | Lapte de orez | Reismilch, Reisdrink
soya-milk | avoid | | Soya milk, soy milk | Lapte de soia | Sojamilch, Sojadrink
almond-milk | of almond | label | Almond milk | Lapte de migdale | Mandelmilch, Mandeldrink
horchata | of tiger-nuts sugar | label | Horchata | Horchata | Horchata
elderflower-cordial | safe | label | Elderflower cordial | Sirop de soc | Holunderblütensirup
cola | moderate | caffeine | Cola, Coke, Coca-Cola, Pepsi, Diet Coke | Cola, Coca-Cola, Pepsi | Cola, Coca-Cola
soft-drink | moderate | label | Soft drink, soda, fizzy drink, lemonade, Sprite, Fanta, ginger ale | Băutură răcoritoare, suc acidulat | Limonade, Limo, Softdrink
fresh-lemonade | of lemon sugar | | Fresh lemonade, homemade lemonade | Limonadă | Zitronenlimonade
tonic-water | avoid | | Tonic water, tonic, bitter lemon | Apă tonică | Tonic Water, Bitter Lemon
energy-drink | avoid | blocker caffeine | Energy drink, Red Bull | Energizant | Energydrink
alcohol-free-beer | of malt yeast | fermented | Alcohol-free beer, non-alcoholic beer | Bere fără alcool | Alkoholfreies Bier, Malzbier
plant-milk | unrated | | Plant milk, nut milk | Lapte vegetal | Pflanzenmilch, Pflanzendrink
protein-powder | unrated | | Protein powder, protein shake, whey protein | Pudră proteică, shake proteic | Proteinpulver, Eiweißpulver, Proteinshake, Eiweißshake, Whey Protein
sports-drink | unrated | | Sports drink, electrolyte drink, electrolytes | Băutură izotonică | Sportgetränk, Isodrink
coffee-creamer | unrated | | Coffee creamer, creamer, Coffee-Mate | Înălbitor de cafea | Kaffeeweißer
mocha | of espresso milk cocoa | caffeine | Mocha | Mocaccino | Mochaccino
`;
