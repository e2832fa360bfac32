import {AndroidStyle, type Notification} from '@notifee/react-native';
import {nanoid} from 'nanoid/non-secure';
import {Platform} from 'react-native';
import type {PushMessage} from '../../../domain/push/types';

/** A drawable in android/app/src/main/res. */
export const SMALL_ICON_NAME = 'ic_notification';
const SMALL_ICON_COLOR = '#FF8A3C';

const escapeHtml = (text: string): string =>
  text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;')
    .replace(/\r?\n/g, '<br>');

export const buildNotification = (
  {title, body, target}: Pick<PushMessage, 'title' | 'body' | 'target'>,
  channelId: string,
): Notification => {
  // Taps are deduplicated by `deliveryId`, since a reminder can reuse its `id`.
  const data = {...target, deliveryId: nanoid()};
  if (Platform.OS !== 'android') {
    return {title, body, data, ios: {sound: 'default'}};
  }

  // On Android, Notifee parses every text field as HTML.
  const bodyHtml = escapeHtml(body);
  return {
    title: escapeHtml(title),
    body: bodyHtml,
    data,
    android: {
      channelId,
      smallIcon: SMALL_ICON_NAME,
      color: SMALL_ICON_COLOR,
      // Without a press action, a tap does not open the app.
      pressAction: {id: 'default'},
      // Notifee throws when the expanded text is empty.
      ...(body !== '' && {style: {type: AndroidStyle.BIGTEXT, text: bodyHtml}}),
    },
  };
};
