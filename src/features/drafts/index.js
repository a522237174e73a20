export { UnsavedEdits } from './components/UnsavedEdits';
