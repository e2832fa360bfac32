import type {FC} from 'react';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Camera, CameraOff, RotateCcw, Settings} from '../../components/icons';
import {useBreakpoints} from '../../components/layout';
import {NumberedList} from '../../components/NumberedList';
import {useOpenSettings} from './systemActions';

export const CameraExplainer: FC<{message: string; lastStep: string}> = ({
  message,
  lastStep,
}) => (
  <EmptyState icon={Camera} title="Turn on your camera" message={message}>
    {!useBreakpoints().isShort && (
      <NumberedList
        items={['Go to Settings', 'Turn on Camera for Houselights', lastStep]}
      />
    )}
    <Button icon={Settings} label="Open Settings" onPress={useOpenSettings()} />
  </EmptyState>
);

export const CameraFailure: FC<{onRetry(): void}> = ({onRetry}) => (
  <EmptyState
    icon={CameraOff}
    title="The camera didn’t start"
    message="Another app may be using it."
    action={{label: 'Try again', icon: RotateCcw, onPress: onRetry}}
  />
);
