import type {FC} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {StackHeader} from '../../components/Header';
import {Search} from '../../components/icons';
import {LoadState} from '../../components/LoadState';
import {Screen, ScrollBody} from '../../components/Screen';
import type {LoadedDocument} from '../../hooks/useContent';

interface MissingDocumentProps
  extends Pick<LoadedDocument<unknown>, 'status' | 'retry'> {
  /** Capitalised, as in "Show". */
  noun: string;
  onBack(): void;
}

/** The screen of a document that is loading, unreachable or deleted. */
export const MissingDocument: FC<MissingDocumentProps> = ({
  noun,
  status,
  retry,
  onBack,
}) => (
  <Screen>
    <StackHeader title={noun} onBack={onBack} />
    <ScrollBody>
      {status === 'loaded' ? (
        <EmptyState
          icon={Search}
          title={`${noun} not found`}
          message="The venue may have removed it."
          action={{label: 'Go back', onPress: onBack}}
        />
      ) : (
        <LoadState status={status} onRetry={retry} />
      )}
    </ScrollBody>
  </Screen>
);
