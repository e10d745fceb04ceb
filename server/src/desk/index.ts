export type { Desk } from './change';
export { createFixture, findTwin, updateFixture } from './fixtures';
export { announceXI } from './lineups';
export { abandonMatch, completeMatch } from './outcomes';
export { editSquad, importSquad } from './squads';
