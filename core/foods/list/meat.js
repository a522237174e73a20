// id | basis | notes | English | Romanian | German
export default `
meat | any beef chicken pork game | form perishable | Meat | Carne | Fleisch
chicken | safe | perishable | Chicken, chicken breast, chicken thigh, chicken thighs, chicken leg, roast chicken, grilled chicken, chicken drumsticks | Pui, carne de pui, piept de pui, pulpe de pui, pulpă de pui, găină, pui la grătar, pui la cuptor, pui fiert, piept de pui la grătar | Hähnchen, Huhn, Hühnchen, Hähnchenbrust, Hühnerbrust, Hühnerfleisch, Hendl, Poulet, Hähnchenfilet, Hähnchenschenkel, Hähnchenkeule, Brathähnchen
poultry | safe | perishable | Poultry | Carne de pasăre, pasăre | Geflügel
turkey | safe | perishable | Turkey, turkey breast | Curcan, piept de curcan | Pute, Putenbrust, Putenfleisch, Truthahn, Puten, Putensteak
duck | safe | perishable | Duck, duck breast | Rață, piept de rață | Ente, Entenbrust, Enten
goose | like poultry | perishable | Goose | Gâscă | Gans, Gänsebraten, Gänsekeule
guinea-fowl | like poultry | perishable | Guinea fowl | Bibilică | Perlhuhn
quail | safe | perishable | Quail | Prepeliță | Wachtel
ostrich | safe | perishable | Ostrich | Struț | Straußenfleisch
beef | safe | perishable | Beef, fresh beef | Vită, carne de vită | Rindfleisch, Rind, Rinder, Ochse
aged-beef | like dried-meat | histamine aged | Aged beef, dry-aged beef, dry-aged steak | Vită maturată | Gereiftes Rindfleisch, Dry Aged
steak | any beef aged-beef | form aged | Steak, steaks, sirloin, ribeye, rib-eye, rump steak, fillet steak | Steak de vită, steak, antricot, mușchi de vită | Steak, Rumpsteak, Rinderfilet, Rindersteak, Entrecôte
veal | safe | perishable | Veal | Vițel, carne de vițel | Kalbfleisch, Kalb
lamb | like beef | perishable | Lamb, lamb chops, mutton | Miel, carne de miel, berbecuț, carne de oaie | Lamm, Lammfleisch, Lammkoteletts
goat | like beef | perishable | Goat meat | Carne de capră, ied | Ziegenfleisch, Zicklein
rabbit | like poultry | perishable | Rabbit | Iepure | Kaninchen
pork | moderate | perishable varies | Pork, pork chop, pork chops, pork loin, pork belly, roast pork, pork tenderloin | Porc, carne de porc, ceafă, ceafă de porc, ceafă la grătar, cotlet de porc, mușchiuleț de porc, pulpă de porc | Schweinefleisch, Schwein, Schweine, Schweinefilet, Kotelett, Schweinebauch, Schweinesteak
game | moderate | histamine aged | Game meat, wild game | Vânat | Wild, Wildfleisch
venison | moderate | histamine aged | Venison, deer | Căprioară, cerb | Hirsch, Reh, Rehrücken
wild-boar | like game | aged | Wild boar | Mistreț | Wildschwein
pheasant | like game | aged | Pheasant | Fazan | Fasan
pigeon | like game | aged | Pigeon | Porumbel | Taube
partridge | like game | aged | Partridge | Potârniche | Rebhuhn
minced-meat | any fresh-mince packed-mince | form perishable | Minced meat, mince, ground beef, ground meat, minced beef, beef mince, ground pork, pork mince | Carne tocată | Hackfleisch, Hack, Faschiertes, Rinderhack, Gehacktes
fresh-mince | safe | perishable | Freshly minced meat | Carne proaspăt tocată | Frisch durchgedrehtes Hackfleisch
packed-mince | avoid | histamine amines | Pre-packed mince | Carne tocată ambalată | Abgepacktes Hackfleisch
offal | avoid | perishable liberator | Offal, kidneys, sweetbreads | Măruntaie, organe, rinichi, pipote, creier | Innereien, Nieren, Bries
liver | like offal | perishable liberator | Liver, chicken liver, chicken livers | Ficat, ficăței, ficăței de pui | Leber, Kalbsleber, Hühnerleber
tripe | like offal | perishable | Tripe | Burtă de vită, burtă | Kutteln
tongue | safe | perishable | Beef tongue, ox tongue | Limbă de vită | Rinderzunge, Kalbszunge
pate | of liver pork black-pepper | histamine | Pâté, liver pâté, terrine, rillettes | Pateu, pate, lebăr | Leberwurst, Pastete, Leberpastete
foie-gras | of liver | | Foie gras | Foie gras | Stopfleber, Gänseleber
ham | any cured-ham cooked-ham | histamine aged | Ham | Șuncă, jambon | Schinken
cured-ham | avoid | histamine aged | Cured ham, prosciutto, Parma ham, serrano ham | Prosciutto crudo, prosciutto, jambon crud-uscat | Rohschinken, Parmaschinken, Serranoschinken, Schwarzwälder Schinken
cooked-ham | like smoked-meat | aged label | Cooked ham, gammon | Șuncă presată, șuncă de Praga, șuncă de pui | Kochschinken, Kasseler, Kassler
bacon | like smoked-meat | histamine aged | Bacon, pancetta, lardons | Bacon, kaizer, slănină, costiță | Speck, Bacon, Frühstücksspeck
smoked-meat | avoid | histamine aged | Smoked meat, smoked chicken, smoked turkey, smoked duck | Afumătură, carne afumată, mușchi file, ciolan afumat | Rauchfleisch, Geselchtes
dried-meat | avoid | histamine aged | Dried meat, jerky, bresaola, biltong | Carne uscată, mușchi crud-uscat | Trockenfleisch, Bündnerfleisch
pastrami | like smoked-meat | aged | Pastrami, corned beef | Pastramă | Pastrami, Corned Beef
salami | avoid | histamine aged | Salami | Salam, salam de Sibiu | Salami
pepperoni | like salami | histamine aged | Pepperoni | Salam picant, pepperoni | Peperonisalami, scharfe Salami
chorizo | like salami | histamine aged | Chorizo | Chorizo | Chorizo
sausage | avoid | histamine label | Sausage, sausages, bratwurst | Cârnați, cârnat, cârnăciori | Wurst, Würstchen, Würste, Bratwurst, Bratwürste, Weißwurst, Mettwurst, Teewurst
frankfurter | like sausage | label | Frankfurter, frankfurters, wiener | Crenvurști, crenvurșt | Wiener Würstchen, Bockwurst, Frankfurter
mortadella | like sausage | label | Mortadella, bologna, luncheon meat | Parizer, mortadella | Mortadella, Fleischwurst, Lyoner
leberkaese | like sausage | label | Leberkäse | Leberkäse | Leberkäse, Fleischkäse
black-pudding | like sausage | | Black pudding, blood sausage | Sângerete | Blutwurst
liver-sausage | like sausage | | Liver sausage | Caltaboș, caltaboși | Grützwurst
head-cheese | like sausage | | Head cheese | Tobă | Presssack, Schwartenmagen
cold-cuts | any salami ham mortadella | histamine aged | Cold cuts, charcuterie, deli meat, cured meats | Mezeluri | Aufschnitt
`;
