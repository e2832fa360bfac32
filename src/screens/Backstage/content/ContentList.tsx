import type {ReactElement, ReactNode} from 'react';
import type {
  ContentDocuments,
  ContentKind,
} from '../../../../domain/catalogue/types';
import {StackHeader} from '../../../components/Header';
import {IconButton} from '../../../components/IconButton';
import {Plus} from '../../../components/icons';
import {Screen} from '../../../components/Screen';
import {SearchField} from '../../../components/TextField';
import type {PagedItems} from '../../../hooks/useLiveList';
import type {EditorTarget} from '../../../navigation/routes';
import {OfflineBanner} from '../../shared/OfflineBanner';
import {PagedList} from '../../shared/PagedList';
import {CONTENT_LABELS} from './contentLabels';

export interface ListProps {
  selectedId?: string;
  onOpen(target: EditorTarget): void;
}

export interface RowProps {
  isSelected: boolean;
  onPress(): void;
}

interface ContentListProps<Kind extends ContentKind> extends ListProps {
  kind: Kind;
  /** Already filtered by `query`. */
  list: PagedItems<ContentDocuments[Kind]>;
  query: string;
  controls?: ReactNode;
  onChangeQuery(query: string): void;
  renderRow(document: ContentDocuments[Kind], rowProps: RowProps): ReactElement;
}

/** The staff list that every kind of content shares. */
export const ContentList = <Kind extends ContentKind>({
  kind,
  list,
  query,
  controls,
  selectedId,
  onChangeQuery,
  onOpen,
  renderRow,
}: ContentListProps<Kind>): ReactElement => {
  const {icon, noun, listTitle, emptyMessage} = CONTENT_LABELS[kind];
  const plural = listTitle.toLowerCase();

  return (
    <Screen>
      <StackHeader title={listTitle}>
        <IconButton
          tone="primary"
          icon={Plus}
          label={`New ${noun}`}
          onPress={() => onOpen({})}
        />
      </StackHeader>
      <PagedList
        list={list}
        header={
          <>
            <OfflineBanner />
            <SearchField
              label={`Search ${plural}`}
              value={query}
              onChangeText={onChangeQuery}
            />
            {controls}
          </>
        }
        emptyState={
          query
            ? {
                icon,
                title: 'Nothing found',
                message: 'Check the spelling, or try fewer words.',
              }
            : {
                icon,
                title: `No ${plural} here`,
                message: emptyMessage,
                action: {
                  label: 'Add one',
                  icon: Plus,
                  onPress: () => onOpen({}),
                },
              }
        }
        renderItem={document => {
          const isSelected = document.id === selectedId;
          return renderRow(document, {
            isSelected,
            onPress: () => !isSelected && onOpen({id: document.id}),
          });
        }}
      />
    </Screen>
  );
};
