// id | Italian | French | Spanish
export default `
chicken | Pollo | Poulet | Pollo
salami | Salame | Saucisson | Salchichón
`;
