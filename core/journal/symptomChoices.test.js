import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BODY_SYSTEMS } from '../doctor/symptoms.js';
import { termsOf } from '../language/termNames.js';
import { LANGUAGES, SYMPTOM_TYPES } from '../schema/choices.js';
import { isEmergencySign, needsUrgentCare, storedKindOf } from './symptomChoices.js';

const typed = (label) => ({ type: 'other', label });

// Model-labelled.
const WORDINGS = {
  diarrhoea: 'Diarrhea, diarhea, loose stools, starker Durchfall, scaune moi',
  abdominalPain: 'stomach pain, tummy ache, Stomach cramps, Magenschmerzen, Bauchweh, mă doare burta, dureri de stomac',
  dizziness: 'dizzy, light-headed, feeling a bit dizzy, mir ist schwindelig, amețeli',
  bloating: 'Blähbauch, Bauchgrummeln',
  fatigue: 'tired, very tired, müde, obosită',
  palpitations: 'tachycardia, racing heart, Herzrasen, tahicardie',
  headache: 'headaches, my head hurts, Kopfweh, cefalee',
  reflux: 'heartburn, Sodbrennen, arsuri la stomac',
  jointPain: 'sore muscles, Gelenkschmerzen, dureri musculare',
  insomnia: 'can’t sleep, Schlafstörungen, insomnii',
  faceSwelling: 'swollen lips, Lippenschwellung, buze umflate, Umflături ale buzelor',
  chestPain: 'tight chest, Brustenge, durere în piept',
  fainting: 'loss of consciousness, syncope, bewusstlos',
  breathingTrouble: 'dyspnea, shortness of breath, Atembeschwerden, respir greu',
};

test('people’s words lead to the listed symptom', () => {
  for (const [type, labels] of Object.entries(WORDINGS)) {
    for (const label of labels.split(', ')) assert.deepEqual(storedKindOf(typed(label)), { type, label: null }, label);
  }
});

test('every listed symptom is known by its name in each language, and has a body system', () => {
  for (const language of LANGUAGES) {
    for (const type of SYMPTOM_TYPES) assert.equal(storedKindOf(typed(termsOf(language).symptom[type])).type, type);
  }
  assert.deepEqual(Object.values(BODY_SYSTEMS).flat().sort(), [...SYMPTOM_TYPES].sort());
});

test('a name that says more, or something else, stays the user’s own', () => {
  for (const label of [
    'Ringing ears',
    'red lips',
    'swollen tongue',
    'itchy throat',
    'no headache',
    'tired and dizzy',
    'sore throat',
    'anaphalaxis',
  ])
    assert.deepEqual(storedKindOf(typed(label)), typed(label));
});

test('an emergency sign brings the advice and reaches the doctor, as a chip or in words', () => {
  const labels = [
    'syncope',
    'dyspnea',
    'anaphalaxis',
    'swollen lips after kiwi',
    'Zunge geschwollen',
    'allergischer Schock',
    'șoc anafilactic',
  ];
  for (const symptom of [...labels.map(typed), ...['faceSwelling', 'wheezing', 'chestPain'].map((type) => ({ type }))])
    assert.ok(needsUrgentCare(symptom) && isEmergencySign(symptom), symptom.label ?? symptom.type);
  for (const label of ['breathing is weird', 'really bad breathing', 'hives and dizzy'])
    assert.ok(needsUrgentCare(typed(label)), label);
  for (const label of [
    'sweet breath',
    'bad breath',
    'süßlicher Atem',
    'sore throat',
    'swollen belly',
    'faint rash',
    null,
  ])
    assert.equal(isEmergencySign(typed(label)) || needsUrgentCare(typed(label)), false, label);
});
