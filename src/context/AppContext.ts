import type { Platform } from '../platform/platform';
import type { Stores } from '../store/stores';
import { requiredContext } from './requiredContext';

export const [AppContext, useApp] = requiredContext<Stores & { platform: Platform }>('app');
