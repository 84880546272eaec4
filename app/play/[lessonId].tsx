export { PlayScreen as default } from '@/components/player/PlayScreen';
