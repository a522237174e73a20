// id | Italian | French | Spanish
export default `
red-wine | Vino rosso | Vin rouge | Vino tinto
coffee | Caffè | Café | Café
`;
