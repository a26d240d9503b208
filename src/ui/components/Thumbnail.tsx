import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/ui/theme';
import { radii } from '@/ui/tokens';

import { ThemedText } from './ThemedText';

const PUNCTUATION = /[!-/:-@[-`{-~‘’“”–—「（]/g;

interface ThumbnailProps {
  name: string;
  uri?: string;
  size?: number;
}

function getInitials(name: string): string {
  const initials = name
    .split(/\s+/)
    .flatMap((word) => Array.from(word.replace(PUNCTUATION, ''))[0] ?? []);
  return initials.slice(0, 2).join('').toUpperCase();
}

function hashText(text: string): number {
  return Array.from(text).reduce((sum, character) => sum + character.charCodeAt(0), 0);
}

/** A record's photo, drawn over its initials so that they show when the file is missing. */
export function Thumbnail({ name, uri, size = 52 }: ThumbnailProps): ReactElement {
  const { tints } = useTheme();
  const tint = tints[hashText(name) % tints.length];
  return (
    <View
      aria-hidden
      style={[styles.thumbnail, { width: size, height: size, backgroundColor: tint?.background }]}
    >
      <ThemedText
        variant="sectionTitle"
        allowFontScaling={false}
        style={{ color: tint?.foreground }}
      >
        {getInitials(name)}
      </ThemedText>
      {uri !== undefined && (
        <Image
          testID="thumbnail-image"
          source={{ uri }}
          recyclingKey={uri}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    overflow: 'hidden',
  },
});
