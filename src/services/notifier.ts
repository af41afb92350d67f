export interface Notice {
  /** Scheduling an id again replaces its notice. */
  id: string;
  title: string;
  body: string;
  at: number;
}

/** Local notifications. The system shows a scheduled one even if the app no longer runs. */
export interface Notifier {
  /** Shows the system's prompt the first time. Without permission, notices are dropped. */
  requestPermission(): Promise<void>;
  schedule(notice: Notice): Promise<void>;
  /** Also takes it off the lock screen if it has been shown. */
  cancel(id: string): Promise<void>;
}
