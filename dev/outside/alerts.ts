import type { PushSender } from '@elevenfold/server/alerts/sender';

export interface SentAlert {
  token: string;
  title: string;
  body: string;
  matchId: string;
  sentAt: string;
}

/** A gateway that takes every alert and adds it to `sent`, oldest first. */
export const recordingSender = (sent: SentAlert[]): PushSender => ({
  async send(token, { title, body, matchId }) {
    sent.push({ token, title, body, matchId, sentAt: new Date().toISOString() });
    return { outcome: 'sent' };
  },
});
