export { AddImagesScreen as default } from '@/components/batch/AddImagesScreen';
