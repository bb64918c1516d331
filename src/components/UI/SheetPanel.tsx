import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScrollToFieldContext, useFieldScroll } from '../../hooks/useFieldScroll';
import { useIsWide } from '../../hooks/useLayout';
import { cornerRadius, MOTION_DURATION_MS, space } from '../../theme/measurements';
import { createStyleHook } from '../../theme/theme';
import { IconButton } from './IconButton';
import { LoadFailureScope } from './LoadFailureScope';
import { Typography } from './Typography';

const RISE_DISTANCE = 240;
const DISMISS_DISTANCE = 90;
const SETTLE = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) };

export interface SheetPanelProps {
  title: string;
  onClose(): void;
  /** Stays above the keyboard while the body scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

function SheetBody({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { scrollViewProps, contentRef, scrollToField } = useFieldScroll();
  return (
    <ScrollView {...scrollViewProps} style={styles.body} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollToFieldContext value={scrollToField}>
          <LoadFailureScope>{children}</LoadFailureScope>
        </ScrollToFieldContext>
      </View>
    </ScrollView>
  );
}

/** A sheet with its backdrop: at the bottom on a phone, and centred in a wide window. It fills a route that `defineSheet` declared. */
export function SheetPanel({ title, onClose, footer, children }: SheetPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const offset = useSharedValue(RISE_DISTANCE);
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, SETTLE)), [offset]);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0, SETTLE));
      if (translationY > DISMISS_DISTANCE) onClose();
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.frame, isWide && styles.centeredFrame, { paddingTop: insets.top + space.xl }]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          isWide ? styles.centeredPanel : { paddingBottom: insets.bottom + space.md },
          position,
        ]}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false}>
            {!isWide && <View style={styles.handle} />}
            <View style={styles.header}>
              <Typography role="heading" variant="heading" style={styles.title}>
                {title}
              </Typography>
              <IconButton
                icon="close"
                variant="plain"
                accessibilityLabel={t('common.close')}
                onPress={onClose}
              />
            </View>
          </View>
        </GestureDetector>
        <SheetBody>{children}</SheetBody>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook((palette) => ({
  frame: { flex: 1, justifyContent: 'flex-end' },
  centeredFrame: { justifyContent: 'center', alignItems: 'center' },
  centeredPanel: {
    width: 540,
    borderWidth: 1,
    borderColor: palette.outline,
    marginBottom: space.xxl,
    paddingTop: space.sm,
    paddingBottom: space.lg,
    borderRadius: cornerRadius.sheet,
  },
  backdrop: { backgroundColor: palette.backdrop },
  panel: {
    flexShrink: 1,
    backgroundColor: palette.card,
    borderTopLeftRadius: cornerRadius.sheet,
    borderTopRightRadius: cornerRadius.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: space.sm,
    borderRadius: cornerRadius.full,
    backgroundColor: palette.outline,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg, paddingRight: 6 },
  title: { flex: 1, paddingVertical: space.sm },
  body: { flexGrow: 0 },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.md },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.xs },
}));
