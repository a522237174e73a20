export { BeforeAndSince } from '../components/BeforeAndSince';
export { PhaseScreen as Phase } from './PhaseScreen';
export { PhaseSheet as PhaseEditor } from './PhaseSheet';
export { PhasesScreen as Phases } from './PhasesScreen';
