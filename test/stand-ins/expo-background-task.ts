import { definedTasks } from 'expo-task-manager';

export const BackgroundTaskResult = { Success: 1, Failed: 2 };

const registered = new Set<string>();

export const registerTaskAsync = async (name: string) => void registered.add(name);

/** What the system does when it sees fit. */
export const runRegisteredTasks = () => Promise.all([...registered].map((name) => definedTasks.get(name)()));

export const resetStandIn = () => registered.clear();
