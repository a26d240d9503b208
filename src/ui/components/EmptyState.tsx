import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

import { Button, type ButtonProps } from './Button';
import { EmptyListIllustration } from './EmptyListIllustration';
import { IconTile, type IconTileProps } from './IconTile';
import { ThemedText } from './ThemedText';

interface EmptyStateProps extends Omit<IconTileProps, 'size'> {
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {tone ? (
        <IconTile icon={icon} tone={tone} size={72} />
      ) : (
        <EmptyListIllustration icon={icon} />
      )}
      <View style={[layoutStyles.group, styles.text]}>
        <ThemedText variant="detailTitle" role="heading" align="center">
          {title}
        </ThemedText>
        <ThemedText color="textSecondary" align="center">
          {message}
        </ThemedText>
      </View>
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingTop: '12%',
    paddingBottom: spacing.xl,
  },
  text: { width: '100%', maxWidth: 330 },
  action: { maxWidth: '100%', marginTop: spacing.sm, paddingHorizontal: spacing.xl },
});
