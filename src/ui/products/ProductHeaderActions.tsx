import { router, Stack, useNavigation } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAsyncHandler } from '@/hooks/useAsyncHandler';
import { useFreeLimitGuard } from '@/hooks/useFreeLimitGuard';
import { commonStrings } from '@/i18n/common';
import { productStrings } from '@/i18n/products';
import { useActions } from '@/providers/StoreProvider';
import { useShowToast } from '@/providers/ToastProvider';
import { HeaderButton } from '@/ui/components/HeaderButton';
import { IconButton } from '@/ui/components/IconButton';

/** Puts Duplicate and Edit in the native header. */
export function ProductHeaderActions({ productId }: { productId: string }): ReactElement {
  const actions = useActions();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const runWithinLimit = useFreeLimitGuard('products');

  const duplicateProduct = useAsyncHandler(async () => {
    // A second tap can arrive while the copy's screen slides in.
    if (!navigation.isFocused()) return;
    const duplicateId = await actions.duplicateProduct(productId);
    router.push(`/product/${duplicateId}`);
    showToast({ tone: 'success', text: productStrings.duplicated });
  });

  function renderActions(): ReactElement {
    return (
      <View style={styles.actions}>
        <IconButton
          icon={Copy}
          color="primary"
          label={productStrings.duplicate}
          onPress={() => runWithinLimit(duplicateProduct)}
        />
        <HeaderButton
          label={commonStrings.edit}
          isEmphasized
          onPress={() => router.navigate(`/product/${productId}/edit`)}
        />
      </View>
    );
  }

  return <Stack.Screen options={{ headerRight: renderActions }} />;
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', alignItems: 'center' } });
