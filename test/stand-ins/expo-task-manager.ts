export const definedTasks = new Map<string, () => Promise<unknown>>();

export const defineTask = (name: string, task: () => Promise<unknown>) => void definedTasks.set(name, task);
