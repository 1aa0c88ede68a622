import type { Unsubscribe } from '@/lib/createEmitter';

/** Android never reports 'undetermined': before the first prompt its state is 'denied'. */
export type PermissionState = 'granted' | 'denied' | 'undetermined';

export type Repeat = 'daily' | 'none';

export interface NotificationContent {
  /** Selects the Android channel. In the foreground the app presents a 'prayer' itself. */
  kind: 'prayer' | 'feast' | 'memorial';
  title: string;
  body: string;
}

export interface PendingNotification {
  id: string;
  /** The `when` that it was scheduled with. */
  when: Date;
}

export interface Delivery {
  id: string;
  isForeground: boolean;
}

export interface Notifier {
  /** Replaces a pending notification with the same `id`. Rejects unless `when` is in the future. */
  schedule(
    id: string,
    when: Date,
    repeat: Repeat,
    route: string,
    content: NotificationContent,
  ): Promise<void>;
  /** Cancels a pending notification. One that was already delivered stays visible. */
  cancel(id: string): Promise<void>;
  listPending(): Promise<PendingNotification[]>;
  permissionState(): Promise<PermissionState>;
  /** Shows the system's prompt if the system still allows one. */
  requestPermission(): Promise<PermissionState>;
  openPermissionSettings(): Promise<void>;
  /** False when Android may deliver late because the exact alarm permission is missing. */
  canScheduleExactly(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  /** Calls `handler` once for each tap, including a tap from before the subscription. */
  onTap(handler: (route: string) => void): Unsubscribe;
  /** A background task stays alive until `handler` settles. iOS reports the foreground only. */
  onDelivery(handler: (delivery: Delivery) => Promise<void> | void): Unsubscribe;
}
