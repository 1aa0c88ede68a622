/** Writes to the device log only. `operation` and `error` must hold no text that the user typed. */
export function logError(operation: string, error: unknown): void {
  console.error(`${operation} failed:`, error);
}

/** Logs the failure of a task that no caller awaits. */
export function logRejection(operation: string, task: Promise<unknown>): void {
  task.catch((error: unknown) => logError(operation, error));
}
