import { ACCENTS, DEFAULT_PREFERENCES } from '@elevenfold/core';
import { players } from '@elevenfold/server/matches/tables';
import { updateFixture } from '@elevenfold/server/desk/index';
import { eq } from 'drizzle-orm';
import { loadLeague } from '../../dev/league/loadLeague';
import { expect, seriousAxeFindings, test } from './fixtures';
import { apiOf, cards, openTab, see, signIn, step, storedTeams, tap, visit } from './steps';

// Walks every screen in each look. SCREENSHOTS names a folder for a picture of each, and ALL_LOOKS adds eight looks.
const nameOf = ({ width, theme, fontFamily }) => `${width}-${theme}-${fontFamily}`;
const USUAL = ['360-light-system', '360-dark-serif', '360-dark-rounded', '430-light-rounded'];
const LARGE_LOOKS = [360, 430]
  .flatMap((width) => ['light', 'dark'].map((theme) => ({ width, theme })))
  .flatMap((look) => ['system', 'serif', 'rounded'].map((fontFamily) => ({ ...look, fontFamily })))
  .map((look, index) => ({ ...look, accent: ACCENTS[index % ACCENTS.length], fontScale: 1.3, longNames: true }));
const LOOKS = [
  { width: 390, theme: 'dark', fontFamily: 'system', fontScale: 1 },
  ...LARGE_LOOKS.filter((look) => process.env.ALL_LOOKS || USUAL.includes(nameOf(look))),
];

/** Text that runs off the screen or out of its box, and targets too small for a thumb. */
function layoutFaults() {
  const shown = (element) => element.checkVisibility() && element.getBoundingClientRect().width > 0;
  const texts = [...document.querySelectorAll('[dir=auto]')].filter(shown).filter((element) => {
    const { left, right } = element.getBoundingClientRect();
    const spills =
      getComputedStyle(element).textOverflow !== 'ellipsis' && element.scrollWidth > element.clientWidth + 1;
    return (
      left < -1 || right > innerWidth + 1 || spills || right > element.parentElement.getBoundingClientRect().right + 1
    );
  });
  const targets = [
    ...document.querySelectorAll('button, input, [role=checkbox], [role=radio], [role=switch], [role=tab]'),
  ]
    .filter(shown)
    .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < 44);
  return [
    ...texts.map((element) => `clipped: ${element.textContent}`),
    ...targets.map((element) => `small: ${element.ariaLabel ?? element.textContent}`),
  ];
}

async function lengthenNames(backend, squad) {
  const sides = { teamA: 'Royal Thiruvananthapuram Challengers', teamB: 'Visakhapatnam Super Giants' };
  await updateFixture({ ...backend.context, editorId: null }, squad.match.id, sides);
  for (const [index, { id, name }] of squad.players.entries())
    if (index % 4 === 0)
      await backend.context.db
        .update(players)
        .set({ name: `Ravisrinivasan ${name}-Subramanian` })
        .where(eq(players.id, id));
}

for (const { width, longNames, ...look } of LOOKS) {
  const name = nameOf({ width, ...look });

  test(`every screen fits and is accessible at ${name}`, async ({ page, context, backend }) => {
    test.slow();
    let number = 10;
    async function inspect(screen, words) {
      await see(page, words);
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      await page.waitForFunction(() => document.getAnimations().length === 0);
      if (process.env.SCREENSHOTS)
        await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}/${number++}-${screen}.png` });
      expect.soft([...(await page.evaluate(layoutFaults)), ...(await seriousAxeFindings(page))], screen).toEqual([]);
    }
    async function inspectBehind(opener, screen, words, way = 'Back') {
      await tap(page, opener);
      await inspect(screen, words);
      await tap(page, way);
    }

    await page.setViewportSize({ width, height: width === 360 ? 740 : 844 });
    await loadLeague(backend.context.db, new Date());
    const squad = await backend.addMatch({ startsInHours: 0.48 });
    if (longNames) await lengthenNames(backend, squad);
    await page.goto('/');
    await inspect('sign-in', 'Continue with');
    await signIn(page, backend);
    const api = await apiOf(page, backend);
    const record = {
      ...DEFAULT_PREFERENCES,
      ...look,
      id: 'settings',
      userId: (await api.get('/account')).body.id,
      updatedAt: new Date().toISOString(),
      deleted: false,
    };
    await api.post('/sync', { changes: [{ kind: 'settings', record }] });
    await openTab(page, 'My Matches');
    await expect(page.getByRole('heading', { name: 'My Matches' })).toHaveCSS('font-size', `${20 * look.fontScale}px`);
    await inspect('my-matches-empty', 'No matches yet');
    await openTab(page, 'Matches');
    await inspect('matches', 'Next match');

    await visit(page, squad);
    await inspect('match', 'Squads');
    await inspectBehind('My teams (0)', 'teams-empty', 'No teams yet');
    await inspectBehind('Prime teams', 'prime-locked', 'Get Prime for');
    await tap(page, 'Quick start');
    await inspect('quick-start', 'Batting pitch');
    await tap(page, /^Differentials/);
    await inspect('step-7', 'teams fit');
    await inspectBehind(/^At least 2 of/, 'group-rule', 'Save rule', 'Close');
    await page.getByText('Save as a preset').scrollIntoViewIfNeeded();
    await inspect('step-7-summary', 'Your strategy');
    for (const each of [1, 2, 3, 4, 5, 6]) {
      await step(page, each);
      await inspect(`step-${each}`, 'teams fit');
    }
    await page.getByRole('button', { name: /Any$/ }).nth(2).click();
    await tap(page, '40–60%');
    await inspect('band', 'Share of your');
    await tap(page, 'Done');
    await tap(page, 'Generate 20');
    await inspect('teams', 'Team 1');
    await inspectBehind('Filter', 'filter', 'Filter teams', 'Close');
    await inspectBehind('More actions', 'actions', 'Delete 20 teams', 'Close');
    await tap(page, 'Coverage');
    await inspect('coverage', 'Role shapes');
    await page
      .getByRole('button', { name: /^Change the share of/ })
      .first()
      .click();
    await page.getByRole('textbox', { name: 'Bring him to (%)' }).fill('40');
    await inspect('bulk-change', 'Preview:');
    await tap(page, 'Back');
    await tap(page, 'Back');
    await tap(page, 'Entry mode');
    await tap(page, 'Entered, next');
    await inspect('entry', '2 of 20');
    await tap(page, 'Back');
    await inspectBehind('Export 20', 'export', 'Preview', 'Copy');
    await see(page, 'marked as exported');

    await backend.moveOn(squad, 'announce');
    await visit(page, squad, '/teams?status=flagged');
    await inspect('teams-flagged', 'need repair');
    await cards(page).first().getByRole('button').click();
    await inspect('editor', 'Tap a player');
    await page
      .getByTestId('pitch')
      .getByRole('button', { name: /Not playing/ })
      .first()
      .click();
    await inspect('swap', 'Swap for');
    await tap(page, 'Close');
    await tap(page, 'Back');
    await tap(page, 'Auto-replace');
    await inspect('repair', 'Preview:');
    await tap(page, /^Apply to/);
    await inspect('repaired', 'teams changed');
    await tap(page, 'Back');
    await inspectBehind('See what changed', 'changes', 'Make these changes');

    await visit(page, squad, '/prime');
    await tap(page, /^Get Prime for/);
    await inspect('prime', 'Prime 1');
    await storedTeams(page, backend);
    await backend.moveOn(squad, 'complete');
    await expect.poll(async () => (await api.get(`/matches/${squad.match.id}/results`)).status).toBe(200);
    await visit(page, squad, '/results');
    await inspect('results', 'Dream team');
    await inspectBehind('Review', 'review', 'How close you came');
    await page.goto('/leaderboard');
    await inspect('leaderboard', '(you)');
    await openTab(page, 'My Matches');
    await inspect('my-matches', '20 teams');
    await openTab(page, 'Account');
    await inspect('account', 'Paid until');
    await inspectBehind('Change display name', 'name', 'Other players see it', 'Close');
    await inspectBehind('Theme and font', 'appearance', 'Preview');
    await inspectBehind('Support', 'support', 'What you send appears here');
    await tap(page, 'Delete account');
    await inspect('delete', 'What is deleted');
    await inspectBehind('Delete my account', 'delete-confirm', 'Delete everything?', 'Close');

    await page.route('**/results', (route) =>
      route.request().isNavigationRequest()
        ? route.fallback()
        : route.fulfill({ status: 502, headers: { 'access-control-allow-origin': '*' } }),
    );
    await visit(page, squad, '/results');
    await inspect('failing', 'Our server had a problem');
    await context.setOffline(true);
    await tap(page, 'Back');
    await openTab(page, 'Leaderboard');
    await inspect('offline', 'needs a connection');
  });
}
