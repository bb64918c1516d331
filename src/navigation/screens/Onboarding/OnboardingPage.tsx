import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../../components/UI/IconButton';
import { TouchBlocker } from '../../../components/UI/TouchBlocker';
import { Typography } from '../../../components/UI/Typography';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { cornerRadius, MIN_TOUCH_SIZE, MOTION_DURATION_MS, space } from '../../../theme/measurements';
import { createStyleHook } from '../../../theme/theme';

export interface OnboardingPageProps {
  stepIndex: number;
  stepCount: number;
  illustration: ReactNode;
  title: string;
  message: string;
  /** Below the message. */
  children?: ReactNode;
  buttons: ReactNode;
  /** Omitted on the first page. */
  onBack?(): void;
}

export function OnboardingPage({
  stepIndex,
  stepCount,
  illustration,
  title,
  message,
  children,
  buttons,
  onBack,
}: OnboardingPageProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // At a large text size it would push the reason for a permission below the buttons.
  const hasIllustration = !useIsLargeText();
  return (
    <View
      style={[styles.page, { paddingTop: insets.top + space.xs, paddingBottom: insets.bottom + space.md }]}
    >
      <View style={[styles.column, styles.header]}>
        {onBack && (
          <View style={styles.back}>
            <IconButton
              icon="arrow-back"
              variant="plain"
              accessibilityLabel={t('common.back')}
              onPress={onBack}
            />
          </View>
        )}
        <View
          accessible
          role="img"
          aria-label={t('onboarding.progress', { step: stepIndex + 1, total: stepCount })}
          style={styles.dots}
        >
          {Array.from({ length: stepCount }, (_, index) => (
            <View
              key={index}
              style={[
                styles.dot,
                index <= stepIndex && styles.reachedDot,
                index === stepIndex && styles.currentDot,
              ]}
            />
          ))}
        </View>
      </View>
      <ScrollView contentContainerStyle={styles.scroll}>
        <Animated.View
          key={stepIndex}
          entering={FadeIn.duration(MOTION_DURATION_MS)}
          style={[styles.column, styles.content]}
        >
          {hasIllustration && (
            <View aria-hidden style={styles.illustration}>
              {illustration}
            </View>
          )}
          <Typography role="heading" variant="display" isCentered>
            {title}
          </Typography>
          <Typography tone="secondaryText" isCentered style={styles.message}>
            {message}
          </Typography>
          {children}
        </Animated.View>
      </ScrollView>
      <View style={[styles.column, styles.buttons]}>{buttons}</View>
      <TouchBlocker key={stepIndex} />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  page: { flex: 1, backgroundColor: palette.background },
  column: { width: '100%', maxWidth: 460, alignSelf: 'center', paddingHorizontal: space.lg },
  header: { height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  back: { position: 'absolute', start: space.xs },
  dots: { flexDirection: 'row', gap: 6 },
  dot: { width: 7, height: 7, borderRadius: cornerRadius.full, backgroundColor: palette.outline },
  reachedDot: { backgroundColor: palette.primary },
  currentDot: { width: 22 },
  scroll: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.md },
  content: { gap: space.md },
  illustration: { marginBottom: space.xxl, marginHorizontal: space.md },
  message: { marginHorizontal: space.xl, marginBottom: space.md },
  buttons: { gap: space.xs },
}));
