import { accountJobs } from './account/jobs.js';
import { accountRoutes } from './account/routes.js';
import { calendarRoutes } from './calendar/routes.js';
import { checkInRoutes } from './checkin/routes.js';
import { coachRoutes } from './coach/routes.js';
import { entryRoutes } from './entries/routes.js';
import { experimentRoutes } from './experiments/routes.js';
import { goalRoutes } from './goals/routes.js';
import { healthRoutes } from './health/routes.js';
import { insightJobs } from './insights/jobs.js';
import { mediaRoutes } from './media/routes.js';
import { memoryJobs } from './memory/jobs.js';
import { memoryRoutes } from './memory/routes.js';
import { oauthRoutes } from './oauth/routes.js';
import { subscriptionJobs } from './subscription/jobs.js';
import { subscriptionRoutes } from './subscription/routes.js';
import { userRoutes } from './users/routes.js';

/** @type {import('./http/createApi.js').Route[]} */
export const routes = [
  ...accountRoutes,
  ...calendarRoutes,
  ...checkInRoutes,
  ...coachRoutes,
  ...entryRoutes,
  ...experimentRoutes,
  ...goalRoutes,
  ...healthRoutes,
  ...mediaRoutes,
  ...memoryRoutes,
  ...oauthRoutes,
  ...subscriptionRoutes,
  ...userRoutes,
];

/** @type {import('./jobs/runJob.js').Job[]} */
export const jobs = [...accountJobs, ...insightJobs, ...memoryJobs, ...subscriptionJobs];
