import {memo} from 'react';
import {BACKSPACE_KEY} from '../../../domain/rewards/awardEntry';
import {Icon} from '../../components/Icon';
import {Delete} from '../../components/icons';
import {Column, Row, useBreakpoints} from '../../components/layout';
import {Text} from '../../components/Text';
import {createThemedStyles} from '../../components/theme';
import {Touchable} from '../../components/Touchable';
import {RADII, STAFF_TARGET_SIZE} from '../../constants/theme';

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', BACKSPACE_KEY],
];

const KEY_LABELS: Record<string, string> = {
  '.': 'Decimal point',
  [BACKSPACE_KEY]: 'Delete digit',
};

interface KeypadProps {
  hasDecimalPoint: boolean;
  disabled: boolean;
  onPressKey(key: string): void;
}

export const Keypad = memo<KeypadProps>(
  ({hasDecimalPoint, disabled, onPressKey}) => {
    const styles = useStyles();
    const {isShort} = useBreakpoints();
    const gap = isShort ? 4 : 8;

    const renderKey = (key: string) => {
      const isDisabled = disabled || (key === '.' && !hasDecimalPoint);
      const color = isDisabled ? 'outline' : 'ink';
      return (
        <Touchable
          key={key}
          aria-label={KEY_LABELS[key]}
          disabled={isDisabled}
          onPress={() => onPressKey(key)}
          style={[styles.key, isShort && styles.shortKey]}>
          {key === BACKSPACE_KEY ? (
            <Icon icon={Delete} size={28} color={color} />
          ) : (
            <Text variant="keypad" color={color}>
              {key}
            </Text>
          )}
        </Touchable>
      );
    };

    return (
      <Column gap={gap}>
        {KEY_ROWS.map((keys, index) => (
          <Row key={index} gap={gap}>
            {keys.map(renderKey)}
          </Row>
        ))}
      </Column>
    );
  },
);

const useStyles = createThemedStyles(colors => ({
  key: {
    flex: 1,
    height: 66,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
    backgroundColor: colors.sunken,
  },
  shortKey: {height: STAFF_TARGET_SIZE},
}));
