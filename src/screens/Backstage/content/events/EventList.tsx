import {useState, type FC} from 'react';
import {SegmentedTabs} from '../../../../components/SegmentedTabs';
import {
  usePastEventSearch,
  useUpcomingEventSearch,
} from '../../../../hooks/useEventSearch';
import {ShowRow} from '../../../shared/ShowRow';
import {ContentList, type ListProps} from '../ContentList';

const PERIOD_OPTIONS = [
  {value: 'upcoming', label: 'Upcoming'},
  {value: 'past', label: 'Past'},
] as const;

export const EventList: FC<ListProps> = props => {
  const [query, setQuery] = useState('');
  const [period, setPeriod] = useState<'upcoming' | 'past'>('upcoming');
  const lists = {
    upcoming: useUpcomingEventSearch(query),
    past: usePastEventSearch(query, period === 'past'),
  };
  return (
    <ContentList
      {...props}
      kind="events"
      list={lists[period]}
      query={query}
      onChangeQuery={setQuery}
      controls={
        <SegmentedTabs
          options={PERIOD_OPTIONS}
          value={period}
          onChange={setPeriod}
        />
      }
      renderRow={(event, rowProps) => <ShowRow {...rowProps} event={event} />}
    />
  );
};
