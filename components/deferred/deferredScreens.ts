// The screens that the desktop app loads after its first screen. They share one bundle, because
// Expo moves any module that two split bundles use, such as Reanimated, into the initial download.
export { AccessSettingsScreen } from '@/components/access/AccessSettingsScreen';
export { AddImagesScreen } from '@/components/batch/AddImagesScreen';
export { CardEditorScreen } from '@/components/cards/CardEditorScreen';
export { CardsScreen } from '@/components/cards/CardsScreen';
export { CategoriesScreen } from '@/components/categories/CategoriesScreen';
export { CategoryEditorScreen } from '@/components/categories/CategoryEditorScreen';
export { HelpScreen } from '@/components/help/HelpScreen';
export { LessonEditorScreen } from '@/components/lessons/LessonEditorScreen';
export { LessonMenu } from '@/components/lessons/LessonMenu';
export { PinPrompt } from '@/components/pin/PinPrompt';
export { PlayScreen } from '@/components/player/PlayScreen';
export { PreviewScreen } from '@/components/player/PreviewScreen';
export { ResultsScreen } from '@/components/results/ResultsScreen';
export { SessionScreen } from '@/components/results/SessionScreen';
export { SettingsScreen } from '@/components/settings/SettingsScreen';
export { ExportLessonsScreen } from '@/components/share/ExportLessonsScreen';
export { ImportFlow } from '@/components/share/ImportFlow';
export { SendResultsFlow } from '@/components/share/SendResultsFlow';
export { ShareScreen } from '@/components/share/ShareScreen';
export { StudentScreen } from '@/components/students/StudentScreen';
export { preloadAuthorMode } from './preloadAuthorMode';
