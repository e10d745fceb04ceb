import type { AlertData, Device } from '@elevenfold/core/api/devices';

/** `undetermined` means that asking shows the system's prompt. After `denied`, only system settings can help. */
export type PushPermission = 'undetermined' | 'granted' | 'denied';

/** Each `on…` returns the function that stops listening. */
export interface Push {
  /** Never prompts. Read it again when the app returns to the foreground, since the user may have been to settings. */
  getPermission(): Promise<PushPermission>;
  /** Prompts if the permission is undetermined, and resolves to what it is afterwards. */
  askPermission(): Promise<PushPermission>;
  /** The body for `POST /devices`. Null without permission, or while the phone cannot get a token. */
  getDevice(): Promise<Device | null>;
  /** The token has changed: post what the listener gets. Calling `getDevice` from it would fire it again. */
  onDeviceChange(listener: (device: Device) => void): () => void;
  /**
   * The user tapped an alert. A tap that came while nobody listened, such as the one that launched the app, goes
   * once to the next listener, so start listening when navigation is ready.
   */
  onTap(listener: (alert: AlertData) => void): () => void;
  /** An alert arrived while the app was open. The system shows its banner, and the app should reload the match. */
  onArrival(listener: (alert: AlertData) => void): () => void;
  openSettings(): Promise<void>;
}
