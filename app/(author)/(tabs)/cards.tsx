export { CardsScreen as default } from '@/components/cards/CardsScreen';
