import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {FC} from 'react';
import type {ContentKind} from '../../domain/catalogue/types';

export type TabParams = {
  Tonight: undefined;
  Calendar: undefined;
  Booth: undefined;
  Wall: undefined;
  Me: undefined;
};

/** An empty target creates a document. */
export interface EditorTarget {
  id?: string;
  copyOfId?: string;
}

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  EventDetail: {eventId: string};
  Search: undefined;
  Artists: undefined;
  ArtistProfile: {artistId: string};
  Menu: undefined;
  BoothPreview: {photoUri: string};
  PhotoViewer: {photoUrl: string; authorName: string};
  Announcements: undefined;
  Announcement: {announcementId: string};
  About: undefined;
  Licences: undefined;
  MagicLink: {token?: string} | undefined;

  SignIn: {purpose: 'reminder' | 'follow' | 'post' | 'report'} | undefined;

  MyQr: {perkId?: string} | undefined;
  Perks: undefined;
  History: undefined;
  Compose: undefined;
  Settings: undefined;
  EditProfile: undefined;
  NotificationSettings: undefined;
  BlockedPeople: undefined;
  DeleteAccount: undefined;

  MyCard: undefined;
  Scanner: undefined;
  AddStaff: undefined;
  Ledger: undefined;
  Team: undefined;
  VenueSettings: undefined;
  ContentList: {kind: ContentKind};
  ContentEditor: EditorTarget & {kind: ContentKind};
  Moderation: undefined;
  BlockedWords: undefined;
  MutedMembers: undefined;
};

export type StackScreen<Name extends keyof StackParams> = FC<
  NativeStackScreenProps<StackParams, Name>
>;

export const useAppNavigation = (): NativeStackNavigationProp<StackParams> =>
  useNavigation<NativeStackNavigationProp<StackParams>>();
