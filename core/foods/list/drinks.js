// id | basis | notes | English | Romanian | German
export default `
red-wine | avoid | histamine blocker | Red wine | Vin roșu | Rotwein
coffee | moderate | caffeine | Coffee | Cafea | Kaffee
`;
