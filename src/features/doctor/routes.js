// The screens load together, since one is seldom opened without the others.
const screen = (name) => () => import('./screens').then((screens) => screens[name]);

export const routes = [
  { name: 'DoctorPrep', path: 'doctor', kind: 'page', load: screen('DoctorPrepScreen') },
  { name: 'DoctorPreview', path: 'doctor/preview', kind: 'page', load: screen('PreviewScreen') },
  { name: 'DoctorQuestion', path: 'doctor/question', kind: 'sheet', load: screen('QuestionSheet') },
  { name: 'DoctorAppointment', path: 'doctor/appointment', kind: 'sheet', load: screen('AppointmentSheet') },
  { name: 'DoctorBackground', path: 'doctor/background', kind: 'sheet', load: screen('BackgroundSheet') },
];
