import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Shapes from 'lucide-react-native/icons/shapes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOpenEditor } from '@/components/forms/editorInput';
import { ImportFileButton } from '@/components/share/ImportFileButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { RowContent } from '@/components/ui/RowContent';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/components/ui/theme';
import { useLayout } from '@/components/ui/useLayout';
import { MIN_LESSON_CATEGORY_COUNT } from '@/constants/limits';
import { RADIUS, SIZES } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectLibrary } from '@/store/selectors';

import { suggestLessonTitle } from './lessonText';

const BADGE_SIZE_PT = 28;
const STEP_NAMES = ['cards', 'categories', 'lesson'] as const;

const NEXT_ACTIONS = {
  firstCard: { stepIndex: 0, icon: ImagePlus, href: '/card/new' },
  firstCategory: { stepIndex: 1, icon: Shapes, href: '/category/new' },
  secondCategory: { stepIndex: 1, icon: Shapes, href: '/category/new' },
  firstLesson: { stepIndex: 2, icon: GraduationCap, href: '/lesson/new' },
};

function getNextActionName(cardCount: number, categoryCount: number): keyof typeof NEXT_ACTIONS {
  if (cardCount === 0) return 'firstCard';
  if (categoryCount === 0) return 'firstCategory';
  return categoryCount < MIN_LESSON_CATEGORY_COUNT ? 'secondCategory' : 'firstLesson';
}

/** Home's empty state: three steps and a button that follow the author's progress. */
export function GettingStarted(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const openEditor = useOpenEditor();
  const { isShort, isStacked } = useLayout();
  const { cards, categories } = useAppSelector(selectLibrary);
  const actionName = getNextActionName(cards.length, categories.length);
  const action = NEXT_ACTIONS[actionName];

  function getStepDescription(name: (typeof STEP_NAMES)[number], isCompleted: boolean): string {
    if (name === 'cards' && isCompleted)
      return t('lessons.empty.cardsDone', { count: cards.length });
    if (isCompleted) return t('lessons.empty.categoriesDone', { count: categories.length });
    if (name === 'categories' && actionName === 'secondCategory')
      return t('lessons.empty.oneCategory');
    return t(`lessons.empty.steps.${name}.description`);
  }

  function openNextStep(): void {
    const hasOnePossibleLesson =
      actionName === 'firstLesson' && categories.length === MIN_LESSON_CATEGORY_COUNT;
    if (!hasOnePossibleLesson) return router.navigate(action.href);
    const categoryIds = categories.map(({ id }) => id);
    const title = suggestLessonTitle(categories, t);
    openEditor(action.href, { initialValues: { title, categoryIds } }, 'navigate');
  }

  // With little height, the steps would push the button under the dock.
  const isActionFirst = isShort || isStacked;
  const actionButton = (
    <Button
      label={t(`lessons.empty.actions.${actionName}`)}
      icon={action.icon}
      onPress={openNextStep}
    />
  );

  return (
    <EmptyState illustration="sorting" title={t('lessons.empty.title')}>
      {isActionFirst && actionButton}
      <RowGroup>
        {STEP_NAMES.map((name, index) => (
          <RowContent
            key={name}
            leading={<StepBadge index={index} currentIndex={action.stepIndex} />}
            title={t(`lessons.empty.steps.${name}.title`)}
            description={getStepDescription(name, index < action.stepIndex)}
          />
        ))}
      </RowGroup>
      {!isActionFirst && actionButton}
      <ImportFileButton />
    </EmptyState>
  );
}

function StepBadge({ index, currentIndex }: { index: number; currentIndex: number }): ReactNode {
  const styles = useStyles();
  const isCurrent = index === currentIndex;
  const isCompleted = index < currentIndex;
  return (
    <View style={[styles.badge, isCurrent && styles.current, isCompleted && styles.completed]}>
      {isCompleted ? (
        <Icon icon={Check} color="primary" size={SIZES.iconSmall} />
      ) : (
        <Text
          variant="captionStrong"
          color={isCurrent ? 'onPrimary' : 'secondaryText'}
          maxScale={1}
        >
          {index + 1}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    alignItems: 'center',
    backgroundColor: colors.fill,
    borderRadius: RADIUS.pill,
    height: BADGE_SIZE_PT,
    justifyContent: 'center',
    width: BADGE_SIZE_PT,
  },
  current: { backgroundColor: colors.primary },
  completed: { backgroundColor: colors.primaryContainer },
}));
