export { PreviewScreen as default } from '@/components/player/PreviewScreen';
