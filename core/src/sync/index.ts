export * from './admit';
export * from './batch';
export * from './changes';
export type { Clamps } from './clamp';
export * from './kept';
export * from './merge';
