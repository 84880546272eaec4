import { createDeferredScreen } from '@/components/deferred/createDeferredScreen';

export default createDeferredScreen('CategoriesScreen');
