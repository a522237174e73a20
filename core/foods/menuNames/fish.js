// id | Italian | French | Spanish
export default `
fish | Pesce, pesci, pescato | Poisson, poissons | Pescado, pescados
fresh-fish | Pesce appena pescato o surgelato, pesce surgelato | Poisson tout juste pêché ou surgelé, poisson surgelé | Pescado recién capturado o congelado, pescado congelado
counter-fish | Pesce del banco | Poisson de l’étal | Pescado de mostrador
smoked-fish | Pesce affumicato | Poisson fumé, haddock | Pescado ahumado
canned-fish | Pesce in scatola | Poisson en conserve | Pescado en conserva
tuna | Tonno | Thon | Atún, bonito, ventresca
anchovies | Acciughe, acciuga, alici | Anchois | Anchoas, anchoa, boquerones
sardines | Sarde, sardine | Sardines, sardine | Sardinas, sardina
mackerel | Sgombro | Maquereau, maquereaux | Caballa
herring | Aringa, aringhe | Hareng, harengs | Arenque, arenques
trout | Trota | Truite | Trucha
smoked-trout | Trota affumicata | Truite fumée | Trucha ahumada
salmon | Salmone | Saumon | Salmón
frozen-salmon | Salmone surgelato | Saumon surgelé | Salmón congelado
smoked-salmon | Salmone affumicato | Saumon fumé, gravlax | Salmón ahumado
cod | Merluzzo | Cabillaud | Bacalao fresco
frozen-cod | Merluzzo surgelato | Cabillaud surgelé | Bacalao congelado
salt-cod | Baccalà, stoccafisso | Morue, brandade | Bacalao
haddock | Eglefino | Églefin | Eglefino
hake | Nasello | Merlu, colin | Merluza
pollock | Merluzzo d’Alaska | Lieu noir, lieu jaune | Abadejo
sea-bass | Branzino, spigola | Loup de mer, filet de bar | Lubina
sea-bream | Orata | Dorade, daurade | Dorada, besugo
sole | Sogliola | Sole | Lenguado
plaice | Platessa | Plie | Platija
turbot | Rombo | Turbot | Rodaballo
halibut | Halibut | Flétan | Fletán
monkfish | Rana pescatrice, coda di rospo | Lotte | Rape
swordfish | Pesce spada, spada | Espadon | Pez espada, emperador
red-mullet | Triglia, triglie | Rouget | Salmonete, salmonetes
redfish | Scorfano | Sébaste | Gallineta
carp | Carpa | Carpe | Carpa
zander | Lucioperca | Sandre | Lucioperca
perch | Persico | Perche | Perca
pike | Luccio | Brochet | Lucio
catfish | Pesce gatto | Silure | Siluro
pangasius | Pangasio | Panga | Panga
char | Salmerino | Omble chevalier, omble | Salvelino
eel | Anguilla | Anguille | Anguila, angulas
roe | Bottarga, caviale, uova di pesce | Œufs de poisson, caviar, poutargue | Huevas, caviar
surimi | Surimi | Surimi | Surimi, palitos de cangrejo
seafood | Frutti di mare, crostacei | Fruits de mer, crustacés, coquillages | Marisco, mariscos
prawns | Gamberi, gamberetti, gamberoni, gambero, scampi, mazzancolle | Crevettes, crevette, gambas, langoustines | Gambas, gamba, langostinos, camarones, cigalas
crab | Granchio | Crabe, tourteau | Cangrejo, centollo, buey de mar
lobster | Astice, aragosta | Homard, langouste | Bogavante, langosta
crayfish | Gamberi di fiume | Écrevisses | Cangrejos de río
mussels | Cozze | Moules | Mejillones
clams | Vongole | Palourdes, coques | Almejas, berberechos, navajas
oysters | Ostriche | Huîtres, huître | Ostras
scallops | Capesante | Saint-Jacques, noix de Saint-Jacques, pétoncles | Vieiras, zamburiñas
squid | Calamari, calamaro, seppia, seppie, totani | Calamars, calamar, encornets, seiche | Calamares, calamar, chipirones, sepia, choco, rabas
octopus | Polpo, polipo, moscardini | Poulpe | Pulpo
tilapia | Tilapia | Tilapia | Tilapia
`;
