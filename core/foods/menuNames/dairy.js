// id | Italian | French | Spanish
export default `
mozzarella | Mozzarella | Mozzarella | Mozzarella
aged-cheese | Formaggio stagionato | Fromage affiné | Queso curado
parmesan | Parmigiano | Parmesan | Parmesano
cheese | Formaggio | Fromage | Queso
`;
