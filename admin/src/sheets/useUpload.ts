import { SheetError, checkFileSize } from '@elevenfold/core/sheets';
import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDraft } from '../state/drafts';

interface Readers<Content> {
  fromText: (text: string) => Content;
  fromBytes: (bytes: Uint8Array) => Promise<Content>;
}

/** What an editor chose or pasted, read in the browser. A chosen file stands in front of the pasted text. */
export function useUpload<Content>(draftKey: string, { fromText, fromBytes }: Readers<Content>) {
  const [text, setText] = useDraft(draftKey, '');
  const file = useMutation({
    mutationFn: async (chosen: File) => {
      checkFileSize(chosen.size);
      return fromBytes(new Uint8Array(await chosen.arrayBuffer()));
    },
  });
  const pasted = useMemo(() => {
    try {
      return { data: text.trim() ? fromText(text) : undefined, error: null };
    } catch (error) {
      if (error instanceof SheetError) return { data: undefined, error };
      throw error;
    }
  }, [text, fromText]);

  const { data: content, error } = file.isIdle ? pasted : file;
  return {
    content,
    error,
    text,
    setText,
    fileName: file.variables?.name,
    /** Changes with every file that is chosen. */
    edition: file.submittedAt,
    reading: file.isPending,
    chooseFile: file.mutate,
    dropFile: file.reset,
  };
}
export type Upload<Content> = ReturnType<typeof useUpload<Content>>;
