// Local mail and push: one JSON line per message and recipient.
import {existsSync, readFileSync} from 'node:fs';
import {appendFile, mkdir} from 'node:fs/promises';
import path from 'node:path';
import type {PushMessage} from '../../domain/push/types';
import type {MailMessage} from '../../functions/src/services/MailService';
import type {PushRecipient} from '../../functions/src/services/PushService';
import type {StackSettings} from '../stackSettings';

interface OutboxEntries {
  mail: MailMessage;
  push: PushMessage & PushRecipient;
}

const getOutboxFile = (settings: StackSettings, name: keyof OutboxEntries) =>
  path.join(settings.outboxDirectory, `${name}.jsonl`);

export const appendToOutbox = async <Name extends keyof OutboxEntries>(
  settings: StackSettings,
  name: Name,
  entries: Array<OutboxEntries[Name]>,
): Promise<void> => {
  await mkdir(settings.outboxDirectory, {recursive: true});
  await appendFile(
    getOutboxFile(settings, name),
    entries.map(entry => `${JSON.stringify(entry)}\n`).join(''),
  );
};

export const readOutbox = <Name extends keyof OutboxEntries>(
  settings: StackSettings,
  name: Name,
): Array<OutboxEntries[Name]> => {
  const file = getOutboxFile(settings, name);
  const completeLines = existsSync(file)
    ? readFileSync(file, 'utf8').split('\n').slice(0, -1)
    : [];
  return completeLines.map(line => JSON.parse(line));
};
