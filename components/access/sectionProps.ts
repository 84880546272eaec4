import type { AccessSettings } from '@/lib/students/accessSettings';

export interface AccessSectionProps {
  settings: AccessSettings;
  onChange: (changes: Partial<AccessSettings>) => void;
}
