import { useMutation } from '@tanstack/react-query';
import { showSaved } from './queries';
import { showToast } from './toast';

/**
 * Saves a change to one of a match's cached views, and shows the answer in its place. `onSaved` tidies up after it,
 * and returns the words that confirm it.
 */
export const useSave = <Input>(
  view: 'match' | 'prime',
  matchId: string,
  save: (matchId: string, input: Input) => Promise<unknown>,
  onSaved: () => string,
) =>
  useMutation({
    mutationFn: (input: Input) => save(matchId, input),
    async onSuccess(saved) {
      await showSaved([view, matchId], saved);
      showToast(onSaved());
    },
  });
