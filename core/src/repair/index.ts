export * from './changeList';
export * from './editing';
export * from './inspect';
export type { Revision } from './placements';
export * from './proposals';
export { RULE_NAMES } from './reasons';
export type { Proposal, Stuck } from './refitter';
