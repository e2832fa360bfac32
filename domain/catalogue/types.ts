import type {Tier} from '../rewards/types';

export const MENU_SECTIONS = ['specials', 'drinks', 'bites'] as const;
export type MenuSection = (typeof MENU_SECTIONS)[number];

export const PERK_ICONS = [
  'gift',
  'drink',
  'food',
  'entry',
  'merch',
  'ticket',
  'music',
] as const;
export type PerkIcon = (typeof PERK_ICONS)[number];

export const AUDIENCES = ['all', 'vip'] as const;
export type Audience = (typeof AUDIENCES)[number];

export interface VenueSettings {
  name: string;
  timeZone: string;
  /** Null only before staff save the settings. */
  currency: string | null;
  uses24Hours: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
  address: string | null;
  contactEmail: string | null;
  version: number;
}

/** In effect until staff save the venue's settings. */
export const DEFAULT_VENUE_SETTINGS: VenueSettings = {
  name: 'Houselights',
  timeZone: 'UTC',
  currency: null,
  uses24Hours: false,
  firstWeekday: 0,
  address: null,
  contactEmail: null,
  version: 0,
};

export interface CatalogueIndex {
  id: string;
  settings: VenueSettings;
  /** A random value per partition, replaced by each edit of that partition. */
  revisions: Record<string, string>;
}

export interface ContentMetadata {
  id: string;
  version: number;
  /** Identifies the input of the last save, to recognise its repeat. */
  fieldsHash: string;
  createdAt: number;
  updatedAt: number;
}

export interface Album {
  title: string;
  year: number | null;
  artworkUrl: string | null;
  storeUrl: string | null;
}

export interface Artist extends ContentMetadata {
  name: string;
  sortName: string;
  bio: string;
  genres: string[];
  imageUrl: string | null;
  catalogueArtistId: number | null;
  albums: Album[];
}

export interface EventSlot {
  artistId: string;
  artistName: string;
  /** Venue wall-clock time. */
  time: string;
  setTime: number;
  order: number;
}

export interface VenueEvent extends ContentMetadata {
  title: string;
  night: string;
  /** Venue wall-clock times. */
  doors: string;
  starts: string;
  ends: string;
  doorsAt: number;
  startsAt: number;
  endsAt: number;
  description: string;
  coverText: string | null;
  agePolicy: string | null;
  status: 'scheduled' | 'cancelled';
  genres: string[];
  imageUrl: string | null;
  ticketUrl: string | null;
  soldOut: boolean;
  artistIds: string[];
  /** In set order. */
  slots: EventSlot[];
}

export interface MenuItem extends ContentMetadata {
  section: MenuSection;
  name: string;
  description: string;
  priceCents: number;
  tags: string[];
  available: boolean;
  sortOrder: number;
}

export interface Overlay extends ContentMetadata {
  name: string;
  imageUrl: string;
  active: boolean;
  validFrom: string | null;
  validTo: string | null;
}

export interface Perk extends ContentMetadata {
  name: string;
  description: string;
  costPoints: number;
  minTier: Tier;
  active: boolean;
  icon: PerkIcon;
}

export interface Announcement extends ContentMetadata {
  title: string;
  body: string;
  audience: Audience;
  /** Null for a draft. */
  sentAt: number | null;
  recipientCount: number;
}

export interface ContentDocuments {
  events: VenueEvent;
  artists: Artist;
  menuItems: MenuItem;
  overlays: Overlay;
  perks: Perk;
  announcements: Announcement;
}

export type ContentKind = keyof ContentDocuments;
