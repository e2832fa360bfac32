import type {FC} from 'react';
import {useWatch} from 'react-hook-form';
import {
  resolveSchedule,
  validateSchedule,
} from '../../../../../domain/catalogue/schedule';
import {shiftDate} from '../../../../../domain/time/dates';
import {EmptyState} from '../../../../components/EmptyState';
import {FormText} from '../../../../components/FormText';
import {StackHeader} from '../../../../components/Header';
import {Store} from '../../../../components/icons';
import {Column, Row} from '../../../../components/layout';
import {Screen, ScrollBody} from '../../../../components/Screen';
import {SectionHeading} from '../../../../components/SectionHeading';
import {useRuntime} from '../../../../context/RuntimeContext';
import {useCatalogueStatus, useVenue} from '../../../../hooks/useCatalogue';
import {useAppNavigation} from '../../../../navigation/routes';
import {MissingDocument} from '../../../shared/MissingDocument';
import {FormDate} from '../../editor/FormDate';
import {
  FormError,
  FormSwitch,
  FormTime,
  URL_INPUT_PROPS,
} from '../../editor/formFields';
import {FormImage} from '../../editor/FormImage';
import {ContentEditor, type EditorProps} from '../ContentEditor';
import type {EditorDefinition, FieldsProps} from '../editorDefinition';
import {EventActions} from './EventActions';
import {toEventFields, toEventValues, type EventValues} from './eventValues';
import {LineupFields} from './LineupFields';

const TIME_FIELDS = [
  {name: 'doors', label: 'Doors'},
  {name: 'starts', label: 'Show'},
  {name: 'ends', label: 'Ends'},
];

const PictureField: FC = () => (
  <FormImage
    name="imageUrl"
    label="Picture"
    posterName={useWatch<EventValues, 'title'>({name: 'title'})}
  />
);

const EventFields: FC<FieldsProps<'events'>> = ({document, ...actionProps}) => (
  <>
    {document && <EventActions {...actionProps} event={document} />}
    <FormText name="title" label="Title" autoCapitalize="words" />
    <FormDate name="night" label="Date" />
    <Column gap={6}>
      <Row gap={8} align="flex-end">
        {TIME_FIELDS.map(field => (
          <Column key={field.name} fill>
            <FormTime {...field} />
          </Column>
        ))}
      </Row>
      {TIME_FIELDS.map(({name}) => (
        <FormError key={name} name={name} />
      ))}
    </Column>
    <LineupFields />
    <SectionHeading title="Details" detail="All optional" />
    <FormText
      name="genres"
      label="Genres"
      hint="Filled in from the lineup. Separate them with commas."
      autoCapitalize="words"
    />
    <FormText
      name="coverText"
      label="Cover"
      hint="Like “Free” or “15 at the door”."
    />
    <FormText name="agePolicy" label="Age policy" />
    <FormText multiline name="description" label="Description" />
    <FormText {...URL_INPUT_PROPS} name="ticketUrl" label="Ticket link" />
    <FormSwitch name="soldOut" label="Sold out" />
    <PictureField />
  </>
);

const definition: EditorDefinition<'events', EventValues> = {
  kind: 'events',
  Fields: EventFields,
  copyOverrides: {night: '', status: 'scheduled', soldOut: false},
  toValues: toEventValues,
  toFields: toEventFields,
  checkFields: (fields, {catalogue}) => {
    const {timeZone, uses24Hours} = catalogue.getState().settings;
    return validateSchedule(resolveSchedule(fields, timeZone), uses24Hours);
  },
  getCarriedValues: ({night, doors, starts, ends, agePolicy}) => ({
    night: shiftDate(night, 1),
    doors,
    starts,
    ends,
    agePolicy,
  }),
};

export const EventEditor: FC<EditorProps> = props => {
  const navigation = useAppNavigation();
  const {connection} = useRuntime();
  const status = useCatalogueStatus();
  if (useVenue().currency !== null) {
    return <ContentEditor {...props} definition={definition} />;
  }
  if (status !== 'loaded') {
    return (
      <MissingDocument
        noun="Event"
        status={status}
        retry={connection.retry}
        onBack={props.onClose}
      />
    );
  }
  return (
    <Screen>
      <StackHeader title="New event" onBack={props.onClose} />
      <ScrollBody>
        <EmptyState
          icon={Store}
          title="Set up your venue first"
          message="Show times depend on the venue’s time zone."
          action={{
            label: 'Venue settings',
            onPress: () => navigation.navigate('VenueSettings'),
          }}
        />
      </ScrollBody>
    </Screen>
  );
};
