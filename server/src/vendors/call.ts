/** Short enough that a stalled service is reported before the app's own 10 s run out. */
export const PATIENCE_SECONDS = 7;

export const patience = (): AbortSignal => AbortSignal.timeout(PATIENCE_SECONDS * 1000);

export const bearer = (token: string) => ({ authorization: `Bearer ${token}` });

/** The service's own words are left out, since they can quote a token. */
export const failureOf = (service: string, { status }: Response) => new Error(`${service} answered ${status}`);
