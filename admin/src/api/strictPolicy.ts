import { z } from 'zod';

// The site's security policy forbids generated code. This must run before the first schema is built.
z.config({ jitless: true });
