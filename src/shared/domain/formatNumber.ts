const numberFormat = new Intl.NumberFormat('en-GB');

/** 1240 → "1,240". */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** 4 → "+4", -4 → "−4". */
export function formatChange(change: number): string {
  return change > 0 ? `+${formatNumber(change)}` : formatNumber(change).replace('-', '−');
}

/** (3, "rep") → "3 reps". `noun` must form its plural with "s". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}
