import type {FC} from 'react';
import {splitTagList} from '../../../../domain/catalogue/tags';
import {queryByField} from '../../../../domain/queries';
import {createStringSchema} from '../../../../domain/schemas';
import {BLOCKED_WORDS_ID} from '../../../../domain/wall/moderation';
import {StackHeader} from '../../../components/Header';
import {IconButton} from '../../../components/IconButton';
import {Ban, X} from '../../../components/icons';
import {ListRow} from '../../../components/ListRow';
import {Screen} from '../../../components/Screen';
import {showErrorToast} from '../../../components/Toast';
import {useCall} from '../../../hooks/useCall';
import {useLiveList} from '../../../hooks/useLiveList';
import {PagedList} from '../../shared/PagedList';
import {SingleFieldForm} from '../../shared/SingleFieldForm';

const wordListSchema = createStringSchema(text => text.trim()).required(
  'Enter a word.',
);

export const BlockedWordsScreen: FC = () => {
  const list = useLiveList(
    queryByField('moderation', '__name__', '==', BLOCKED_WORDS_ID),
  );
  const words = list.items[0]?.words ?? [];
  const change = useCall('saveBlockedWords');

  const removeWord = (word: string) =>
    change.mutate(
      {add: [], remove: [word]},
      {onError: error => showErrorToast('Couldn’t remove it', error)},
    );

  return (
    <Screen>
      <StackHeader title="Blocked words" />
      <PagedList
        list={{...list, items: words.map(id => ({id}))}}
        header={
          <SingleFieldForm
            clearsOnSuccess
            field={{
              name: 'add',
              label: 'Words or phrases',
              hint: 'Separate them with commas.',
              autoCapitalize: 'none',
              autoCorrect: false,
            }}
            schema={wordListSchema}
            submitLabel="Block words"
            onSubmit={text =>
              change.mutateAsync({add: splitTagList(text), remove: []})
            }
          />
        }
        emptyState={{
          icon: Ban,
          title: 'No blocked words',
          message: 'A post with one of these whole words is refused.',
        }}
        renderItem={({id: word}) => (
          <ListRow
            variant="flat"
            title={word}
            trailing={
              <IconButton
                tone="muted"
                icon={X}
                label={`Allow ${word}`}
                onPress={() => removeWord(word)}
              />
            }
          />
        )}
      />
    </Screen>
  );
};
