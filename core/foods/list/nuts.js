// id | basis | notes | English | Romanian | German
export default `
nuts | avoid | form | Nuts, nut, mixed nuts | Mix de nuci, fructe oleaginoase | Nüsse, Nuss, Nussmischung
almond | moderate | portion | Almonds, almond, almond flour | Migdale, migdală | Mandeln, Mandel
brazil-nut | safe | portion | Brazil nuts, Brazil nut | Nuci braziliene | Paranüsse, Paranuss
cashew | moderate | amines liberator | Cashews, cashew, cashew nuts | Caju, nuci caju | Cashewkerne, Cashews, Cashew
hazelnut | moderate | liberator | Hazelnuts, hazelnut | Alune de pădure | Haselnüsse, Haselnuss
macadamia | safe | | Macadamias, macadamia, macadamia nuts | Nuci de macadamia, macadamia | Macadamia, Macadamianüsse
peanut | avoid | | Peanuts, peanut | Arahide, alune | Erdnüsse, Erdnuss
pecan | like nuts | | Pecans, pecan | Nuci pecan | Pekannüsse, Pekannuss
pine-nuts | moderate | varies | Pine nuts | Muguri de pin, semințe de pin | Pinienkerne
pistachio | safe | | Pistachios, pistachio | Fistic | Pistazien, Pistazie
walnut | avoid | amines liberator | Walnuts, walnut | Nuci, nucă | Walnüsse, Walnuss
tiger-nuts | safe | | Tiger nuts | Alune tigrate | Erdmandeln
chia | safe | | Chia seeds, chia | Semințe de chia, chia | Chiasamen, Chia
hemp-seeds | safe | | Hemp seeds | Semințe de cânepă | Hanfsamen
psyllium | safe | | Psyllium husk, psyllium | Tărâțe de psyllium, psyllium | Flohsamenschalen, Flohsamen
pumpkin-seeds | safe | | Pumpkin seeds | Semințe de dovleac | Kürbiskerne
sunflower-seeds | avoid | liberator | Sunflower seeds | Semințe de floarea-soarelui | Sonnenblumenkerne
sesame | moderate | digestion | Sesame, sesame seeds | Susan | Sesam
poppy-seeds | moderate | portion | Poppy seeds, poppy seed | Semințe de mac, mac | Mohn
oil | any olive-oil rapeseed-oil sunflower-oil | form | Oil, vegetable oil, cooking oil | Ulei, ulei vegetal | Öl, Pflanzenöl, Speiseöl
olive-oil | safe | | Olive oil, extra virgin olive oil | Ulei de măsline | Olivenöl
rapeseed-oil | safe | | Rapeseed oil, canola oil | Ulei de rapiță | Rapsöl
coconut-oil | safe | | Coconut oil | Ulei de cocos | Kokosöl, Kokosfett
sunflower-oil | moderate | portion | Sunflower oil | Ulei de floarea-soarelui | Sonnenblumenöl
pumpkin-seed-oil | safe | | Pumpkin seed oil | Ulei de dovleac | Kürbiskernöl, Kernöl
safflower-oil | safe | | Safflower oil | Ulei de șofrănel | Distelöl
palm-oil | safe | | Palm oil | Ulei de palmier | Palmöl
nigella-oil | safe | | Black seed oil, nigella oil | Ulei de negrilică, ulei de chimen negru | Schwarzkümmelöl
walnut-oil | avoid | | Walnut oil | Ulei de nucă | Walnussöl
sesame-oil | of sesame | | Sesame oil | Ulei de susan | Sesamöl
margarine | safe | label | Margarine | Margarină | Margarine
lard | safe | | Lard | Untură | Schmalz, Schweineschmalz
cocoa-butter | safe | | Cocoa butter | Unt de cacao | Kakaobutter
seeds | unrated | | Seeds, mixed seeds | Semințe | Samen, Saaten
flaxseed | unrated | | Flaxseed, linseed, flax | Semințe de in | Leinsamen, Leinsaat
flaxseed-oil | unrated | | Flaxseed oil, linseed oil | Ulei de in | Leinöl
mct-oil | unrated | | MCT oil, MCT | Ulei MCT | MCT-Öl
`;
