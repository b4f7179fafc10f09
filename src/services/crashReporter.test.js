import { addBreadcrumb, close, flush, setExtra, setUser } from '@sentry/react-native';
import { createCrashReporter } from './crashReporter';

const PRIVATE_TEXT = 'slept 352 minutes, ada@example.com';

jest.mock('@sentry/react-native', () => {
  // The SDK starts an interval on import, which would keep the test process alive.
  jest.useFakeTimers();
  const sentry = jest.requireActual('@sentry/react-native');
  jest.useRealTimers();
  return sentry;
});

const fetchMock = jest.fn();
let crashReporter;

beforeAll(() => {
  globalThis.fetch = fetchMock;
  crashReporter = createCrashReporter({ dsn: 'http://key@127.0.0.1/1', release: 'morrow@1.0.0' });
});
afterAll(() => close());

describe('createCrashReporter', () => {
  it('sends the type and stack of an error, and no user content', async () => {
    fetchMock.mockResolvedValue(new Response('{}'));
    setUser({ email: PRIVATE_TEXT });
    setExtra('entry', PRIVATE_TEXT);
    addBreadcrumb({ message: PRIVATE_TEXT });

    crashReporter.reportError(new RangeError(`${PRIVATE_TEXT}\n    at home ${PRIVATE_TEXT}`));
    await flush();

    const sentText = fetchMock.mock.calls.map(([, { body }]) => body).join();
    expect(sentText).toMatch(/RangeError.*lineno/);
    expect(sentText).not.toMatch(/slept|ada@/);
  });

  it('drops the event when Sentry is unreachable', async () => {
    fetchMock.mockReset().mockRejectedValue(new TypeError('Network request failed'));

    crashReporter.reportError(new Error('Unreported'));
    await flush();
    await flush();

    expect(fetchMock.mock.calls.filter(([url]) => url.includes('envelope'))).toHaveLength(1);
  });
});
