// The screens load together, since one is seldom opened without the others.
const screen = (name) => () => import('./screens').then((screens) => screens[name]);

export const routes = [
  { name: 'DoctorPrep', path: 'doctor', kind: 'page', load: screen('DoctorPrepScreen') },
  { name: 'DoctorPreview', path: 'doctor/preview', kind: 'page', load: screen('PreviewScreen') },
  { name: 'DoctorWords', path: 'doctor/words', kind: 'page', load: screen('WordsScreen') },
  { name: 'DoctorResults', path: 'doctor/results', kind: 'page', load: screen('ResultsScreen') },
  { name: 'DoctorResult', path: 'doctor/result', kind: 'sheet', load: screen('ResultSheet') },
  { name: 'DoctorQuestion', path: 'doctor/question', kind: 'sheet', load: screen('QuestionSheet') },
  { name: 'DoctorAppointment', path: 'doctor/appointment', kind: 'sheet', load: screen('AppointmentSheet') },
  { name: 'DoctorBackground', path: 'doctor/background', kind: 'sheet', load: screen('BackgroundSheet') },
];
