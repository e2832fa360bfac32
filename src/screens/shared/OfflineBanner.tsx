import type {FC} from 'react';
import {formatInstant} from '../../../domain/time/nights';
import {WifiOff} from '../../components/icons';
import {Notice} from '../../components/Notice';
import {useRuntime} from '../../context/RuntimeContext';
import {useCatalogue, useVenue} from '../../hooks/useCatalogue';
import {useIsCacheOutdated, useIsOnline} from '../../hooks/useConnection';
import {useTonight} from '../../hooks/useVenueTime';

const RetryNotice: FC<{message: string}> = ({message}) => (
  <Notice
    icon={WifiOff}
    message={message}
    action={{label: 'Retry', onPress: useRuntime().connection.retry}}
  />
);

/** Says how old the cached catalogue is, while it cannot be confirmed. */
export const OfflineBanner: FC = () => {
  const isOutdated = useIsCacheOutdated();
  const updatedAt = useCatalogue(catalogue =>
    isOutdated ? catalogue.updatedAt : null,
  );
  const venue = useVenue();
  const tonight = useTonight();
  return (
    updatedAt !== null && (
      <RetryNotice
        message={`Offline, last updated ${formatInstant(
          updatedAt,
          tonight,
          venue,
        )}`}
      />
    )
  );
};

/** Says why an action is disabled, while the server is out of reach. */
export const OfflineNotice: FC<{message: string}> = ({message}) =>
  !useIsOnline() && <RetryNotice message={`You’re offline. ${message}`} />;
