export * from './staffDesk';
export * from './staffEditors';
