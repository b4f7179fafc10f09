export const memoryJobs = [];
