// id | basis | notes | English | Romanian | German
export default `
pizza | of wheat yeast tomato mozzarella | | Pizza, pizzas, margherita | Pizza, margherita | Pizza, Margherita
salami-pizza | of pizza salami | | Pepperoni pizza, salami pizza, diavola | Pizza cu salam, diavola | Salamipizza, Pizza Salami, Diavola
ham-mushroom-pizza | of pizza cooked-ham mushrooms | | Ham and mushroom pizza, capricciosa | Pizza prosciutto e funghi, capricciosa, quattro stagioni | Pizza mit Schinken und Pilzen, Capricciosa, Quattro Stagioni
four-cheese-pizza | of pizza gorgonzola parmesan fontina | | Four-cheese pizza, quattro formaggi | Pizza quattro formaggi, quattro formaggi | Vier-Käse-Pizza, Quattro Formaggi
hawaiian-pizza | of pizza cooked-ham pineapple | | Hawaiian pizza | Pizza Hawaii | Pizza Hawaii
calzone | of pizza cooked-ham ricotta | | Calzone | Calzone | Calzone
bolognese | of minced-meat tomato onion carrot celery red-wine | | Bolognese sauce, ragù, bolognese | Sos bolognese, bolognese | Bolognese, Hackfleischsoße
spaghetti-bolognese | of pasta bolognese parmesan | | Spaghetti bolognese, spag bol | Spaghete bolognese, paste bolognese | Spaghetti Bolognese
tomato-pasta | of pasta tomato-sauce basil | | Pasta with tomato sauce, pasta pomodoro | Paste cu sos de roșii | Nudeln mit Tomatensoße, Spaghetti Napoli
carbonara | of pasta egg bacon pecorino black-pepper | | Carbonara, spaghetti carbonara | Paste carbonara, carbonara | Spaghetti Carbonara, Carbonara
amatriciana | of pasta tomato bacon pecorino | | Amatriciana | Paste amatriciana, amatriciana | Amatriciana
arrabbiata | of pasta tomato garlic chilli | | Arrabbiata, arrabiata | Paste arrabbiata, arrabbiata | Arrabbiata, Arrabiata
puttanesca | of pasta tomato olives capers anchovies | | Puttanesca | Paste puttanesca, puttanesca | Puttanesca
aglio-e-olio | of pasta garlic olive-oil chilli | | Aglio e olio | Paste aglio e olio, aglio olio | Aglio e Olio, Aglio Olio
cacio-e-pepe | of pasta pecorino black-pepper | | Cacio e pepe | Cacio e pepe | Cacio e Pepe
pasta-norma | of pasta aubergine tomato aged-cheese | | Pasta alla Norma | Paste alla Norma | Pasta alla Norma
alfredo | of egg-pasta butter cream parmesan | | Fettuccine Alfredo, Alfredo | Paste Alfredo | Fettuccine Alfredo
seafood-pasta | of pasta seafood garlic white-wine tomato | | Seafood pasta | Paste cu fructe de mare | Pasta mit Meeresfrüchten
lasagne | of egg-pasta bolognese bechamel parmesan | | Lasagne, lasagna | Lasagna, lasagne | Lasagne
cannelloni | of egg-pasta ricotta spinach tomato bechamel | | Cannelloni | Cannelloni | Cannelloni
ravioli | of egg-pasta ricotta spinach parmesan | | Ravioli | Ravioli | Ravioli
tortellini | of egg-pasta cured-ham pork parmesan | | Tortellini, tortelloni | Tortellini | Tortellini, Tortelloni
gnocchi | of potato wheat egg | | Gnocchi | Gnocchi | Gnocchi, Schupfnudeln
macaroni-cheese | of pasta cheddar bechamel | | Macaroni cheese, mac and cheese | Macaroane cu brânză | Käsemakkaroni
spaetzle | of wheat egg | | Spätzle, spaetzle | Spätzle | Spätzle, Knöpfle
cheese-spaetzle | of spaetzle aged-cheese onion | | Cheese spätzle | Spätzle cu brânză | Käsespätzle, Kässpatzen
maultaschen | of egg-pasta minced-meat spinach onion | | Maultaschen | Colțunași cu carne | Maultaschen
risotto | of rice onion white-wine stock-cube butter parmesan | | Risotto | Risotto, rizoto | Risotto
mushroom-risotto | of risotto mushrooms | | Mushroom risotto | Risotto cu ciuperci | Pilzrisotto, Steinpilzrisotto
paella | of rice seafood chicken tomato bell-pepper paprika | | Paella | Paella | Paella
black-rice | of rice squid tomato garlic | | Squid ink rice | Orez cu cerneală de sepie | Reis mit Tintenfischtinte
pilaf | of rice onion carrot bell-pepper sunflower-oil | leftovers | Pilaf, pilau, pilau rice | Pilaf | Pilaw
fried-rice | of rice egg peas soy-sauce | | Fried rice, egg fried rice | Orez prăjit | Gebratener Reis, Nasi Goreng
fried-noodles | of egg-pasta soy-sauce cabbage carrot | | Fried noodles, chow mein, yakisoba | Tăiței prăjiți | Gebratene Nudeln, Bami Goreng
pad-thai | of rice-noodles egg peanut fish-sauce lime | | Pad thai | Pad thai | Pad Thai
biryani | of rice chicken yoghurt curry-powder onion | | Biryani | Biryani | Biryani
polenta-with-cheese | of polenta aged-cheese sour-cream | | Polenta with cheese | Mămăligă cu brânză, bulz, mămăliguță cu brânză | Polenta mit Käse
`;
