// id | Italian | French | Spanish
export default `
water | Acqua | Eau | Agua
still-water | Acqua naturale | Eau plate | Agua sin gas
sparkling-water | Acqua frizzante, acqua gassata | Eau gazeuse, eau pétillante | Agua con gas
coffee | Caffè | Café | Café
espresso | Espresso, ristretto | Expresso, espresso | Café solo, espresso
decaf | Decaffeinato | Décaféiné, déca | Descafeinado
latte | Caffellatte, latte macchiato | Café au lait, café crème | Café con leche, cortado
cappuccino | Cappuccino | Cappuccino | Capuchino
tea | Tè | Thé | Té
black-tea | Tè nero | Thé noir | Té negro
green-tea | Tè verde | Thé vert | Té verde
matcha | Matcha | Matcha | Matcha
white-tea | Tè bianco | Thé blanc | Té blanco
mate | Mate | Maté | Mate
herbal-tea | Tisana | Tisane, infusion | Infusión
chamomile-tea | Camomilla | Camomille | Infusión de manzanilla, té de manzanilla
peppermint-tea | Tisana alla menta | Infusion de menthe | Infusión de menta, menta poleo
rooibos | Rooibos | Rooibos | Rooibos
lime-blossom-tea | Tisana di tiglio | Tilleul | Tila
sage-tea | Tisana alla salvia | Infusion de sauge | Infusión de salvia
verbena-tea | Tisana di verbena | Verveine | Hierbaluisa
fennel-tea | Tisana al finocchio | Infusion de fenouil | Infusión de hinojo
ginger-tea | Tisana allo zenzero | Infusion de gingembre | Infusión de jengibre
nettle-tea | Tisana all’ortica | Infusion d’ortie | Infusión de ortiga
fruit-tea | Infuso di frutta | Infusion aux fruits | Infusión de frutas
iced-tea | Tè freddo | Thé glacé | Té helado
kombucha | Kombucha | Kombucha | Kombucha
hot-chocolate | Cioccolata calda | Chocolat chaud | Chocolate caliente, chocolate a la taza
juice | Succo di frutta | Jus de fruits | Zumo, zumo de frutas
apple-juice | Succo di mela | Jus de pomme | Zumo de manzana
apple-spritzer | Succo di mela frizzante | Jus de pomme pétillant | Zumo de manzana con gas
grape-juice | Succo d’uva | Jus de raisin | Zumo de uva, mosto
orange-juice | Succo d’arancia, spremuta | Jus d’orange | Zumo de naranja
cranberry-juice | Succo di mirtillo rosso | Jus de canneberge | Zumo de arándanos
tomato-juice | Succo di pomodoro | Jus de tomate | Zumo de tomate
carrot-juice | Succo di carota | Jus de carotte | Zumo de zanahoria
pineapple-juice | Succo d’ananas | Jus d’ananas | Zumo de piña
smoothie | Frullato, smoothie | Smoothie | Smoothie
milkshake | Frappè | Milk-shake | Batido
ayran | Ayran | Ayran | Ayran
coconut-water | Acqua di cocco | Eau de coco | Agua de coco
coconut-milk | Latte di cocco | Lait de coco | Leche de coco
oat-milk | Latte di avena | Lait d’avoine | Leche de avena
rice-milk | Latte di riso | Lait de riz | Leche de arroz
soya-milk | Latte di soia | Lait de soja | Leche de soja
almond-milk | Latte di mandorla | Lait d’amande | Leche de almendras
horchata | Horchata | Horchata | Horchata
elderflower-cordial | Sciroppo di sambuco | Sirop de sureau | Sirope de saúco
cola | Cola, Coca-Cola | Cola, Coca-Cola, coca | Coca-Cola, refresco de cola
soft-drink | Bibita, gassosa | Soda, limonade | Refresco, gaseosa
fresh-lemonade | Limonata | Citronnade | Limonada
tonic-water | Acqua tonica | Tonic | Tónica
energy-drink | Energy drink | Boisson énergisante | Bebida energética
alcohol-free-beer | Birra analcolica | Bière sans alcool | Cerveza sin alcohol
plant-milk | Latte vegetale | Lait végétal | Leche vegetal
protein-powder | Proteine in polvere | Protéines en poudre | Proteína en polvo
sports-drink | Bevanda isotonica | Boisson isotonique | Bebida isotónica
coffee-creamer | Panna per caffè | Blanchisseur de café | Crema para café
mocha | Mocaccino | Mocaccino | Mocachino
`;
