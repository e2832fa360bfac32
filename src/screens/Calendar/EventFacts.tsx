import type {FC} from 'react';
import {splitIntoChunks} from '../../../domain/arrays';
import type {VenueEvent} from '../../../domain/catalogue/types';
import {formatClockTime} from '../../../domain/time/clockTime';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Clock, DoorOpen, IdCard, Ticket} from '../../components/icons';
import {Column, Row} from '../../components/layout';
import {Text} from '../../components/Text';
import {useVenue} from '../../hooks/useCatalogue';

export const EventFacts: FC<{event: VenueEvent}> = ({event}) => {
  const {uses24Hours} = useVenue();
  const facts = [
    {
      icon: DoorOpen,
      label: 'Doors',
      value: formatClockTime(event.doors, uses24Hours),
    },
    {
      icon: Clock,
      label: 'Show',
      value: formatClockTime(event.starts, uses24Hours),
    },
    {icon: IdCard, label: 'Age', value: event.agePolicy},
    {icon: Ticket, label: 'Cover', value: event.coverText},
  ].filter(fact => fact.value);

  return (
    <Card variant="sunken">
      {splitIntoChunks(facts, 2).map((pair, index) => (
        <Row key={index} gap={10} align="flex-start">
          {pair.map(({icon, label, value}) => (
            <Row key={label} accessible fill gap={10}>
              <Icon icon={icon} color="brandText" />
              <Column fill>
                <Text variant="caption" color="muted">
                  {label}
                </Text>
                <Text variant="strong">{value}</Text>
              </Column>
            </Row>
          ))}
        </Row>
      ))}
    </Card>
  );
};
