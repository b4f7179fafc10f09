import { screen } from '@testing-library/react-native';
import { SCRIPTED_REPLY, sendTextEntry } from '../support/journalActions';
import { setUpApp } from '../support/setUpApp';

const app = setUpApp();

it('acceptance 3: sends a pending entry and gets a reply after reconnecting', async () => {
  await app.openAccount();
  await screen.findByText('How are you, really?');
  app.setFakeState('network', { isOnline: false });

  await sendTextEntry('Foggy all morning.');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(screen.getByText("Coach will reply when you're back online.")).toBeOnTheScreen();

  app.setFakeState('network', { isOnline: true });

  expect(await screen.findByText(SCRIPTED_REPLY)).toBeTruthy();
  expect(screen.queryByText('Pending')).toBeNull();
});
