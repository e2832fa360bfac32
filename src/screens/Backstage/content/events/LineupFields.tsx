import {useState, type FC} from 'react';
import {useFieldArray, useFormContext} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {splitTagList} from '../../../../../domain/catalogue/tags';
import {LIMITS} from '../../../../../domain/limits';
import {
  addHour,
  formatClockTime,
  parseClockTime,
} from '../../../../../domain/time/clockTime';
import {Button} from '../../../../components/Button';
import {Card} from '../../../../components/Card';
import {IconButton} from '../../../../components/IconButton';
import {Plus, X} from '../../../../components/icons';
import {
  Column,
  layoutStyles,
  Row,
  useBreakpoints,
} from '../../../../components/layout';
import {SectionHeading} from '../../../../components/SectionHeading';
import {Text} from '../../../../components/Text';
import {useCatalogue, useVenue} from '../../../../hooks/useCatalogue';
import {Thumbnail} from '../../../shared/Artwork';
import {FormError, FormTime} from '../../editor/formFields';
import {ArtistPickerSheet, type PickedArtist} from './ArtistPickerSheet';
import type {EventValues} from './eventValues';

export const LineupFields: FC = () => {
  const {getValues, setValue} = useFormContext<EventValues>();
  const slots = useFieldArray<EventValues>({name: 'slots'});
  const artistsById = useCatalogue(catalogue => catalogue.artistsById);
  const {uses24Hours} = useVenue();
  const {isNarrow} = useBreakpoints();
  const [isPicking, setIsPicking] = useState(false);
  const isFull = slots.fields.length >= LIMITS.slotCount;

  const suggestSetTime = () => {
    const lastSetTime = parseClockTime(
      getValues('slots').at(-1)?.time ?? '',
      uses24Hours,
    ).value;
    return lastSetTime
      ? formatClockTime(addHour(lastSetTime), uses24Hours)
      : getValues('starts');
  };

  const addArtist = ({id, name, genres}: PickedArtist) => {
    slots.append(
      {artistId: id, artistName: name, time: suggestSetTime()},
      {shouldFocus: false},
    );
    const mergedGenres = splitTagList([getValues('genres'), ...genres].join());
    if (mergedGenres.length <= LIMITS.tagCount) {
      setValue('genres', mergedGenres.join(', '), {shouldDirty: true});
    }
    setIsPicking(false);
  };

  return (
    <>
      <SectionHeading title="Lineup" detail="Shown in set order" />
      <Card>
        {slots.fields.map(({id, artistId, artistName}, index) => (
          <Column key={id} gap={6}>
            <Row gap={8} style={styles.slot}>
              {!isNarrow && (
                <Thumbnail
                  name={artistName}
                  imageUrl={artistsById[artistId]?.imageUrl}
                  size={36}
                />
              )}
              <Text variant="label" numberOfLines={3} style={layoutStyles.fill}>
                {artistName}
              </Text>
              <View style={styles.time}>
                <FormTime
                  isLabelHidden
                  name={`slots.${index}.time`}
                  label={`Set time for ${artistName}`}
                />
              </View>
              <IconButton
                tone="plain"
                icon={X}
                label={`Remove ${artistName}`}
                onPress={() => slots.remove(index)}
              />
            </Row>
            <FormError name={`slots.${index}.time`} />
            <FormError name={`slots.${index}.artistId`} />
          </Column>
        ))}
        <Button
          size="small"
          tone="soft"
          icon={Plus}
          label={isFull ? `${LIMITS.slotCount} sets at most` : 'Add artist'}
          disabled={isFull}
          onPress={() => setIsPicking(true)}
        />
      </Card>
      {isPicking && (
        <ArtistPickerSheet
          onPick={addArtist}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  slot: {marginRight: -10},
  time: {width: 96, marginRight: -6},
});
