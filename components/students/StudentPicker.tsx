import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { FullScreenModal } from '@/components/ui/FullScreenModal';
import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/components/ui/useLayout';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import type { Student } from '@/lib/students/schemas';

import { formatStudentName } from './formatStudentName';
import { StudentAvatar } from './StudentAvatar';

const MIN_TILE_WIDTH_PT = 138;
/** A tile widens with its name, up to two columns, so that the name wraps only between words. */
const MAX_TILE_WIDTH = 2 * MIN_TILE_WIDTH_PT + SPACING.md;

interface StudentPickerProps {
  students: readonly Student[];
  errorMessage: string | undefined;
  onSelect: (studentId: string) => void;
  onClose: () => void;
  footer: ReactNode;
}

export function StudentPicker({
  students,
  errorMessage,
  onSelect,
  onClose,
  footer,
}: StudentPickerProps): ReactNode {
  const { t } = useTranslation();
  const { isStacked } = useLayout();
  return (
    <FullScreenModal
      title={t('students.whoIsPlaying')}
      icon={Users}
      footer={footer}
      onClose={onClose}
    >
      <FieldError message={errorMessage} />
      <View style={styles.grid}>
        {students.map((student) => {
          const name = formatStudentName(student.name, t);
          return (
            <Touchable
              key={student.id}
              label={name}
              onPress={() => onSelect(student.id)}
              style={[styles.tile, isStacked && styles.stackedTile]}
            >
              <Surface isPadded style={styles.tileContent}>
                <StudentAvatar student={student} size={SIZES.categoryTarget} />
                <Text variant="tileTitle" isCentered>
                  {name}
                </Text>
              </Surface>
            </Touchable>
          );
        })}
      </View>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.md,
    justifyContent: 'center',
    maxWidth: SIZES.formMaxWidth,
    paddingBottom: SIZES.header,
    paddingTop: SPACING.md,
    width: '100%',
  },
  tile: { borderRadius: RADIUS.card, maxWidth: MAX_TILE_WIDTH, minWidth: MIN_TILE_WIDTH_PT },
  stackedTile: { maxWidth: '100%', width: '100%' },
  tileContent: { alignItems: 'center', flexGrow: 1, paddingHorizontal: SPACING.sm },
});
