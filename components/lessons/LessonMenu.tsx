import { useRouter } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenPreview } from '@/components/player/useOpenPreview';
import { AssignLessonSheet } from '@/components/students/AssignLessonSheet';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { useAppSelector } from '@/hooks/useAppStore';
import type { ResolvedLesson } from '@/lib/library/resolveLesson';
import { isDraftLesson } from '@/lib/library/validateLesson';
import { selectStudents } from '@/store/selectors';

import { DeleteLessonDialog } from './DeleteLessonDialog';
import { PrintLessonSheet } from './PrintLessonSheet';

interface LessonMenuProps {
  lesson: ResolvedLesson;
  onClose: () => void;
}

export function LessonMenu({ lesson, onClose }: LessonMenuProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const openPreview = useOpenPreview();
  const hasSeveralStudents = useAppSelector(selectStudents).length > 1;
  const [dialog, setDialog] = useState<'assign' | 'print' | 'delete'>();

  if (dialog === 'assign') return <AssignLessonSheet lesson={lesson} onClose={onClose} />;
  if (dialog === 'print') return <PrintLessonSheet lesson={lesson} onClose={onClose} />;
  if (dialog === 'delete')
    return <DeleteLessonDialog lesson={lesson} onDeleted={onClose} onCancel={onClose} />;

  const assignAction = {
    title: t('students.assign.action'),
    icon: Users,
    isSubmenu: true,
    onPress: () => setDialog('assign'),
  };
  return (
    <ActionSheet
      title={lesson.title}
      onClose={onClose}
      actions={[
        {
          title: t('lessons.preview'),
          icon: Play,
          isDisabled: isDraftLesson(lesson),
          onPress: () => openPreview(lesson),
        },
        {
          title: t('common.edit'),
          icon: Pencil,
          onPress: () => router.navigate(`/lesson/${lesson.id}`),
        },
        {
          title: t('common.duplicate'),
          icon: Copy,
          onPress: () => router.navigate(`/lesson/new?sourceId=${lesson.id}`),
        },
        ...(hasSeveralStudents ? [assignAction] : []),
        {
          title: t('navigation.share'),
          icon: Share,
          onPress: () => router.navigate(`/export/lessons?lessonId=${lesson.id}`),
        },
        {
          title: t('lessons.print.action'),
          icon: Printer,
          isSubmenu: true,
          onPress: () => setDialog('print'),
        },
        {
          title: t('lessons.delete.action'),
          titleColor: 'error',
          icon: Trash,
          isSubmenu: true,
          onPress: () => setDialog('delete'),
        },
      ]}
    />
  );
}
