export const accountTasks = {};

/** Run every minute. */
export const accountSweeps: (() => Promise<void>)[] = [];
