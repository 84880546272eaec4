export { ExportLessonsScreen as default } from '@/components/share/ExportLessonsScreen';
