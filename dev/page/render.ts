import { fixtureName, type Match } from '@elevenfold/core';
import escape from 'escape-html';
import type { SentCode } from '../codeBox';
import { STEPS, type Step } from '../league/fixtures';
import { LOGINS } from '../league/logins';
import type { Switch } from '../switches';

export interface DevState {
  links: Record<string, string>;
  codes: readonly SentCode[];
  alerts: readonly { title: string; body: string }[];
  switches: Record<string, Switch>;
}

const STYLE = `
  body { max-width: 44rem; margin: 0 auto; padding: 16px; background: #2b0540; color: #fff; font: 15px/1.5 system-ui }
  section { margin: 12px 0; padding: 4px 16px 12px; border: 1px solid #4d1670; border-radius: 16px; background: #3a0a57 }
  div { display: flex; flex-wrap: wrap; gap: 8px; align-items: center; padding: 6px 0 }
  div > span { flex: 1 1 15rem } a, b { color: #da9306 } a { margin-right: 16px } h2 { font-size: 17px }
  button { min-height: 44px; padding: 0 14px; border: 0; border-radius: 10px; background: #4d1670; color: #fff; font: inherit }
  button[aria-pressed=true] { background: #da9306; color: #2b0540 }`;

const row = (text: string, html: string) => `<div><span>${escape(text)}</span>${html}</div>`;
const section = (title: string, rows: string[]) =>
  `<section><h2>${title}</h2>${rows.join('') || 'None yet.'}</section>`;
const latest = <T>(items: readonly T[]) => items.slice(-5).reverse();

function stepsLeft({ status, xiAnnounced }: Match): Step[] {
  if (status === 'upcoming') return STEPS.slice(xiAnnounced ? 1 : 0);
  return status === 'live' ? ['complete', 'abandon'] : [];
}

const matchRow = (match: Match) =>
  row(
    `${fixtureName(match)} (${match.status})`,
    stepsLeft(match)
      .map((step) => `<button formaction="/dev/matches/${match.id}/${step}">${step}</button>`)
      .join(''),
  );

const switchRow = ([name, { options, value }]: [string, Switch]) =>
  row(
    name,
    options
      .map(
        (option) =>
          `<button aria-pressed="${option === value}" formaction="/dev/switches/${name}/${option}">${option}</button>`,
      )
      .join(''),
  );

export const renderDevPage = ({ links, codes, alerts, switches }: DevState, matches: Match[]): string =>
  [
    '<!doctype html><html lang="en"><meta charset="utf-8"><meta http-equiv="refresh" content="4">',
    `<meta name="viewport" content="width=device-width"><title>Elevenfold dev</title><style>${STYLE}</style>`,
    '<h1>Elevenfold dev</h1>',
    ...Object.entries(links).map(([name, url]) => `<a href="${escape(url)}" target="_blank">${name}</a>`),
    '<form method="post">',
    section(
      'Sign-in codes',
      latest(codes).map(({ to, code }) => row(to, `<b>${escape(code)}</b>`)),
    ),
    section(
      'Test logins',
      Object.values(LOGINS).map(({ email, about }) => row(email, about)),
    ),
    section('Move a match on', matches.map(matchRow)),
    section(
      'Lineup alerts',
      latest(alerts).map(({ title, body }) => row(title, escape(body))),
    ),
    section('Switches', Object.entries(switches).map(switchRow)),
    '</form></html>',
  ].join('\n');
