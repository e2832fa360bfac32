import {QueryClient} from '@tanstack/react-query';
import {AppState} from 'react-native';
import {createStore} from 'zustand/vanilla';
import {createApi, type Api} from '../api/createApi';
import {createLocalData, type LocalData} from '../db/localData';
import type {ReadonlyStore} from '../db/persistedStore';
import type {Services} from '../services/Services';
import type {Unsubscribe} from '../types/Unsubscribe';
import {combineSubscriptions} from '../utils/combineSubscriptions';
import {ignoreError} from '../utils/ignoreError';
import {createCatalogueSync, type CatalogueSync} from './catalogueSync';
import {createConnection, type Connection} from './connection';
import {createOverlayFiles, type OverlayFiles} from './overlayFiles';
import {createPostDrafts, type PostDrafts} from './postDrafts';
import {startPushRegistration} from './pushRegistration';
import {createQrTokens, type QrTokens} from './qrTokens';
import {startRecentTxnsSync} from './recentTxns';
import {createReminderSync, type ReminderSync} from './reminderSync';
import {createScanActionSender, type ScanActionSender} from './scanActions';
import {createSession, type Session} from './session';
import {createVenueClock, type VenueClock} from './venueClock';

/** The injected services, and the app's long-lived state outside React. */
export interface Runtime extends Services {
  api: Api;
  local: LocalData;
  queryClient: QueryClient;
  /** True while the app is on screen. */
  foreground: ReadonlyStore<boolean>;
  connection: Connection;
  catalogue: CatalogueSync;
  clock: VenueClock;
  session: Session;
  qrTokens: QrTokens;
  reminderSync: ReminderSync;
  overlayFiles: OverlayFiles;
  postDrafts: PostDrafts;
  sendScanAction: ScanActionSender;
  /** Loads the phone's stored data. It never waits for the network. */
  hydrate(): Promise<unknown>;
  start(): Unsubscribe;
}

export const createRuntime = (services: Services): Runtime => {
  const {getNow, notifications, push} = services;
  const api = createApi(services.backend);
  const local = createLocalData(services.storage);
  // `connection` decides what is offline, so react-query must never pause.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {networkMode: 'always', retry: false},
      mutations: {networkMode: 'always'},
    },
  });

  const foreground = createStore<boolean>(() => true);
  const connection = createConnection(services.subscribeToNetwork, foreground);
  const catalogue = createCatalogueSync({...services, api, connection});
  const clock = createVenueClock(getNow, catalogue, foreground);
  const qrTokens = createQrTokens(api, getNow);
  const reminderSync = createReminderSync({
    ...services,
    reminders: local.reminders,
    profile: local.profile,
    catalogue,
  });
  const overlayFiles = createOverlayFiles({
    ...services,
    catalogue,
    connection,
    clock,
  });
  const session = createSession(api, local, () => {
    qrTokens.reset();
    queryClient.removeQueries();
    notifications.cancelAll().catch(ignoreError);
  });

  const subscribeToAppState = () => {
    foreground.setState(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', state =>
      foreground.setState(state === 'active'),
    );
    return () => subscription.remove();
  };

  const startPush = () =>
    push
      ? [
          startPushRegistration({api, local, push, retryTrigger: clock}),
          push.subscribeToMessages(message => {
            // A message can arrive after a sign-out or an opt-out.
            if (local.profile.getState()?.pushOptIn[message.category]) {
              notifications.display(message).catch(ignoreError);
            }
          }),
        ]
      : [];

  return {
    ...services,
    api,
    local,
    queryClient,
    foreground,
    connection,
    catalogue,
    clock,
    session,
    qrTokens,
    reminderSync,
    overlayFiles,
    postDrafts: createPostDrafts(api, services.media, local.postDraft),
    sendScanAction: createScanActionSender(api, local.pendingScanAction),
    hydrate: () => Promise.all([local.hydrate(), catalogue.hydrate()]),
    start: () =>
      combineSubscriptions(
        subscribeToAppState(),
        connection.start(),
        catalogue.start(),
        clock.start(),
        session.start(),
        startRecentTxnsSync({api, local, retryTrigger: clock}),
        reminderSync.start(),
        overlayFiles.start(),
        qrTokens.reset,
        ...startPush(),
      ),
  };
};
