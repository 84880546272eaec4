export { SessionScreen as default } from '@/components/results/SessionScreen';
