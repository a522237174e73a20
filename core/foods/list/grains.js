// id | basis | notes | English | Romanian | German
export default `
rice | safe | leftovers | Rice | Orez | Reis
potato | safe | | Potato, potatoes | Cartofi | Kartoffel
oats | safe | | Oats | Ovăz | Hafer
wheat | moderate | digestion | Wheat | Grâu | Weizen
bread | moderate of wheat | label | Bread | Pâine | Brot
`;
