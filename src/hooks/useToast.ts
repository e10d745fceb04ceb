import { useMemo } from 'react';
import { ApiError } from '../api/client';
import { useApp } from '../context/AppContext';
import { EditError } from '../store/editor';

export const messageOf = (error: unknown): string =>
  error instanceof ApiError || error instanceof EditError ? error.message : 'Something went wrong. Try again.';

export function useToast() {
  const { status } = useApp();
  return useMemo(() => {
    const toast = (message: string, undo?: () => void) => status.setState({ toast: { message, undo } });
    const toastError = (error: unknown) => toast(messageOf(error));
    /** Runs an edit, and says why if it is refused. */
    const attempt = (edit: () => void) => {
      try {
        edit();
      } catch (error) {
        toastError(error);
      }
    };
    return { toast, toastError, attempt };
  }, [status]);
}
