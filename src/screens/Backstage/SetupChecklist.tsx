import type {FC} from 'react';
import type {ContentKind} from '../../../domain/catalogue/types';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Circle, CircleCheck} from '../../components/icons';
import {Column} from '../../components/layout';
import {ListRow} from '../../components/ListRow';
import {SectionHeading} from '../../components/SectionHeading';
import {useCatalogue} from '../../hooks/useCatalogue';
import {useAppNavigation} from '../../navigation/routes';

/** Guides a new venue, and disappears once every step is done. */
export const SetupChecklist: FC = () => {
  const navigation = useAppNavigation();
  const {hasLoaded, settings, events, perks, menuItems} = useCatalogue(
    catalogue => catalogue,
  );
  const createContent = (kind: ContentKind) =>
    navigation.navigate('ContentEditor', {kind});
  const steps = [
    {
      title: 'Set up your venue',
      isDone: settings.currency !== null,
      onPress: () => navigation.navigate('VenueSettings'),
    },
    {
      title: 'Add a show',
      isDone: events.length > 0,
      onPress: () => createContent('events'),
    },
    {
      title: 'Add a perk',
      isDone: perks.length > 0,
      onPress: () => createContent('perks'),
    },
    {
      title: 'Start the menu',
      isDone: menuItems.length > 0,
      onPress: () => createContent('menuItems'),
    },
  ];
  const doneCount = steps.filter(step => step.isDone).length;

  if (!hasLoaded || doneCount === steps.length) {
    return null;
  }
  return (
    <>
      <SectionHeading
        title="Get ready to open"
        detail={`${doneCount} of ${steps.length} done`}
      />
      <Card>
        <Column>
          {steps.map(({title, isDone, onPress}) => (
            <ListRow
              key={title}
              variant="flat"
              title={title}
              subtitle={isDone ? 'Done' : undefined}
              leading={
                <Icon
                  icon={isDone ? CircleCheck : Circle}
                  color={isDone ? 'success' : 'outline'}
                />
              }
              onPress={isDone ? undefined : onPress}
            />
          ))}
        </Column>
      </Card>
    </>
  );
};
