// id | Italian | French | Spanish
export default `
biscuits | Biscotti, cantucci | Biscuits, biscuit, cookies, sablés | Galletas, galleta
shortbread | Frollini | Sablé au beurre | Mantecados
wafers | Wafer | Gaufrettes | Barquillos
gingerbread | Pan di zenzero | Pain d’épices | Pan de jengibre
cake | Torta, pan di Spagna | Gâteau, cake, génoise, madeleine | Pastel, tarta, bizcocho
chocolate-cake | Torta al cioccolato, tortino al cioccolato, torta caprese | Gâteau au chocolat, fondant au chocolat, moelleux au chocolat | Tarta de chocolate, coulant
brownie | Brownie | Brownie | Brownie
carrot-cake | Torta di carote | Gâteau à la carotte | Tarta de zanahoria
cheesecake | Cheesecake | Cheesecake | Tarta de queso
black-forest-cake | Torta Foresta Nera | Forêt-noire | Selva negra
almond-cake | Torta di mandorle | Frangipane, financier | Tarta de Santiago
muffin | Muffin | Muffin | Magdalena, magdalenas
scone | Scone | Scone | Scone
apple-pie | Torta di mele | Tarte aux pommes, tarte Tatin | Tarta de manzana
apple-strudel | Strudel | Strudel | Strudel
crumble | Crumble | Crumble | Crumble
lemon-tart | Crostata al limone | Tarte au citron | Tarta de limón
fruit-tart | Crostata | Tarte aux fruits, clafoutis | Tarta de frutas
croissant | Cornetto, croissant | Croissant, croissants | Cruasán, croissant
brioche | Brioche, pandoro | Brioche | Brioche, ensaimada
cozonac | Cozonac | Cozonac | Cozonac
panettone | Panettone | Panettone | Panetone, roscón
stollen | Stollen | Stollen | Stollen
doughnut | Bombolone, ciambella, zeppole | Beignet, beignets, donut | Dónut, rosquillas, buñuelos
papanasi | Papanași | Papanași | Papanași
churros | Churros | Churros | Churros, porras
pancakes | Crêpe, crespelle, pancake | Crêpe, crêpes, pancakes | Crepes, crepe, tortitas
waffles | Waffle | Gaufre, gaufres | Gofre, gofres
kaiserschmarrn | Kaiserschmarrn | Kaiserschmarrn | Kaiserschmarrn
french-toast | French toast | Pain perdu | Torrija, torrijas
plum-dumplings | Gnocchi di prugne | Boulettes aux prunes | Bolas de ciruela
profiteroles | Profiterole, bignè | Profiteroles, Paris-Brest | Profiteroles
eclair | Éclair | Éclair | Éclair
millefeuille | Millefoglie | Mille-feuille, millefeuille | Milhojas
cannoli | Cannolo, cannoli, cassata | Cannoli | Cannoli
rum-baba | Babà | Baba au rhum | Babá al ron
baklava | Baklava | Baklava | Baklava
meringue | Meringa, meringhe | Meringue, pavlova | Merengue
macarons | Macaron | Macarons, macaron | Macarons
tiramisu | Tiramisù | Tiramisu | Tiramisú
panna-cotta | Panna cotta | Panna cotta | Panacota, panna cotta
custard | Crema pasticcera, budino | Crème anglaise, crème pâtissière | Natillas, crema pastelera
creme-brulee | Crème brûlée, crema catalana | Crème brûlée | Crema catalana
creme-caramel | Crème caramel | Crème caramel, flan | Flan
floating-island | Isola galleggiante | Île flottante | Isla flotante
chocolate-mousse | Mousse al cioccolato | Mousse au chocolat | Mousse de chocolate
rice-pudding | Budino di riso | Riz au lait | Arroz con leche
semolina-pudding | Budino di semolino | Semoule au lait | Sémola con leche
sticky-toffee-pudding | Tortino ai datteri | Gâteau aux dattes | Pudin de dátiles
red-fruit-jelly | Composta di frutti rossi | Compotée de fruits rouges | Compota de frutos rojos
ice-cream | Gelato, gelati, semifreddo, affogato | Glace, glaces, crème glacée | Helado, helados
sorbet | Sorbetto, granita | Sorbet, sorbets | Sorbete, granizado
banana-bread | Banana bread | Cake à la banane | Pan de plátano
cinnamon-roll | Girella alla cannella | Roulé à la cannelle | Rollo de canela
`;
