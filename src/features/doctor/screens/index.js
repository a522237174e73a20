export { AppointmentSheet } from './AppointmentSheet';
export { BackgroundSheet } from './BackgroundSheet';
export { DoctorPrepScreen } from './DoctorPrepScreen';
export { PreviewScreen } from './PreviewScreen';
export { QuestionSheet } from './QuestionSheet';
