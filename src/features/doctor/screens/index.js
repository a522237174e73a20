export { AppointmentSheet as DoctorAppointment } from './AppointmentSheet';
export { BackgroundSheet as DoctorBackground } from './BackgroundSheet';
export { DoctorPrepScreen as DoctorPrep } from './DoctorPrepScreen';
export { PreviewScreen as DoctorPreview } from './PreviewScreen';
export { QuestionSheet as DoctorQuestion } from './QuestionSheet';
export { ResultSheet as DoctorResult } from './ResultSheet';
export { ResultsScreen as DoctorResults } from './ResultsScreen';
export { WordsScreen as DoctorWords } from './WordsScreen';
