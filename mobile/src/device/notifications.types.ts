export type NotificationPermission = 'granted' | 'denied' | 'unasked';

export interface Alarm {
  id: string;
  atMs: number;
  title: string;
  body: string;
  /** Android lists each channel by name in its settings. */
  channel: { id: string; name: string };
}

export interface Notifier {
  permission(askedBefore: boolean): Promise<NotificationPermission>;
  /** Shows the system's question, if the system still allows it. */
  ask(): Promise<void>;
  pendingIds(): Promise<string[]>;
  schedule(alarm: Alarm): Promise<void>;
  cancel(ids: string[]): Promise<void>;
  /** Also removes those already shown. */
  cancelAll(): Promise<void>;
  /** Tells of each tapped notification once, the one that launched the app included. Returns a function that stops it. */
  onTap(listener: (id: string) => void): () => void;
}
