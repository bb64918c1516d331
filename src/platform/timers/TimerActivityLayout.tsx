import { HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  kerning,
  labelsHidden,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  progressViewStyle,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';

import type { LiveTimer } from '../../domain/widget/liveTimers';

export interface TimerActivityProps {
  timer: LiveTimer;
  /** For a black ground: the Dynamic Island is black in both themes, and the banner matches it. */
  colors: { background: string; text: string; secondaryText: string; accent: string };
}

/** Babel compiles this function to a string, so it can use only its arguments and the exports of @expo/ui. */
export function TimerActivityLayout(
  { timer, colors }: TimerActivityProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const endMs = Date.parse(timer.endsAt);
  const interval = { lower: new Date(endMs - timer.durationSec * 1000), upper: new Date(endMs) };
  // Timer text takes all the width that it is offered, so it gets a frame in proportion to its size.
  const widthPerPoint = timer.durationSec >= 3600 ? 4.2 : 3.1;

  const renderIcon = (size: number) => <Image systemName="timer" size={size} color={colors.accent} />;
  const renderCountdown = (size: number) => (
    <Text
      timerInterval={interval}
      modifiers={[
        font({ size, weight: 'semibold' }),
        monospacedDigit(),
        foregroundStyle(colors.text),
        multilineTextAlignment('trailing'),
        lineLimit(1),
        minimumScaleFactor(0.6),
        frame({ width: size * widthPerPoint, alignment: 'trailing' }),
      ]}
    />
  );
  const renderTitles = () => (
    <VStack alignment="leading" spacing={1}>
      <Text
        modifiers={[
          font({ size: 17, weight: 'bold' }),
          kerning(-0.4),
          foregroundStyle(colors.text),
          lineLimit(1),
        ]}
      >
        {timer.title}
      </Text>
      <Text modifiers={[font({ size: 13 }), foregroundStyle(colors.secondaryText), lineLimit(1)]}>
        {environment.isStale ? timer.finishedText : timer.detail}
      </Text>
    </VStack>
  );
  const renderProgress = () => (
    <ProgressView
      timerInterval={interval}
      modifiers={[progressViewStyle('linear'), labelsHidden(), tint(colors.accent)]}
    />
  );

  return {
    banner: (
      <VStack spacing={10} modifiers={[padding({ all: 16 }), activityBackgroundTint(colors.background)]}>
        <HStack spacing={12}>
          {renderIcon(26)}
          {renderTitles()}
          <Spacer minLength={0} />
          {renderCountdown(34)}
        </HStack>
        {renderProgress()}
      </VStack>
    ),
    bannerSmall: (
      <HStack modifiers={[padding({ all: 10 }), activityBackgroundTint(colors.background)]}>
        {renderIcon(20)}
        <Spacer minLength={0} />
        {renderCountdown(26)}
      </HStack>
    ),
    compactLeading: renderIcon(16),
    compactTrailing: renderCountdown(14),
    minimal: renderIcon(16),
    expandedLeading: <HStack modifiers={[padding({ all: 6 })]}>{renderIcon(28)}</HStack>,
    expandedTrailing: <HStack modifiers={[padding({ all: 6 })]}>{renderCountdown(26)}</HStack>,
    expandedBottom: (
      <VStack alignment="leading" spacing={8} modifiers={[padding({ horizontal: 6 })]}>
        {renderTitles()}
        {renderProgress()}
      </VStack>
    ),
  };
}
