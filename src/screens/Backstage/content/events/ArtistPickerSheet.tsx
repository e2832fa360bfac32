import {useMutation} from '@tanstack/react-query';
import {useState, type FC} from 'react';
import type {Artist} from '../../../../../domain/catalogue/types';
import {getErrorMessage} from '../../../../../domain/errorMessages';
import {cleanLine, foldText} from '../../../../../domain/text';
import {Button} from '../../../../components/Button';
import {ErrorText} from '../../../../components/Field';
import {Plus} from '../../../../components/icons';
import {Column} from '../../../../components/layout';
import {Sheet} from '../../../../components/Sheet';
import {Text} from '../../../../components/Text';
import {SearchField} from '../../../../components/TextField';
import {useRuntime} from '../../../../context/RuntimeContext';
import {useArtistSearch} from '../../../../hooks/useArtistSearch';
import {generateId} from '../../../../utils/generateId';
import {ArtistRow} from '../../../shared/ArtistRow';

const MAX_ROW_COUNT = 12;

export type PickedArtist = Pick<Artist, 'id' | 'name' | 'genres'>;

interface ArtistPickerSheetProps {
  onPick(artist: PickedArtist): void;
  onClose(): void;
}

export const ArtistPickerSheet: FC<ArtistPickerSheetProps> = ({
  onPick,
  onClose,
}) => {
  const {api} = useRuntime();
  // The id changes only with the name, so that a retry cannot create two artists.
  const [{query, newArtistId}, setSearch] = useState({
    query: '',
    newArtistId: '',
  });
  const {items: artists, status} = useArtistSearch(query);
  const name = cleanLine(query);
  const isNewName =
    name !== '' &&
    status !== 'loading' &&
    !artists.some(artist => foldText(artist.name) === foldText(name));

  const creation = useMutation({
    mutationFn: ({id, ...fields}: PickedArtist) =>
      api.call('saveContent', {kind: 'artists', id, version: 0, fields}),
    onSuccess: (_, artist) => onPick(artist),
  });

  return (
    <Sheet title="Add to the lineup" onClose={onClose}>
      <SearchField
        label="Artist name"
        value={query}
        onChangeText={text =>
          setSearch({query: text, newArtistId: generateId()})
        }
      />
      <ErrorText message={creation.error && getErrorMessage(creation.error)} />
      <Column>
        {artists.slice(0, MAX_ROW_COUNT).map(artist => (
          <ArtistRow
            key={artist.id}
            variant="flat"
            artist={artist}
            onPress={onPick}
          />
        ))}
      </Column>
      {isNewName ? (
        <Button
          icon={Plus}
          label={`New artist “${name}”`}
          isLoading={creation.isPending}
          onPress={() => creation.mutate({id: newArtistId, name, genres: []})}
        />
      ) : (
        <Text variant="small" color="muted">
          Type a name to find an artist or add a new one.
        </Text>
      )}
    </Sheet>
  );
};
