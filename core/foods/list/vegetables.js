// id | basis | notes | English | Romanian | German
export default `
tomato | avoid | histamine liberator | Tomato, tomatoes | Roșii, roșie | Tomate, Tomaten
zucchini | safe | | Courgette, zucchini | Dovlecel, dovlecei | Zucchini
carrot | safe | | Carrot, carrots | Morcov, morcovi | Karotte, Karotten
broccoli | safe | | Broccoli | Broccoli | Brokkoli
spinach | avoid | | Spinach | Spanac | Spinat
avocado | avoid | histamine liberator | Avocado | Avocado | Avocado
onion | moderate | liberator portion | Onion, onions | Ceapă | Zwiebel
`;
