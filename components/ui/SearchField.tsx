import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';
import { useLayout } from './useLayout';

interface SearchFieldProps {
  label: string;
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ label, query, onChange }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { isStacked } = useLayout();
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={isStacked ? t('common.search') : label}
      value={query}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={Search} color="secondaryText" />}
      trailing={
        query !== '' && (
          <IconButton
            icon={X}
            label={t('common.clearSearch')}
            color="secondaryText"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
