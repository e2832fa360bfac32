import {useState, type FC} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {
  getOverlayStatus,
  type OverlayStatus,
} from '../../../../domain/booth/overlays';
import {matchesSearch} from '../../../../domain/catalogue/search';
import type {Overlay} from '../../../../domain/catalogue/types';
import {joinDetails} from '../../../../domain/text';
import {formatDateNear} from '../../../../domain/time/dates';
import {Chip, type ChipProps} from '../../../components/Chip';
import {FormText} from '../../../components/FormText';
import {ListRow} from '../../../components/ListRow';
import {SamplePortrait} from '../../../components/SamplePortrait';
import {Text} from '../../../components/Text';
import {RADII} from '../../../constants/theme';
import {useCatalogue} from '../../../hooks/useCatalogue';
import {useCachedList} from '../../../hooks/useContent';
import {useTonight} from '../../../hooks/useVenueTime';
import {FormDate} from '../editor/FormDate';
import {FormSwitch} from '../editor/formFields';
import {FormImage} from '../editor/FormImage';
import {ContentEditor, type EditorProps} from './ContentEditor';
import {ContentList, type ListProps} from './ContentList';
import type {EditorDefinition} from './editorDefinition';
import {pickOverlayFile, verifyOverlayUrl} from './overlayChecks';

const STATUS_CHIPS: Record<OverlayStatus, ChipProps> = {
  live: {label: 'Live', tone: 'success'},
  scheduled: {label: 'Scheduled', tone: 'soft'},
  ended: {label: 'Ended', tone: 'muted'},
  inactive: {label: 'Off', tone: 'muted'},
};

const OverlayPreview: FC<{url: string; width: number}> = ({url, width}) => (
  <View aria-hidden style={[styles.preview, {width}]}>
    <SamplePortrait />
    {url !== '' && (
      <Image
        source={{uri: url}}
        resizeMethod="resize"
        style={StyleSheet.absoluteFill}
      />
    )}
  </View>
);

export const OverlayList: FC<ListProps> = props => {
  const [query, setQuery] = useState('');
  const tonight = useTonight();
  const overlays = useCatalogue(catalogue => catalogue.overlays);
  return (
    <ContentList
      {...props}
      kind="overlays"
      list={useCachedList(
        overlays.filter(overlay => matchesSearch(overlay.name, query)),
      )}
      query={query}
      onChangeQuery={setQuery}
      renderRow={(overlay, rowProps) => (
        <ListRow
          {...rowProps}
          leading={<OverlayPreview url={overlay.imageUrl} width={54} />}
          title={overlay.name}
          subtitle={joinDetails([
            overlay.validFrom &&
              `From ${formatDateNear(overlay.validFrom, tonight)}`,
            overlay.validTo &&
              `Until ${formatDateNear(overlay.validTo, tonight)}`,
          ])}
          trailing={
            <Chip {...STATUS_CHIPS[getOverlayStatus(overlay, tonight)]} />
          }
        />
      )}
    />
  );
};

const toValues = (overlay?: Overlay) => ({
  name: overlay?.name ?? '',
  imageUrl: overlay?.imageUrl ?? '',
  active: overlay?.active ?? true,
  validFrom: overlay?.validFrom ?? '',
  validTo: overlay?.validTo ?? '',
});

const renderPreview = (url: string) => <OverlayPreview url={url} width={132} />;

const OverlayFields: FC = () => (
  <>
    <FormText name="name" label="Name" />
    <FormImage
      name="imageUrl"
      label="Overlay"
      pickFile={pickOverlayFile}
      renderPreview={renderPreview}
    />
    <Text variant="small" color="muted">
      A 3:4 PNG, ideally 1200 × 1600, transparent where the photo shows.
    </Text>
    <FormSwitch
      name="active"
      label="Active"
      subtitle="Offered in the booth on its dates"
    />
    <FormDate name="validFrom" label="First night" emptyLabel="No start date" />
    <FormDate name="validTo" label="Last night" emptyLabel="No end date" />
  </>
);

const definition: EditorDefinition<'overlays', ReturnType<typeof toValues>> = {
  kind: 'overlays',
  Fields: OverlayFields,
  toValues,
  toFields: values => values,
  verifyBeforeSave: async ({imageUrl}, {files, document, unsavedUploads}) => {
    const isPastedAddress =
      imageUrl !== document?.imageUrl && !unsavedUploads.has(imageUrl);
    if (isPastedAddress) {
      await verifyOverlayUrl(files, imageUrl);
    }
  },
};

export const OverlayEditor: FC<EditorProps> = props => (
  <ContentEditor {...props} definition={definition} />
);

const styles = StyleSheet.create({
  preview: {
    aspectRatio: 3 / 4,
    overflow: 'hidden',
    borderRadius: RADII.thumbnail,
  },
});
