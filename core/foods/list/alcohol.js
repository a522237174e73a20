// id | basis | notes | English | Romanian | German
export default `
alcohol | avoid | liberator blocker | Alcohol, alcoholic drink | Alcool | Alkohol
wine | avoid | histamine blocker | Wine | Vin | Wein
red-wine | avoid | histamine blocker | Red wine | Vin roșu | Rotwein
white-wine | avoid | histamine blocker | White wine | Vin alb, șpriț | Weißwein, Riesling, Weinschorle
rose-wine | like wine | histamine blocker | Rosé wine, rosé | Vin rozé, rozé | Roséwein, Rosé
low-histamine-wine | moderate | blocker | Histamine-free wine, low-histamine wine | Vin fără histamină | Histaminfreier Wein, histaminarmer Wein
sparkling-wine | avoid | histamine blocker | Sparkling wine, prosecco, cava | Vin spumant, prosecco | Sekt, Prosecco, Schaumwein
champagne | avoid | histamine blocker | Champagne | Șampanie | Champagner
fortified-wine | like wine | histamine blocker | Fortified wine, port, sherry, vermouth, Marsala, Madeira | Vin fortificat, vin de Porto, vermut | Likörwein, Portwein, Sherry, Wermut
mulled-wine | of red-wine orange cinnamon cloves | | Mulled wine | Vin fiert | Glühwein
sangria | of red-wine orange sugar | | Sangria | Sangria | Sangria
beer | avoid | histamine blocker | Beer, beers, lager, ale, stout | Bere | Bier, Pils, Weißbier, Weizenbier, Radler, Hefeweizen, Kristallweizen
cider | like alcohol | fermented blocker | Cider, apple cider, hard cider | Cidru | Cidre, Apfelwein
spirits | avoid | liberator blocker | Spirits, schnapps, liquor | Băuturi spirtoase, tărie, rachiu | Schnaps, Spirituosen, Obstler, Kirschwasser, Obstbrand, Birnenbrand
vodka | like spirits | liberator blocker | Vodka | Vodcă, votcă | Wodka
gin | like spirits | liberator blocker | Gin, gin and tonic | Gin | Gin, Gin Tonic
whisky | like spirits | histamine blocker | Whisky, whiskey, bourbon | Whisky | Whisky
tequila | like spirits | liberator blocker | Tequila | Tequila | Tequila
plum-brandy | like spirits | liberator blocker | Plum brandy, slivovitz | Țuică, pălincă | Zwetschgenwasser, Sliwowitz
brandy | avoid | histamine blocker | Brandy, cognac | Coniac | Weinbrand, Cognac
rum | avoid | histamine blocker | Rum | Rom | Rum
liqueur | like spirits | liberator blocker | Liqueur, amaretto, limoncello | Lichior, vișinată, afinată | Likör
cocktail | like alcohol | liberator blocker | Cocktail, cocktails, spritz, mojito | Cocktail, mojito | Cocktail, Aperol Spritz, Mojito
sake | like alcohol | fermented blocker | Sake | Sake | Sake
`;
