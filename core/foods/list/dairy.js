// id | basis | notes | English | Romanian | German
export default `
mozzarella | safe | | Mozzarella | Mozzarella | Mozzarella
aged-cheese | avoid | histamine aged | Aged cheese | Brânză maturată | Hartkäse
parmesan | like aged-cheese | histamine aged | Parmesan | Parmezan | Parmesan
cheese | any mozzarella aged-cheese | form | Cheese | Brânză | Käse
`;
