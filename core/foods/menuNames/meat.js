// id | Italian | French | Spanish
export default `
meat | Carne, carni | Viande, viandes | Carne, carnes
chicken | Pollo, petto di pollo, galletto | Poulet, blanc de poulet, poule, coquelet | Pollo, pechuga de pollo
poultry | Pollame | Volaille, volailles | Ave, aves
turkey | Tacchino | Dinde | Pavo
duck | Anatra | Canard, magret, canette | Pato, magret
goose | Oca | Oie | Ganso, oca
guinea-fowl | Faraona | Pintade | Pintada
quail | Quaglia, quaglie | Caille, cailles | Codorniz, codornices
ostrich | Struzzo | Autruche | Avestruz
beef | Manzo, bovino, scottona, fassona | Bœuf, boeuf | Carne de vacuno, vacuno, buey, vaca, carne de res
aged-beef | Manzo frollato | Bœuf maturé, boeuf maturé | Carne madurada, vaca madurada
steak | Bistecca, tagliata, costata, fiorentina, controfiletto | Steak, entrecôte, bavette, faux-filet, rumsteck, onglet | Bistec, entrecot, chuletón, solomillo de ternera
veal | Vitello, vitella | Veau | Ternera
lamb | Agnello, abbacchio | Agneau, mouton, gigot | Cordero, lechazo
goat | Capretto | Chevreau | Cabrito
rabbit | Coniglio | Lapin | Conejo
pork | Maiale, suino, maialino, lonza, arista, porchetta | Porc, cochon, échine, filet mignon | Cerdo, lomo de cerdo, cochinillo, secreto, presa
game | Selvaggina, cacciagione | Gibier | Carne de caza, caza
venison | Cervo, capriolo | Chevreuil, cerf, biche | Venado, ciervo, corzo
wild-boar | Cinghiale | Sanglier | Jabalí
pheasant | Fagiano | Faisan | Faisán
pigeon | Piccione | Pigeon | Pichón
partridge | Pernice | Perdrix | Perdiz
minced-meat | Carne macinata, macinato | Viande hachée, steak haché | Carne picada
fresh-mince | Carne appena macinata | Viande hachée minute | Carne recién picada
packed-mince | Macinato confezionato | Viande hachée préemballée | Carne picada envasada
offal | Frattaglie, rognone, animelle | Abats, rognons, ris de veau, gésiers | Casquería, riñones, mollejas
liver | Fegato, fegatini | Foie, foies de volaille | Hígado, higaditos
tripe | Trippa, lampredotto | Tripes | Callos
tongue | Lingua di manzo | Langue de bœuf | Lengua de ternera
pate | Paté | Pâté, terrine, rillettes | Paté
foie-gras | Foie gras | Foie gras | Foie, foie gras
ham | Prosciutto | Jambon | Jamón
cured-ham | Prosciutto crudo, crudo di Parma, San Daniele, culatello, speck | Jambon cru, jambon sec, jambon de Bayonne, jambon de Parme | Jamón serrano, jamón ibérico, paleta ibérica
cooked-ham | Prosciutto cotto | Jambon blanc, jambon cuit | Jamón cocido, jamón york, lacón
bacon | Pancetta, guanciale, bacon, lardo | Lardons, lard, bacon, poitrine fumée | Beicon, bacon, panceta, tocino, torreznos
smoked-meat | Carne affumicata | Viande fumée, magret fumé | Carne ahumada
dried-meat | Bresaola, coppa, capocollo | Viande séchée, viande des Grisons, coppa | Cecina, lomo embuchado
pastrami | Pastrami | Pastrami | Pastrami
salami | Salame, salamino, soppressata | Saucisson, salami, rosette | Salchichón, salami, fuet
pepperoni | Salame piccante, nduja, spianata | Pepperoni | Pepperoni
chorizo | Chorizo | Chorizo | Chorizo, chistorra, sobrasada
sausage | Salsiccia, salsicce, cotechino | Saucisse, saucisses, merguez, andouillette, chipolata | Salchicha, salchichas, butifarra, longaniza
frankfurter | Würstel | Saucisse de Francfort, knack | Salchicha de Frankfurt
mortadella | Mortadella | Mortadelle | Mortadela
leberkaese | Leberkäse | Leberkäse | Leberkäse
black-pudding | Sanguinaccio | Boudin noir, boudin | Morcilla
liver-sausage | Salsiccia di fegato | Saucisse de foie | Embutido de hígado
head-cheese | Coppa di testa | Tête roulée | Queso de cerdo
cold-cuts | Salumi, affettati | Charcuterie, charcuteries | Embutidos, embutido, ibéricos, fiambre
`;
