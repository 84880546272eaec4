import type { TFunction } from 'i18next';
import uniqBy from 'lodash/uniqBy';
import type { LucideIcon } from 'lucide-react-native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatStudentName } from '@/components/students/formatStudentName';
import { Icon } from '@/components/ui/Icon';
import { joinLabelParts, RowContent } from '@/components/ui/RowContent';
import { RowGroup } from '@/components/ui/RowGroup';
import { SIZES } from '@/constants/theme';
import { countChanges, listWrittenRecords, type ImportPlan } from '@/lib/packages/importPlan';
import type { PackageContent } from '@/lib/packages/packageContent';
import { formatList } from '@/locales/formatList';

import { formatRecordCounts } from './formatRecordCounts';

const COUNT_ROWS = [
  { change: 'added', icon: CirclePlus },
  { change: 'updated', icon: RefreshCw },
  { change: 'skipped', icon: CheckCheck },
] as const;

export interface ImportOutcome {
  packageType: PackageContent['packageType'];
  plan: ImportPlan;
  restoredMediaCount: number;
}

interface ChangeRow {
  icon: LucideIcon;
  title: string;
  /** Empty when the row does not apply. */
  description: string;
}

function buildCountRows({ packageType, plan }: ImportOutcome, t: TFunction): ChangeRow[] {
  return COUNT_ROWS.map(({ change, icon }) => {
    const counts = countChanges(plan, change);
    // Outside a backup, an updated student is a match or an assignment, which has its own row.
    if (change === 'updated' && packageType !== 'backup') counts.students = 0;
    return {
      icon,
      title: t(`share.import.changes.${change}`),
      description: formatRecordCounts(counts, t),
    };
  });
}

function buildMediaRow({ restoredMediaCount: count }: ImportOutcome, t: TFunction): ChangeRow {
  return {
    icon: ImagePlus,
    title: t('share.import.changes.restored'),
    description: count > 0 ? t('share.import.restoredMedia', { count }) : '',
  };
}

function buildStudentRows({ packageType, plan }: ImportOutcome, t: TFunction): ChangeRow[] {
  function buildRow(title: string, names: string[]): ChangeRow {
    const formattedNames = names.map((name) => formatStudentName(name, t));
    return { icon: Users, title, description: formatList(formattedNames, t) };
  }

  switch (packageType) {
    case 'lessons': {
      const names = listWrittenRecords(plan.students).map(({ name }) => name);
      return [buildRow(t('share.import.assignedTo'), names)];
    }
    case 'results': {
      const sessions = uniqBy(listWrittenRecords(plan.sessions), 'studentId');
      const names = sessions.map(({ studentName }) => studentName);
      return [buildRow(t('share.import.filedUnder'), names)];
    }
    case 'backup':
      return [];
  }
}

export function ImportChangeList(outcome: ImportOutcome): ReactNode {
  const { t } = useTranslation();
  const rows = [
    buildMediaRow(outcome, t),
    ...buildCountRows(outcome, t),
    ...buildStudentRows(outcome, t),
  ];
  return (
    <RowGroup>
      {rows
        .filter(({ description }) => description)
        .map(({ icon, title, description }) => (
          <View key={title} accessible role="group" aria-label={joinLabelParts(title, description)}>
            <RowContent
              title={title}
              description={description}
              leading={<Icon icon={icon} color="primary" size={SIZES.iconLarge} />}
            />
          </View>
        ))}
    </RowGroup>
  );
}
