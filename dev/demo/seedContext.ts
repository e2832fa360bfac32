import {splitFoldedWords} from '../../domain/text';
import type {AdminClient, TestUser} from '../stack/adminClient';

export interface SeedContext {
  member: TestUser;
  vip: TestUser;
  staff: TestUser;
  timeZone: string;
  /** Returns a client whose clock runs `minutesAgo` behind. */
  getClient(minutesAgo?: number): AdminClient;
  /** Copies a file of dev/demo/art into the media store, and returns its URL. */
  uploadArt(owner: TestUser, fileName: string): Promise<string>;
}

export const toSlug = (name: string): string =>
  splitFoldedWords(name).join('-');
