import { createStore } from './store';

const SHOWN_MS = 4000;
let timer: number | undefined;

export const toast = createStore('');

export function showToast(message: string): void {
  clearTimeout(timer);
  toast.set(message);
  timer = window.setTimeout(() => toast.set(''), SHOWN_MS);
}
