// id | basis | notes | English | Romanian | German
export default `
soup | unrated | | Soup, soups | Supă, supă cremă | Suppe, Cremesuppe
broth | of beef chicken carrot celery onion black-pepper | leftovers | Broth, bone broth, consommé | Supă de oase, supă clară | Kraftbrühe, Knochenbrühe, Rinderbrühe, Rindsuppe, Hühnerbrühe
chicken-soup | of chicken carrot celery onion egg-pasta | leftovers | Chicken soup, chicken noodle soup | Supă de pui, supă cu tăiței, supă de găină, supă de tăiței | Hühnersuppe
dumpling-soup | of broth semolina egg | | Dumpling soup | Supă cu găluște, supă de găluște | Grießnockerlsuppe, Grießklößchensuppe
vegetable-soup | of carrot potato celery leek onion stock-cube | | Vegetable soup | Supă de legume, supă cremă de legume | Gemüsesuppe
tomato-soup | of tomato onion cream stock-cube | | Tomato soup | Supă de roșii, supă cremă de roșii | Tomatensuppe, Tomatencremesuppe
pumpkin-soup | of pumpkin onion cream stock-cube | | Pumpkin soup, butternut squash soup | Supă cremă de dovleac | Kürbissuppe, Kürbiscremesuppe
mushroom-soup | of mushrooms onion cream stock-cube | | Mushroom soup | Supă cremă de ciuperci | Pilzsuppe, Champignoncremesuppe
potato-soup | of potato leek cream stock-cube | | Potato soup, leek and potato soup | Supă de cartofi, ciorbă de cartofi | Kartoffelsuppe
onion-soup | of onion broth white-wine bread gruyere | | Onion soup, French onion soup | Supă de ceapă | Zwiebelsuppe
garlic-soup | of garlic bread egg paprika ham | | Garlic soup | Supă de usturoi | Knoblauchsuppe
lentil-soup | of lentils carrot onion tomato | | Lentil soup, lentil stew | Supă de linte | Linsensuppe, Linseneintopf
pea-soup | of split-peas bacon onion | | Pea soup | Supă de mazăre | Erbsensuppe, Erbseneintopf
bean-soup | of beans smoked-meat onion tomato | | Bean soup | Ciorbă de fasole | Bohnensuppe
minestrone | of beans tomato carrot celery zucchini pasta parmesan | | Minestrone | Minestrone | Minestrone
fish-soup | of fish seafood tomato onion white-wine | | Fish soup, bouillabaisse | Ciorbă de pește, borș de pește | Fischsuppe
ciorba | of bors tomato carrot onion bell-pepper celeriac | fermented | Ciorbă, sour soup | Ciorbă, ciorbă de legume, ciorbă țărănească | Ciorbă, saure Suppe
beef-ciorba | of ciorba beef | | Beef sour soup | Ciorbă de văcuță, ciorbă de vită | Saure Rindfleischsuppe
chicken-ciorba | of ciorba chicken | | Chicken sour soup | Ciorbă de pui, borș de pui | Saure Hühnersuppe
meatball-ciorba | of ciorba minced-meat rice egg | | Meatball sour soup | Ciorbă de perișoare | Saure Fleischklößchensuppe
tripe-soup | of tripe sour-cream egg-yolk garlic vinegar | | Tripe soup | Ciorbă de burtă | Kuttelsuppe
radauti-soup | of chicken sour-cream egg-yolk garlic vinegar | | Rădăuți chicken soup | Ciorbă rădăuțeană, ciorbă a la grec | Rădăuți-Hühnersuppe
borscht | of beetroot cabbage beef tomato vinegar sour-cream | | Borscht | Ciorbă de sfeclă | Borschtsch
gazpacho | of tomato cucumber bell-pepper garlic wine-vinegar | | Gazpacho | Gazpacho | Gazpacho
salmorejo | of tomato bread garlic egg cured-ham | | Salmorejo | Salmorejo | Salmorejo
miso-soup | of miso tofu seaweed | | Miso soup | Supă miso | Misosuppe
ramen | of egg-pasta broth soy-sauce pork egg | | Ramen | Ramen, supă instant | Ramen
pho | of rice-noodles broth fish-sauce lime | | Pho | Supă pho | Pho
mixed-salad | of lettuce tomato cucumber vinaigrette | | Salad, mixed salad, side salad, garden salad | Salată, salată mixtă, salată asortată, salată de vară | Salat, gemischter Salat, Beilagensalat
tomato-salad | of tomato onion olive-oil | | Tomato salad | Salată de roșii | Tomatensalat
cucumber-salad | of cucumber dill vinegar | | Cucumber salad | Salată de castraveți | Gurkensalat
coleslaw | of cabbage carrot vinegar mayonnaise | | Coleslaw, slaw, cabbage salad | Salată de varză, coleslaw | Krautsalat, Coleslaw
caesar-salad | of lettuce chicken parmesan anchovies egg breadcrumbs | | Caesar salad | Salată Caesar | Caesar Salad, Caesar-Salat
greek-salad | of tomato cucumber feta olives onion | | Greek salad | Salată grecească, salată bulgărească | Griechischer Salat, Bauernsalat
caprese | of tomato mozzarella basil olive-oil | | Caprese, caprese salad | Salată caprese, caprese | Caprese, Tomate-Mozzarella
nicoise | of tuna egg tomato olives anchovies green-beans | | Salade niçoise, niçoise | Salată niçoise | Nizzasalat
tuna-salad | of tuna lettuce onion sweetcorn vinaigrette | | Tuna salad | Salată de ton, salată cu ton | Thunfischsalat
goat-cheese-salad | of goat-cheese lettuce walnut honey vinaigrette | | Goat’s cheese salad | Salată cu brânză de capră | Ziegenkäsesalat
potato-salad | of potato onion vinegar mustard gherkins | | Potato salad | Salată orientală, salată de cartofi | Kartoffelsalat, Erdäpfelsalat
russian-salad | of potato carrot peas mayonnaise gherkins | | Russian salad | Salată de boeuf, salată à la russe | Russischer Salat
sausage-salad | of mortadella gherkins onion vinegar | | Sausage salad | Salată de parizer | Wurstsalat, Fleischsalat
aubergine-salad | of aubergine onion sunflower-oil | | Aubergine dip | Salată de vinete | Auberginencreme
baba-ganoush | of aubergine tahini lemon garlic | | Baba ganoush | Baba ganoush | Baba Ganoush
roe-salad | of roe sunflower-oil lemon onion | | Taramasalata | Salată de icre | Taramas
seafood-salad | of seafood lemon olive-oil | | Seafood salad | Salată de fructe de mare | Meeresfrüchtesalat
tabbouleh | of bulgur parsley tomato lemon | | Tabbouleh | Tabbouleh | Taboulé
`;
