import type { Preferences } from '@elevenfold/core';

/** `fill` carries `onAccent` text and is the accent's text on dark surfaces. `ink` is its text on light ones. */
export const ACCENT_COLOURS: Record<Preferences['accent'], { fill: string; ink: string }> = {
  gold: { fill: '#da9306', ink: '#8a5b00' },
  coral: { fill: '#ff8a65', ink: '#ab3c14' },
  mint: { fill: '#4ade9b', ink: '#076e43' },
  sky: { fill: '#5cc2f7', ink: '#06649c' },
  rose: { fill: '#f98bb9', ink: '#b01c5c' },
  lilac: { fill: '#c9a6ff', ink: '#6d2fc4' },
};

/** The same in light and dark. */
const CONSTANT = {
  header: '#4b1d6b',
  headerEnd: '#2b0540',
  onHeader: '#ffffff',
  onHeaderMuted: '#dddddd',
  onAccent: '#2b0540',
  notice: '#fff7e6',
  noticeBorder: '#da9306',
  onNotice: '#6f4900',
  danger: '#b3261e',
  scrim: 'rgba(12, 0, 20, 0.66)',
  paper: '#ffffff',
  grass: '#14602f',
  mownGrass: '#186b36',
  wicket: '#6d7436',
  chalk: '#5f9c74',
  clear: 'transparent',
};

const DARK = {
  page: '#2b0540',
  card: '#3a0a57',
  border: '#4d1670',
  raised: '#4d1670',
  outline: '#9a72b8',
  text: '#ffffff',
  muted: '#dddddd',
  good: '#22c55e',
  warning: '#facc15',
  bad: '#f98080',
};

const LIGHT: typeof DARK = {
  page: '#f8f5fb',
  card: '#ffffff',
  border: '#d9d2e1',
  raised: '#eee7f5',
  outline: '#8d7f9c',
  text: '#111827',
  muted: '#4b5563',
  good: '#136c34',
  warning: '#854d0e',
  bad: '#b91c1c',
};

export function coloursFor(dark: boolean, accent: Preferences['accent']) {
  const { fill, ink } = ACCENT_COLOURS[accent];
  return { ...CONSTANT, ...(dark ? DARK : LIGHT), accent: fill, accentText: dark ? fill : ink };
}

export type Colour = keyof ReturnType<typeof coloursFor>;

/** Each carries white text. A fixture's first side takes a cool one and its second a warm one, so they never clash. */
export const SIDE_COLOURS = {
  first: ['#1d4ed8', '#0e7490', '#4f46e5', '#0369a1'],
  second: ['#c2410c', '#be185d', '#a16207', '#a21caf'],
};

export function sideColour(side: string, { teamA }: { teamA: string }): string {
  const choices = side === teamA ? SIDE_COLOURS.first : SIDE_COLOURS.second;
  return choices[[...side].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % choices.length]!;
}
