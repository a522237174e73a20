// id | Italian | French | Spanish
export default `
soup | Zuppa | Soupe | Sopa
broth | Brodo | Consommé | Caldo, consomé
chicken-soup | Zuppa di pollo, brodo di pollo | Soupe de poulet | Sopa de pollo, sopa de fideos
dumpling-soup | Canederli in brodo | Soupe aux quenelles | Sopa de albóndigas de sémola
vegetable-soup | Zuppa di verdure, vellutata di verdure | Soupe de légumes, potage, velouté de légumes | Sopa de verduras, crema de verduras
tomato-soup | Zuppa di pomodoro, pappa al pomodoro | Soupe de tomates, velouté de tomates | Sopa de tomate
pumpkin-soup | Vellutata di zucca | Velouté de potiron, soupe de potiron | Crema de calabaza
mushroom-soup | Zuppa di funghi | Velouté de champignons | Crema de champiñones
potato-soup | Zuppa di patate | Vichyssoise, potage Parmentier | Vichyssoise, porrusalda
onion-soup | Zuppa di cipolle | Soupe à l’oignon, gratinée à l’oignon | Sopa de cebolla
garlic-soup | Zuppa d’aglio | Soupe à l’ail | Sopa de ajo, sopa castellana
lentil-soup | Zuppa di lenticchie | Soupe de lentilles | Sopa de lentejas, lentejas estofadas
pea-soup | Zuppa di piselli | Soupe de pois | Crema de guisantes
bean-soup | Zuppa di fagioli, pasta e fagioli, ribollita | Soupe de haricots | Sopa de alubias
minestrone | Minestrone | Minestrone | Minestrone
fish-soup | Zuppa di pesce, cacciucco | Soupe de poisson, bouillabaisse, bisque | Sopa de pescado, sopa de marisco, zarzuela
ciorba | Ciorbă | Ciorbă | Ciorbă
beef-ciorba | Ciorbă di manzo | Ciorbă de bœuf | Ciorbă de ternera
chicken-ciorba | Ciorbă di pollo | Ciorbă de poulet | Ciorbă de pollo
meatball-ciorba | Ciorbă di polpette | Ciorbă aux boulettes | Ciorbă de albóndigas
tripe-soup | Zuppa di trippa | Soupe de tripes | Sopa de callos
radauti-soup | Zuppa di Rădăuți | Soupe de Rădăuți | Sopa de Rădăuți
borscht | Borsch | Bortsch | Borsch
gazpacho | Gazpacho | Gaspacho | Gazpacho
salmorejo | Salmorejo | Salmorejo | Salmorejo
miso-soup | Zuppa di miso | Soupe miso | Sopa de miso
ramen | Ramen | Ramen | Ramen
pho | Pho | Phô | Pho
mixed-salad | Insalata, insalata mista, insalatona | Salade, salade composée, salade mixte, crudités | Ensalada, ensalada mixta
tomato-salad | Insalata di pomodori, panzanella | Salade de tomates | Ensalada de tomate
cucumber-salad | Insalata di cetrioli | Salade de concombre | Ensalada de pepino
coleslaw | Insalata di cavolo | Salade de chou, coleslaw | Ensalada de col
caesar-salad | Insalata Caesar, Caesar salad | Salade César | Ensalada César
greek-salad | Insalata greca | Salade grecque | Ensalada griega
caprese | Caprese, insalata caprese | Tomate mozzarella, caprese | Ensalada caprese, caprese
nicoise | Insalata nizzarda | Salade niçoise, niçoise | Ensalada nizarda
tuna-salad | Insalata di tonno | Salade de thon | Ensalada de atún
goat-cheese-salad | Insalata con caprino | Salade de chèvre chaud, chèvre chaud | Ensalada de queso de cabra
potato-salad | Insalata di patate | Salade de pommes de terre | Ensalada de patata, ensalada campera
russian-salad | Insalata russa | Salade russe, macédoine | Ensaladilla rusa, ensaladilla
sausage-salad | Insalata di würstel | Salade de cervelas | Ensalada de salchichas
aubergine-salad | Crema di melanzane | Caviar d’aubergine | Crema de berenjena
baba-ganoush | Baba ganoush | Baba ganoush | Baba ganoush
roe-salad | Taramosalata | Tarama | Taramasalata
seafood-salad | Insalata di mare | Salade de fruits de mer | Salpicón, salpicón de marisco
tabbouleh | Tabulè | Taboulé | Tabulé
`;
