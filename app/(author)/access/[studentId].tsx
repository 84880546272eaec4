export { AccessSettingsScreen as default } from '@/components/access/AccessSettingsScreen';
