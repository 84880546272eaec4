import { Platform } from 'react-native';

import { Notice } from '@/components/ui/Notice';

it("compiles a component with the React Compiler's cache", () => {
  expect(Notice.toString()).toContain('$[0]');
});

it("inlines the preset's platform", () => {
  expect(process.env.EXPO_OS).toBe(Platform.OS);
});
