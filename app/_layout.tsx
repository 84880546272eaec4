export { RootNavigator as default } from '@/components/navigation/RootNavigator';
