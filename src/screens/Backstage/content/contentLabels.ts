import type {ContentKind} from '../../../../domain/catalogue/types';
import {
  CalendarDays,
  Frame,
  Gift,
  Martini,
  Megaphone,
  MicVocal,
  type IconComponent,
} from '../../../components/icons';

interface ContentLabels {
  icon: IconComponent;
  noun: string;
  listTitle: string;
  tileTitle: string;
  emptyMessage: string;
  deleteMessage: string;
}

export const CONTENT_LABELS: Record<ContentKind, ContentLabels> = {
  events: {
    icon: CalendarDays,
    noun: 'event',
    listTitle: 'Events',
    tileTitle: 'Events',
    emptyMessage: 'Fans see events on Tonight and in the Calendar.',
    deleteMessage:
      'It disappears for everyone. To tell fans that it’s off, cancel it instead.',
  },
  artists: {
    icon: MicVocal,
    noun: 'artist',
    listTitle: 'Artists',
    tileTitle: 'Artists',
    emptyMessage: 'Add them here, or straight from an event’s lineup.',
    deleteMessage: 'Their profile and albums go. Past shows keep their name.',
  },
  menuItems: {
    icon: Martini,
    noun: 'item',
    listTitle: 'Menu items',
    tileTitle: 'Menu',
    emptyMessage: 'Add your drinks, bites and specials.',
    deleteMessage:
      'It leaves the menu. If it has only run out, switch it off instead.',
  },
  overlays: {
    icon: Frame,
    noun: 'overlay',
    listTitle: 'Overlays',
    tileTitle: 'Overlays',
    emptyMessage: 'An overlay is a 3:4 PNG frame for the photo booth.',
    deleteMessage: 'It leaves the booth. Photos already taken keep it.',
  },
  perks: {
    icon: Gift,
    noun: 'perk',
    listTitle: 'Perks',
    tileTitle: 'Perks',
    emptyMessage: 'Give members something to spend their points on.',
    deleteMessage:
      'Members can no longer redeem it. The ledger keeps its name.',
  },
  announcements: {
    icon: Megaphone,
    noun: 'announcement',
    listTitle: 'Announcements',
    tileTitle: 'Announce',
    emptyMessage: 'Write a draft, then send it to everyone or to VIPs.',
    deleteMessage:
      'It leaves the app. Notifications already sent can’t be recalled.',
  },
};
