/** One spelling for text that differs only in case, accents or spaces. */
export function foldText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/ß/g, 'ss')
    .replace(/\s+/g, ' ')
    .trim();
}

/** A number with either decimal mark, or NaN. */
export function parseDecimal(typed) {
  const trimmed = typed.trim();
  return /^-?(\d+[.,]?\d*|[.,]\d+)$/.test(trimmed) ? Number(trimmed.replace(',', '.')) : NaN;
}

/** Hours typed as `7,5`, `7.5`, `7:30` or `7h30`, or NaN. */
export function parseHours(typed) {
  const clock = /^(\d+)\s*[:h]\s*([0-5]\d)?$/i.exec(typed.trim());
  const hours = clock ? Number(clock[1]) + Number(clock[2] ?? 0) / 60 : parseDecimal(typed.replace(/h\s*$/i, ''));
  return Math.round(hours * 100) / 100;
}
