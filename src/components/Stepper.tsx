import {memo, type PropsWithChildren} from 'react';
import {IconButton} from './IconButton';
import {ChevronLeft, ChevronRight} from './icons';
import {Row} from './layout';

interface StepperProps {
  /** Completes the labels "Previous …" and "Next …". */
  unit: string;
  isNextDisabled?: boolean;
  onStep(offset: -1 | 1): void;
}

/** Previous and next buttons, on either side of its children. */
export const Stepper = memo<PropsWithChildren<StepperProps>>(
  ({unit, isNextDisabled, onStep, children}) => (
    <Row gap={8} justify="space-between">
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${unit}`}
        onPress={() => onStep(-1)}
      />
      {children}
      <IconButton
        icon={ChevronRight}
        label={`Next ${unit}`}
        disabled={isNextDisabled}
        onPress={() => onStep(1)}
      />
    </Row>
  ),
);
