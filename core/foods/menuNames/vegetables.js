// id | Italian | French | Spanish
export default `
tomato | Pomodoro, pomodori | Tomate, tomates | Tomate, tomates
zucchini | Zucchine, zucchina | Courgette, courgettes | Calabacín, calabacines
carrot | Carota, carote | Carotte, carottes | Zanahoria, zanahorias
broccoli | Broccoli | Brocoli | Brócoli
spinach | Spinaci | Épinards | Espinacas
avocado | Avocado | Avocat | Aguacate
onion | Cipolla | Oignon | Cebolla
`;
