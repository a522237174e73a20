export const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** NaN for no numbers. */
export const mean = (numbers) => sum(numbers) / numbers.length;

export const toTenths = (number) => Math.round(number * 10) / 10;

/** NaN for no numbers. */
export function median(numbers) {
  const sorted = [...numbers].sort((a, b) => a - b);
  return (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2;
}
