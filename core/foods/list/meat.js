// id | basis | notes | English | Romanian | German
export default `
chicken | safe | perishable | Chicken | Pui | Hähnchen
salami | avoid | histamine aged | Salami | Salam | Salami
`;
