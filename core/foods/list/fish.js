// id | basis | notes | English | Romanian | German
export default `
fish | any fresh-fish counter-fish smoked-fish canned-fish | form perishable | Fish, fresh fish, white fish | Pește, pește proaspăt | Fisch, Fischfilet, frischer Fisch
fresh-fish | safe | perishable | Freshly caught or frozen fish, frozen fish, freshly caught fish | Pește proaspăt prins sau congelat, pește congelat | Fangfrischer oder tiefgekühlter Fisch, Tiefkühlfisch, TK-Fisch, fangfrischer Fisch
counter-fish | avoid | perishable amines | Fish from the counter, chilled fish | Pește de la vitrină, pește refrigerat | Fisch von der Theke, Thekenfisch
smoked-fish | avoid | histamine aged | Smoked fish, kippers, smoked mackerel, smoked haddock | Pește afumat, macrou afumat | Räucherfisch, geräucherter Fisch, Bückling
canned-fish | like tuna | histamine amines | Canned fish, tinned fish | Conservă de pește | Fischkonserve, Dosenfisch
tuna | avoid | histamine amines | Tuna, canned tuna, tinned tuna, tuna steak | Ton, ton la conservă | Thunfisch
anchovies | avoid | histamine amines | Anchovies, anchovy | Anșoa, hamsii | Sardellen, Sardelle, Anchovis
sardines | like anchovies | histamine perishable | Sardines, sardine, sprats, pilchards | Sardine, șprot | Sardinen, Sardine, Sprotten
mackerel | like tuna | histamine perishable | Mackerel | Macrou | Makrele
herring | like anchovies | histamine perishable | Herring, pickled herring, rollmops | Hering, scrumbie | Hering, Matjes, Rollmops
trout | safe | perishable | Trout, rainbow trout | Păstrăv | Forelle, Forellen, Forellenfilet
smoked-trout | like smoked-fish | histamine aged | Smoked trout | Păstrăv afumat | Räucherforelle, geräucherte Forelle
salmon | like counter-fish | form perishable | Salmon, salmon fillet, fresh salmon | Somon | Lachs, Lachsfilet
frozen-salmon | like fresh-fish | perishable | Frozen salmon | Somon congelat | Tiefkühllachs, TK-Lachs
smoked-salmon | like smoked-fish | histamine aged | Smoked salmon, gravlax, lox | Somon afumat, somon fume | Räucherlachs, geräucherter Lachs, Graved Lachs
cod | like counter-fish | form perishable | Cod | Cod | Kabeljau, Dorsch
frozen-cod | like fresh-fish | perishable | Frozen cod | Cod congelat | Tiefkühlkabeljau, TK-Kabeljau
salt-cod | like smoked-fish | histamine aged | Salt cod | Cod sărat | Stockfisch, Klippfisch
haddock | like counter-fish | form perishable | Haddock | Eglefin | Schellfisch
hake | like counter-fish | form perishable | Hake | Merluciu | Seehecht
pollock | like counter-fish | form perishable | Pollock, coley | Cod de Alaska | Seelachs
sea-bass | like counter-fish | form perishable | Sea bass, seabass | Biban de mare, lup de mare | Wolfsbarsch
sea-bream | like counter-fish | form perishable | Sea bream, bream | Doradă | Dorade
sole | like counter-fish | form perishable | Sole, lemon sole | Limbă de mare | Seezunge
plaice | like counter-fish | form perishable | Plaice | Cambulă | Scholle
turbot | like counter-fish | form perishable | Turbot | Calcan | Steinbutt
halibut | like counter-fish | form perishable | Halibut | Halibut | Heilbutt
monkfish | like counter-fish | form perishable | Monkfish | Pește undițar | Seeteufel
swordfish | like counter-fish | form perishable | Swordfish | Pește-spadă | Schwertfisch
red-mullet | like counter-fish | form perishable | Red mullet | Barbun | Rotbarbe
redfish | like counter-fish | form perishable | Redfish, snapper | Biban roșu | Rotbarsch
carp | like counter-fish | form perishable | Carp | Crap, caras | Karpfen
zander | like counter-fish | form perishable | Zander, pike-perch | Șalău | Zander
perch | like counter-fish | form perishable | Perch | Biban | Barsch
pike | like counter-fish | form perishable | Pike | Știucă | Hecht
catfish | like counter-fish | form perishable | Catfish | Pește somn, file de somn | Wels
pangasius | like counter-fish | form perishable | Pangasius, basa | Pangasius | Pangasius
char | like counter-fish | form perishable | Arctic char | Păstrăv arctic | Saibling
eel | like counter-fish | form perishable | Eel | Anghilă, țipar | Aal
roe | like seafood | perishable label | Fish roe, roe, caviar | Icre, caviar | Kaviar, Rogen
surimi | of counter-fish egg-white starch | label | Surimi, crab sticks | Surimi | Surimi
seafood | avoid | perishable liberator | Seafood, shellfish | Fructe de mare | Meeresfrüchte, Schalentiere
prawns | avoid | perishable liberator | Prawns, prawn, shrimp, shrimps, scampi | Creveți, crevete | Garnelen, Garnele, Shrimps, Krabben, Scampi, Gambas
crab | avoid | perishable liberator | Crab | Crab | Taschenkrebs, Krebsfleisch
lobster | avoid | perishable liberator | Lobster | Homar, langustă | Hummer, Languste
crayfish | avoid | perishable liberator | Crayfish, crawfish | Raci | Flusskrebse
mussels | avoid | perishable liberator | Mussels, mussel | Midii | Miesmuscheln, Muscheln
clams | avoid | perishable liberator | Clams, clam, cockles | Scoici | Venusmuscheln
oysters | avoid | perishable liberator | Oysters, oyster | Stridii | Austern
scallops | avoid | perishable liberator | Scallops, scallop | Scoici Saint-Jacques | Jakobsmuscheln
squid | like seafood | perishable liberator | Squid, calamari, cuttlefish | Calamar, calamari, sepie | Tintenfisch, Calamari, Kalmar
octopus | like seafood | perishable liberator | Octopus | Caracatiță | Oktopus, Pulpo
tilapia | like counter-fish | form perishable | Tilapia | Tilapia | Tilapia
`;
