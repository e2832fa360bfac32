import type {FC} from 'react';
import {
  getNextSortOrder,
  MENU_SECTION_LABELS,
  SORT_ORDER_STEP,
} from '../../../../../domain/catalogue/menu';
import {splitTagList} from '../../../../../domain/catalogue/tags';
import {
  MENU_SECTIONS,
  type MenuItem,
} from '../../../../../domain/catalogue/types';
import {formatMoneyInput, parseMoney} from '../../../../../domain/money';
import {FormText} from '../../../../components/FormText';
import {useVenue} from '../../../../hooks/useCatalogue';
import type {Runtime} from '../../../../sync/createRuntime';
import {FormChoice, FormSwitch} from '../../editor/formFields';
import {ContentEditor, type EditorProps} from '../ContentEditor';
import type {EditorDefinition} from '../editorDefinition';

const SECTION_OPTIONS = MENU_SECTIONS.map(value => ({
  value,
  label: MENU_SECTION_LABELS[value],
}));

const toValues = (item: MenuItem | undefined, {catalogue}: Runtime) => ({
  section: item?.section ?? 'drinks',
  name: item?.name ?? '',
  description: item?.description ?? '',
  priceCents: item ? formatMoneyInput(item.priceCents) : '',
  tags: item?.tags.join(', ') ?? '',
  available: item?.available ?? true,
  sortOrder:
    item?.sortOrder ?? getNextSortOrder(catalogue.getState().menuItems),
});

const MenuItemFields: FC = () => {
  const {currency} = useVenue();
  return (
    <>
      <FormChoice name="section" label="Section" options={SECTION_OPTIONS} />
      <FormText name="name" label="Name" />
      <FormText name="description" label="Description" />
      <FormText
        name="priceCents"
        label="Price"
        hint={currency ? `In ${currency}.` : undefined}
        inputMode="decimal"
      />
      <FormText
        name="tags"
        label="Tags"
        hint="Like Vegan or Spicy, separated by commas."
      />
      <FormSwitch
        name="available"
        label="Available"
        subtitle="Off shows it as sold out"
      />
    </>
  );
};

const definition: EditorDefinition<'menuItems', ReturnType<typeof toValues>> = {
  kind: 'menuItems',
  Fields: MenuItemFields,
  toValues,
  toFields: (values, readField) => ({
    ...values,
    priceCents: readField('priceCents', parseMoney(values.priceCents)),
    tags: splitTagList(values.tags),
  }),
  getCarriedValues: ({section, sortOrder}) => ({
    section,
    sortOrder: sortOrder + SORT_ORDER_STEP,
  }),
};

export const MenuItemEditor: FC<EditorProps> = props => (
  <ContentEditor {...props} definition={definition} />
);
