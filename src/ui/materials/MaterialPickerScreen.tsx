import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Spool from 'lucide-react-native/icons/spool';
import type { ReactElement } from 'react';

import type { Material } from '@/core/schema';
import { useAppData } from '@/hooks/useAppData';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useFreeLimitGuard } from '@/hooks/useFreeLimitGuard';
import { useListSearch } from '@/hooks/useListSearch';
import { materialStrings } from '@/i18n/materials';
import { useMaterialRequest } from '@/providers/MaterialRequestProvider';
import { selectMaterialSearchIndex } from '@/store/selectors';
import { AddRowButton } from '@/ui/components/AddRowButton';
import { Badge } from '@/ui/components/Badge';
import { ListCard } from '@/ui/components/Card';
import { EmptyState } from '@/ui/components/EmptyState';
import { PickerScreen } from '@/ui/shell/PickerScreen';

import { MaterialListItem } from './MaterialListItem';

export function MaterialPickerScreen(): ReactElement {
  const [materialRequest] = useMaterialRequest();
  const closeScreen = useCloseScreen();
  const runWithinLimit = useFreeLimitGuard('materials');
  const search = useListSearch(selectMaterialSearchIndex(useAppData()));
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

  function renderRow(material: Material): ReactElement {
    const addedText =
      materialRequest?.addedMaterialIds.includes(material.id) && materialStrings.alreadyAdded;
    return (
      <MaterialListItem
        material={material}
        trailing={addedText && <Badge tone="success" label={addedText} />}
        accessibilityDetails={[addedText]}
        onPress={() => selectMaterial(material.id)}
      />
    );
  }

  return (
    <PickerScreen
      search={search}
      searchLabel={materialStrings.search}
      getKey={(material) => material.id}
      renderRow={renderRow}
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
