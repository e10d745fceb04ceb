import {
  SETTINGS_ID,
  carryOverSchema,
  counted,
  preferencesSchema,
  type CarryOver,
  type Preferences,
  type Preset,
} from '@elevenfold/core';
import { ACCOUNT_SCOPE } from '@elevenfold/core/sync';
import { liveRecords } from './book';
import { EditError, commit, newRecord, type Editor } from './editor';

/** Each Generate leaves its choices in this preset, so that they reach other matches and other devices. */
export const LAST_STRATEGY = { id: 'last', name: 'My last strategy' };

const MAX_PRESETS = 20;

/** What a user can do to the records that belong to no match. */
export function accountActions(editor: Editor) {
  const putPreset = (record: Preset) => commit(editor, [{ kind: 'preset', record }]);
  const presetOf = (plan: CarryOver) => ({ ...carryOverSchema.parse(plan), ...newRecord(editor) });

  return {
    savePreferences: (preferences: Preferences) =>
      commit(editor, [
        {
          kind: 'settings',
          record: { ...preferencesSchema.parse(preferences), ...newRecord(editor), id: SETTINGS_ID },
        },
      ]),

    rememberStrategy: (plan: CarryOver) => putPreset({ ...presetOf(plan), ...LAST_STRATEGY }),

    savePreset(name: string, plan: CarryOver): void {
      const named = liveRecords(editor.library.bookOf(ACCOUNT_SCOPE), 'preset').filter(
        ({ id }) => id !== LAST_STRATEGY.id,
      );
      if (named.some((preset) => preset.name.toLowerCase() === name.toLowerCase()))
        throw new EditError('You already have a preset with that name');
      if (named.length >= MAX_PRESETS)
        throw new EditError(`You can keep ${counted(MAX_PRESETS, 'preset')}. Delete one first.`);
      putPreset({ ...presetOf(plan), name });
    },

    /** Returns the function that undoes it. */
    removePreset(preset: Preset): () => void {
      putPreset({ ...preset, deleted: true });
      return () => putPreset(preset);
    },
  };
}
