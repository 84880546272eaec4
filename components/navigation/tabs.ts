import ChartLine from 'lucide-react-native/icons/chart-line';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Images from 'lucide-react-native/icons/images';
import Settings from 'lucide-react-native/icons/settings';
import Shapes from 'lucide-react-native/icons/shapes';
import Share from 'lucide-react-native/icons/share';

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
  {
    routeName: 'results',
    labelKey: 'navigation.results',
    icon: ChartLine,
    addAction: ADD_LESSON_ACTION,
  },
] as const;

/** Screens that open above the tabs, from the header or the sidebar. */
export const LINKS = [
  { href: '/share', labelKey: 'navigation.share', icon: Share },
  { href: '/settings', labelKey: 'navigation.settings', icon: Settings },
] as const;

export type Tab = (typeof TABS)[number];

export interface TabBarProps {
  activeTab: Tab;
  onSelectTab: (tab: Tab) => void;
}
