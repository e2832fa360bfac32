import type {LinkingOptions} from '@react-navigation/native';
import {CONTENT_KINDS} from '../../domain/catalogue/contentSchemas';
import {APP_LINK_PREFIX, MAGIC_LINK_PATH} from '../../domain/links';
import type {StackParams} from './routes';

const CONTENT_PATH = `manage/:kind(${CONTENT_KINDS.join('|')})`;

/** Routes that take a file or an image URL have no link, on purpose. */
export const LINKING: LinkingOptions<StackParams> = {
  prefixes: [APP_LINK_PREFIX],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Tonight: '',
          Calendar: 'calendar',
          Booth: 'booth',
          Wall: 'wall',
          Me: 'me',
        },
      },
      EventDetail: 'events/:eventId',
      Search: 'search',
      Artists: 'artists',
      ArtistProfile: 'artists/:artistId',
      Menu: 'menu',
      Announcements: 'announcements',
      Announcement: 'announcements/:announcementId',
      About: 'about',
      Licences: 'licences',
      MagicLink: MAGIC_LINK_PATH,
      SignIn: 'sign-in',
      MyQr: 'qr',
      Perks: 'perks',
      History: 'history',
      Compose: 'compose',
      Settings: 'settings',
      EditProfile: 'settings/profile',
      NotificationSettings: 'settings/notifications',
      BlockedPeople: 'settings/blocked',
      DeleteAccount: 'settings/delete',
      MyCard: 'card',
      Scanner: 'scan',
      AddStaff: 'team/add',
      Ledger: 'ledger',
      Team: 'team',
      VenueSettings: 'venue',
      ContentList: CONTENT_PATH,
      ContentEditor: `${CONTENT_PATH}/edit`,
      Moderation: 'moderation',
      BlockedWords: 'moderation/words',
      MutedMembers: 'moderation/muted',
    },
  },
};
