export * from './planImport';
export * from './spelling';
export * from './xi';
