// id | Italian | French | Spanish
export default `
pizza | Pizza | Pizza | Pizza
`;
