export { StudentScreen as default } from '@/components/students/StudentScreen';
