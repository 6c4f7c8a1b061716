// Fakes of expo-task-manager and expo-background-task, with the test in place of the system's scheduler.

const executors = new Map<string, () => Promise<number>>();

/** Each registered task's options. As on a phone, a registration outlives the app's process. */
export const registeredTasks = new Map<string, object>();

export const taskManagerModule = {
  defineTask: (name: string, executor: () => Promise<number>) => void executors.set(name, executor),
};

export const backgroundTaskModule = {
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  getStatusAsync: async () => backgroundTaskModule.BackgroundTaskStatus.Available,
  registerTaskAsync: async (name: string, options: object) => void registeredTasks.set(name, options),
  unregisterTaskAsync: async (name: string) => void registeredTasks.delete(name),
};

/** Runs the app's only task, and returns its `BackgroundTaskResult`. */
export function runDefinedTask() {
  const [executor] = executors.values();
  return executor();
}
