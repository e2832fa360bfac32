import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {MIN_TARGET_SIZE, RADII} from '../constants/theme';
import {Icon} from './Icon';
import type {IconComponent} from './icons';
import {Row} from './layout';
import {Text} from './Text';
import {useColors} from './theme';
import {TONES, type Tone} from './tones';
import {Touchable} from './Touchable';
import {useScreenReaderMessage} from './useScreenReaderMessage';

interface NoticeProps {
  icon: IconComponent;
  message: string;
  tone?: Tone;
  action?: {label: string; onPress(): void};
}

export const Notice: FC<NoticeProps> = ({
  icon,
  message,
  tone = 'panel',
  action,
}) => {
  const {background, foreground} = TONES[tone];
  useScreenReaderMessage(message);
  return (
    <Row
      gap={10}
      style={[styles.notice, {backgroundColor: useColors()[background]}]}>
      <Icon icon={icon} size={18} color={foreground} />
      <Text
        role="alert"
        variant="label"
        color={foreground}
        style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text
            variant="label"
            color={tone === 'panel' ? 'panelAccent' : 'ink'}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  notice: {paddingHorizontal: 14, borderRadius: RADII.field},
  message: {flex: 1, paddingVertical: 12},
  action: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
