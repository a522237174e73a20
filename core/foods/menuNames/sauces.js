// id | Italian | French | Spanish
export default `
vinegar | Aceto | Vinaigre | Vinagre
spirit-vinegar | Aceto di alcol | Vinaigre d’alcool, vinaigre blanc | Vinagre de alcohol
cider-vinegar | Aceto di mele | Vinaigre de cidre | Vinagre de manzana
wine-vinegar | Aceto di vino | Vinaigre de vin | Vinagre de vino, vinagre de Jerez
balsamic-vinegar | Aceto balsamico, balsamico | Vinaigre balsamique, balsamique | Vinagre balsámico, balsámico, vinagre de Módena
soy-sauce | Salsa di soia | Sauce soja | Salsa de soja
teriyaki | Salsa teriyaki, teriyaki | Sauce teriyaki, teriyaki | Salsa teriyaki, teriyaki
miso | Miso | Miso | Miso
fish-sauce | Salsa di pesce, colatura | Sauce de poisson, nuoc-mâm | Salsa de pescado
oyster-sauce | Salsa di ostriche | Sauce d’huître | Salsa de ostras
worcestershire | Salsa Worcester | Sauce Worcestershire | Salsa Worcestershire
mustard | Senape | Moutarde | Mostaza
wasabi | Wasabi | Wasabi | Wasabi
ketchup | Ketchup | Ketchup | Kétchup
tomato-paste | Concentrato di pomodoro, passata | Concentré de tomate, coulis de tomate | Tomate concentrado, tomate triturado
tomato-sauce | Salsa di pomodoro, sugo, sugo di pomodoro | Sauce tomate | Salsa de tomate, tomate frito, sofrito
mayonnaise | Maionese | Mayonnaise, mayo | Mayonesa, mahonesa
aioli | Aioli | Aïoli | Alioli, allioli
garlic-paste | Agliata | Crème d’ail | Ajada
tartare-sauce | Salsa tartara | Sauce tartare, rémoulade | Salsa tártara
cocktail-sauce | Salsa rosa | Sauce cocktail | Salsa rosa
vinaigrette | Vinaigrette | Vinaigrette | Vinagreta
barbecue-sauce | Salsa barbecue | Sauce barbecue | Salsa barbacoa
hot-sauce | Salsa piccante | Sauce piquante, harissa | Salsa picante, salsa brava, mojo picón
sweet-and-sour | Salsa agrodolce, agrodolce | Sauce aigre-douce | Salsa agridulce
salsa | Salsa messicana | Salsa | Pico de gallo
guacamole | Guacamole | Guacamole | Guacamole
hummus | Hummus | Houmous | Hummus
tzatziki | Tzatziki | Tzatziki | Tzatziki
pesto | Pesto | Pesto, pistou | Pesto
tapenade | Paté di olive | Tapenade | Olivada, tapenade
chimichurri | Chimichurri | Chimichurri | Chimichurri
romesco | Salsa romesco | Sauce romesco | Romesco
chutney | Chutney | Chutney | Chutney
zacusca | Zacuscă | Zacuscă | Zacuscă
ajvar | Ajvar | Ajvar | Ajvar
bechamel | Besciamella | Béchamel | Bechamel
hollandaise | Salsa olandese | Sauce hollandaise, hollandaise | Salsa holandesa
bearnaise | Salsa bernese | Sauce béarnaise, béarnaise | Salsa bearnesa, bearnesa
cream-sauce | Salsa alla panna | Sauce à la crème, beurre blanc | Salsa de nata
pepper-sauce | Salsa al pepe | Sauce au poivre, sauce poivre | Salsa de pimienta
gravy | Fondo bruno | Jus de viande, fond de veau | Jugo de carne, salsa española
herb-butter | Burro alle erbe | Beurre persillé, beurre maître d’hôtel, persillade | Mantequilla de hierbas
bors | Succo di crusca fermentata | Jus de son fermenté | Jugo de salvado fermentado
tahini | Tahina | Tahini | Tahini
peanut-butter | Burro di arachidi | Beurre de cacahuète | Crema de cacahuete
almond-butter | Crema di mandorle | Purée d’amande | Crema de almendras
chocolate-spread | Crema di nocciole, Nutella | Pâte à tartiner, Nutella | Crema de cacao, Nutella
jam | Marmellata, confettura | Confiture | Mermelada, confitura
apricot-jam | Confettura di albicocche | Confiture d’abricots | Mermelada de albaricoque
blueberry-jam | Confettura di mirtilli | Confiture de myrtilles | Mermelada de arándanos
plum-jam | Confettura di prugne | Confiture de prunes | Mermelada de ciruela
strawberry-jam | Confettura di fragole | Confiture de fraises | Mermelada de fresa
marmalade | Marmellata di arance | Marmelade d’oranges | Mermelada de naranja
ranch-dressing | Salsa ranch | Sauce ranch | Salsa ranch
`;
