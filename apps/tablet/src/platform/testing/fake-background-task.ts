// Stands in for both expo-task-manager and expo-background-task.

export const BackgroundTaskResult = { Success: 1, Failed: 2 };

const defined = new Map<string, () => Promise<number>>();
export const registeredTasks = new Map<string, { minimumInterval?: number }>();

export function defineTask(name: string, task: () => Promise<number>) {
  defined.set(name, task);
}

export async function registerTaskAsync(name: string, options = {}) {
  if (!defined.has(name)) throw new Error(`Task '${name}' is not defined`);
  registeredTasks.set(name, options);
}

/** Wakes the app as the system would, and gives each task's result. */
export const runBackgroundTasks = () =>
  Promise.all([...registeredTasks.keys()].map((name) => defined.get(name)!()));
