// id | basis | notes | English | Romanian | German
export default `
apple | safe | | Apple, apples | Măr, mere | Apfel, Äpfel
apple-sauce | of apple sugar | label | Apple sauce, applesauce, stewed apple, baked apple | Piure de mere, mere coapte, măr copt, compot de mere | Apfelmus, Apfelkompott, Bratapfel
apricot | safe | | Apricot, apricots | Caise, caisă | Aprikose, Aprikosen, Marille, Marillen
dried-apricots | of apricot sulphites | sulphites | Dried apricots | Caise uscate | Getrocknete Aprikosen
acerola | safe | | Acerola | Acerola | Acerola
banana | avoid | amines | Banana, bananas | Banană, banane | Banane, Bananen
berries | any blueberry blackberry strawberry raspberry | form | Berries, mixed berries, berry | Fructe de pădure | Beeren, Waldbeeren, Waldfrüchte
blackberry | safe | | Blackberries, blackberry | Mure, mură | Brombeeren, Brombeere
blackcurrant | safe | | Blackcurrants, blackcurrant | Coacăze negre | Schwarze Johannisbeeren, Cassis
redcurrant | safe | | Redcurrants, redcurrant, currants | Coacăze roșii, coacăze | Rote Johannisbeeren, Johannisbeeren, Ribisel
blueberry | safe | | Blueberries, blueberry, bilberries | Afine, afină | Heidelbeeren, Heidelbeere, Blaubeeren, Blaubeere
cranberry | safe | | Cranberries, cranberry | Merișoare | Cranberrys, Cranberry, Cranberries
lingonberry | safe | | Lingonberries, lingonberry | Merișoare de munte | Preiselbeeren, Preiselbeere
gooseberry | safe | | Gooseberries, gooseberry | Agrișe | Stachelbeeren, Stachelbeere
goji-berry | safe | | Goji berries, goji | Goji | Gojibeeren
sea-buckthorn | safe | | Sea buckthorn | Cătină | Sanddorn
strawberry | avoid | amines liberator | Strawberries, strawberry | Căpșuni, căpșună, căpșune, fragi | Erdbeeren, Erdbeere
raspberry | avoid | | Raspberries, raspberry | Zmeură | Himbeeren, Himbeere
cherry | safe | varies | Cherries, cherry | Cireșe, cireașă | Kirschen, Kirsche
sour-cherry | safe | | Sour cherries, sour cherry, morello cherries | Vișine, vișină | Sauerkirschen, Weichseln
coconut | safe | | Coconut, desiccated coconut | Nucă de cocos, cocos | Kokosnuss, Kokos, Kokosraspeln
dates | safe | sulphites | Dates, medjool dates | Curmale, curmală | Datteln, Dattel
dragon-fruit | safe | | Dragon fruit, pitaya | Fructul dragonului, pitaya | Drachenfrucht, Pitaya
fig | moderate | digestion | Figs, fig, dried figs | Smochine, smochină | Feigen, Feige
grapes | safe | | Grapes, grape | Struguri, strugure | Trauben, Traube, Weintrauben
raisins | safe | sulphites | Raisins, raisin, sultanas | Stafide | Rosinen, Sultaninen
citrus | avoid | amines liberator | Citrus fruit, citrus | Citrice | Zitrusfrüchte
grapefruit | avoid | amines liberator | Grapefruit | Grepfrut, grapefruit | Grapefruit, Pampelmuse
pomelo | like citrus | amines liberator | Pomelo | Pomelo | Pomelo
lemon | avoid | amines liberator | Lemon, lemons, lemon juice, lemon zest | Lămâie, lămâi, suc de lămâie | Zitrone, Zitronen, Zitronensaft
lime | avoid | amines liberator | Lime, limes, lime juice | Limetă, lime | Limette, Limetten
orange | avoid | amines liberator | Orange, oranges, orange zest | Portocală, portocale | Orange, Orangen, Apfelsine
mandarin | avoid | | Mandarin, mandarins, tangerine, tangerines, satsuma | Mandarine, mandarină | Mandarine, Mandarinen
clementine | like mandarin | | Clementine, clementines | Clementine, clementină | Clementine, Clementinen
guava | avoid | | Guava | Guava | Guave
kiwi | avoid | liberator | Kiwi, kiwis, kiwi fruit | Kiwi | Kiwi, Kiwis
lychee | safe | | Lychee, lychees | Litchi | Litschi, Litschis
mango | moderate | varies | Mango, mangoes | Mango | Mango, Mangos
melon | safe | | Melon, cantaloupe, honeydew, honeydew melon | Pepene galben | Melone, Honigmelone, Zuckermelone
watermelon | moderate | liberator | Watermelon | Pepene roșu, pepene verde, pepene, lubeniță | Wassermelone
nectarine | safe | | Nectarine, nectarines | Nectarine, nectarină | Nektarine, Nektarinen
peach | safe | | Peach, peaches | Piersici, piersică | Pfirsich, Pfirsiche
papaya | avoid | amines liberator | Papaya | Papaya | Papaya
pear | moderate | amines | Pear, pears | Pară, pere | Birne, Birnen
persimmon | safe | | Persimmon, kaki, sharon fruit | Kaki | Kaki, Sharonfrucht
pineapple | avoid | amines liberator | Pineapple | Ananas | Ananas
plum | moderate | liberator | Plum, plums, damson, damsons | Prune, prună | Pflaume, Pflaumen, Zwetschge, Zwetschgen, Zwetschken
mirabelle | like plum | liberator | Mirabelle, mirabelles, greengage | Corcodușe, mirabele | Mirabelle, Mirabellen
prunes | moderate | liberator | Prunes, prune, dried plums | Prune uscate | Backpflaumen, Trockenpflaumen
pomegranate | safe | | Pomegranate | Rodie, rodii | Granatapfel
quince | safe | | Quince | Gutui, gutuie | Quitte, Quitten
rhubarb | moderate | varies | Rhubarb | Rubarbă | Rhabarber
rose-hip | moderate | liberator | Rose hip, rose hips, rosehip | Măceșe | Hagebutte, Hagebutten
star-fruit | safe | | Star fruit, starfruit, carambola | Carambola | Sternfrucht, Karambole
dried-fruit | any raisins dates prunes fig dried-apricots | form sulphites | Dried fruit | Fructe uscate | Trockenobst, Trockenfrüchte
fruit-salad | of apple grapes banana orange strawberry kiwi | | Fruit salad | Salată de fructe | Obstsalat, Fruchtsalat
fruit | unrated | | Fruit, fruits | Fructe, fruct | Obst, Früchte, Frucht
passion-fruit | unrated | | Passion fruit | Fructul pasiunii | Passionsfrucht, Maracuja
jackfruit | unrated | | Jackfruit | Jackfruit | Jackfrucht
elderberry | unrated | | Elderberries, elderberry | Fructe de soc | Holunderbeeren, Holunder
mulberry | unrated | | Mulberries, mulberry | Dude | Maulbeeren
acai | unrated | | Açaí | Acai | Açaí
aronia | unrated | | Aronia, chokeberries | Aronia | Aronia, Aroniabeeren
physalis | unrated | | Physalis | Physalis | Physalis
tamarind | unrated | | Tamarind | Tamarind | Tamarinde
plantain | unrated | | Plantain, plantains | Banană de gătit | Kochbanane
`;
