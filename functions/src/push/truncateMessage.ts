import {splitGraphemes} from 'unicode-segmenter/grapheme';
import type {PushMessage} from '../../../domain/push/types';

/** In UTF-16 code units, each of which takes at most three bytes. */
const MAX_TEXT_LENGTH = 240;

const truncateText = (text: string): string => {
  let prefix = '';
  for (const grapheme of splitGraphemes(text)) {
    if (prefix.length + grapheme.length > MAX_TEXT_LENGTH) {
      return `${prefix}…`;
    }
    prefix += grapheme;
  }
  return text;
};

/** APNs and FCM reject a payload over 4 kB. The app shows the full text. */
export const truncateMessage = (message: PushMessage): PushMessage => ({
  ...message,
  title: truncateText(message.title),
  body: truncateText(message.body),
});
