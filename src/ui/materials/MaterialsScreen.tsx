import Plus from 'lucide-react-native/icons/plus';
import Spool from 'lucide-react-native/icons/spool';
import { useMemo, useState, type ReactElement } from 'react';

import { isLowStock } from '@/core/materials';
import { getLabelKey } from '@/core/text';
import { useAppData } from '@/hooks/useAppData';
import { useListSearch } from '@/hooks/useListSearch';
import { materialStrings } from '@/i18n/materials';
import { selectMaterialSearchIndex, selectTags } from '@/store/selectors';
import { ChipRow } from '@/ui/components/Chip';
import { EmptyState } from '@/ui/components/EmptyState';
import { IconButton } from '@/ui/components/IconButton';
import { NoResultsState } from '@/ui/components/NoResultsState';
import { ScreenHeader } from '@/ui/components/ScreenHeader';
import { SearchField } from '@/ui/components/SearchField';
import { VirtualList } from '@/ui/components/VirtualList';
import { ScreenContainer } from '@/ui/shell/ScreenContainer';

import { MaterialStockRow } from './MaterialStockRow';
import { useNewMaterialAction } from './useNewMaterialAction';

export function MaterialsScreen(): ReactElement {
  const data = useAppData();
  const openNewMaterial = useNewMaterialAction();
  const hasMaterials = data.materials.length > 0;

  const tags = selectTags(data);
  const [chosenTag, setChosenTag] = useState<string>();
  // The chosen tag stops filtering once no material has it.
  const activeTag = tags.find((tag) => tag === chosenTag);
  const tagChips = [undefined, ...tags].map((tag) => ({
    label: tag ?? materialStrings.allTags,
    isSelected: tag === activeTag,
    onPress: () => setChosenTag(tag),
  }));

  const searchIndex = selectMaterialSearchIndex(data);
  const taggedSearchIndex = useMemo(() => {
    if (activeTag === undefined) return searchIndex;
    const tagKey = getLabelKey(activeTag);
    return searchIndex.filter(({ record }) =>
      record.tags.some((tag) => getLabelKey(tag) === tagKey),
    );
  }, [searchIndex, activeTag]);
  const { query, setQuery, results, listRef } = useListSearch(taggedSearchIndex);

  function clearFilters(): void {
    setQuery('');
    setChosenTag(undefined);
  }

  const emptyState = (
    <EmptyState
      icon={Spool}
      title={materialStrings.emptyTitle}
      message={materialStrings.emptyMessage}
      action={{ label: materialStrings.addFirst, icon: Plus, onPress: openNewMaterial }}
    />
  );

  return (
    <ScreenContainer navigationBar="tabBar">
      <ScreenHeader
        title={materialStrings.title}
        action={
          <IconButton
            icon={Plus}
            variant="filled"
            label={materialStrings.add}
            onPress={openNewMaterial}
          />
        }
      >
        {hasMaterials && (
          <SearchField label={materialStrings.search} value={query} onChangeText={setQuery} />
        )}
        {tags.length > 0 && <ChipRow chips={tagChips} />}
      </ScreenHeader>
      <VirtualList
        ref={listRef}
        items={results}
        getKey={(material) => material.id}
        renderRow={(material) => (
          <MaterialStockRow
            material={material}
            isLow={isLowStock(material, data.settings.lowStockThreshold)}
          />
        )}
        emptyState={hasMaterials ? <NoResultsState onClear={clearFilters} /> : emptyState}
      />
    </ScreenContainer>
  );
}
