import assert from 'node:assert/strict';
import { forEverySummary } from '../support/doctor/everyUntidySummary.js';
import {
  counted,
  dailyWorsts,
  datesOf,
  dayCounts,
  distinct,
  flaresOf,
  inside,
  lengthOf,
  mealsIn,
  middle,
  plus,
  printed,
} from '../support/doctor/rowCounts.js';
import { includes, sectionsIn } from '../support/doctor/summaries.js';

const SYSTEMS = [
  /flushing|hives|itching/,
  /bloating|nausea/,
  /congestion|wheezing/,
  /palpitations/,
  /headache|fatigue/,
];

const duration = (minutes) =>
  [minutes >= 60 && `${Math.floor(minutes / 60)} h`, (minutes % 60 || !minutes) && `${minutes % 60} min`]
    .filter(Boolean)
    .join(' ');
const dateIn = (text, range) => datesOf(range).find((date) => text.startsWith(printed(date, range)));
const at = (date, time) => Date.parse(`${date}T${time}Z`) / 60_000;
const dayOfDose = ({ forDate, dayLogId }) => forDate ?? dayLogId;
const amountOf = ({ amount }) => amount?.replace(/ ?mg/, ' mg') ?? 'no amount';

forEverySummary('the four kinds of day', ({ records, range, section }) => {
  const { logged, ill, bad, free } = dayCounts(records, range);
  const numbers = section('Days').text.match(/\d+/g).slice(0, 5).map(Number);
  assert.deepEqual(numbers, [ill, bad, free, logged - ill - free, lengthOf(range) - logged]);
});

forEverySummary('the days and intensities of each symptom', ({ records, range, section }) => {
  const worstsOf = (types, dates = range) =>
    dailyWorsts(
      records.Symptom.filter(({ type }) => type.match(types)),
      dates,
    );
  const { rows } = section('Symptoms');
  assert.equal(rows.length, worstsOf(/./).length > 0 ? SYSTEMS.length : 0);
  rows.forEach(([, days, usual, worst, symptoms], index) => {
    const worsts = worstsOf(SYSTEMS[index]);
    const figures = worsts.length > 0 ? [worsts.length, middle(worsts), Math.max(...worsts)] : [0, '–', '–'];
    assert.deepEqual([days, usual, worst], figures.map(String));
    const each = SYSTEMS[index].source.split('|').map((type) => `${type} (${worstsOf(type).length})`);
    assert.deepEqual(symptoms.split(', ').filter(Boolean).sort(), each.filter((one) => !one.endsWith('(0)')).sort());
  });

  const urgent = datesOf(range).filter((date) => worstsOf('wheezing', { from: date, to: date }).length > 0);
  const dates = urgent
    .reverse()
    .map((date) => printed(date))
    .join(', ');
  assert.equal(section('Emergency signs').text, dates && `Wheezing, ${counted(urgent.length, 'day')}: ${dates}`);
  const tired = worstsOf('fatigue');
  if (tired.length > 0)
    includes(section('Flares').text, `Constant: fatigue (${counted(tired.length, 'day')}, usual ${middle(tired)})`);
});

forEverySummary('the number and length of flares', ({ records, range, section }) => {
  const flares = flaresOf(records, range);
  const [text = ''] = section('Flares').paragraphs;
  const stated = (pattern) => Number(text.match(pattern)?.[1] ?? 0);
  const long = flares.map(lengthOf).filter((days) => days > 1);
  const short = flares.flatMap((flare) => (lengthOf(flare) === 1 && flare.minutes) || []);
  assert.deepEqual([/^(\d+) flare/, /(\d+) over several/, /(\d+) under/, /(\d+) with no end/].map(stated), [
    flares.length,
    long.length,
    short.length,
    flares.length - long.length - short.length,
  ]);
  for (const [lengths, worded] of [
    [long, (days) => `${days} days`],
    [short, duration],
  ]) {
    const [usual, longest] = [Math.round(middle(lengths)), Math.max(...lengths)].map(worded);
    if (lengths.length > 0)
      includes(text, distinct(lengths).length > 1 ? `(usual ${usual}, longest ${longest})` : `(${usual})`);
  }
});

forEverySummary('the worst flares, each with its last meal and its dose', ({ records, range, section }) => {
  const flares = flaresOf(records, range);
  const worsts = section('Flares').rows.map(([onset, symptoms, meal, medicine]) => {
    const flare = flares.find(({ from }) => from === dateIn(onset, range));
    includes(onset, flare.onset);
    assert.equal(Math.max(...symptoms.match(/\d/g)), flare.worst);

    const gaps = records.Meal.map(({ dayLogId, time }) => at(flare.from, flare.onset) - at(dayLogId, time));
    const gap = Math.min(...gaps.filter((minutes) => minutes >= 0));
    assert.match(meal, new RegExp(gap > 1440 ? '^No meal' : `^${duration(gap)} before`));

    const dose = records.Dose.find(({ dayLogId, rescue }) => rescue && dayLogId === flare.from);
    assert.deepEqual(medicine.match(/Benadryl[^:;]*/g), dose ? [`Benadryl ${dose.amount ?? ''}`.trim()] : null);
    return flare.worst;
  });
  assert.deepEqual(
    worsts,
    flares
      .map(({ worst }) => worst)
      .sort()
      .reverse()
      .slice(0, 3),
  );
});

forEverySummary('a plan, its dates and its doses out of those planned', ({ records, range, today, section }) => {
  for (const name of distinct(records.MedicinePlan.map(({ factorId }) => factorId))) {
    const own = (table) => records[table].filter(({ factorId }) => factorId === name);
    const plans = own('MedicinePlan').filter(({ startsOn }) => startsOn <= range.to);
    const slotsOn = (date) => plans.findLast(({ startsOn }) => startsOn <= date)?.slots ?? [];
    const row = section('Medicines').rows.find(([regimen]) => regimen.includes(name));
    assert.equal(Boolean(row), datesOf(range).flatMap(slotsOn).length > 0);
    if (!row) continue;

    const stop = plans.find(({ kind }) => kind === 'stopped');
    const [{ slots, startsOn }, earlier] = plans.filter((plan) => plan !== stop).reverse();
    const [from, to] = [printed(startsOn, range), stop && printed(plus(stop.startsOn, -1), range)];
    const ended = earlier || inside(range)(startsOn) ? `from ${from} to ${to}` : `until ${to}`;
    const regimen = [
      stop && 'Stopped:',
      name,
      slots[0].amount,
      slots.length > 1 ? `${slots.length}×` : 'once',
      'a day',
      stop ? ended : `since ${from}`,
      earlier && `(before: ${earlier.slots[0].amount})`,
    ];
    assert.equal(row[0], regimen.filter(Boolean).join(' '));

    const [taken, skipped] = ['Dose', 'DoseMark'].map((table) => own(table).map(dayOfDose).filter(inside(range)));
    const due =
      datesOf(range)
        .filter((date) => date < today)
        .flatMap(slotsOn).length + [...taken, ...skipped].filter((date) => date === today).length;
    const [, ...stated] = row[1].match(/^(?:(\d+) of (\d+) planned)?(?:; (\d+) skipped)?/);
    assert.deepEqual(
      stated.map((number = 0) => Number(number)),
      [taken.length, due, skipped.length],
    );
  }
});

forEverySummary('every dose is counted once, and under its own amount', ({ records, range, section }) => {
  for (const name of distinct(records.Dose.map(({ factorId }) => factorId))) {
    const all = records.Dose.filter((dose) => dose.factorId === name && dayOfDose(dose) <= range.to);
    const doses = all.filter((dose) => inside(range)(dayOfDose(dose)));
    if (doses.length === 0) continue;
    const [regimen, recorded] = section('Medicines').rows.find(([text]) => text.includes(name));
    const withAmount = (amount) => doses.filter((dose) => amountOf(dose) === amount);

    const listed = [...recorded.matchAll(/([\d,]+ ?mg|no amount) (?:once|(\d+) times)/g)].map(
      ([, amount, times = 1]) => [amountOf({ amount }), Number(times)],
    );
    const stated = (regimen.match(/\d[\d,]* ?mg/g) ?? []).map((amount) => amountOf({ amount }));
    const mayLackAmount = stated.length === 0 || regimen.includes('1 dose') || /before: (once|\d×)/.test(regimen);
    const isStated = (amount) => stated.includes(amount) || (amount === 'no amount' && mayLackAmount);
    for (const amount of distinct([...doses.map(amountOf), ...listed.map(([one]) => one)])) {
      const times = new Map(listed).get(amount) ?? 0;
      const { length } = withAmount(amount);
      assert.ok(isStated(amount) ? times <= length : times === length, `${amount} in ${regimen}: ${recorded}`);
    }
    if (doses[0].slot) continue;

    const days = distinct(doses.map(dayOfDose)).length;
    assert.equal(
      recorded.split(';')[0],
      `${counted(doses.length, doses[0].rescue ? 'rescue dose' : 'dose')} on ${counted(days, 'day')}`,
    );
    const rated = doses.filter(({ helped }) => helped != null);
    if (rated.length > 0)
      includes(recorded, `; ${rated.filter(({ helped }) => helped).length} of ${rated.length} rated`);

    // What was worked out from doses says so, names only amounts that were taken, and is dated by days with a dose.
    if (!regimen.includes('as recorded')) {
      assert.doesNotMatch(regimen, /a day|since/);
      for (const amount of stated) assert.equal(withAmount(amount).length, doses.length);
      continue;
    }
    for (const amount of stated) assert.ok(all.filter((dose) => amountOf(dose) === amount).length > 1, regimen);
    for (const date of regimen.match(/\d+ [A-Z][a-z]+( 20\d\d)?/g) ?? []) {
      assert.ok(
        all.some(({ dayLogId }) => printed(dayLogId, range) === date),
        regimen,
      );
    }
  }
});

forEverySummary('the counts before and since each change', ({ records, range, html }) => {
  const [table, details] = sectionsIn(html, 'Before and since');
  for (const [change, ...cells] of table?.rows ?? []) {
    const date = dateIn(change, range);
    const [, name] = change.match(/^\d+ \w+\S* (\S+)/);
    const index = details.rows.findIndex(
      (row) => row.length > 1 && row[0].includes(`${printed(date, range)}: ${name}`),
    );
    const [[, ...repeated], [told]] = details.rows.slice(index);
    assert.deepEqual(repeated, cells);
    if (cells[1] === '–') {
      includes(told, 'Too little to compare');
      continue;
    }
    const days = Number(told.match(/(\d+) days before/)[1]);
    const before = dayCounts(records, { from: plus(date, -days), to: plus(date, -1) }, range.to);
    const since = dayCounts(records, { from: date, to: plus(date, days - 1) }, range.to);
    assert.ok(plus(date, days - 1) <= range.to);
    assert.deepEqual(
      cells,
      ['logged', 'ill', 'bad', 'flares', 'rescue'].map((key) => `${before[key]} → ${since[key]}`),
    );
  }
});

forEverySummary('test results and reintroductions, as known on the last day', ({ records, range, section }) => {
  const known = (table, field) =>
    records[table].filter((row) => row[field] <= range.to).sort((a, b) => a[field].localeCompare(b[field]));
  assert.deepEqual(
    section('Test results').rows.map((cells) => cells.slice(0, 3)),
    known('TestResult', 'date').map(({ date, name, value, unit }) => [printed(date), name, `${value} ${unit}`]),
  );
  const checkIns = ({ id, startDate }) =>
    records.ReintroCheck.filter(
      ({ reintroductionId, dayIndex }) => reintroductionId === id && plus(startDate, dayIndex) <= range.to,
    )
      .map(({ dayIndex, reaction }) => `day ${dayIndex + 1}: ${reaction}/5`)
      .join('; ');
  assert.deepEqual(
    section('Foods tested').rows.map((cells) => cells.slice(1)),
    known('Reintroduction', 'startDate').map((trial) => [
      printed(trial.startDate),
      checkIns(trial),
      plus(trial.startDate, 2) <= range.to ? trial.verdict : 'no verdict',
    ]),
  );
});

forEverySummary('the counts and the usual delay of a finding', ({ records, range, html, section }) => {
  const level = Number(html.match(/new symptom of (\d)/)[1]);
  const strong = records.Symptom.filter(({ allDay, intensity }) => !allDay && intensity >= level);
  // The symptoms of one day began together, so they are one reaction.
  const onsets = strong.filter((row) => row === strong.find(({ dayLogId }) => dayLogId === row.dayLogId));
  const delaysAfter = (meals) =>
    meals.flatMap(({ date, time }) =>
      onsets
        .map(({ dayLogId, onset }) => at(dayLogId, onset) - at(date, time))
        .filter((delay) => delay >= 5 && delay <= 240)
        .slice(0, 1),
    );
  const meals = mealsIn(records, range);
  for (const text of section('Patterns').paragraphs.filter((one) => one.includes('A reaction followed'))) {
    const [followed, total, othersFollowed, others] = text
      .match(/(\d+) of (\d+) meals?.*, and (\d+) of (\d+)/)
      .slice(1)
      .map(Number);
    assert.deepEqual([followed + othersFollowed, total + others], [delaysAfter(meals).length, meals.length]);
    if (text.startsWith('Histamine load')) continue;
    const own = meals.filter(({ foods }) => foods.some(({ name }) => text.startsWith(name)));
    assert.deepEqual([followed, total], [delaysAfter(own).length, own.length], text);
    const hours = Math.round(middle(delaysAfter(own)) / 60);
    if (middle(delaysAfter(own)) >= 50) includes(text, `after about ${hours === 1 ? 'an hour' : `${hours} hours`}`);
  }
});
