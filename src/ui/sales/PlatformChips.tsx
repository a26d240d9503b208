import type { ReactElement } from 'react';

import type { AppData } from '@/core/schema';
import { deduplicateLabels, getLabelKey } from '@/core/text';
import { saleStrings } from '@/i18n/sales';
import { selectPlatforms } from '@/store/selectors';
import { ChipRow } from '@/ui/components/Chip';

const MAX_PLATFORM_CHIPS = 12;

interface PlatformChipsProps {
  data: AppData;
  typedPlatform: string;
  onSelect: (platform: string) => void;
}

/** The user's own platforms, then common ones. */
export function PlatformChips({ data, typedPlatform, onSelect }: PlatformChipsProps): ReactElement {
  const platforms = deduplicateLabels([...selectPlatforms(data), ...saleStrings.defaultPlatforms]);
  const chips = platforms.slice(0, MAX_PLATFORM_CHIPS).map((platform) => ({
    label: platform,
    isSelected: getLabelKey(platform) === getLabelKey(typedPlatform),
    onPress: () => onSelect(platform),
  }));
  return <ChipRow chips={chips} />;
}
