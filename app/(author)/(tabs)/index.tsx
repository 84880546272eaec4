export { LessonsScreen as default } from '@/components/lessons/LessonsScreen';
