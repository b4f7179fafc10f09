import { createHash } from 'node:crypto';
import { getFunctions } from 'firebase-admin/functions';
import { REGION } from '../config.js';

/**
 * @typedef {object} TaskQueue
 * @property {(name: string, payload: object) => Promise<void>} enqueueTask Enqueues the task once
 *   for each distinct `payload`; a repeated call does nothing.
 */

/** @returns {TaskQueue} */
export function createTaskQueue() {
  return {
    async enqueueTask(name, payload) {
      const id = createHash('sha256').update(JSON.stringify(payload)).digest('hex');
      // The entry point exports the functions in a group named `jobs`, which prefixes their names.
      const queue = getFunctions().taskQueue(`locations/${REGION}/functions/jobs-${name}`);
      try {
        await queue.enqueue(payload, { id });
      } catch (error) {
        if (error.code !== 'functions/task-already-exists') throw error;
      }
    },
  };
}
