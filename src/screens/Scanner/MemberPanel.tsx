import {useState, type FC} from 'react';
import {Animated, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {ScanAction} from '../../../domain/rewards/types';
import {formatCount} from '../../../domain/text';
import {Avatar} from '../../components/Avatar';
import {IconButton} from '../../components/IconButton';
import {CirclePlus, Gift, X} from '../../components/icons';
import {Column, Row, useBreakpoints} from '../../components/layout';
import {useRiseStyle} from '../../components/motion';
import {getContentStyle} from '../../components/Screen';
import {SegmentedTabs, type Option} from '../../components/SegmentedTabs';
import {Text} from '../../components/Text';
import {createThemedStyles} from '../../components/theme';
import {TierChip} from '../../components/TierCard';
import {RADII, STAFF_TARGET_SIZE} from '../../constants/theme';
import {useAppNavigation} from '../../navigation/routes';
import {AwardForm} from './AwardForm';
import type {ActionFormProps} from './ConfirmBar';
import {RedeemForm} from './RedeemForm';

const LONG_NAME_LENGTH = 16;

const ACTION_OPTIONS: Array<Option<ScanAction>> = [
  {value: 'earn', label: 'Award', icon: CirclePlus},
  {value: 'redeem', label: 'Redeem', icon: Gift},
];

export const MemberPanel: FC<ActionFormProps & {initialAction: ScanAction}> = ({
  member,
  session,
  initialAction,
}) => {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const {top, bottom} = useSafeAreaInsets();
  const {isShort, isNarrow} = useBreakpoints();
  const [selectedAction, setSelectedAction] = useState(initialAction);
  const {pendingRequest} = session;
  const action = pendingRequest?.action ?? selectedAction;
  const options = ACTION_OPTIONS.filter(option => member.scanIds[option.value]);
  const spacing = isShort ? 6 : 10;
  const ActionForm = action === 'earn' ? AwardForm : RedeemForm;

  return (
    <View
      style={[styles.backdrop, {paddingTop: top + (isShort ? 0 : spacing)}]}>
      <Animated.View
        style={[
          getContentStyle('sheet'),
          styles.panel,
          {
            gap: spacing,
            paddingTop: 2 * spacing,
            paddingBottom: bottom + 2 * spacing,
          },
          useRiseStyle().panel,
        ]}>
        <Row gap={12}>
          {!isNarrow && <Avatar name={member.displayName} size={52} />}
          <Column fill gap={2}>
            <Text
              role="heading"
              variant={
                member.displayName.length > LONG_NAME_LENGTH
                  ? 'heading'
                  : 'title'
              }
              numberOfLines={isShort ? 1 : 2}
              maxFontSizeMultiplier={1.2}>
              {member.displayName}
            </Text>
            <Row wrap gap={8}>
              <TierChip tier={member.tier} />
              <Text variant="strong">
                {formatCount(member.pointsBalance, 'point')}
              </Text>
            </Row>
          </Column>
          {/* An unanswered action must be settled before another scan. */}
          <IconButton
            tone="neutral"
            icon={X}
            size={STAFF_TARGET_SIZE}
            label={pendingRequest ? 'Close scanner' : 'Back to the camera'}
            onPress={pendingRequest ? navigation.goBack : session.showCamera}
          />
        </Row>
        {options.length > 1 && (
          <SegmentedTabs
            options={options}
            value={action}
            height={STAFF_TARGET_SIZE}
            onChange={setSelectedAction}
          />
        )}
        <ActionForm member={member} session={session} />
      </Animated.View>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: colors.backdrop,
  },
  panel: {
    flex: 1,
    maxHeight: 860,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
}));
