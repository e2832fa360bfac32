import {memo, useMemo, useState} from 'react';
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
      setGenre: tag =>
        genreFilter.save(tag && {key: tag.key, label: tag.label}),
      setFollowingOnly,
      clear: () => {
        genreFilter.clear();
        setFollowingOnly(false);
      },
    };
  }, [events, eventGenres, genre, genreFilter, follows, isFollowingSelected]);
};

export const CalendarFilterBar = memo<{filter: CalendarFilter}>(({filter}) => {
  const navigation = useAppNavigation();
  return (
    <FilterBar>
      <IconButton
        icon={Search}
        label="Search shows and artists"
        onPress={() => navigation.navigate('Search')}
      />
      <FilterChip
        label="All"
        isSelected={!filter.isActive}
        onPress={filter.clear}
      />
      {filter.isFollowingOnly !== null && (
        <FilterChip
          role="checkbox"
          icon={Heart}
          label="Following"
          isSelected={filter.isFollowingOnly}
          onPress={() => filter.setFollowingOnly(!filter.isFollowingOnly)}
        />
      )}
      {filter.genres.map(genre => {
        const isSelected = genre.key === filter.genre?.key;
        return (
          <FilterChip
            key={genre.key}
            label={genre.label}
            isSelected={isSelected}
            onPress={() => filter.setGenre(isSelected ? null : genre)}
          />
        );
      })}
    </FilterBar>
  );
});
