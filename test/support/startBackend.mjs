import '../../dev/functions/setEmulatorEnvironment.js';
import express from 'express';
import { createFirebaseDependencies } from '@morrow/functions/createFunctions';
import { createApi } from '@morrow/functions/http/createApi';
import { runJob } from '@morrow/functions/jobs/runJob';
import { jobs, routes } from '@morrow/functions/registry';
import { startHttpServer } from './startHttpServer.mjs';
import { createTestAccount } from './testAccount.mjs';
import { createFakeAdapters } from '../../dev/functions/fakes/createFakeAdapters.js';

/** Parses bodies and allows cross-origin requests, as the Functions emulator does. */
function createRuntime(api) {
  const options = {
    limit: '32mb',
    verify: (request, _response, rawBody) => Object.assign(request, { rawBody }),
  };
  function allowCrossOrigin(request, response, next) {
    response.set({
      'Access-Control-Allow-Origin': '*',
      'Access-Control-Allow-Headers': 'Authorization, *',
    });
    if (request.method === 'OPTIONS') response.end();
    else next();
  }
  return express()
    .set('env', 'test')
    .use(
      allowCrossOrigin,
      express.json(options),
      express.urlencoded(options),
      express.raw({ ...options, type: '*/*' }),
      api,
    );
}

/** A TaskQueue that holds its tasks until a test runs them. */
function createManualTaskQueue() {
  const taskIds = new Set();
  const pendingTasks = [];
  return {
    pendingTasks,
    async enqueueTask(name, payload) {
      const taskId = JSON.stringify({ name, payload });
      if (!taskIds.has(taskId)) pendingTasks.push(JSON.parse(taskId));
      taskIds.add(taskId);
    },
  };
}

/**
 * Serves the production routes from this process, against the Auth and Firestore emulators. A test
 * replaces a dependency through `overrides`, or later by assigning to `dependencies`.
 */
export async function startBackend(overrides) {
  const logRecords = [];
  const recordLog = (...values) => logRecords.push(values);
  const dependencies = {
    ...createFirebaseDependencies(),
    ...createFakeAdapters(),
    taskQueue: createManualTaskQueue(),
    logger: { warn: recordLog, error: recordLog },
    ...overrides,
  };
  const { url: apiUrl, stopServer } = await startHttpServer(
    createRuntime(createApi(dependencies, routes)),
  );
  const { pendingTasks } = dependencies.taskQueue;
  const runNamedJob = (name, payload) =>
    runJob(
      dependencies,
      jobs.find((job) => job.name === name),
      payload,
    );

  return {
    apiUrl,
    dependencies,
    logRecords,
    pendingTasks,
    stopServer,
    createAccount: (options) => createTestAccount({ dependencies, apiUrl }, options),
    runJob: runNamedJob,
    /** Runs the enqueued tasks, and the tasks that those enqueue. */
    async runPendingTasks() {
      while (pendingTasks.length > 0) {
        const { name, payload } = pendingTasks.shift();
        await runNamedJob(name, payload);
      }
    },
  };
}
