export const sum = <T>(items: readonly T[], valueOf: (item: T) => number): number =>
  items.reduce((total, item) => total + valueOf(item), 0);

export const clamp = (value: number, min: number, max: number): number =>
  value < min ? min : value > max ? max : value;

/** "12.5%", "40%". */
export const percent = (value: number): string => `${Math.round(value * 10) / 10}%`;
