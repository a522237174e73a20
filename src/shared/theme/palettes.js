// Light fills with dark numbers in both themes, from "no symptoms" (0) to the worst intensity.
const intensity = {
  intensity: ['#9BE3B8', '#F3E7B0', '#F7D27A', '#FFB066', '#FF8A6B', '#FF6584'],
  onIntensity: '#15171B',
};

export const darkPalette = {
  ...intensity,
  page: '#0B0C0F',
  card: '#15171B',
  raised: '#20232A',
  hairline: '#2B2F37',
  outline: '#6E7581',
  scrim: 'rgba(0,0,0,0.66)',
  text: '#F4F5F7',
  muted: '#A6ACB6',
  onAccent: '#0B0C0F',
  primary: '#5FD8B4',
  danger: '#FF8585',
  warning: '#FFC247',
  safe: '#66DB91',
  moderate: '#FFC247',
  avoid: '#FF8585',
  unrated: '#A6ACB6',
  meals: '#FFB454',
  symptoms: '#FF8A9E',
  sleep: '#A0ADFF',
  stress: '#D29BFF',
  energy: '#D9E36B',
  transit: '#5CCFE6',
  factors: '#5FD8B4',
  cycle: '#FF9ED2',
};

export const lightPalette = {
  ...intensity,
  page: '#F4F4F1',
  card: '#FFFFFF',
  raised: '#EDEDE9',
  hairline: '#DCDCD6',
  outline: '#858A92',
  scrim: 'rgba(11,12,15,0.45)',
  text: '#15171B',
  muted: '#535963',
  onAccent: '#FFFFFF',
  primary: '#0B6B52',
  danger: '#AD2019',
  warning: '#7A5000',
  safe: '#116632',
  moderate: '#7A5000',
  avoid: '#AD2019',
  unrated: '#535963',
  meals: '#8A4B00',
  symptoms: '#AD1D3B',
  sleep: '#3D4BC2',
  stress: '#7A35B5',
  energy: '#585F00',
  transit: '#00657A',
  factors: '#0B6B52',
  cycle: '#A8236E',
};

/** A faint wash of a six-digit colour, on which that colour still reads as text. */
export const tintOf = (color) => `${color}1A`;
