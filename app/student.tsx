export { StudentHomeScreen as default } from '@/components/player/StudentHomeScreen';
