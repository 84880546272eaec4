import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Images from 'lucide-react-native/icons/images';
import Shapes from 'lucide-react-native/icons/shapes';

const ADD_LESSON_ACTION = { labelKey: 'navigation.addLesson', href: '/lesson/new' } as const;

export const TABS = [
  {
    routeName: 'index',
    labelKey: 'navigation.lessons',
    icon: GraduationCap,
    addAction: ADD_LESSON_ACTION,
  },
  {
    routeName: 'categories',
    labelKey: 'navigation.categories',
    icon: Shapes,
    addAction: { labelKey: 'navigation.addCategory', href: '/category/new' },
  },
  {
    routeName: 'cards',
    labelKey: 'navigation.cards',
    icon: Images,
    addAction: { labelKey: 'navigation.addCard', href: '/card/new' },
  },
] as const;

export type Tab = (typeof TABS)[number];

export interface TabBarProps {
  activeTab: Tab;
  onSelectTab: (tab: Tab) => void;
}
