import {useState, type FC} from 'react';
import {useFieldArray, useWatch} from 'react-hook-form';
import {splitTagList} from '../../../../domain/catalogue/tags';
import type {Album, Artist} from '../../../../domain/catalogue/types';
import {LIMITS} from '../../../../domain/limits';
import {parseInteger} from '../../../../domain/parseInteger';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {FormText} from '../../../components/FormText';
import {Plus, Trash} from '../../../components/icons';
import {SectionHeading} from '../../../components/SectionHeading';
import {useArtistSearch} from '../../../hooks/useArtistSearch';
import {ArtistRow} from '../../shared/ArtistRow';
import {URL_INPUT_PROPS} from '../editor/formFields';
import {FormImage} from '../editor/FormImage';
import {ContentEditor, type EditorProps} from './ContentEditor';
import {ContentList, type ListProps} from './ContentList';
import type {EditorDefinition} from './editorDefinition';

export const ArtistList: FC<ListProps> = props => {
  const [query, setQuery] = useState('');
  return (
    <ContentList
      {...props}
      kind="artists"
      list={useArtistSearch(query)}
      query={query}
      onChangeQuery={setQuery}
      renderRow={(artist, rowProps) => (
        <ArtistRow {...rowProps} artist={artist} />
      )}
    />
  );
};

const toAlbumValues = (album?: Album) => ({
  title: album?.title ?? '',
  year: album?.year?.toString() ?? '',
  artworkUrl: album?.artworkUrl ?? '',
  storeUrl: album?.storeUrl ?? '',
});

const toValues = (artist?: Artist) => ({
  name: artist?.name ?? '',
  genres: artist?.genres.join(', ') ?? '',
  bio: artist?.bio ?? '',
  imageUrl: artist?.imageUrl ?? '',
  catalogueArtistId: artist?.catalogueArtistId?.toString() ?? '',
  albums: artist?.albums.map(toAlbumValues) ?? [],
});

type ArtistValues = ReturnType<typeof toValues>;

const AlbumFields: FC<{index: number; onRemove(): void}> = ({
  index,
  onRemove,
}) => {
  const title = useWatch<ArtistValues, `albums.${number}.title`>({
    name: `albums.${index}.title`,
  });
  return (
    <Card role="group" aria-label={`Album ${index + 1}`}>
      <FormText name={`albums.${index}.title`} label="Album title" />
      <FormText
        name={`albums.${index}.year`}
        label="Year"
        inputMode="numeric"
      />
      <FormText
        {...URL_INPUT_PROPS}
        name={`albums.${index}.storeUrl`}
        label="Store link"
      />
      <FormImage
        name={`albums.${index}.artworkUrl`}
        label="Artwork"
        posterName={title}
      />
      <Button
        size="small"
        tone="danger"
        icon={Trash}
        label="Remove album"
        onPress={onRemove}
      />
    </Card>
  );
};

const ArtistFields: FC = () => {
  const albums = useFieldArray<ArtistValues>({name: 'albums'});
  const isFull = albums.fields.length >= LIMITS.albumCount;
  return (
    <>
      <FormText
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormText
        name="genres"
        label="Genres"
        hint="Separate them with commas."
        autoCapitalize="words"
      />
      <FormText multiline name="bio" label="Bio" />
      <FormImage
        name="imageUrl"
        label="Picture"
        posterName={useWatch<ArtistValues, 'name'>({name: 'name'})}
      />
      <SectionHeading title="Albums" />
      {albums.fields.map(({id}, index) => (
        <AlbumFields
          key={id}
          index={index}
          onRemove={() => albums.remove(index)}
        />
      ))}
      <Button
        size="small"
        tone="soft"
        icon={Plus}
        label={isFull ? `${LIMITS.albumCount} albums at most` : 'Add album'}
        disabled={isFull}
        onPress={() => albums.append(toAlbumValues())}
      />
      <FormText
        name="catalogueArtistId"
        label="Catalogue number"
        hint="Optional, for your own records."
        inputMode="numeric"
      />
    </>
  );
};

const definition: EditorDefinition<'artists', ArtistValues> = {
  kind: 'artists',
  Fields: ArtistFields,
  toValues,
  toFields: (values, readField) => ({
    ...values,
    genres: splitTagList(values.genres),
    catalogueArtistId: readField(
      'catalogueArtistId',
      parseInteger(values.catalogueArtistId),
    ),
    albums: values.albums.map((album, index) => ({
      ...album,
      year: readField(`albums[${index}].year`, parseInteger(album.year)),
    })),
  }),
};

export const ArtistEditor: FC<EditorProps> = props => (
  <ContentEditor {...props} definition={definition} />
);
