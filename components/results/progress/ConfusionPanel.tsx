import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Heading } from '@/components/ui/Heading';
import { joinLabelParts } from '@/components/ui/RowContent';
import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { createStyles, useTheme } from '@/components/ui/theme';
import { useLayout } from '@/components/ui/useLayout';
import { usePageColumn } from '@/components/ui/usePageColumn';
import { MAX_LESSON_CATEGORY_COUNT } from '@/constants/limits';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import type { ConfusionCell, ConfusionMatrix } from '@/lib/results/confusionMatrix';
import { describeMostFrequentError, formatCategoryName } from '@/lib/results/describeResults';

/** At 100% text size. A matrix whose columns would be narrower is shown as text. */
const MIN_COLUMN_WIDTH_PT = 70;
const ROW_HEADER_WIDTHS_PT = { narrow: 88, wide: 136 };

const CELL_TEXT_COLORS = {
  correctCell: 'primary',
  mostFrequentErrorCell: 'warning',
  errorCell: 'secondaryText',
} as const;

interface MatrixProps {
  matrix: ConfusionMatrix;
}

function describeRow({ category, cells }: ConfusionMatrix['rows'][number], t: TFunction): string {
  const choices = cells.map(({ chosen, count }) =>
    t('progress.mixUps.cell', { total: count, category: formatCategoryName(chosen, t) }),
  );
  return t('progress.mixUps.row', {
    category: formatCategoryName(category, t),
    choices: joinLabelParts(...choices),
  });
}

function getCellType(cell: ConfusionCell, matrix: ConfusionMatrix): keyof typeof CELL_TEXT_COLORS {
  if (cell.correct === cell.chosen) return 'correctCell';
  return cell === matrix.mostFrequentError ? 'mostFrequentErrorCell' : 'errorCell';
}

export function ConfusionPanel({ matrix }: MatrixProps): ReactNode {
  const { t } = useTranslation();
  const { textScale } = useTheme();
  const columnWidth = usePageColumn().width / (matrix.rows.length + 1);
  return (
    <Surface isPadded>
      <View>
        <Heading>{t('progress.mixUps.title')}</Heading>
        <Text variant="caption" color="secondaryText">
          {describeMostFrequentError(matrix, t)}
        </Text>
      </View>
      {columnWidth >= MIN_COLUMN_WIDTH_PT * textScale ? (
        <MatrixGrid matrix={matrix} />
      ) : (
        matrix.rows.map((row) => (
          <Text key={row.category.key} variant="caption">
            {describeRow(row, t)}
          </Text>
        ))
      )}
    </Surface>
  );
}

function MatrixGrid({ matrix }: MatrixProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const rowHeaderWidth = ROW_HEADER_WIDTHS_PT[useLayout().isWide ? 'wide' : 'narrow'];
  const rowHeaderSize = { width: rowHeaderWidth * useTheme().textScale };
  // A narrow column would break its header inside a word. The row headers have the whole names.
  const headerLineCount = matrix.rows.length < MAX_LESSON_CATEGORY_COUNT ? 2 : 1;
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.row}>
        <View style={rowHeaderSize} />
        <Text variant="micro" isCentered style={styles.column}>
          {t('progress.mixUps.chosenAxis')}
        </Text>
      </View>
      <View aria-hidden style={styles.row}>
        <Text variant="micro" style={rowHeaderSize}>
          {t('progress.mixUps.correctAxis')}
        </Text>
        {matrix.rows.map(({ category }) => (
          <Text
            key={category.key}
            variant="micro"
            color="secondaryText"
            isCentered
            numberOfLines={headerLineCount}
            style={styles.column}
          >
            {formatCategoryName(category, t)}
          </Text>
        ))}
      </View>
      {matrix.rows.map((row) => (
        <View
          key={row.category.key}
          accessible
          role="img"
          aria-label={describeRow(row, t)}
          style={styles.row}
        >
          <Text variant="captionStrong" style={rowHeaderSize}>
            {formatCategoryName(row.category, t)}
          </Text>
          {row.cells.map((cell) => {
            const type = getCellType(cell, matrix);
            return (
              <View key={cell.chosen.key} style={styles.column}>
                <View style={[styles.cell, styles[type]]}>
                  <Text variant="bodyStrong" color={CELL_TEXT_COLORS[type]} isCentered>
                    {cell.count}
                  </Text>
                </View>
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { gap: SPACING.xs },
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs },
  column: { flex: 1, minWidth: 0 },
  cell: { borderRadius: RADIUS.small, borderWidth: SIZES.border, paddingVertical: SPACING.sm },
  correctCell: { backgroundColor: colors.primaryContainer, borderColor: colors.primaryContainer },
  mostFrequentErrorCell: { backgroundColor: colors.warningContainer, borderColor: colors.warning },
  errorCell: { backgroundColor: colors.fill, borderColor: colors.fill },
}));
