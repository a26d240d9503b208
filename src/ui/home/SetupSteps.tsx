import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { AppData } from '@/core/schema';
import { homeStrings } from '@/i18n/home';
import { materialStrings } from '@/i18n/materials';
import { productStrings } from '@/i18n/products';
import { Button, type ButtonProps } from '@/ui/components/Button';
import { ListCard } from '@/ui/components/Card';
import { ListItem } from '@/ui/components/ListItem';
import { ThemedIcon } from '@/ui/components/ThemedIcon';
import { ThemedText } from '@/ui/components/ThemedText';
import { useNewMaterialAction } from '@/ui/materials/useNewMaterialAction';
import { useNewProductAction } from '@/ui/products/useNewProductAction';
import { createThemedStyles } from '@/ui/theme';
import { radii } from '@/ui/tokens';

function getCurrentStepIndex({ materials, products }: AppData): 0 | 1 | 2 {
  if (products.length > 0) return 2;
  return materials.length > 0 ? 1 : 0;
}

function StepMarker({
  index,
  currentIndex,
}: {
  index: number;
  currentIndex: number;
}): ReactElement {
  const styles = useStyles();
  if (index < currentIndex) {
    return (
      <View style={[styles.marker, styles.doneMarker]}>
        <ThemedIcon icon={Check} color="success" size={18} />
      </View>
    );
  }
  const isCurrent = index === currentIndex;
  return (
    <View style={[styles.marker, isCurrent && styles.currentMarker]}>
      <ThemedText
        variant="sectionTitle"
        color={isCurrent ? 'onPrimary' : 'textPrimary'}
        allowFontScaling={false}
      >
        {index + 1}
      </ThemedText>
    </View>
  );
}

/** The three steps to a first sale, and a button for the current one. */
export function SetupSteps({ data }: { data: AppData }): ReactElement {
  const currentIndex = getCurrentStepIndex(data);
  const stepActions: [ButtonProps, ButtonProps, ButtonProps] = [
    { label: materialStrings.addFirst, icon: Plus, onPress: useNewMaterialAction() },
    { label: productStrings.addFirst, icon: Plus, onPress: useNewProductAction() },
    {
      label: homeStrings.recordFirstSale,
      icon: Tag,
      variant: 'accent',
      onPress: () => router.navigate('/sale/new'),
    },
  ];

  return (
    <>
      <ListCard>
        {homeStrings.steps.map((step, index) => (
          <ListItem
            key={step.title}
            {...step}
            leading={<StepMarker index={index} currentIndex={currentIndex} />}
            accessibilityDetails={[index < currentIndex && homeStrings.stepDone]}
          />
        ))}
      </ListCard>
      <Button {...stepActions[currentIndex]} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marker: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  currentMarker: { backgroundColor: colors.primary },
  doneMarker: { backgroundColor: colors.successContainer },
}));
