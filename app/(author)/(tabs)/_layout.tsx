export { TabNavigator as default } from '@/components/navigation/TabNavigator';
