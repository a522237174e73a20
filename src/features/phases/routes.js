const screen = (name) => async () => (await import('./screens'))[name];

export const routes = [
  { name: 'Phases', path: 'phases', kind: 'page', load: screen('PhasesScreen') },
  { name: 'Phase', path: 'phase', kind: 'page', load: screen('PhaseScreen') },
  { name: 'PhaseEditor', path: 'phase/edit', kind: 'sheet', load: screen('PhaseSheet') },
];
