/** Any address signs in, with the code that the terminal and the dev page show. These have something to see. */
export const LOGINS = {
  player: { email: 'player@elevenfold.test', about: 'has teams in past matches' },
  editor: { email: 'editor@elevenfold.test', about: 'opens the staff site' },
};

const RIVALS = Array.from({ length: 24 }, (_, index) => `rival${index + 1}@elevenfold.test`);

/** Who has teams in a fixture when the league is loaded. */
export const entrantsOf = ({ startsInHours }: { startsInHours: number }): string[] =>
  startsInHours < 0 ? [...RIVALS, LOGINS.player.email] : RIVALS;
