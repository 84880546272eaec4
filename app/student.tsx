export { StudentHomeScreen as default } from '@/components/player/home/StudentHomeScreen';
