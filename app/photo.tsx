import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PhotoViewerScreen } from '@/ui/photos/PhotoViewerScreen';
import { NotFoundScreen } from '@/ui/shell/NotFoundScreen';

export default function PhotoViewerRoute(): ReactElement {
  const { file } = useLocalSearchParams<{ file?: string }>();
  return file ? <PhotoViewerScreen photoPath={file} /> : <NotFoundScreen />;
}
