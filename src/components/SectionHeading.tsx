import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {Button, type ButtonProps} from './Button';
import {Row} from './layout';
import {Text} from './Text';

interface SectionHeadingProps {
  title: string;
  detail?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'aria-label'>;
}

export const SectionHeading: FC<SectionHeadingProps> = ({
  title,
  detail,
  action,
}) => (
  <Row wrap justify="space-between" style={styles.row}>
    <Text role="heading" variant="heading" style={styles.title}>
      {title}
    </Text>
    {detail ? (
      <Text variant="small" color="muted">
        {detail}
      </Text>
    ) : null}
    {action && (
      <Button {...action} tone="link" size="small" style={styles.action} />
    )}
  </Row>
);

const styles = StyleSheet.create({
  row: {columnGap: 12, marginTop: 4},
  title: {maxWidth: '100%'},
  action: {marginVertical: -10, marginHorizontal: -12},
});
