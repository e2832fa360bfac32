import {rm} from 'node:fs/promises';
import {getOrigin, PROJECT_ID, type StackSettings} from '../stackSettings';

const sendDelete = async (url: string) => {
  const response = await fetch(url, {method: 'DELETE'});
  if (!response.ok) {
    throw new Error(`DELETE ${url} failed with status ${response.status}`);
  }
};

/** Deletes every document, account, media file and outbox message. */
export const resetBackend = async (settings: StackSettings): Promise<void> => {
  const projectPath = `emulator/v1/projects/${PROJECT_ID}`;
  await Promise.all([
    sendDelete(
      `${getOrigin(
        settings,
        'firestore',
      )}/${projectPath}/databases/(default)/documents`,
    ),
    sendDelete(`${getOrigin(settings, 'auth')}/${projectPath}/accounts`),
    rm(settings.mediaDirectory, {recursive: true, force: true}),
    rm(settings.outboxDirectory, {recursive: true, force: true}),
  ]);
};
