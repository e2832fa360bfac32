import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {createRange, splitIntoChunks} from '../../domain/arrays';
import {TILE_GAP} from '../constants/theme';
import {Card} from './Card';
import {Icon, IconTile} from './Icon';
import type {IconComponent} from './icons';
import {Column, layoutStyles, Row} from './layout';
import {Text} from './Text';

export interface Tile {
  icon: IconComponent;
  title: string;
  /** A tile with a subtitle has its icon at the side, not on top. */
  subtitle?: string;
  onPress(): void;
}

const TileCard: FC<Tile> = ({icon, title, subtitle, onPress}) =>
  subtitle ? (
    <Card onPress={onPress} style={styles.wideTile}>
      <IconTile icon={icon} />
      <Column fill>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="muted">
          {subtitle}
        </Text>
      </Column>
    </Card>
  ) : (
    <Card onPress={onPress} style={styles.squareTile}>
      <Icon icon={icon} color="brandText" />
      <Text variant="label" align="center" maxFontSizeMultiplier={1.2}>
        {title}
      </Text>
    </Card>
  );

export const TileGrid: FC<{tiles: readonly Tile[]; columnCount: number}> = ({
  tiles,
  columnCount,
}) => (
  <Column gap={TILE_GAP}>
    {splitIntoChunks(tiles, columnCount).map((row, rowIndex) => (
      <Row key={rowIndex} gap={TILE_GAP} align="stretch">
        {createRange(columnCount).map(index => (
          <View key={index} style={layoutStyles.fill}>
            {row[index] && <TileCard {...row[index]} />}
          </View>
        ))}
      </Row>
    ))}
  </Column>
);

const styles = StyleSheet.create({
  wideTile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 11,
  },
  squareTile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 4,
    paddingVertical: 13,
    paddingHorizontal: 2,
  },
});
