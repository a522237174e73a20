// id | Italian | French | Spanish
export default `
pizza | Pizza, pizze, margherita, pinsa | Pizza, pizzas, margherita, marguerite | Pizza, pizzas, margarita
salami-pizza | Pizza diavola, diavola | Pizza au salami, diavola | Pizza de pepperoni, diávola
ham-mushroom-pizza | Pizza capricciosa, capricciosa, quattro stagioni | Pizza reine, quatre saisons | Pizza caprichosa, cuatro estaciones
four-cheese-pizza | Pizza quattro formaggi | Pizza quatre fromages | Pizza cuatro quesos
hawaiian-pizza | Pizza hawaiana | Pizza hawaïenne | Pizza hawaiana
calzone | Calzone, panzerotto | Calzone | Calzone
bolognese | Ragù, bolognese | Sauce bolognaise, bolognaise | Salsa boloñesa, boloñesa
spaghetti-bolognese | Tagliatelle al ragù, spaghetti alla bolognese | Spaghetti bolognaise, pâtes à la bolognaise | Espaguetis a la boloñesa
tomato-pasta | Pasta al pomodoro, spaghetti al pomodoro | Pâtes à la tomate, napolitaine | Pasta con tomate, napolitana
carbonara | Carbonara, spaghetti alla carbonara | Pâtes carbonara, carbonara | Carbonara, espaguetis a la carbonara
amatriciana | Amatriciana | Amatriciana | Amatriciana
arrabbiata | Arrabbiata | Arrabbiata | Arrabbiata
puttanesca | Puttanesca | Puttanesca | Puttanesca
aglio-e-olio | Aglio e olio, aglio olio e peperoncino | Aglio e olio | Aglio e olio
cacio-e-pepe | Cacio e pepe, gricia | Cacio e pepe | Cacio e pepe
pasta-norma | Pasta alla Norma, alla Norma | Pâtes alla Norma | Pasta alla Norma
alfredo | Fettuccine Alfredo | Fettuccine Alfredo | Fettuccine Alfredo
seafood-pasta | Spaghetti allo scoglio, allo scoglio, alla pescatora | Pâtes aux fruits de mer | Pasta con marisco, fideuá
lasagne | Lasagne, lasagna | Lasagnes, lasagne | Lasaña
cannelloni | Cannelloni | Cannellonis, cannelloni | Canelones
ravioli | Ravioli, tortelli, agnolotti | Raviolis, ravioli, ravioles | Raviolis, ravioli
tortellini | Tortellini, tortelloni, cappelletti | Tortellini | Tortellini
gnocchi | Gnocchi, gnocchetti | Gnocchis, gnocchi | Ñoquis
macaroni-cheese | Pasta al forno | Gratin de macaronis | Macarrones con queso
spaetzle | Spätzle | Spätzle, spaetzle | Spätzle
cheese-spaetzle | Spätzle al formaggio | Spätzle au fromage | Spätzle con queso
maultaschen | Maultaschen | Maultaschen | Maultaschen
risotto | Risotto, risotti | Risotto | Risotto
mushroom-risotto | Risotto ai funghi, risotto ai porcini | Risotto aux champignons | Risotto de setas
paella | Paella | Paella | Paella, paellas, arroz a banda
black-rice | Risotto al nero di seppia | Riz à l’encre de seiche | Arroz negro
pilaf | Riso pilaf | Riz pilaf | Arroz pilaf
fried-rice | Riso alla cantonese | Riz cantonais, riz sauté | Arroz frito, arroz tres delicias
fried-noodles | Noodles saltati | Nouilles sautées | Tallarines fritos
pad-thai | Pad thai | Pad thaï | Pad thai
biryani | Biryani | Biryani | Biryani
polenta-with-cheese | Polenta concia, polenta taragna | Polenta au fromage | Polenta con queso
`;
