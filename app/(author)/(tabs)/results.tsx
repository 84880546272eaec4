export { ResultsScreen as default } from '@/components/results/ResultsScreen';
