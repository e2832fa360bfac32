export const PUSH_CATEGORIES = ['events', 'announcements', 'rewards'] as const;
export type PushCategory = (typeof PUSH_CATEGORIES)[number];
export type PushOptIn = Record<PushCategory, boolean>;

/** The screen that a tapped notification opens. */
export type NotificationTarget =
  | {type: 'event'; id: string}
  | {type: 'announcement'; id: string}
  | {type: 'me'};

export interface PushMessage {
  category: PushCategory;
  title: string;
  body: string;
  target: NotificationTarget;
}

/** Validates a payload that came back from the operating system. */
export const parseNotificationTarget = (
  payload: Record<string, unknown> | undefined,
): NotificationTarget | null => {
  const {type, id} = payload ?? {};
  if (type === 'me') {
    return {type};
  }
  if ((type === 'event' || type === 'announcement') && typeof id === 'string') {
    return {type, id};
  }
  return null;
};
