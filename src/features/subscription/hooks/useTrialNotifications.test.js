import { renderHook } from '@testing-library/react-native';
import { useUser } from '@/shared/hooks/useUser';
import { useTrialNotifications } from './useTrialNotifications';

jest.mock('@/shared/hooks/useUser', () => ({ useUser: jest.fn() }));

/** The trial ends on 16 January at 00:30 local time. */
const TRIAL_USER = {
  trialEndsAt: '2027-01-15T23:30:00.000Z',
  renewalState: 'renewing',
  timezone: 'Europe/Berlin',
};

function getNotifications(user, instant = '2027-01-09T12:00:00Z') {
  jest.useFakeTimers({ now: new Date(instant) });
  useUser.mockReturnValue(user);
  return renderHook(useTrialNotifications).result.current;
}

describe('useTrialNotifications', () => {
  it('reminds at 10:00, two local dates before the trial ends', () => {
    expect(getNotifications(TRIAL_USER)).toMatchObject([
      {
        body: expect.stringContaining('Saturday 16 January'),
        trigger: { type: 'date', date: '2027-01-14', time: '10:00' },
      },
    ]);
  });

  it('returns no reminder once its time has passed', () => {
    expect(getNotifications(TRIAL_USER, '2027-01-14T09:01:00Z')).toEqual([]);
  });

  it('returns no reminder for a cancelled trial', () => {
    expect(getNotifications({ ...TRIAL_USER, renewalState: 'cancelled' })).toEqual([]);
  });

  it('returns no reminder for a paid period', () => {
    expect(getNotifications({ ...TRIAL_USER, trialEndsAt: undefined })).toEqual([]);
  });
});
