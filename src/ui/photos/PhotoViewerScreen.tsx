import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import ImageOff from 'lucide-react-native/icons/image-off';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCloseScreen } from '@/hooks/useCloseScreen';
import { commonStrings } from '@/i18n/common';
import { photoStrings } from '@/i18n/photos';
import { useAdapters } from '@/providers/StoreProvider';
import { IconButton } from '@/ui/components/IconButton';
import { ThemedIcon } from '@/ui/components/ThemedIcon';
import { ThemedText } from '@/ui/components/ThemedText';
import { layout, spacing } from '@/ui/tokens';

/** `photoPath` is relative to the document directory. */
export function PhotoViewerScreen({ photoPath }: { photoPath: string }): ReactElement {
  const { documentFiles } = useAdapters();
  const insets = useSafeAreaInsets();
  const closeScreen = useCloseScreen();
  const [isMissing, setIsMissing] = useState(false);

  return (
    <View style={styles.screen} onAccessibilityEscape={closeScreen}>
      <StatusBar style="light" />
      {isMissing ? (
        <>
          <ThemedIcon icon={ImageOff} color="onPrimaryContainer" size={48} />
          <ThemedText color="onPrimaryContainer" align="center">
            {photoStrings.missing}
          </ThemedText>
        </>
      ) : (
        <Image
          accessible
          accessibilityLabel={photoStrings.photo}
          source={{ uri: documentFiles.resolveUri(photoPath) }}
          contentFit="contain"
          cachePolicy="memory"
          onError={() => setIsMissing(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[styles.closeButton, { top: insets.top + spacing.sm }]}>
        <IconButton icon={X} variant="outlined" label={commonStrings.close} onPress={closeScreen} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
    backgroundColor: 'black',
  },
  closeButton: { position: 'absolute', right: layout.screenPadding },
});
