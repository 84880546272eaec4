import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useLayout } from '@/components/ui/useLayout';

/** Does the job of the dock's "+" where a sidebar replaces the dock. */
export function NewRecordButton({ label, href }: { label: string; href: string }): ReactNode {
  const router = useRouter();
  const { hasSidebar } = useLayout();
  return (
    hasSidebar && (
      <Button label={label} icon={Plus} size="compact" onPress={() => router.navigate(href)} />
    )
  );
}
