import { z } from 'zod';

/** The body of every refusal. `code` is for programs, and `message` can be shown to the user as it is. */
export const errorReplySchema = z.object({ code: z.string(), message: z.string() });

/** The code of a 401 which tells a device that its account is gone, so that it wipes its copy. */
export const ACCOUNT_DELETED = 'account_deleted';
