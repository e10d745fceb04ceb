export * from './coverage';
export * from './entryOrder';
export * from './review';
