import type {PushMessage} from '../../../domain/push/types';
import type {Notifications} from '../../../src/services/Notifications';
import {removeBanners, showBanner} from './banner';
import {deviceStore} from './deviceStore';

const SCHEDULE_POLL_MS = 1000;

const displayNotification = async ({
  title,
  body,
  target,
}: Omit<PushMessage, 'category'>) =>
  showBanner(title, body, () => deviceStore.setState({tappedTarget: target}));

const listScheduledExcept = (id: string) =>
  deviceStore
    .getState()
    .scheduledNotifications.filter(notification => notification.id !== id);

export const notifications: Notifications = {
  schedule: async notification =>
    deviceStore.setState({
      scheduledNotifications: [
        ...listScheduledExcept(notification.id),
        notification,
      ],
    }),
  cancel: async id =>
    deviceStore.setState({scheduledNotifications: listScheduledExcept(id)}),
  cancelAll: async () => {
    deviceStore.setState({scheduledNotifications: []});
    removeBanners();
  },
  display: async message => {
    if (!deviceStore.getState().blockedPermissions.includes('notifications')) {
      await displayNotification(message);
    }
  },
  subscribeToTaps: listener => {
    const consumeTap = () => {
      const {tappedTarget} = deviceStore.getState();
      if (tappedTarget) {
        deviceStore.setState({tappedTarget: null});
        listener(tappedTarget);
      }
    };
    consumeTap();
    return deviceStore.subscribe(consumeTap);
  },
};

setInterval(() => {
  const due = deviceStore
    .getState()
    .scheduledNotifications.find(({triggerAt}) => triggerAt <= Date.now());
  if (due) {
    notifications.cancel(due.id);
    displayNotification(due);
  }
}, SCHEDULE_POLL_MS);
