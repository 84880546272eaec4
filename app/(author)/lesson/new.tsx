export { LessonEditorScreen as default } from '@/components/lessons/LessonEditorScreen';
