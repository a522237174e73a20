// The dots that lead from a dish to its price are read as letters, and spoil the word before them.

const LARGEST_DOT = 12;
const SHORTEST_LEADER = 6;
const SLACK = 2;

/** The boxes around all small patches of ink, from left to right. */
function findDots({ pixels, width }, ink) {
  const seen = new Uint8Array(pixels.length);
  const dots = [];
  const open = [];
  function visit(at) {
    if (seen[at] || !(pixels[at] < ink)) return;
    seen[at] = 1;
    open.push(at);
  }

  for (let start = 0; start < pixels.length; start++) {
    visit(start);
    if (open.length === 0) continue;
    const box = { left: width, right: 0, top: Math.floor(start / width), bottom: 0 };
    while (open.length > 0) {
      const at = open.pop();
      box.left = Math.min(box.left, at % width);
      box.right = Math.max(box.right, at % width);
      box.bottom = Math.max(box.bottom, Math.floor(at / width));
      visit(at - 1);
      visit(at + 1);
      visit(at - width);
      visit(at + width);
    }
    if (Math.max(box.right - box.left, box.bottom - box.top) < LARGEST_DOT) dots.push(box);
  }
  return dots.sort((a, b) => a.left - b.left);
}

/** Rows of evenly spaced dots. The dots of an i or an umlaut never make one. */
function leadersAmong(dots) {
  const rowEndingAt = new Map();
  const rows = [];
  const continues = (row, dot) => {
    const step = dot.left - row.at(-1).left;
    if (row.length === 1) return step > 0 && step <= 3 * LARGEST_DOT;
    return Math.abs(step - (row.at(-1).left - row.at(-2).left)) <= SLACK;
  };
  for (const dot of dots) {
    const nearby = [0, -1, 1, -SLACK, SLACK].map((offset) => rowEndingAt.get(dot.bottom + offset));
    const row = nearby.find((candidate) => candidate && continues(candidate, dot)) ?? rows[rows.push([]) - 1];
    row.push(dot);
    rowEndingAt.set(dot.bottom, row);
  }
  return rows.filter((row) => row.length >= SHORTEST_LEADER);
}

/** @param {import('./pageImage.js').Page} page Level, and changed in place. */
export function eraseLeaderDots(page, ink) {
  for (const { left, right, top, bottom } of leadersAmong(findDots(page, ink)).flat()) {
    for (let y = Math.max(0, top - SLACK); y <= bottom + SLACK; y++) {
      const start = y * page.width;
      page.pixels.subarray(start + Math.max(0, left - SLACK), start + right + SLACK + 1).fill(255);
    }
  }
}
