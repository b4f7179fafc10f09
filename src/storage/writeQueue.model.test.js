import fc from 'fast-check';
import { ApiError } from '@morrow/functions/domain/ApiError';
import { loadWriteQueue } from './writeQueue';
import { stepsArbitrary } from '../../test/support/faultSequences';

const SEQUENCE_COUNT = 1000;

/** Starts a queue over `device`. After `killProcess`, none of its pending operations completes. */
async function startProcess(device, server) {
  let isKilled = false;
  const createOperation =
    (operation) =>
    async (...parameters) => {
      await Promise.resolve();
      return isKilled ? new Promise(() => {}) : operation(...parameters);
    };

  const queue = await loadWriteQueue({
    isOnline: () => device.isOnline,
    sendWrite: createOperation(server.receiveWrite),
    storageArea: {
      loadItems: async () => [...device.items].map(([name, value]) => ({ name, value })).reverse(),
      saveItem: createOperation((name, value) => device.items.set(name, value)),
      removeItem: createOperation((name) => device.items.delete(name)),
    },
  });
  return { ...queue, killProcess: () => (isKilled = true) };
}

/** Ignores only an immediate repetition, so a write that is repeated after a later one shows. */
function createServer() {
  const server = { faults: [], appliedSummaries: [] };
  server.receiveWrite = ({ summary }) => {
    const fault = server.faults.shift();
    if (typeof fault === 'number') throw new ApiError(fault, 'refused', 'Simulated refusal');
    if (server.appliedSummaries.at(-1) !== summary) server.appliedSummaries.push(summary);
    if (fault) throw new ApiError(503, 'unreachable', 'Simulated lost response');
  };
  return server;
}

async function runSteps(steps) {
  const device = { isOnline: true, items: new Map() };
  const server = createServer();
  const expectedSummaries = [];
  let appProcess = await startProcess(device, server);

  for (const [index, step] of steps.entries()) {
    if (step.id) {
      const summary = `${index}: ${step.type} ${step.id}`;
      const patch = step.type === 'delete' ? null : { index };
      await appProcess.enqueueWrite({
        summary,
        changes: [{ collection: 'entries', id: step.id, patch }],
      });
      expectedSummaries.push(summary);
    }
    if (step.type === 'connection') device.isOnline = step.isOnline;
    if (step.type === 'fault') server.faults.push(step.fault);
    if (step.type === 'flush') await appProcess.flushWrites();
    if (step.type === 'restart') {
      // Varies how far the write in progress gets before the process dies.
      for (let tick = 0; tick < index; tick += 1) await Promise.resolve();
      appProcess.killProcess();
      appProcess = await startProcess(device, server);
    }
  }

  device.isOnline = true;
  server.faults.length = 0;
  await appProcess.flushWrites();
  return { device, server, expectedSummaries };
}

it('applies every write once and in order, whatever the faults', async () => {
  jest.useFakeTimers();

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { device, server, expectedSummaries } = await runSteps(steps);

      expect(server.appliedSummaries).toEqual(expectedSummaries);
      expect(device.items.size).toBe(0);
    }),
    { numRuns: SEQUENCE_COUNT },
  );
});
