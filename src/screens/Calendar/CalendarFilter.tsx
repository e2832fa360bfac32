import {memo, useCallback, useMemo, useState} from 'react';
import {useStore} from 'zustand';
import {dedupeBy} from '../../../domain/arrays';
import {countTags, hasTag, type Tag} from '../../../domain/catalogue/tags';
import type {VenueEvent} from '../../../domain/catalogue/types';
import {FilterBar, FilterChip} from '../../components/Chip';
import {IconButton} from '../../components/IconButton';
import {Heart, Search} from '../../components/icons';
import {useRuntime} from '../../context/RuntimeContext';
import {useProfileValue} from '../../hooks/useAccount';
import {useAppNavigation} from '../../navigation/routes';

interface CalendarFilter {
  genres: Tag[];
  genre: Tag | null;
  /** Null for a guest, who follows nobody. */
  isFollowingOnly: boolean | null;
  isActive: boolean;
  matchingEvents: VenueEvent[];
  setGenre(genre: Tag | null): void;
  setFollowingOnly(isOn: boolean): void;
  clear(): void;
}

export const useCalendarFilter = (events: VenueEvent[]): CalendarFilter => {
  const {genreFilter} = useRuntime().local;
  const genre = useStore(genreFilter);
  const follows = useProfileValue(profile => profile?.follows);
  const [isFollowingSelected, setFollowingOnly] = useState(false);
  const eventGenres = useMemo(
    () => countTags(events.map(event => event.genres)),
    [events],
  );
  const setGenre = useCallback(
    (tag: Tag | null) =>
      genreFilter.save(tag && {key: tag.key, label: tag.label}),
    [genreFilter],
  );

  return useMemo(() => {
    const isFollowingOnly = follows ? isFollowingSelected : null;
    return {
      // A remembered genre keeps its chip after its last show has passed.
      genres: dedupeBy(
        [...eventGenres, ...(genre ? [genre] : [])],
        tag => tag.key,
      ),
      genre,
      isFollowingOnly,
      isActive: Boolean(genre ?? isFollowingOnly),
      matchingEvents: events
        .filter(event => !genre || hasTag(event.genres, genre.key))
        .filter(
          event =>
            !isFollowingOnly ||
            event.artistIds.some(id => follows?.includes(id)),
        ),
      setGenre,
      setFollowingOnly,
      clear: () => {
        genreFilter.clear();
        setFollowingOnly(false);
      },
    };
  }, [
    events,
    eventGenres,
    genre,
    genreFilter,
    follows,
    isFollowingSelected,
    setGenre,
  ]);
};

const SearchButton = memo(() => {
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={Search}
      label="Search shows and artists"
      onPress={() => navigation.navigate('Search')}
    />
  );
});

const FollowingChip = memo<{
  isSelected: boolean;
  onChange(isOn: boolean): void;
}>(({isSelected, onChange}) => (
  <FilterChip
    role="checkbox"
    icon={Heart}
    label="Following"
    isSelected={isSelected}
    onPress={() => onChange(!isSelected)}
  />
));

const GenreChip = memo<{
  genre: Tag;
  isSelected: boolean;
  onChange(genre: Tag | null): void;
}>(({genre, isSelected, onChange}) => (
  <FilterChip
    label={genre.label}
    isSelected={isSelected}
    onPress={() => onChange(isSelected ? null : genre)}
  />
));

export const CalendarFilterBar = memo<{filter: CalendarFilter}>(({filter}) => (
  <FilterBar>
    <SearchButton />
    <FilterChip
      label="All"
      isSelected={!filter.isActive}
      onPress={filter.clear}
    />
    {filter.isFollowingOnly !== null && (
      <FollowingChip
        isSelected={filter.isFollowingOnly}
        onChange={filter.setFollowingOnly}
      />
    )}
    {filter.genres.map(genre => (
      <GenreChip
        key={genre.key}
        genre={genre}
        isSelected={genre.key === filter.genre?.key}
        onChange={filter.setGenre}
      />
    ))}
  </FilterBar>
));
