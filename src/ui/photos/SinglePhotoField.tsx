import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { photoStrings } from '@/i18n/photos';
import { useDialogs } from '@/providers/DialogProvider';
import { spacing } from '@/ui/tokens';

import { PhotoSourceTile, PhotoTile } from './PhotoTiles';
import { usePhotoPicker, type PhotoFieldProps, type PhotoSource } from './usePhotoPicker';

export function SinglePhotoField({ photos, onChange }: PhotoFieldProps): ReactElement {
  const dialogs = useDialogs();
  const pickPhotos = usePhotoPicker({ photos, onChange }, 1);
  const [photo] = photos;

  async function choosePhotoSource(): Promise<void> {
    const source = await dialogs.requestChoice<PhotoSource>(
      { title: photoStrings.sourceTitle, message: photoStrings.sourceMessage },
      [
        { value: 'camera', label: photoStrings.takePhoto },
        { value: 'library', label: photoStrings.chooseFromLibrary },
      ],
    );
    if (source) await pickPhotos(source);
  }

  return (
    <View style={styles.field}>
      {photo ? (
        <PhotoTile photo={photo} position={1} onRemove={() => onChange([])} />
      ) : (
        <PhotoSourceTile icon={Camera} label={photoStrings.photo} onPress={choosePhotoSource} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { marginRight: spacing.sm } });
