import type {FC} from 'react';
import {CATALOGUE_ID} from '../../../domain/catalogue/partitions';
import {saveVenueSchema} from '../../../domain/catalogue/schemas';
import {
  DEFAULT_VENUE_SETTINGS,
  type VenueSettings,
} from '../../../domain/catalogue/types';
import {FormText} from '../../components/FormText';
import {showToast} from '../../components/Toast';
import {useRuntime} from '../../context/RuntimeContext';
import {useCatalogueStatus, useVenue} from '../../hooks/useCatalogue';
import {useAppNavigation} from '../../navigation/routes';
import {MissingDocument} from '../shared/MissingDocument';
import {EditorShell} from './editor/EditorShell';
import {FormChoice, FormSwitch} from './editor/formFields';
import {validateFields} from './editor/validateFields';
import {useUnsavedChangesGuard} from './editor/useUnsavedChangesGuard';

const WEEKDAY_OPTIONS = [
  {value: 0, label: 'Sunday'},
  {value: 1, label: 'Monday'},
  {value: 6, label: 'Saturday'},
];

const toFormState = ({version, ...settings}: VenueSettings) => ({
  version,
  values: {
    ...settings,
    ...(settings.currency === null && {
      name: '',
      timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    }),
    currency: settings.currency ?? '',
    address: settings.address ?? '',
    contactEmail: settings.contactEmail ?? '',
  },
});

export const VenueSettingsScreen: FC = () => {
  const navigation = useAppNavigation();
  const {api, connection} = useRuntime();
  const venue = useVenue();
  const status = useCatalogueStatus();
  const guard = useUnsavedChangesGuard();

  if (status !== 'loaded') {
    return (
      <MissingDocument
        noun="Venue"
        status={status}
        retry={connection.retry}
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <EditorShell
      title="Venue"
      saveLabel="Save venue"
      initialState={toFormState(venue)}
      parseValues={values => validateFields(saveVenueSchema, () => values)}
      save={(fields, version) => api.call('saveVenue', {...fields, version})}
      fetchLatest={async () =>
        toFormState(
          (await api.fetchDocument('venue', CATALOGUE_ID))?.settings ??
            DEFAULT_VENUE_SETTINGS,
        )
      }
      onDirtyChange={guard.setDirty}
      onBack={navigation.goBack}
      onSaved={() => {
        showToast('Venue saved');
        guard.runUnguarded(navigation.goBack);
      }}>
      <FormText name="name" label="Venue name" autoCapitalize="words" />
      <FormText
        name="timeZone"
        label="Time zone"
        hint="Its main city, like New York. Upcoming shows keep their clock times."
        autoCorrect={false}
      />
      <FormText
        name="currency"
        label="Currency"
        hint="Three letters, like USD or EUR."
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormSwitch
        name="uses24Hours"
        label="24-hour clock"
        subtitle="21:00 in place of 9:00 PM"
      />
      <FormChoice
        name="firstWeekday"
        label="The week starts on"
        options={WEEKDAY_OPTIONS}
      />
      <FormText name="address" label="Address" />
      <FormText
        name="contactEmail"
        label="Contact email"
        hint="Shown on the About and privacy pages."
        inputMode="email"
        autoCapitalize="none"
      />
      {guard.sheet}
    </EditorShell>
  );
};
