import {useState, type FC} from 'react';
import {matchesSearch} from '../../../../domain/catalogue/search';
import {AUDIENCES, type Announcement} from '../../../../domain/catalogue/types';
import {queryAll} from '../../../../domain/queries';
import {formatCount, joinDetails} from '../../../../domain/text';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {FormText} from '../../../components/FormText';
import {Info, Send} from '../../../components/icons';
import {ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {showToast} from '../../../components/Toast';
import {useRuntime} from '../../../context/RuntimeContext';
import {useLiveList} from '../../../hooks/useLiveList';
import {FormChoice} from '../editor/formFields';
import {ContentEditor, type EditorProps} from './ContentEditor';
import {ContentList, type ListProps, type RowProps} from './ContentList';
import type {EditorDefinition, FieldsProps} from './editorDefinition';

const AUDIENCE_LABELS = {all: 'Everyone', vip: 'VIPs'};

const describeReach = (recipientCount: number) =>
  recipientCount > 0
    ? `Reached ${formatCount(recipientCount, 'member')} by push`
    : 'In the app only, no push';

const AnnouncementRow: FC<RowProps & {announcement: Announcement}> = ({
  announcement,
  isSelected,
  onPress,
}) => {
  const {api, push} = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  const {id, title, body, audience, sentAt, recipientCount} = announcement;
  const pushNote = push ? ' Members who opted in also get a notification.' : '';

  const sendAnnouncement = async () => {
    const {recipients} = await api.call('sendAnnouncement', {
      announcementId: id,
    });
    showToast('Announcement posted', `${describeReach(recipients)}.`);
  };

  return (
    <Card isSelected={isSelected}>
      <ListRow
        variant="flat"
        overline={joinDetails([
          sentAt ? 'Posted' : 'Draft',
          AUDIENCE_LABELS[audience],
        ])}
        title={title}
        subtitle={sentAt ? describeReach(recipientCount) : body}
        onPress={onPress}
      />
      {!sentAt && (
        <Button
          size="small"
          icon={Send}
          label="Send"
          aria-label={`Send ${title}`}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={`Send “${title}”?`}
          message={`${AUDIENCE_LABELS[audience]} will see it in the app.${pushNote} It goes out only once.`}
          confirmLabel="Send announcement"
          onConfirm={sendAnnouncement}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
};

export const AnnouncementList: FC<ListProps> = props => {
  const [query, setQuery] = useState('');
  const list = useLiveList(queryAll('announcements', ['createdAt', 'desc']));
  return (
    <ContentList
      {...props}
      kind="announcements"
      list={{
        ...list,
        items: list.items.filter(({title}) => matchesSearch(title, query)),
      }}
      query={query}
      onChangeQuery={setQuery}
      renderRow={(announcement, rowProps) => (
        <AnnouncementRow {...rowProps} announcement={announcement} />
      )}
    />
  );
};

const toValues = (announcement?: Announcement) => ({
  title: announcement?.title ?? '',
  body: announcement?.body ?? '',
  audience: announcement?.audience ?? 'all',
});

const AnnouncementFields: FC<FieldsProps<'announcements'>> = ({document}) => (
  <>
    <FormText name="title" label="Title" />
    <FormText multiline name="body" label="Message" />
    <FormChoice
      name="audience"
      label="Audience"
      options={AUDIENCES.map(value => ({value, label: AUDIENCE_LABELS[value]}))}
    />
    <Notice
      tone="muted"
      icon={Info}
      message={
        document?.sentAt
          ? 'Already sent. An edit changes it in the app and notifies nobody.'
          : 'This saves a draft. Send it from the list.'
      }
    />
  </>
);

const definition: EditorDefinition<
  'announcements',
  ReturnType<typeof toValues>
> = {
  kind: 'announcements',
  Fields: AnnouncementFields,
  saveLabel: 'Save',
  toValues,
  toFields: values => values,
};

export const AnnouncementEditor: FC<EditorProps> = props => (
  <ContentEditor {...props} definition={definition} />
);
