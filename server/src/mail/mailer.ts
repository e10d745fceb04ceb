import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves once a mail server has accepted the message. */
  send(mail: Mail): Promise<void>;
}

// Short enough that a stalled server is reported before the app's own 10 s run out.
const PATIENCE_MS = 6000;

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  });
  return { send: async (mail) => void (await transport.sendMail({ ...mail, from })) };
}
