// Work that Today can do without waits here until Today is drawn. It then runs a piece at a time, so taps get through.

const FIRST_PAUSE_MS = 400;
const PAUSE_MS = 80;
// A link or a first visit leads to another screen, and Today is not drawn.
const LONGEST_START_MS = 2000;

const waiting = new Set();
let hasStarted = false;
let timer = null;

function runNext() {
  hasStarted = true;
  const [task] = waiting;
  waiting.delete(task);
  timer = null;
  try {
    task?.();
  } finally {
    schedule();
  }
}

function schedule() {
  if (waiting.size > 0) timer ??= setTimeout(runNext, hasStarted ? PAUSE_MS : LONGEST_START_MS);
}

export function noteTodayDrawn() {
  if (hasStarted) return;
  hasStarted = true;
  clearTimeout(timer);
  timer = setTimeout(runNext, FIRST_PAUSE_MS);
}

/** Runs each task in its turn. Returns the way to call off those that have not run. */
export function afterStart(...tasks) {
  tasks.forEach((task) => waiting.add(task));
  schedule();
  return () => tasks.forEach((task) => waiting.delete(task));
}
