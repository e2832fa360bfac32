import {useRef, useState, type FC} from 'react';
import {
  StyleSheet,
  View,
  type NativeScrollEvent,
  type ScrollView,
} from 'react-native';
import {sumBy} from '../../../domain/arrays';
import {MENU_SECTION_LABELS} from '../../../domain/catalogue/menu';
import {countTags, hasTag} from '../../../domain/catalogue/tags';
import {MENU_SECTIONS, type MenuSection} from '../../../domain/catalogue/types';
import {FilterBar, FilterChip} from '../../components/Chip';
import {StackHeader} from '../../components/Header';
import {Martini} from '../../components/icons';
import {Column} from '../../components/layout';
import {useIsMotionReduced} from '../../components/motion';
import {getContentStyle, Screen, ScrollBody} from '../../components/Screen';
import {SegmentedTabs} from '../../components/SegmentedTabs';
import {useRuntime} from '../../context/RuntimeContext';
import {useCatalogue} from '../../hooks/useCatalogue';
import {useCachedList} from '../../hooks/useContent';
import {OfflineBanner} from '../shared/OfflineBanner';
import {ListStatus} from '../shared/PagedList';
import {MenuSectionList} from './MenuSectionList';

const BLOCK_GAP = 16;
const JUMP_DURATION_MS = 900;
const ACTIVE_SECTION_MARGIN = 80;

export const MenuScreen: FC = () => {
  const {getNow} = useRuntime();
  const list = useCachedList(useCatalogue(catalogue => catalogue.menuItems));
  const isMotionReduced = useIsMotionReduced();
  const [tagKey, setTagKey] = useState<string | null>(null);
  const [activeSection, setActiveSection] = useState<MenuSection>();
  const scrollRef = useRef<ScrollView>(null);
  const blockHeights = useRef(new Map<string, number>());
  const jumpEndsAt = useRef(0);

  const tags = countTags(list.items.map(item => item.tags));
  const selectedTag = tags.find(tag => tag.key === tagKey);
  const items = list.items.filter(
    item => !selectedTag || hasTag(item.tags, selectedTag.key),
  );
  const sections = MENU_SECTIONS.filter(section =>
    items.some(item => item.section === section),
  );
  const selectedSection =
    sections.find(section => section === activeSection) ?? sections[0];

  const getSectionOffset = (section: MenuSection) =>
    sumBy(
      ['filters', ...sections.slice(0, sections.indexOf(section))],
      block => (blockHeights.current.get(block) ?? 0) + BLOCK_GAP,
    );

  const jumpToSection = (section: MenuSection) => {
    setActiveSection(section);
    // A short last section never reaches the top, so the jump overrides the offset.
    jumpEndsAt.current = getNow() + JUMP_DURATION_MS;
    scrollRef.current?.scrollTo({
      y: getSectionOffset(section),
      animated: !isMotionReduced,
    });
  };

  const followScroll = ({contentOffset}: NativeScrollEvent) => {
    if (getNow() >= jumpEndsAt.current) {
      const maxOffset = contentOffset.y + ACTIVE_SECTION_MARGIN;
      setActiveSection(
        sections
          .filter(section => getSectionOffset(section) <= maxOffset)
          .at(-1),
      );
    }
  };

  return (
    <Screen>
      <StackHeader title="Menu" />
      {selectedSection && (
        <View style={[getContentStyle('form'), styles.tabs]}>
          <SegmentedTabs
            options={sections.map(value => ({
              value,
              label: MENU_SECTION_LABELS[value],
            }))}
            value={selectedSection}
            onChange={jumpToSection}
          />
        </View>
      )}
      <ScrollBody
        ref={scrollRef}
        gap={BLOCK_GAP}
        scrollEventThrottle={100}
        onScroll={event => followScroll(event.nativeEvent)}>
        <Column
          gap={12}
          onLayout={event =>
            blockHeights.current.set('filters', event.nativeEvent.layout.height)
          }>
          <OfflineBanner />
          {tags.length > 0 && (
            <FilterBar>
              <FilterChip
                label="All"
                isSelected={!selectedTag}
                onPress={() => setTagKey(null)}
              />
              {tags.map(({key, label}) => (
                <FilterChip
                  key={key}
                  label={label}
                  isSelected={key === tagKey}
                  onPress={() => setTagKey(key === tagKey ? null : key)}
                />
              ))}
            </FilterBar>
          )}
        </Column>
        {sections.map(section => (
          <View
            key={section}
            onLayout={event =>
              blockHeights.current.set(section, event.nativeEvent.layout.height)
            }>
            <MenuSectionList
              section={section}
              items={items.filter(item => item.section === section)}
            />
          </View>
        ))}
        <ListStatus
          list={list}
          emptyState={{
            icon: Martini,
            title: 'No menu yet',
            message: 'Ask at the bar what’s on tonight.',
          }}
        />
      </ScrollBody>
    </Screen>
  );
};

const styles = StyleSheet.create({tabs: {paddingTop: 6}});
