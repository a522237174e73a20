// id | basis | notes | English | Romanian | German
export default `
pizza | of wheat tomato mozzarella | | Pizza | Pizza | Pizza
`;
