// id | Italian | French | Spanish
export default `
rice | Riso | Riz | Arroz
potato | Patate | Pomme de terre | Patata
oats | Avena | Avoine | Avena
wheat | Grano | Blé | Trigo
bread | Pane | Pain | Pan
`;
