export { AppointmentSheet } from './AppointmentSheet';
export { BackgroundSheet } from './BackgroundSheet';
export { DoctorPrepScreen } from './DoctorPrepScreen';
export { PreviewScreen } from './PreviewScreen';
export { QuestionSheet } from './QuestionSheet';
export { ResultSheet } from './ResultSheet';
export { ResultsScreen } from './ResultsScreen';
export { WordsScreen } from './WordsScreen';
