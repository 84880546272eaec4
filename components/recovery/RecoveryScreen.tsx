import { StatusBar } from 'expo-status-bar';
import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Heading } from '@/components/ui/Heading';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createStyles, useTheme } from '@/components/ui/theme';
import { useLayout } from '@/components/ui/useLayout';
import { usePageColumn } from '@/components/ui/usePageColumn';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';

const MAX_WIDTH_PT = 420;
const TITLE_MAX_TEXT_SCALE = 1.6;

interface RecoveryScreenProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The buttons for what to do next. */
  children?: ReactNode;
}

/** Replaces the whole app, so it works without the router and hides the splash screen itself. */
export function RecoveryScreen({ icon, title, message, children }: RecoveryScreenProps): ReactNode {
  const { device, screenReader } = useServices();
  const { isDark } = useTheme();
  const { isShort } = useLayout();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, ...padding } = usePageColumn(MAX_WIDTH_PT);
  const titleRef = useRef<View>(null);

  useEffect(() => {
    device.hideSplashScreen();
    if (titleRef.current) screenReader.focusView(titleRef.current);
  }, [device, screenReader]);

  return (
    <View role="main" style={[styles.screen, { paddingTop: insets.top }]}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ScrollView contentContainerStyle={[styles.content, padding]}>
        <View style={styles.summary}>
          {!isShort && (
            <View style={styles.badge}>
              <Icon icon={icon} color="primary" size={SIZES.iconHero} />
            </View>
          )}
          <Heading
            ref={titleRef}
            level={1}
            variant="title"
            maxScale={TITLE_MAX_TEXT_SCALE}
            isCentered
          >
            {title}
          </Heading>
          <Text color="secondaryText" isCentered>
            {message}
          </Text>
        </View>
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { backgroundColor: colors.background, flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, justifyContent: 'center', paddingTop: SPACING.lg },
  summary: { alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.md },
  badge: {
    backgroundColor: colors.primaryContainer,
    borderRadius: RADIUS.playerCard,
    marginBottom: SPACING.md,
    padding: SPACING.xl,
  },
}));
