import {useState, type FC} from 'react';
import type {ContentKind} from '../../../../domain/catalogue/types';
import {EmptyState} from '../../../components/EmptyState';
import {useBreakpoints} from '../../../components/layout';
import {SplitView} from '../../../components/SplitView';
import type {EditorTarget, StackScreen} from '../../../navigation/routes';
import {useUnsavedChangesGuard} from '../editor/useUnsavedChangesGuard';
import {AnnouncementEditor, AnnouncementList} from './announcements';
import {ArtistEditor, ArtistList} from './artists';
import type {EditorProps} from './ContentEditor';
import {CONTENT_LABELS} from './contentLabels';
import type {ListProps} from './ContentList';
import {EventEditor} from './events/EventEditor';
import {EventList} from './events/EventList';
import {MenuItemEditor} from './menuItems/MenuItemEditor';
import {MenuItemList} from './menuItems/MenuItemList';
import {OverlayEditor, OverlayList} from './overlays';
import {PerkEditor, PerkList} from './perks';

const VIEWS: Record<
  ContentKind,
  {List: FC<ListProps>; Editor: FC<EditorProps>}
> = {
  events: {List: EventList, Editor: EventEditor},
  artists: {List: ArtistList, Editor: ArtistEditor},
  menuItems: {List: MenuItemList, Editor: MenuItemEditor},
  overlays: {List: OverlayList, Editor: OverlayEditor},
  perks: {List: PerkList, Editor: PerkEditor},
  announcements: {List: AnnouncementList, Editor: AnnouncementEditor},
};

const getTargetKey = ({id, copyOfId}: EditorTarget) => `${id}/${copyOfId}`;

export const ContentListScreen: StackScreen<'ContentList'> = ({
  route,
  navigation,
}) => {
  const {kind} = route.params;
  const {List, Editor} = VIEWS[kind];
  const {isSplit} = useBreakpoints();
  const guard = useUnsavedChangesGuard();
  const [target, setTarget] = useState<EditorTarget | null>(null);

  const openEditor = (nextTarget: EditorTarget) =>
    isSplit
      ? guard.runGuarded(() => setTarget(nextTarget))
      : navigation.navigate('ContentEditor', {kind, ...nextTarget});

  const detail = target ? (
    <Editor
      key={getTargetKey(target)}
      target={target}
      guard={guard}
      onOpen={setTarget}
      onClose={() => setTarget(null)}
    />
  ) : (
    <EmptyState
      icon={CONTENT_LABELS[kind].icon}
      title="Nothing selected"
      message="Pick one from the list, or add a new one."
    />
  );

  return (
    <SplitView detail={detail}>
      <List selectedId={isSplit ? target?.id : undefined} onOpen={openEditor} />
      {guard.sheet}
    </SplitView>
  );
};

export const ContentEditorScreen: StackScreen<'ContentEditor'> = ({
  route,
  navigation,
}) => {
  const {kind, ...target} = route.params;
  const {Editor} = VIEWS[kind];
  const guard = useUnsavedChangesGuard();
  return (
    <>
      <Editor
        key={getTargetKey(target)}
        target={target}
        guard={guard}
        onOpen={({id, copyOfId}) => navigation.setParams({id, copyOfId})}
        onClose={navigation.goBack}
      />
      {guard.sheet}
    </>
  );
};
