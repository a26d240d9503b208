import { Image } from 'expo-image';
import type { LucideIcon } from 'lucide-react-native';
import ImageIcon from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Photo } from '@/core/schema';
import { photoStrings } from '@/i18n/photos';
import { useAdapters } from '@/providers/StoreProvider';
import { SecondaryText } from '@/ui/components/SecondaryText';
import { ThemedIcon } from '@/ui/components/ThemedIcon';
import { Touchable } from '@/ui/components/Touchable';
import { createThemedStyles } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';

import { openPhotoViewer } from './openPhotoViewer';

const TILE_SIZE = 76;

interface PhotoTileProps {
  photo: Photo;
  /** 1-based, for the accessibility labels. */
  position: number;
  onRemove: () => void;
}

export function PhotoTile({ photo, position, onRemove }: PhotoTileProps): ReactElement {
  const styles = useStyles();
  const { documentFiles } = useAdapters();
  return (
    <View style={styles.photoContainer}>
      <Touchable
        aria-label={photoStrings.view(position)}
        onPress={() => openPhotoViewer(photo)}
        style={[styles.tile, styles.photoTile]}
      >
        <ThemedIcon icon={ImageIcon} color="textSecondary" />
        <Image
          source={{ uri: documentFiles.resolveUri(photo.fileUri) }}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      </Touchable>
      <Touchable
        aria-label={photoStrings.remove(position)}
        hitSlop={spacing.md}
        onPress={onRemove}
        style={styles.removeButton}
      >
        <ThemedIcon icon={X} color="onInverseSurface" size={14} />
      </Touchable>
    </View>
  );
}

interface PhotoSourceTileProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

export function PhotoSourceTile({ icon, label, onPress }: PhotoSourceTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.tile, styles.sourceTile]}
    >
      <ThemedIcon icon={icon} color="textSecondary" />
      <SecondaryText variant="caption">{label}</SecondaryText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.sm,
    borderRadius: radii.field,
  },
  photoContainer: { alignSelf: 'flex-start' },
  photoTile: { backgroundColor: colors.surfaceMuted },
  sourceTile: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.inputBorder },
  removeButton: {
    position: 'absolute',
    top: -6,
    right: -6,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.inverseSurface,
  },
}));
