const integerFormat = new Intl.NumberFormat();

/** `1,200` */
export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** `1 sale`, `1,200 sales`. `noun` is singular and forms its plural with an s. */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}
