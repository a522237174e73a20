export default {
  sections: `carta entrantes primeros segundos platos tapas raciones ensaladas sopas carnes pescados postres helados
    frías calientes`,
  recipeSections: 'sopas cremas frituras',
  drinkSections: 'bebidas vinos cervezas refrescos licores cafés',
  offers: 'elegir elección suplemento',
  traces: 'trazas alérgenos',
  cookedIn: 'a al en relleno rellena rellenos estofado guisado marinado adobado rebozado gratinado',
  served: 'servido servida acompañado acompañada guarnición',
  nutrition: 'nutricional hidratos azúcares grasas proteínas',
  smallPrint: 'cubierto precios iva consulte',
};
