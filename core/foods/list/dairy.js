// id | basis | notes | English | Romanian | German
export default `
egg | avoid | liberator | Egg, eggs, whole egg, boiled egg, boiled eggs, fried egg, fried eggs, poached egg, poached eggs, hard-boiled egg, hard-boiled eggs | Ou, ouă, ou fiert, ouă fierte, ochiuri, ouă ochiuri, ou moale | Ei, Eier, Hühnerei, Spiegelei, Spiegeleier, gekochtes Ei, Frühstücksei, hartgekochtes Ei
egg-white | avoid | liberator | Egg white, egg whites | Albuș, albușuri, albuș de ou | Eiklar, Eiweiß
egg-yolk | safe | | Egg yolk, egg yolks, yolk | Gălbenuș, gălbenușuri, gălbenuș de ou | Eigelb, Dotter, Eidotter
quail-egg | safe | | Quail eggs, quail egg | Ouă de prepeliță, ou de prepeliță | Wachteleier, Wachtelei
milk | safe | | Milk, cow’s milk, whole milk, skimmed milk, UHT milk, semi-skimmed milk, skim milk | Lapte, lapte de vacă | Milch, Kuhmilch, Vollmilch, H-Milch
raw-milk | safe | perishable | Raw milk | Lapte crud | Rohmilch
lactose-free-milk | moderate | varies | Lactose-free milk | Lapte fără lactoză | Laktosefreie Milch
goat-milk | safe | | Goat’s milk, goat milk | Lapte de capră | Ziegenmilch
sheep-milk | safe | | Sheep’s milk, sheep milk | Lapte de oaie | Schafsmilch, Schafmilch
milk-powder | moderate | varies | Milk powder, powdered milk | Lapte praf | Milchpulver
condensed-milk | of milk sugar | label | Condensed milk, evaporated milk | Lapte condensat | Kondensmilch
whey | safe | | Whey | Zer | Molke
buttermilk | moderate | fermented | Buttermilk | Lapte bătut, sana | Buttermilch
kefir | moderate | fermented | Kefir | Chefir, kefir | Kefir
yoghurt | moderate | fermented varies | Yoghurt, yogurt, natural yoghurt, plain yogurt | Iaurt | Joghurt, Naturjoghurt
greek-yoghurt | of yoghurt | fermented | Greek yoghurt, Greek yogurt | Iaurt grecesc | Griechischer Joghurt
fruit-yoghurt | of yoghurt sugar berries | label | Fruit yoghurt, fruit yogurt | Iaurt cu fructe | Fruchtjoghurt
skyr | like yoghurt | fermented | Skyr | Skyr | Skyr
butter | safe | label | Butter, sweet cream butter | Unt | Butter, Süßrahmbutter
cultured-butter | moderate | fermented | Cultured butter | Unt din smântână fermentată | Sauerrahmbutter, mildgesäuerte Butter
ghee | of butter | | Ghee, clarified butter | Unt clarifiat, ghee | Ghee, Butterschmalz
cream | safe | label | Cream, whipped cream, double cream, single cream, heavy cream | Frișcă, smântână dulce, smântână de gătit | Sahne, Rahm, Schlagsahne, Schlagobers, Obers
sour-cream | moderate | fermented | Sour cream, soured cream | Smântână | Saure Sahne, Sauerrahm, Schmand
creme-fraiche | like sour-cream | fermented | Crème fraîche | Crème fraîche | Crème fraîche
cheese | any cream-cheese mozzarella feta aged-cheese blue-cheese | form aged | Cheese, cheeses | Brânză, brânzeturi | Käse
cream-cheese | safe | label | Cream cheese, young cheese, fresh cheese | Cremă de brânză, brânză proaspătă | Frischkäse, junger Käse
cottage-cheese | like curd-cheese | | Cottage cheese | Brânză cottage, perle de brânză | Hüttenkäse, körniger Frischkäse
curd-cheese | safe | | Quark, curd cheese, farmer’s cheese | Brânză de vaci, brânză dulce | Quark, Topfen, Magerquark, Speisequark
ricotta | safe | | Ricotta, ricotta cheese | Ricotta | Ricotta
urda | like ricotta | | Whey cheese, urda | Urdă | Molkenkäse, Ziger
mascarpone | safe | | Mascarpone, mascarpone cheese | Mascarpone | Mascarpone
mozzarella | safe | | Mozzarella, buffalo mozzarella, fresh mozzarella | Mozzarella | Mozzarella, Büffelmozzarella
burrata | of mozzarella cream | perishable | Burrata | Burrata | Burrata
paneer | like curd-cheese | | Paneer | Caș, caș dulce, paneer | Paneer
butter-cheese | safe | | Butterkäse | Brânză Butterkäse | Butterkäse
gouda | any young-gouda aged-gouda | form aged | Gouda, Gouda cheese | Gouda | Gouda
young-gouda | safe | portion | Young Gouda | Gouda tânără | Junger Gouda
aged-gouda | avoid | aged | Aged Gouda, old Gouda | Gouda maturată | Alter Gouda
edam | like gouda | form aged | Edam | Edam | Edamer
feta | moderate | histamine amines | Feta, feta cheese | Feta, brânză feta | Feta, Schafskäse, Hirtenkäse
telemea | like feta | histamine | Telemea | Telemea, brânză telemea, telemea de vacă, telemea de oaie | Telemea, Salzlakenkäse
halloumi | like feta | | Halloumi | Halloumi | Halloumi, Grillkäse
goat-cheese | any fresh-goat-cheese mould-cheese | form aged | Goat’s cheese, goat cheese | Brânză de capră | Ziegenkäse
fresh-goat-cheese | like cream-cheese | | Fresh goat’s cheese, fresh goat cheese | Brânză proaspătă de capră | Ziegenfrischkäse
aged-cheese | avoid | histamine aged | Aged cheese, hard cheese, mature cheese | Brânză maturată, brânză de burduf | Hartkäse, gereifter Käse, Bergkäse
parmesan | like aged-cheese | histamine aged | Parmesan, parmigiano, grana padano, Parmesan cheese | Parmezan, parmesan, grana padano | Parmesan, Grana Padano
pecorino | like aged-cheese | histamine aged | Pecorino | Pecorino | Pecorino
manchego | like aged-cheese | histamine aged | Manchego | Manchego | Manchego
emmental | like aged-cheese | histamine aged | Emmental, Swiss cheese | Emmentaler, șvaițer | Emmentaler
gruyere | like aged-cheese | histamine aged | Gruyère | Gruyère | Greyerzer, Gruyère, Appenzeller
comte | like aged-cheese | histamine aged | Comté | Comté | Comté
kashkaval | like aged-cheese | aged | Kashkaval | Cașcaval | Kaschkawal
provolone | like aged-cheese | aged | Provolone, scamorza, smoked cheese | Provolone, cașcaval afumat | Provolone, Räucherkäse
cheddar | avoid | histamine aged | Cheddar, Cheddar cheese | Cheddar, cedar | Cheddar
fontina | avoid | histamine aged | Fontina | Fontina | Fontina
raclette | avoid | histamine aged | Raclette | Raclette | Raclette, Raclettekäse
blue-cheese | avoid | histamine aged | Blue cheese, Stilton | Brânză cu mucegai albastru, brânză albastră | Blauschimmelkäse
gorgonzola | like blue-cheese | histamine aged | Gorgonzola | Gorgonzola | Gorgonzola
roquefort | avoid | histamine aged | Roquefort | Roquefort | Roquefort
mould-cheese | avoid | histamine aged | Mould-ripened cheese, mold cheese | Brânză cu mucegai | Schimmelkäse, Weichkäse
camembert | like mould-cheese | histamine aged | Camembert | Camembert | Camembert
brie | like mould-cheese | histamine aged | Brie, Brie cheese | Brie | Brie
raw-milk-cheese | avoid | histamine amines | Raw-milk cheese | Brânză din lapte crud | Rohmilchkäse
processed-cheese | avoid | histamine label | Processed cheese, cheese spread, American cheese | Brânză topită | Schmelzkäse
`;
