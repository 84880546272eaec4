import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatStudentName } from '@/components/students/formatStudentName';
import { Chip } from '@/components/ui/Chip';
import type { RadioGroupProps } from '@/components/ui/RadioGroup';
import { SPACING } from '@/constants/theme';

import { FilterSheet } from './FilterSheet';
import type { FilteredResults } from './useFilteredResults';

export function ResultFilters({ results }: { results: FilteredResults }): ReactNode {
  const { t } = useTranslation();
  const { students, lessons, filter, setFilter, hasOneStudent } = results;
  return (
    <View style={styles.row}>
      {!hasOneStudent && (
        <FilterChip
          label={t('results.student')}
          options={[
            { value: undefined, label: t('results.allStudents') },
            ...students.map(({ key, name }) => ({ value: key, label: formatStudentName(name, t) })),
          ]}
          value={filter.studentKey}
          onChange={(studentKey) => setFilter({ ...filter, studentKey })}
        />
      )}
      <FilterChip
        label={t('results.lesson')}
        options={[
          { value: undefined, label: t('results.allLessons') },
          ...lessons.map(({ key, name }) => ({ value: key, label: name })),
        ]}
        value={filter.lessonKey}
        onChange={(lessonKey) => setFilter({ ...filter, lessonKey })}
      />
    </View>
  );
}

function FilterChip(props: RadioGroupProps<string | undefined>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = props.options.find(({ value }) => value === props.value)?.label ?? '';
  return (
    <>
      <Chip
        label={valueLabel}
        accessibilityLabel={t('results.filterLabel', { filter: props.label, value: valueLabel })}
        isSelected={props.value !== undefined}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <FilterSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
