import { describeError } from '../logging/describeError.js';

/**
 * A Cloud Task handler, or a scheduled function if it has `schedule`. It is safe to run twice.
 *
 * @typedef {object} Job
 * @property {string} name The deployed function is `jobs-<name>`.
 * @property {string} [schedule] Cron expression.
 * @property {(dependencies: import('../createFunctions.js').Dependencies, input: { now: Date }) => Promise<unknown>} run
 *   `input` also holds the fields of a task's payload.
 */

/** Runs `job`. A deleted user ends it without a retry; any other error is logged and rethrown. */
export async function runJob(dependencies, job, payload = {}) {
  try {
    await job.run(dependencies, { now: dependencies.getCurrentTime(), ...payload });
  } catch (error) {
    if (error.code === 'account_deleted') return;
    dependencies.logger.error(`Job ${job.name} failed`, describeError(error));
    // The runtime logs whatever is thrown, and the original message can quote user content.
    throw new Error(`Job ${job.name} failed`);
  }
}
