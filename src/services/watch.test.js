import { waitFor } from '@testing-library/react-native';
import { createWatchService } from './watch';
import { watchBridge } from '../../modules/watch-bridge';

jest.mock('../../modules/watch-bridge', () => ({ watchBridge: {} }));

/** Gives the mocked bridge one stored event for each of `eventTypes`. */
function setUpBridge(eventTypes) {
  const storedEvents = new Set(eventTypes.map((type) => JSON.stringify({ type })));
  const listeners = new Set();
  Object.assign(watchBridge, {
    sendAlarmState: jest.fn(),
    getEvents: async () => [...storedEvents],
    removeEvent: async (json) => storedEvents.delete(json),
    addListener(_name, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  });

  return {
    getStoredTypes: () => [...storedEvents].map((json) => JSON.parse(json).type),
    emitEvent(type) {
      storedEvents.add(JSON.stringify({ type }));
      listeners.forEach((listener) => listener());
    },
  };
}

describe('addEventListener', () => {
  it('delivers stored events and then new ones, each once', async () => {
    const { emitEvent, getStoredTypes } = setUpBridge(['bedtime', 'wake']);
    const listener = jest.fn().mockResolvedValue(true);

    createWatchService().addEventListener(listener);
    emitEvent('stop');

    await waitFor(() => expect(getStoredTypes()).toEqual([]));
    expect(listener.mock.calls.map(([event]) => event.type)).toEqual(['bedtime', 'wake', 'stop']);
  });

  it('keeps an event for which the listener resolves to false', async () => {
    const { getStoredTypes } = setUpBridge(['wake', 'stop']);

    createWatchService().addEventListener(async ({ type }) => type === 'stop');

    await waitFor(() => expect(getStoredTypes()).toEqual(['wake']));
  });

  it('delivers an event again after the listener rejects', async () => {
    const { emitEvent, getStoredTypes } = setUpBridge(['wake']);
    const listener = jest.fn().mockRejectedValueOnce(new Error('ENOSPC')).mockResolvedValue(true);

    createWatchService().addEventListener(listener);
    emitEvent('stop');

    await waitFor(() => expect(getStoredTypes()).toEqual([]));
  });

  it('keeps the remaining events when the listener is removed', async () => {
    const { getStoredTypes } = setUpBridge(['wake', 'stop']);

    const removeListener = createWatchService().addEventListener(async () => {
      removeListener();
      return true;
    });

    await waitFor(() => expect(getStoredTypes()).toEqual(['stop']));
  });
});

describe('sendAlarmState(null)', () => {
  it('sends a state without occurrences', async () => {
    setUpBridge([]);

    await createWatchService().sendAlarmState(null);

    expect(watchBridge.sendAlarmState).toHaveBeenCalledWith('{"windowMin":0,"occurrences":[]}');
  });

  it('discards stored events', async () => {
    const { getStoredTypes } = setUpBridge(['bedtime', 'stop']);

    await createWatchService().sendAlarmState(null);

    expect(getStoredTypes()).toEqual([]);
  });
});
