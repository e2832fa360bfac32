import type {Unsubscribe} from '../types/Unsubscribe';

export const combineSubscriptions =
  (...subscriptions: Unsubscribe[]): Unsubscribe =>
  () =>
    subscriptions.forEach(unsubscribe => unsubscribe());
