// id | Italian | French | Spanish
export default `
nuts | Frutta secca, frutta a guscio | Fruits à coque, fruits secs | Frutos secos
almond | Mandorle, mandorla | Amandes, amande | Almendras, almendra
brazil-nut | Noci del Brasile | Noix du Brésil | Nueces de Brasil
cashew | Anacardi | Noix de cajou, cajou | Anacardos
hazelnut | Nocciole, nocciola | Noisettes, noisette | Avellanas, avellana
macadamia | Macadamia, noci di macadamia | Noix de macadamia, macadamia | Macadamias, nueces de macadamia
peanut | Arachidi, noccioline | Cacahuètes, cacahuète, arachide | Cacahuetes, cacahuete, maní
pecan | Noci pecan | Noix de pécan | Pacanas
pine-nuts | Pinoli | Pignons, pignons de pin | Piñones
pistachio | Pistacchio, pistacchi | Pistaches, pistache | Pistachos, pistacho
walnut | Noci, noce | Noix | Nueces, nuez
tiger-nuts | Zigolo dolce | Souchet | Chufas, chufa
chia | Semi di chia, chia | Graines de chia, chia | Semillas de chía, chía
hemp-seeds | Semi di canapa | Graines de chanvre | Semillas de cáñamo
psyllium | Psillio | Psyllium | Psilio
pumpkin-seeds | Semi di zucca | Graines de courge | Pipas de calabaza, semillas de calabaza
sunflower-seeds | Semi di girasole | Graines de tournesol | Pipas de girasol, pipas
sesame | Sesamo | Sésame | Sésamo, ajonjolí
poppy-seeds | Semi di papavero | Pavot | Semillas de amapola
oil | Olio, olio di semi | Huile, huile végétale | Aceite, aceite vegetal
olive-oil | Olio d’oliva, olio di oliva, olio extravergine, olio evo | Huile d’olive | Aceite de oliva, AOVE
rapeseed-oil | Olio di colza | Huile de colza | Aceite de colza
coconut-oil | Olio di cocco | Huile de coco | Aceite de coco
sunflower-oil | Olio di girasole | Huile de tournesol | Aceite de girasol
pumpkin-seed-oil | Olio di semi di zucca | Huile de pépins de courge | Aceite de calabaza
safflower-oil | Olio di cartamo | Huile de carthame | Aceite de cártamo
palm-oil | Olio di palma | Huile de palme | Aceite de palma
nigella-oil | Olio di cumino nero | Huile de nigelle | Aceite de comino negro
walnut-oil | Olio di noci | Huile de noix | Aceite de nuez
sesame-oil | Olio di sesamo | Huile de sésame | Aceite de sésamo
margarine | Margarina | Margarine | Margarina
lard | Strutto | Saindoux | Manteca de cerdo
cocoa-butter | Burro di cacao | Beurre de cacao | Manteca de cacao
seeds | Semi | Graines | Semillas
flaxseed | Semi di lino | Graines de lin | Linaza, semillas de lino
flaxseed-oil | Olio di lino | Huile de lin | Aceite de linaza
mct-oil | Olio MCT | Huile MCT | Aceite MCT
`;
