import type { Match } from '@elevenfold/core';
import { useDraft } from '../../state/drafts';

/** Points that were typed or imported and are not saved yet, by player id. */
export const usePointsDraft = ({ id }: Match) => useDraft<Record<string, string>>(`points/${id}`, {});
