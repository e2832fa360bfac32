import {MENU_SECTIONS, type MenuItem, type MenuSection} from './types';

export const MENU_SECTION_LABELS: Record<MenuSection, string> = {
  specials: 'Specials',
  drinks: 'Drinks',
  bites: 'Bites',
};

/** Leaves room between neighbours, so that a move usually saves one item. */
export const SORT_ORDER_STEP = 1024;

export const sortMenuItems = (items: readonly MenuItem[]): MenuItem[] =>
  [...items].sort(
    (a, b) =>
      MENU_SECTIONS.indexOf(a.section) - MENU_SECTIONS.indexOf(b.section) ||
      a.sortOrder - b.sortOrder ||
      (a.name < b.name ? -1 : 1),
  );

export const getNextSortOrder = (items: readonly MenuItem[]): number =>
  Math.max(0, ...items.map(item => item.sortOrder)) + SORT_ORDER_STEP;

/** Returns the items to save so that `item` moves by `offset` in its section. */
export const planMenuMove = (
  items: readonly MenuItem[],
  item: MenuItem,
  offset: -1 | 1,
): MenuItem[] => {
  const section = sortMenuItems(items).filter(
    other => other.section === item.section,
  );
  const targetIndex = section.findIndex(other => other.id === item.id) + offset;
  const neighbour = section[targetIndex];
  if (!neighbour) {
    return [];
  }

  const boundOrder =
    section[targetIndex + offset]?.sortOrder ??
    neighbour.sortOrder + offset * 2 * SORT_ORDER_STEP;
  if (Math.abs(boundOrder - neighbour.sortOrder) >= 2) {
    const sortOrder = Math.floor((boundOrder + neighbour.sortOrder) / 2);
    return [{...item, sortOrder}];
  }

  const reordered = section.filter(other => other.id !== item.id);
  reordered.splice(targetIndex, 0, item);
  return reordered.map((other, index) => ({
    ...other,
    sortOrder: (index + 1) * SORT_ORDER_STEP,
  }));
};
