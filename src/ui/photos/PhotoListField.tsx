import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { photoStrings } from '@/i18n/photos';
import { SecondaryText } from '@/ui/components/SecondaryText';
import { spacing } from '@/ui/tokens';

import { PhotoSourceTile, PhotoTile } from './PhotoTiles';
import { usePhotoPicker, type PhotoFieldProps } from './usePhotoPicker';

export function PhotoListField({
  photos,
  onChange,
  maxCount,
}: PhotoFieldProps & { maxCount: number }): ReactElement {
  const pickPhotos = usePhotoPicker({ photos, onChange }, maxCount);
  return (
    <View style={styles.tiles}>
      {photos.map((photo, index) => (
        <PhotoTile
          key={photo.id}
          photo={photo}
          position={index + 1}
          onRemove={() => onChange(photos.filter(({ id }) => id !== photo.id))}
        />
      ))}
      {photos.length < maxCount && (
        <>
          <PhotoSourceTile
            icon={Camera}
            label={photoStrings.camera}
            onPress={() => pickPhotos('camera')}
          />
          <PhotoSourceTile
            icon={ImageIcon}
            label={photoStrings.library}
            onPress={() => pickPhotos('library')}
          />
        </>
      )}
      {photos.length === 0 && (
        <SecondaryText variant="caption" style={styles.hint}>
          {photoStrings.limitHint(maxCount)}
        </SecondaryText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  hint: { marginLeft: 'auto' },
});
