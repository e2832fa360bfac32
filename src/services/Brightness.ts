export interface Brightness {
  /** Sets full brightness. A repeated call keeps the level to restore. */
  maximize(): Promise<void>;
  /** Restores the level from before `maximize`, if there was one. */
  restore(): Promise<void>;
}
