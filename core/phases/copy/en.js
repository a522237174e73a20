export default {
  phase: { start: '{{name}} began', stop: '{{name}} ended' },
  medicine: {
    start: '{{name}} started, {{regimen}}',
    change: '{{name}} changed to {{regimen}} (before: {{before}})',
    stop: '{{name}} stopped',
    asRecorded: '{{text}}, going by the doses logged',
  },
  tested: 'Reintroduction of {{food}}',
  before: 'Before',
  since: 'Since',
  measure: { symptomDays: 'Days with symptoms', badDays: 'Bad days', flares: 'Flares', rescueDoses: 'Rescue doses' },
  outOf: 'of {{count}}',
  inDays_one: 'in {{count}} day',
  inDays_other: 'in {{count}} days',
  spans_one: 'The day before ({{before}}) is compared with the day since ({{since}}).',
  spans_other:
    'The {{count}} days before ({{before}}) are compared with {{count}} days since ({{since}}). Only logged days count.',
  row: '{{label}}: {{before}} before, {{since}} since.',
  tooShort_one:
    'Too little to compare: this covers only {{count}} day, and it takes {{fewest}} logged days on each side.',
  tooShort_other:
    'Too little to compare: this covers only {{count}} days, and it takes {{fewest}} logged days on each side.',
  tooFewLogged:
    'Too little to compare: it takes {{fewest}} logged days on each side, and the journal has {{before}} before and {{since}} since.',
  alsoChanged: 'Also changed in this time',
  uneven:
    'The two periods were not logged equally fully, which can itself shift the counts. Days with an answer about symptoms: {{before}} before, {{since}} since.',
  caution:
    'A flare reaches intensity 4 or 5, or has an emergency sign. These are counts, and they cannot show what caused a difference. People often begin a treatment at their worst and then improve anyway.',
};
