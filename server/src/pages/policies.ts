import { INDEPENDENCE_STATEMENT } from '@elevenfold/core/api/account';

export interface Policy {
  title: string;
  sections: Record<string, string>;
}

export const PRIVACY: Policy = {
  title: 'Elevenfold privacy policy',
  sections: {
    'Your account': `We keep your e-mail address or, with social sign-in, the identifier that your provider gives us.
      We also keep your public name, your settings and when you joined. Sign-in codes and sessions are stored only as
      hashes.`,
    'What you make': `Your strategies, presets and teams are kept on your device and copied to our server, so that they
      reach your other devices and can be scored. Support messages are kept with the app's version, and our staff read
      them.`,
    'What others see': `Leaderboards show your public name, best score and rank to other users. The name starts as a
      neutral one and never comes from your e-mail address. Nobody else sees your teams.`,
    Alerts: `If you allow lineup alerts, we keep your device's push token until you sign out, and send each alert
      through Apple or Google.`,
    Prime: `Your app store takes the payment, and we never see your card. We keep the store's reference for the purchase,
      and ask the store whether it is still active.`,
    'What we leave alone': `The app has no advertising, analytics or tracking, and we sell nothing about you. To limit
      abuse we count attempts under a hash of the e-mail address and of the network address, for about a day. Our
      server's logs hold neither.`,
    'Deleting your data': `Account, then Delete account, removes your account, strategies, presets, teams, tickets, push
      tokens and leaderboard entries at once. Your other devices wipe their copies when they next connect. Backups
      expire within 30 days.`,
  },
};

export const TERMS: Policy = {
  title: 'Elevenfold terms of use',
  sections: {
    'What Elevenfold is': `Elevenfold builds fantasy cricket teams from the rules that you set. ${INDEPENDENCE_STATEMENT}`,
    'Using your teams elsewhere': `Export only shares text. Whatever you do with it in another app is between you and
      that app, under its rules and the law where you live.`,
    'No promise of results': `Our staff enter squads, line-ups and points, which can be late, wrong or different from
      another app's. A projection is a way to sort teams, not a forecast. Leaderboards carry no prize.`,
    Prime: `Prime is an optional subscription to our editors' ready-made teams for featured matches. It buys no entry
      and no winnings. Your app store bills, renews, cancels and refunds it. Deleting your account does not cancel it.
      Teams that you copied stay yours when it ends.`,
    'Fair use': `Choose a public name that neither insults nor impersonates anyone, and do not disrupt the service. We
      may close an account that does.`,
    Questions: 'Write to us from Account, then Support.',
  },
};
