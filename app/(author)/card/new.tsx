export { CardEditorScreen as default } from '@/components/cards/CardEditorScreen';
