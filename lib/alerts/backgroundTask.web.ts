export function defineAlertTask(): void {
  // A browser runs no background task.
}

export const clearAlerts = () => Promise.resolve();
