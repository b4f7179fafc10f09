import { screen } from '@testing-library/react-native';
import { sendTextEntry } from '../support/journalActions';
import { pressControl, setUpApp } from '../support/setUpApp';

const app = setUpApp();
let modelServer;

beforeEach(async () => {
  modelServer = await globalThis.hostRuntime.startModelServer();
});
afterEach(() => modelServer.stopServer());

it('acceptance 5: requests the executive tone with an earlier fact after a switch', async () => {
  await app.openAccount();
  await sendTextEntry('I sleep badly after late calls.');
  await screen.findByText('What your coach knew');
  await app.backend.runPendingTasks();
  app.backend.dependencies.languageModel = modelServer.languageModel;

  await pressControl('Coach: Supportive friend');
  await pressControl(/Executive/, 'radio');
  await pressControl('Switch');
  await screen.findByRole('button', { name: 'Coach: Executive' });
  await sendTextEntry('Tired again.');
  await screen.findByText('Mock reply.');

  const [{ content }] = modelServer.requestBodies.find((body) => body.stream).messages;
  expect(content).toContain('Style: executive coach.');
  expect(content).not.toContain('Style: supportive friend.');
  expect(content).toContain('"rememberedFacts":[{"text":"I sleep badly after late calls"');
});
