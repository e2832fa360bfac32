/** `requestable` can still show the system prompt; `blocked` needs Settings. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';
export type PermissionName = 'camera' | 'gallery' | 'notifications';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system prompt if it can, and returns the resulting status. */
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
