import {useState, type FC} from 'react';
import {matchesSearch} from '../../../../domain/catalogue/search';
import {PERK_ICONS, type Perk} from '../../../../domain/catalogue/types';
import {parseInteger} from '../../../../domain/parseInteger';
import {TIER_LABELS} from '../../../../domain/rewards/points';
import {TIERS} from '../../../../domain/rewards/types';
import {formatCount, joinDetails} from '../../../../domain/text';
import {Chip} from '../../../components/Chip';
import {FormText} from '../../../components/FormText';
import {ListRow} from '../../../components/ListRow';
import {PERK_BADGES, PerkBadge} from '../../../components/PerkBadge';
import {useCatalogue} from '../../../hooks/useCatalogue';
import {useCachedList} from '../../../hooks/useContent';
import {FormChoice, FormSwitch} from '../editor/formFields';
import {ContentEditor, type EditorProps} from './ContentEditor';
import {ContentList, type ListProps} from './ContentList';
import type {EditorDefinition} from './editorDefinition';

const TIER_OPTIONS = TIERS.map(value => ({value, label: TIER_LABELS[value]}));
const ICON_OPTIONS = PERK_ICONS.map(value => ({
  value,
  label: PERK_BADGES[value].label,
  icon: PERK_BADGES[value].icon,
}));

export const PerkList: FC<ListProps> = props => {
  const [query, setQuery] = useState('');
  const perks = useCatalogue(catalogue => catalogue.perks);
  return (
    <ContentList
      {...props}
      kind="perks"
      list={useCachedList(
        perks.filter(perk => matchesSearch(perk.name, query)),
      )}
      query={query}
      onChangeQuery={setQuery}
      renderRow={(perk, rowProps) => (
        <ListRow
          {...rowProps}
          leading={<PerkBadge icon={perk.icon} size={48} />}
          title={perk.name}
          subtitle={joinDetails([
            formatCount(perk.costPoints, 'point'),
            TIER_LABELS[perk.minTier],
          ])}
          trailing={perk.active ? undefined : <Chip tone="muted" label="Off" />}
        />
      )}
    />
  );
};

const toValues = (perk?: Perk) => ({
  name: perk?.name ?? '',
  description: perk?.description ?? '',
  costPoints: perk?.costPoints.toString() ?? '',
  minTier: perk?.minTier ?? 'standard',
  icon: perk?.icon ?? 'gift',
  active: perk?.active ?? true,
});

const PerkFields: FC = () => (
  <>
    <FormText name="name" label="Name" />
    <FormText name="description" label="Description" />
    <FormText name="costPoints" label="Cost in points" inputMode="numeric" />
    <FormChoice name="minTier" label="Minimum tier" options={TIER_OPTIONS} />
    <FormChoice name="icon" label="Icon" options={ICON_OPTIONS} />
    <FormSwitch
      name="active"
      label="Active"
      subtitle="Members can see and redeem it"
    />
  </>
);

const definition: EditorDefinition<'perks', ReturnType<typeof toValues>> = {
  kind: 'perks',
  Fields: PerkFields,
  toValues,
  toFields: (values, readField) => ({
    ...values,
    costPoints: readField('costPoints', parseInteger(values.costPoints)),
  }),
};

export const PerkEditor: FC<EditorProps> = props => (
  <ContentEditor {...props} definition={definition} />
);
