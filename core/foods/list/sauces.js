// id | basis | notes | English | Romanian | German
export default `
vinegar | any spirit-vinegar cider-vinegar wine-vinegar balsamic-vinegar | form fermented | Vinegar | Oțet | Essig
spirit-vinegar | safe | portion | Spirit vinegar, distilled vinegar, white vinegar | Oțet de alcool, oțet alb | Branntweinessig, Weingeistessig
cider-vinegar | moderate | histamine | Cider vinegar, apple cider vinegar | Oțet de mere | Apfelessig
wine-vinegar | avoid | histamine fermented | Wine vinegar, red wine vinegar, white wine vinegar, sherry vinegar | Oțet de vin | Weinessig, Rotweinessig, Weißweinessig
balsamic-vinegar | avoid | histamine fermented | Balsamic vinegar, balsamic | Oțet balsamic, balsamic | Balsamico, Balsamessig
soy-sauce | avoid | fermented | Soy sauce, soya sauce, tamari | Sos de soia | Sojasoße, Sojasauce
teriyaki | of soy-sauce sugar ginger | fermented | Teriyaki sauce, teriyaki | Sos teriyaki, teriyaki | Teriyakisoße, Teriyaki
miso | like soya | fermented | Miso | Miso | Miso
fish-sauce | of anchovies | histamine fermented | Fish sauce | Sos de pește | Fischsoße, Fischsauce
oyster-sauce | of oysters soy-sauce sugar | | Oyster sauce | Sos de stridii | Austernsoße, Austernsauce
worcestershire | of vinegar anchovies sugar | fermented | Worcestershire sauce, Worcester sauce | Sos Worcester | Worcestersoße, Worcestersauce
mustard | avoid | histamine liberator | Mustard, Dijon, mustard seeds | Muștar | Senf
wasabi | of horseradish mustard | hot | Wasabi | Wasabi | Wasabi
ketchup | of tomato vinegar sugar | | Ketchup, tomato ketchup | Ketchup | Ketchup
tomato-paste | like tomato | histamine | Tomato paste, tomato purée, passata | Pastă de tomate, bulion | Tomatenmark, passierte Tomaten
tomato-sauce | of tomato onion garlic olive-oil | | Tomato sauce, marinara | Sos de roșii, sos tomat, sos roșu | Tomatensoße, Tomatensauce
mayonnaise | of egg sunflower-oil mustard vinegar | label | Mayonnaise, mayo | Maioneză | Mayonnaise, Mayo
aioli | of mayonnaise garlic | | Aioli, garlic mayo, garlic sauce | Sos de usturoi, aioli | Aioli, Knoblauchsoße
garlic-paste | of garlic sunflower-oil | | Mujdei, garlic paste | Mujdei | Knoblauchpaste, Mujdei
tartare-sauce | of mayonnaise gherkins capers | | Tartare sauce, tartar sauce, remoulade | Sos tartar | Remoulade, Sauce tartare
cocktail-sauce | of mayonnaise ketchup | | Cocktail sauce, Marie Rose, thousand island | Sos cocktail, sos calypso | Cocktailsoße, Cocktailsauce
vinaigrette | of oil vinegar mustard | | Vinaigrette, dressing, salad dressing | Vinegretă, dressing | Vinaigrette, Dressing, Salatsoße
barbecue-sauce | of ketchup mustard paprika | | Barbecue sauce, BBQ sauce | Sos barbecue, sos BBQ | Barbecuesoße, BBQ-Sauce
hot-sauce | of chilli vinegar | hot | Hot sauce, chilli sauce, sriracha, Tabasco, harissa, sweet chilli | Sos picant, sos iute | Chilisoße, Chilisauce, Sambal, Harissa
sweet-and-sour | of vinegar sugar tomato pineapple | | Sweet and sour sauce, sweet and sour | Sos dulce-acrișor | Süßsaure Soße, süß-sauer
salsa | of tomato onion chilli lime | | Salsa, pico de gallo | Sos salsa | Salsa
guacamole | of avocado lime onion tomato | | Guacamole | Guacamole | Guacamole
hummus | of chickpeas tahini lemon garlic | | Hummus, houmous | Humus, hummus | Hummus
tzatziki | of yoghurt cucumber garlic | | Tzatziki | Tzatziki | Tzatziki, Zaziki
pesto | of basil pine-nuts parmesan garlic olive-oil | | Pesto | Pesto | Pesto
tapenade | of olives capers anchovies | | Tapenade | Pastă de măsline | Tapenade
chimichurri | of parsley garlic chilli wine-vinegar | | Chimichurri | Chimichurri | Chimichurri
romesco | of tomato bell-pepper almond garlic vinegar | | Romesco | Sos romesco | Romesco
chutney | of mango vinegar sugar ginger | | Chutney | Chutney | Chutney
zacusca | of aubergine bell-pepper tomato onion | | Zacuscă | Zacuscă | Zacuscă
ajvar | of bell-pepper aubergine garlic vinegar | | Ajvar | Ajvar | Ajvar
bechamel | of milk butter wheat nutmeg | | Béchamel, white sauce | Sos bechamel, bechamel, sos alb | Béchamelsoße, Béchamel
hollandaise | of egg-yolk butter lemon wine-vinegar | | Hollandaise | Sos olandez | Sauce hollandaise, Hollandaise
bearnaise | of egg-yolk butter shallot wine-vinegar | | Béarnaise | Sos béarnaise | Sauce béarnaise, Béarnaise
cream-sauce | of cream stock-cube white-wine | | Cream sauce, creamy sauce | Sos de smântână | Rahmsoße, Rahmsauce, Sahnesoße, Sahnesauce
pepper-sauce | of cream black-pepper brandy stock-cube | | Peppercorn sauce, pepper sauce | Sos de piper | Pfeffersoße, Pfeffersauce
gravy | of stock-cube wheat red-wine | glutamate | Gravy, jus, demi-glace | Sos brun | Bratensoße, Bratensauce, Jus
herb-butter | of butter herbs garlic | | Herb butter, garlic butter | Unt cu verdețuri | Kräuterbutter, Knoblauchbutter
bors | like sauerkraut | fermented | Fermented bran juice, borș | Borș | Fermentierter Kleiesaft, Borș
tahini | of sesame | | Tahini | Tahini, pastă de susan | Tahin, Tahini, Sesammus
peanut-butter | of peanut | | Peanut butter | Unt de arahide | Erdnussbutter, Erdnussmus, Erdnusssoße
almond-butter | of almond | | Almond butter | Unt de migdale | Mandelmus
chocolate-spread | of cocoa hazelnut sugar palm-oil | | Chocolate spread, Nutella | Cremă de ciocolată, Nutella | Nuss-Nougat-Creme, Nutella
jam | any apricot-jam blueberry-jam plum-jam strawberry-jam | form | Jam, preserves | Gem, dulceață | Marmelade, Konfitüre
apricot-jam | of apricot sugar pectin | label | Apricot jam | Gem de caise | Aprikosenmarmelade, Marillenmarmelade
blueberry-jam | of blueberry sugar pectin | label | Blueberry jam | Dulceață de afine, gem de afine | Heidelbeermarmelade
plum-jam | of plum sugar | label | Plum jam | Magiun, gem de prune | Pflaumenmus, Powidl
strawberry-jam | of strawberry sugar pectin | | Strawberry jam | Gem de căpșuni, dulceață de căpșuni | Erdbeermarmelade
marmalade | of orange sugar | | Marmalade | Gem de portocale | Orangenmarmelade
ranch-dressing | of mayonnaise buttermilk garlic dill | label | Ranch dressing, ranch | Sos ranch | Ranch-Dressing
`;
