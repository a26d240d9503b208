import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Spool from 'lucide-react-native/icons/spool';
import { useMemo, type ReactElement } from 'react';

import { useAppData } from '@/hooks/useAppData';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useFreeLimitGuard } from '@/hooks/useFreeLimitGuard';
import { useListSearch } from '@/hooks/useListSearch';
import { materialStrings } from '@/i18n/materials';
import { useMaterialRequest } from '@/providers/MaterialRequestProvider';
import { selectMaterialSearchIndex } from '@/store/selectors';
import { AddRowButton } from '@/ui/components/AddRowButton';
import { ListCard } from '@/ui/components/Card';
import { EmptyState } from '@/ui/components/EmptyState';
import { PickerScreen } from '@/ui/shell/PickerScreen';

import { MaterialListItem } from './MaterialListItem';

export function MaterialPickerScreen(): ReactElement {
  const [materialRequest] = useMaterialRequest();
  const closeScreen = useCloseScreen();
  const runWithinLimit = useFreeLimitGuard('materials');
  const searchIndex = selectMaterialSearchIndex(useAppData());
  const availableSearchIndex = useMemo(() => {
    const excludedIds = new Set(materialRequest?.excludedMaterialIds);
    return searchIndex.filter(({ record }) => !excludedIds.has(record.id));
  }, [searchIndex, materialRequest]);
  const search = useListSearch(availableSearchIndex);
  const name = search.query.trim();

  function selectMaterial(materialId: string): void {
    materialRequest?.onSelect(materialId);
    closeScreen();
  }

  function openNewMaterial(): void {
    runWithinLimit(() =>
      router.replace({ pathname: '/material/new', params: { name, source: 'picker' } }),
    );
  }

  return (
    <PickerScreen
      search={search}
      searchLabel={materialStrings.search}
      getKey={(material) => material.id}
      renderRow={(material) => (
        <MaterialListItem material={material} onPress={() => selectMaterial(material.id)} />
      )}
      header={
        <ListCard>
          <AddRowButton
            label={name === '' ? materialStrings.create : materialStrings.createNamed(name)}
            onPress={openNewMaterial}
          />
        </ListCard>
      }
      emptyState={
        <EmptyState
          icon={Spool}
          title={materialStrings.pickerEmptyTitle}
          message={materialStrings.pickerEmptyMessage}
          action={{ label: materialStrings.create, icon: Plus, onPress: openNewMaterial }}
        />
      }
    />
  );
}
