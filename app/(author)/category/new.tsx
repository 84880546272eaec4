export { CategoryEditorScreen as default } from '@/components/categories/CategoryEditorScreen';
