// id | basis | notes | English | Romanian | German
export default `
sugar | safe | | Sugar, brown sugar, cane sugar | Zahăr | Zucker, Rohrzucker, Puderzucker
honey | safe | varies | Honey | Miere | Honig
maple-syrup | safe | | Maple syrup | Sirop de arțar | Ahornsirup
agave-syrup | safe | digestion | Agave syrup, agave | Sirop de agave | Agavendicksaft, Agavensirup
golden-syrup | safe | | Invert sugar syrup, golden syrup | Sirop de zahăr invertit | Invertzuckersirup
caramel | safe | | Caramel | Caramel | Karamell
glucose | safe | | Glucose, dextrose | Glucoză, dextroză | Traubenzucker, Glukose
fructose | safe | digestion | Fructose | Fructoză | Fruchtzucker, Fruktose
lactose | safe | | Lactose | Lactoză | Milchzucker, Laktose
stevia | safe | | Stevia | Stevia | Stevia
xylitol | safe | digestion | Xylitol, birch sugar | Xilitol | Xylit, Birkenzucker
sorbitol | safe | digestion | Sorbitol | Sorbitol | Sorbit
sweetener | moderate | varies | Artificial sweetener, sweetener, aspartame, saccharin | Îndulcitor, aspartam, zaharină | Süßstoff, Aspartam
cocoa | avoid | amines liberator | Cocoa, cacao, cocoa powder | Cacao | Kakao, Kakaopulver
carob | avoid | | Carob | Roșcove | Johannisbrot, Carob
chocolate | avoid | amines | Chocolate, dark chocolate, milk chocolate, chocolates, chocolate bar, candy bar | Ciocolată, ciocolată neagră, ciocolată cu lapte | Schokolade, Schoko, Zartbitterschokolade, Vollmilchschokolade, Pralinen, Schokoriegel
white-chocolate | moderate | | White chocolate | Ciocolată albă | Weiße Schokolade
marzipan | moderate | portion | Marzipan | Marțipan | Marzipan
liquorice | avoid | liberator | Liquorice, licorice | Lemn-dulce | Lakritz, Lakritze, Süßholz
gummy-sweets | of sugar gelatine citric-acid | label | Gummy sweets, gummy bears | Jeleuri | Gummibärchen, Fruchtgummi
marshmallow | of sugar gelatine vanilla | label | Marshmallows, marshmallow | Marshmallow | Marshmallows
toffee | of sugar butter cream | label | Toffee, fudge, dulce de leche | Caramele | Toffee, Karamellbonbons
nougat | of sugar honey egg-white almond | | Nougat | Nuga | Weißer Nougat
halva | of sunflower-seeds sesame sugar | | Halva | Halva | Halva
turkish-delight | of sugar starch citric-acid | label | Turkish delight | Rahat | Lokum
cereal-bar | of oats nuts dried-fruit sugar | label | Cereal bar, granola bar, flapjack | Baton de cereale | Müsliriegel
sweets | unrated | | Sweets, candy, candies | Bomboane, dulciuri | Süßigkeiten, Bonbons, Bonbon
syrup | unrated | | Syrup | Sirop | Sirup
chewing-gum | unrated | | Chewing gum, gum | Gumă de mestecat | Kaugummi
erythritol | unrated | | Erythritol | Eritritol | Erythrit
protein-bar | unrated | | Protein bar, energy bar | Baton proteic | Proteinriegel, Eiweißriegel
trail-mix | of nuts raisins | | Trail mix | Mix de nuci și stafide | Studentenfutter
`;
