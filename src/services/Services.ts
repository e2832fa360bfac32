import type {ComponentType} from 'react';
import type {Backend} from '../api/backend';
import type {Unsubscribe} from '../types/Unsubscribe';
import type {Brightness} from './Brightness';
import type {Cameras} from './Camera';
import type {FileStore} from './FileStore';
import type {KeyValueStorage} from './KeyValueStorage';
import type {MediaStore} from './MediaStore';
import type {Notifications} from './Notifications';
import type {Permissions} from './Permissions';
import type {Photos} from './Photos';
import type {PushService} from './PushService';
import type {RemoteImageProps} from './RemoteImage';

/** What the operating system provides. */
export interface DeviceServices {
  /** Returns epoch milliseconds. */
  getNow(): number;
  /** Reports the current link state, then each change. */
  subscribeToNetwork(listener: (isConnected: boolean) => void): Unsubscribe;
  /** Opens the share sheet. Cancelling resolves. */
  shareText(message: string): Promise<void>;
  storage: KeyValueStorage;
  files: FileStore;
  brightness: Brightness;
  permissions: Permissions;
  cameras: Cameras;
  photos: Photos;
  notifications: Notifications;
  RemoteImage: ComponentType<RemoteImageProps>;
}

/** Everything that an entry point injects into the app. */
export interface Services extends DeviceServices {
  backend: Backend;
  /** Null when the venue has no file hosting. */
  media: MediaStore | null;
  /** Null when the venue has no push vendor. */
  push: PushService | null;
}
