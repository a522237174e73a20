// id | Italian | French | Spanish
export default `
sugar | Zucchero | Sucre | Azúcar
honey | Miele | Miel | Miel
maple-syrup | Sciroppo d’acero | Sirop d’érable | Sirope de arce
agave-syrup | Sciroppo d’agave | Sirop d’agave | Sirope de agave
golden-syrup | Zucchero invertito | Sucre inverti | Azúcar invertido
caramel | Caramello | Caramel | Caramelo
glucose | Glucosio | Glucose | Glucosa
fructose | Fruttosio | Fructose | Fructosa
lactose | Lattosio | Lactose | Lactosa
stevia | Stevia | Stévia | Estevia
xylitol | Xilitolo | Xylitol | Xilitol
sorbitol | Sorbitolo | Sorbitol | Sorbitol
sweetener | Dolcificante | Édulcorant | Edulcorante, sacarina
cocoa | Cacao | Cacao | Cacao
carob | Carruba | Caroube | Algarroba
chocolate | Cioccolato, cioccolata, cioccolato fondente | Chocolat, chocolat noir, chocolat au lait | Chocolate, chocolate negro, bombones
white-chocolate | Cioccolato bianco | Chocolat blanc | Chocolate blanco
marzipan | Marzapane | Pâte d’amande, massepain | Mazapán
liquorice | Liquirizia | Réglisse | Regaliz
gummy-sweets | Caramelle | Bonbons | Gominolas, caramelos
marshmallow | Marshmallow | Guimauve | Nubes de azúcar
toffee | Caramella mou | Caramel mou | Dulce de leche, tofe
nougat | Torrone | Nougat | Turrón
halva | Halva | Halva | Halva
turkish-delight | Lokum | Loukoum | Delicias turcas
cereal-bar | Barretta ai cereali | Barre de céréales | Barrita de cereales
sweets | Dolciumi | Confiseries | Dulces
syrup | Sciroppo | Sirop | Sirope
chewing-gum | Gomma da masticare | Chewing-gum | Chicle
erythritol | Eritritolo | Érythritol | Eritritol
protein-bar | Barretta proteica | Barre protéinée | Barrita de proteínas
trail-mix | Frutta secca e uvetta | Mélange étudiant | Cóctel de frutos secos
`;
