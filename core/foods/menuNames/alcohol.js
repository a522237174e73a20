// id | Italian | French | Spanish
export default `
alcohol | Alcol, alcolici | Alcool | Alcohol
wine | Vino | Vin | Vino
red-wine | Vino rosso, Barolo, Chianti | Vin rouge | Vino tinto, tinto
white-wine | Vino bianco | Vin blanc | Vino blanco
rose-wine | Vino rosato | Vin rosé | Vino rosado
low-histamine-wine | Vino senza istamina | Vin sans histamine | Vino sin histamina
sparkling-wine | Spumante, prosecco | Vin mousseux, crémant, prosecco | Cava, vino espumoso
champagne | Champagne | Champagne | Champán
fortified-wine | Marsala, vermut, vin santo | Porto, madère, vermouth | Jerez, oporto, vermut, Pedro Ximénez
mulled-wine | Vin brulé | Vin chaud | Vino caliente
sangria | Sangria | Sangria | Sangría, tinto de verano
beer | Birra, birre | Bière, bières | Cerveza, cervezas
cider | Sidro | Cidre | Sidra
spirits | Grappa, distillati | Eau-de-vie, spiritueux | Aguardiente, orujo
vodka | Vodka | Vodka | Vodka
gin | Gin | Gin | Ginebra
whisky | Whisky | Whisky | Whisky
tequila | Tequila | Tequila | Tequila
plum-brandy | Acquavite di prugne | Eau-de-vie de prune | Aguardiente de ciruela
brandy | Brandy, cognac | Cognac, armagnac, calvados | Brandy, coñac
rum | Rum | Rhum | Ron
liqueur | Liquore, limoncello, amaretto | Liqueur, Grand Marnier | Licor, pacharán
cocktail | Cocktail, spritz, negroni | Cocktail, kir, mojito | Cóctel, mojito
sake | Sakè | Saké | Sake
`;
