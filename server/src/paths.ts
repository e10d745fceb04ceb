import { fileURLToPath } from 'node:url';

// src/ and the bundle's dist/ lie equally deep, so these hold for both.
export const MIGRATIONS_FOLDER = fileURLToPath(new URL('../migrations', import.meta.url));
export const STAFF_SITE_FOLDER = fileURLToPath(new URL('../../admin/dist', import.meta.url));
