import {Fragment, type FC} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {MENU_SECTION_LABELS} from '../../../domain/catalogue/menu';
import type {MenuItem, MenuSection} from '../../../domain/catalogue/types';
import {formatMoney} from '../../../domain/money';
import {Divider} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {Icon} from '../../components/Icon';
import {Ban, Martini, Utensils} from '../../components/icons';
import {
  Backdrop,
  Column,
  layoutStyles,
  Row,
  useBreakpoints,
} from '../../components/layout';
import {PALETTES, type Palette} from '../../components/poster/palettes';
import {traceStar} from '../../components/poster/paths';
import {Rings} from '../../components/Rings';
import {Text} from '../../components/Text';
import type {Tone} from '../../components/tones';
import {RADII, type ColorName} from '../../constants/theme';
import {useVenue} from '../../hooks/useCatalogue';

const Price: FC<{item: MenuItem; color: ColorName}> = ({item, color}) => (
  <Text
    variant="heading"
    color={color}
    style={!item.available && styles.soldOutPrice}>
    {formatMoney(item.priceCents, useVenue().currency)}
  </Text>
);

const ItemChips: FC<{item: MenuItem; tone: Tone}> = ({item, tone}) => (
  <Row wrap gap={6} style={layoutStyles.shrink}>
    {!item.available && <Chip tone="danger" icon={Ban} label="Sold out" />}
    {item.tags.map(tag => (
      <Chip key={tag} tone={tone} label={tag} />
    ))}
  </Row>
);

const SpecialCard: FC<{item: MenuItem; palette: Palette}> = ({
  item,
  palette,
}) => {
  const {isNarrow} = useBreakpoints();
  const artWidth = isNarrow ? 84 : 130;
  return (
    <Column
      accessible
      gap={4}
      style={[
        styles.special,
        {backgroundColor: palette.ground, paddingRight: artWidth + 8},
      ]}>
      <Backdrop style={styles.specialArt}>
        <Rings
          colors={[palette.deep, palette.mid, palette.bright, palette.light]}
          outerSize={artWidth * 1.3}
          innerSize={artWidth * 0.52}
          style={{marginRight: -artWidth * 0.3}}>
          <Svg
            width={artWidth * 0.36}
            height={artWidth * 0.36}
            viewBox="0 0 100 100">
            <Path d={traceStar(50, 50, 50)} fill={palette.ground} />
          </Svg>
        </Rings>
      </Backdrop>
      <Text variant="overline" color="panelAccent">
        Special
      </Text>
      <Text variant={isNarrow ? 'heading' : 'title'} color="white">
        {item.name}
      </Text>
      {item.description !== '' && (
        <Text variant="small" color="white">
          {item.description}
        </Text>
      )}
      <Row wrap gap={10} style={styles.specialPrice}>
        <Price item={item} color="white" />
        <ItemChips item={item} tone="glass" />
      </Row>
    </Column>
  );
};

const ItemRow: FC<{item: MenuItem}> = ({item}) => {
  const color = item.available ? 'ink' : 'muted';
  return (
    <Column accessible gap={3}>
      <Row gap={12} align="flex-start">
        <Text variant="strong" color={color} style={layoutStyles.fill}>
          {item.name}
        </Text>
        <Price item={item} color={color} />
      </Row>
      <Row wrap gap={6} justify="space-between">
        <Text variant="small" color="muted" style={layoutStyles.shrink}>
          {item.description}
        </Text>
        <ItemChips item={item} tone="soft" />
      </Row>
    </Column>
  );
};

export const MenuSectionList: FC<{section: MenuSection; items: MenuItem[]}> = ({
  section,
  items,
}) =>
  section === 'specials' ? (
    <Column gap={10}>
      {items.map((item, index) => (
        <SpecialCard
          key={item.id}
          item={item}
          palette={index % 2 ? PALETTES.lagoon : PALETTES.ember}
        />
      ))}
    </Column>
  ) : (
    <Column gap={10} style={styles.section}>
      <Row gap={8}>
        <Icon
          icon={section === 'drinks' ? Martini : Utensils}
          color="brandText"
        />
        <Text role="heading" variant="title">
          {MENU_SECTION_LABELS[section]}
        </Text>
      </Row>
      {items.map((item, index) => (
        <Fragment key={item.id}>
          {index > 0 && <Divider />}
          <ItemRow item={item} />
        </Fragment>
      ))}
    </Column>
  );

const styles = StyleSheet.create({
  section: {paddingTop: 6},
  special: {padding: 20, overflow: 'hidden', borderRadius: RADII.poster},
  specialArt: {alignItems: 'flex-end', justifyContent: 'center'},
  specialPrice: {marginTop: 8},
  soldOutPrice: {textDecorationLine: 'line-through'},
});
