export const insightJobs = [];
