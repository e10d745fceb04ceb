import { connect, type ClientHttp2Session, type IncomingHttpHeaders, type OutgoingHttpHeaders } from 'node:http2';
import { text } from 'node:stream/consumers';

// FCM asks for at least 10 s.
const ANSWER_MS = 15_000;
// Networks drop a quiet connection without a word, and alerts come hours apart.
const IDLE_MS = 4 * 60_000;

interface Answer {
  status: number;
  headers: IncomingHttpHeaders;
  body: string;
}

type Post = (path: string, headers: OutgoingHttpHeaders, payload: object) => Promise<Answer>;

/** Posts JSON to a push gateway over one HTTP/2 connection, which opens at need. */
export function gatewayAt(origin: string): Post {
  let current: ClientHttp2Session | undefined;

  function connection(): ClientHttp2Session {
    if (current && !current.closed && !current.destroyed) return current;
    // APNs allows a single stream until it has seen a valid token.
    const session = connect(origin, { peerMaxConcurrentStreams: 1 });
    // The connection's error also reaches each request on it.
    session.on('error', () => {});
    session.setTimeout(IDLE_MS, () => session.close());
    session.unref();
    return (current = session);
  }

  return (path, headers, payload) =>
    new Promise((resolve, reject) => {
      const session = connection();
      const stream = session.request({
        ':method': 'POST',
        ':path': path,
        'content-type': 'application/json',
        ...headers,
      });
      const timer = setTimeout(() => session.destroy(new Error('The gateway did not answer in time')), ANSWER_MS);
      const hungUp = () => reject(new Error('The gateway hung up'));
      stream
        .on('error', reject)
        .on('close', () => clearTimeout(timer))
        .on('close', hungUp)
        .on('response', (answered) => {
          stream.off('close', hungUp);
          resolve(text(stream).then((body) => ({ status: Number(answered[':status']), headers: answered, body })));
        })
        .end(JSON.stringify(payload));
    });
}
