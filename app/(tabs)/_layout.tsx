export { TabNavigator as default } from '@/ui/shell/TabNavigator';
