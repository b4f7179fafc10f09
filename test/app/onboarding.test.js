import { screen } from '@testing-library/react-native';
import { enterText, pressControl, setUpApp } from '../support/setUpApp';

const app = setUpApp();

describe('Welcome', () => {
  afterEach(() => app.backend.dependencies.auth.verifyIdToken.mockRestore());

  it('offers a retry when the server fails', async () => {
    const { auth } = app.backend.dependencies;
    jest.spyOn(auth, 'verifyIdToken').mockRejectedValueOnce(new Error('Unavailable'));
    await app.openAccount({ subscription: null });
    await screen.findByText(/We couldn't sign you in/);

    await pressControl('Retry');

    expect(await screen.findByText('What brings you here?')).toBeOnTheScreen();
  });
});

describe('onboarding', () => {
  it('sends no goals without consent, and says why', async () => {
    const account = await app.openAccount({ subscription: null });

    await enterText('In your own words', 'Low iron');
    await pressControl('Continue');

    expect(await screen.findByText(/Tick the box to go on/)).toBeOnTheScreen();
    expect(await account.getDocument('users', account.uid)).toMatchObject({ goalsText: '' });
  });

  it('resumes at the same step after a restart', async () => {
    await app.openAccount({ subscription: null });
    await pressControl(/I agree/, 'checkbox');
    await pressControl('Continue');
    await screen.findByText('Pick your coach');

    await app.restartApp();

    expect(await screen.findByText('Pick your coach')).toBeOnTheScreen();
  });
});
