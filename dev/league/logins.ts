/** Any address signs in, with the code that the terminal and the dev page show. These have something to see. */
export const LOGINS = {
  player: { email: 'player@elevenfold.test', about: 'has teams in past matches' },
  editor: { email: 'editor@elevenfold.test', about: 'opens the staff site' },
};
