import type { Client } from '../api/client';
import type { Clock } from './clock';
import type { Disk } from './disk';
import type { StatusStore } from './statusStore';

/** What every store is built on. */
export interface Base {
  api: Client;
  disk: Disk;
  clock: Clock;
  status: StatusStore;
  newId: () => string;
}
