import {memo, useState, type FC} from 'react';
import {Platform} from 'react-native';
import {Button} from '../../components/Button';
import {CalendarPlus, MicVocal, Share} from '../../components/icons';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {useRuntime} from '../../context/RuntimeContext';
import {useAppNavigation} from '../../navigation/routes';
import {openExternalUrl, showShareError} from '../shared/systemActions';

export const useCalendarFeedUrl = (): string =>
  `${useRuntime().backend.functionsUrl}/calendarFeed`;

export const ArtistDirectoryLink: FC = () => {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={MicVocal}
      title="All artists"
      subtitle="Everyone who plays here"
      onPress={() => navigation.navigate('Artists')}
    />
  );
};

const SubscribeSheet: FC<{onClose(): void}> = ({onClose}) => {
  const {shareText} = useRuntime();
  const feedUrl = useCalendarFeedUrl();
  return (
    <Sheet title="Subscribe to our shows" onClose={onClose}>
      <Text color="muted">
        Add this address to your calendar, under “From URL”. New shows and
        changes then arrive by themselves.
      </Text>
      <Text selectable variant="label">
        {feedUrl}
      </Text>
      {/* Android has no built-in handler for webcal links. */}
      {Platform.OS !== 'android' && (
        <Button
          icon={CalendarPlus}
          label="Open in my calendar"
          onPress={() => openExternalUrl(feedUrl.replace(/^https?/, 'webcal'))}
        />
      )}
      <Button
        tone="soft"
        icon={Share}
        label="Copy or share"
        onPress={() => shareText(feedUrl).catch(showShareError)}
      />
    </Sheet>
  );
};

export const CalendarLinks = memo(() => {
  const [isSubscribing, setIsSubscribing] = useState(false);
  return (
    <>
      <ArtistDirectoryLink />
      <ListRow
        icon={CalendarPlus}
        title="Subscribe"
        subtitle="Every show in your own calendar"
        onPress={() => setIsSubscribing(true)}
      />
      {isSubscribing && (
        <SubscribeSheet onClose={() => setIsSubscribing(false)} />
      )}
    </>
  );
});
