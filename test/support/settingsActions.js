import { screen, waitFor } from '@testing-library/react-native';
import JSZip from 'jszip';
import { enterText, pressControl } from './setUpApp';

/** Runs the export from Settings, and resolves to the shared archive. */
export async function exportArchive({ exportFiles }) {
  const getSharedFileName = () => exportFiles.store.getState().sharedFileNames[0];
  await pressControl(/^Export all/);
  await pressControl('Create export');
  await waitFor(() => expect(getSharedFileName()).toBeDefined());

  const bytes = Buffer.concat(exportFiles.chunksByFileName.get(getSharedFileName()));
  return JSZip.loadAsync(bytes, { checkCRC32: true });
}

export async function submitDeletion(confirmationText = 'DELETE') {
  await pressControl('Settings');
  await pressControl(/^Delete everything/);
  await enterText('Type DELETE to confirm', confirmationText);
  await pressControl('Delete for good');
}

export async function signOut() {
  await pressControl('Settings');
  await pressControl('Sign out');
  await pressControl('Sign out now');
  await screen.findByText('Continue with Google');
}
