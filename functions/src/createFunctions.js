import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';
import { onTaskDispatched } from 'firebase-functions/tasks';
import { createTaskQueue } from './adapters/taskQueue.js';
import { REGION } from './config.js';
import { createApi } from './http/createApi.js';
import { runJob } from './jobs/runJob.js';
import { jobs, routes } from './registry.js';

/**
 * @typedef {object} Dependencies
 * @property {import('firebase-admin/auth').Auth} auth
 * @property {import('firebase-admin/firestore').Firestore} firestore
 * @property {import('./adapters/taskQueue.js').TaskQueue} taskQueue
 * @property {Pick<Console, 'error' | 'warn'>} logger
 * @property {() => Date} getCurrentTime
 * @property {import('./adapters/languageModel/languageModel.js').LanguageModel} languageModel
 */

/** An upload of MAX_MEDIA_BYTES holds about 20 MiB until it is saved. */
const API_OPTIONS = { memory: '1GiB', concurrency: 40 };

const TASK_OPTIONS = {
  retryConfig: { maxAttempts: 30, minBackoffSeconds: 10, maxBackoffSeconds: 3600 },
  rateLimits: { maxConcurrentDispatches: 50 },
};

/** Returns the dependencies that Firebase provides, in production and on the emulators alike. */
export function createFirebaseDependencies() {
  if (getApps().length === 0) initializeApp();
  return {
    auth: getAuth(),
    firestore: getFirestore(),
    taskQueue: createTaskQueue(),
    logger,
    getCurrentTime: () => new Date(),
  };
}

/**
 * Returns `api`, the HTTPS function, and `jobs`, the task and scheduled functions by name.
 *
 * @param {object} options
 * @param {() => object} options.createAdapters Returns the remaining Dependencies. It runs on the
 *   first invocation, because secrets are not available while a deploy loads this module.
 * @param {string[]} [options.secrets] Secret Manager names to expose as environment variables.
 */
export function createFunctions({ createAdapters, secrets = [] }) {
  const options = { region: REGION, memory: '512MiB', timeoutSeconds: 540, secrets };
  let dependencies;
  let api;

  function getDependencies() {
    dependencies ??= { ...createFirebaseDependencies(), ...createAdapters() };
    return dependencies;
  }

  function createJobFunction(job) {
    const handleEvent = (event) => runJob(getDependencies(), job, event.data);
    return job.schedule
      ? onSchedule({ ...options, schedule: job.schedule }, handleEvent)
      : onTaskDispatched({ ...options, ...TASK_OPTIONS }, handleEvent);
  }

  return {
    api: onRequest({ ...options, ...API_OPTIONS }, (request, response) => {
      api ??= createApi(getDependencies(), routes);
      api(request, response);
    }),
    jobs: Object.fromEntries(jobs.map((job) => [job.name, createJobFunction(job)])),
  };
}
