// id | Italian | French | Spanish
export default `
herbs | Erbe aromatiche, erbe | Herbes, fines herbes | Hierbas, finas hierbas
basil | Basilico | Basilic | Albahaca
chives | Erba cipollina | Ciboulette | Cebollino
coriander | Coriandolo | Coriandre | Cilantro
dill | Aneto | Aneth | Eneldo
mint | Menta, mentuccia | Menthe | Menta, hierbabuena
oregano | Origano | Origan | Orégano
marjoram | Maggiorana | Marjolaine | Mejorana
parsley | Prezzemolo | Persil | Perejil
rosemary | Rosmarino | Romarin | Romero
sage | Salvia | Sauge | Salvia
savory | Santoreggia | Sarriette | Ajedrea
thyme | Timo | Thym | Tomillo
wild-garlic | Aglio orsino | Ail des ours | Ajo de oso
fenugreek | Fieno greco | Fenugrec | Fenogreco
caraway | Carvi, cumino dei prati | Carvi | Alcaravea
cumin | Cumino | Cumin | Comino
nigella | Cumino nero | Nigelle | Comino negro
cardamom | Cardamomo | Cardamome | Cardamomo
cinnamon | Cannella | Cannelle | Canela
cloves | Chiodi di garofano | Clous de girofle, girofle | Clavo
curry-powder | Curry in polvere | Curry en poudre | Curry en polvo
ginger | Zenzero | Gingembre | Jengibre
juniper | Ginepro | Genièvre | Enebro
nutmeg | Noce moscata | Muscade, noix de muscade | Nuez moscada
paprika | Paprika | Paprika | Pimentón
sweet-paprika | Paprika dolce | Paprika doux | Pimentón dulce
hot-paprika | Paprika piccante | Paprika fort | Pimentón picante
cayenne | Pepe di Cayenna | Piment de Cayenne, piment d’Espelette | Cayena
pepper | Pepe o peperone | Poivre ou poivron | Pimienta o pimiento
black-pepper | Pepe nero, pepe, pepe verde | Poivre noir, poivre, poivre vert | Pimienta negra, pimienta
white-pepper | Pepe bianco | Poivre blanc | Pimienta blanca
turmeric | Curcuma | Curcuma | Cúrcuma
vanilla | Vaniglia | Vanille | Vainilla
iodised-salt | Sale iodato | Sel iodé | Sal yodada
yeast | Lievito | Levure | Levadura
yeast-extract | Estratto di lievito | Extrait de levure | Extracto de levadura
nutritional-yeast | Lievito alimentare | Levure maltée | Levadura nutricional
stock-cube | Dado, dado da brodo | Bouillon cube, bouillon | Pastilla de caldo
meat-extract | Estratto di carne | Extrait de viande | Extracto de carne
baking-soda | Bicarbonato | Bicarbonate | Bicarbonato
gelatine | Gelatina | Gélatine | Gelatina
agar | Agar-agar | Agar-agar | Agar-agar
pectin | Pectina | Pectine | Pectina
xanthan | Gomma di xantano | Gomme xanthane | Goma xantana
guar-gum | Gomma di guar | Gomme de guar | Goma guar
carob-gum | Farina di semi di carrube | Gomme de caroube | Goma garrofín
carrageenan | Carragenina | Carraghénane | Carragenano
lecithin | Lecitina | Lécithine | Lecitina
citric-acid | Acido citrico | Acide citrique | Ácido cítrico
glutamate | Glutammato | Glutamate | Glutamato
sulphites | Solfiti | Sulfites | Sulfitos
benzoates | Benzoati | Benzoates | Benzoatos
sorbates | Sorbati | Sorbates | Sorbatos
salt | Sale | Sel | Sal
spices | Spezie | Épices | Especias
bay-leaf | Alloro | Laurier | Laurel
tarragon | Dragoncello | Estragon | Estragón
lovage | Levistico | Livèche | Levístico
lemongrass | Citronella | Citronnelle | Hierba limón
saffron | Zafferano | Safran | Azafrán
anise | Anice | Anis vert, badiane | Anís en grano
baking-powder | Lievito per dolci | Levure chimique | Polvo de hornear
stock | Fondo di cottura | Fond de cuisson | Fondo de cocina
`;
