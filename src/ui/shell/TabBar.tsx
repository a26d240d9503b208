import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import Package from 'lucide-react-native/icons/package';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Spool from 'lucide-react-native/icons/spool';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { commonStrings } from '@/i18n/common';
import { useStoreSelector } from '@/providers/StoreProvider';
import { selectLowStockMaterials } from '@/store/selectors';
import { ThemedIcon } from '@/ui/components/ThemedIcon';
import { ThemedText } from '@/ui/components/ThemedText';
import { Touchable } from '@/ui/components/Touchable';
import { createThemedStyles } from '@/ui/theme';
import { layout, radii, spacing } from '@/ui/tokens';

const MAX_BADGE_COUNT = 99;

interface TabButtonProps {
  label: string;
  icon: LucideIcon;
  isSelected: boolean;
  badgeCount: number;
  onPress: () => void;
}

// Five labels cannot scale within a phone's width. iOS shows an enlarged one on a long press.
function TabButton({ label, icon, isSelected, badgeCount, onPress }: TabButtonProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <Touchable
      // iOS has no trait for the `tab` role.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? commonStrings.tabWithBadge(label, badgeCount) : label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      {isSelected && <View style={styles.indicator} />}
      <View style={styles.iconSlot}>
        <ThemedIcon icon={icon} color={color} />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <ThemedText variant="badge" color="onPrimary" allowFontScaling={false}>
              {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
            </ThemedText>
          </View>
        )}
      </View>
      <ThemedText variant="badge" color={color} allowFontScaling={false}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

function SoldButton(): ReactElement {
  const styles = useStyles();
  const label = commonStrings.tabs.sold;
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={commonStrings.soldTabHint}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={() => router.navigate('/sale/new')}
      style={styles.tab}
    >
      <View style={[styles.iconSlot, styles.soldIconSlot]}>
        <ThemedIcon icon={Tag} color="onAccent" />
      </View>
      <ThemedText variant="badge" color="textSecondary" allowFontScaling={false}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const lowStockCount = useStoreSelector(({ data }) => selectLowStockMaterials(data).length);
  const selectedRoute = state.routes[state.index];

  function renderTab(
    routeName: string,
    label: string,
    icon: LucideIcon,
    badgeCount = 0,
  ): ReactElement {
    const isSelected = selectedRoute?.name === routeName;
    function selectTab(): void {
      // A `tabPress` event on the selected tab scrolls its list to the top.
      if (isSelected)
        navigation.emit({ type: 'tabPress', target: selectedRoute.key, canPreventDefault: true });
      else navigation.navigate(routeName);
    }
    return (
      <TabButton
        label={label}
        icon={icon}
        isSelected={isSelected}
        badgeCount={badgeCount}
        onPress={selectTab}
      />
    );
  }

  const labels = commonStrings.tabs;
  return (
    <View testID="tab-bar" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {renderTab('index', labels.home, House)}
        {renderTab('materials', labels.materials, Spool)}
        <SoldButton />
        {renderTab('products', labels.products, Package)}
        {renderTab('shopping', labels.shopping, ShoppingBasket, lowStockCount)}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.divider },
  tabs: {
    width: '100%',
    maxWidth: layout.maxContentWidth,
    alignSelf: 'center',
    flexDirection: 'row',
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
  indicator: {
    position: 'absolute',
    top: 0,
    width: 28,
    height: 3,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
    backgroundColor: colors.primary,
  },
  iconSlot: { width: 56, height: 32, alignItems: 'center', justifyContent: 'center' },
  soldIconSlot: { borderRadius: radii.field, backgroundColor: colors.accent },
  badge: {
    position: 'absolute',
    top: -2,
    right: 0,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
