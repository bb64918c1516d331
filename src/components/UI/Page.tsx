import { useNavigationState, useRoute } from '@react-navigation/native';
import { useContext, useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWide } from '../../hooks/useLayout';
import { DetailPaneContext, useLeaveScreen } from '../../hooks/useSplitView';
import { space } from '../../theme/measurements';
import { createStyleHook } from '../../theme/theme';
import { IconButton } from './IconButton';
import { LoadFailureScope } from './LoadFailureScope';
import { Typography } from './Typography';
import { useRefreshControl } from './useRefreshControl';

export interface PageProps {
  title?: string;
  /** A line above a large title. */
  eyebrow?: string;
  /** A tab's first screen has a large title until this is set. */
  isScrolled?: boolean;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Stays below the header while the content scrolls, such as a segmented control. */
  toolbar?: ReactNode;
  /** In a wide window a page keeps to a readable column, unless it lays out columns of its own. */
  isFullWidth?: boolean;
  children: ReactNode;
}

/** The frame of every screen in a tab: safe area, header and back button. */
export function Page({ title, eyebrow, isScrolled, actions, toolbar, isFullWidth, children }: PageProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const leaveScreen = useLeaveScreen();
  const isWide = useIsWide();
  const isBesideList = useContext(DetailPaneContext) !== null && isWide;
  const route = useRoute();
  const isFirstScreen = useNavigationState((state) => state.routes[0]?.key === route.key);
  // The header paints first, so a tap is answered before a long body has rendered.
  const isBodyVisible = useDeferredValue(true, false);
  const isLarge = isFirstScreen && !isScrolled;

  return (
    <View
      style={[
        styles.page,
        { paddingTop: Math.max(insets.top, space.sm), paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={[styles.column, !isFullWidth && styles.readableColumn]}>
        <View style={[styles.header, isFirstScreen && styles.tallHeader]}>
          {!isFirstScreen && (
            <View style={styles.back}>
              <IconButton
                icon={isBesideList ? 'close' : 'arrow-back'}
                variant="plain"
                accessibilityLabel={t(isBesideList ? 'common.close' : 'common.back')}
                onPress={leaveScreen}
              />
            </View>
          )}
          <View style={[styles.titles, isLarge && styles.largeTitles]}>
            {isLarge && eyebrow ? (
              <Typography
                variant="caption"
                tone="secondaryText"
                numberOfLines={2}
                maxFontSizeMultiplier={1.4}
              >
                {eyebrow}
              </Typography>
            ) : null}
            {title ? (
              <Typography role="heading" variant={isLarge ? 'display' : 'heading'} numberOfLines={2}>
                {title}
              </Typography>
            ) : null}
          </View>
          {actions}
        </View>
        {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
        <LoadFailureScope noticeStyle={styles.failure}>{isBodyVisible && children}</LoadFailureScope>
      </View>
    </View>
  );
}

/** The scrolling body of a page that has no growing list. */
export function PageScroll({ children, onRefresh }: { children: ReactNode; onRefresh?(): Promise<unknown> }) {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      refreshControl={refreshControl}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyleHook((palette) => ({
  page: { flex: 1, backgroundColor: palette.background },
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  readableColumn: { maxWidth: 760 },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.lg - 2,
    paddingVertical: space.sm,
  },
  tallHeader: { minHeight: 70 },
  back: { marginLeft: -10 },
  titles: { flex: 1, minHeight: 44, justifyContent: 'center' },
  largeTitles: { justifyContent: 'flex-end', minHeight: 0 },
  toolbar: { paddingHorizontal: space.lg, paddingBottom: space.sm, gap: space.sm },
  failure: { marginHorizontal: space.lg, marginBottom: space.sm },
  content: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.xxl,
  },
}));
