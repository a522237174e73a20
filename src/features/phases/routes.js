export const routes = [
  { name: 'Phases', path: 'phases', kind: 'page' },
  { name: 'Phase', path: 'phase', kind: 'page' },
  { name: 'PhaseEditor', path: 'phase/edit', kind: 'sheet' },
];
