import {expect, test} from '@jest/globals';
import fc from 'fast-check';
import {dedupeBy} from '../../../domain/arrays';
import {
  planMenuMove,
  SORT_ORDER_STEP,
  sortMenuItems,
} from '../../../domain/catalogue/menu';
import {assertProperty} from '../support/assertProperty';
import {buildMenuItem} from '../support/builders';

const getId = item => item.id;

const buildItems = sortOrders =>
  sortMenuItems(
    sortOrders.map((sortOrder, index) =>
      buildMenuItem({id: `item-${index}`, name: `Item ${index}`, sortOrder}),
    ),
  );

test('a move between spaced items saves one item', () => {
  const items = buildItems([1, 2, 3].map(step => step * SORT_ORDER_STEP));

  expect(planMenuMove(items, items[2], -1).map(getId)).toEqual(['item-2']);
});

test.each([-1, 1])(
  'offset %i does not move an item out of its section',
  offset => {
    const items = ['specials', 'drinks', 'bites'].map(section =>
      buildMenuItem({id: section, section}),
    );

    expect(planMenuMove(items, items[1], offset)).toEqual([]);
  },
);

test('a move swaps two neighbours, even when sort orders are equal or adjacent', () => {
  assertProperty(
    fc.property(
      fc.array(fc.nat(8), {minLength: 2, maxLength: 6}),
      fc.nat(),
      fc.constantFrom(-1, 1),
      (sortOrders, randomIndex, offset) => {
        const items = buildItems(sortOrders);
        const index = randomIndex % (items.length - 1);
        const [upper, lower] = items.slice(index);
        const expectedIds = items
          .map(getId)
          .toSpliced(index, 2, lower.id, upper.id);

        const savedItems = planMenuMove(
          items,
          offset === 1 ? upper : lower,
          offset,
        );

        expect(
          sortMenuItems(dedupeBy([...savedItems, ...items], getId)).map(getId),
        ).toEqual(expectedIds);
      },
    ),
  );
});
