export { BeforeAndSince } from '../components/BeforeAndSince';
export { PhaseScreen } from './PhaseScreen';
export { PhaseSheet } from './PhaseSheet';
export { PhasesScreen } from './PhasesScreen';
