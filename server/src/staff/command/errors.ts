/** The command cannot do what was asked. The message says why, and what to do instead. */
export class CommandError extends Error {}
