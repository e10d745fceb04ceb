import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { CodeBox } from './codeBox';
import { switchOf } from './switches';

const DELAY_MS = { works: 0, fails: 0, slow: 3000, stalls: 60_000 };

/** An SMTP server on loopback that delivers nothing, and keeps the sign-in codes that it is sent. */
export async function startMailCatcher(box: CodeBox) {
  const mode = switchOf('works', 'slow', 'stalls', 'fails');

  async function receive(message: NodeJS.ReadableStream): Promise<void> {
    const { to, subject } = await PostalMime.parse(await buffer(message));
    if (mode.value === 'fails') throw new Error(`The mail catcher is set to refuse ${to?.[0]?.address}`);
    await sleep(DELAY_MS[mode.value], null, { ref: false });
    box.add({ to: to?.[0]?.address ?? '', code: subject?.match(/\d{6}/)?.[0] ?? '' });
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (message, _, done) => void receive(message).then(() => done(), done),
  });
  // A sender that gives up on a stalled catcher resets its connection.
  smtp.on('error', () => {});
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mode,
    stop: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
