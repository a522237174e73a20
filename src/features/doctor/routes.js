export const routes = [
  { name: 'DoctorPrep', path: 'doctor', kind: 'page' },
  { name: 'DoctorPreview', path: 'doctor/preview', kind: 'page' },
  { name: 'DoctorWords', path: 'doctor/words', kind: 'page' },
  { name: 'DoctorResults', path: 'doctor/results', kind: 'page' },
  { name: 'DoctorResult', path: 'doctor/result', kind: 'sheet' },
  { name: 'DoctorQuestion', path: 'doctor/question', kind: 'sheet' },
  { name: 'DoctorAppointment', path: 'doctor/appointment', kind: 'sheet' },
  { name: 'DoctorBackground', path: 'doctor/background', kind: 'sheet' },
];
