import { useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useLayoutEffect,
  useRef,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { space } from '../../theme/measurements';
import { Card } from './Card';
import { InlineNotice } from './InlineNotice';

export interface Failure {
  /** Says what is missing, where that is more than the part that reports it. */
  message?: string;
  onRetry(): void;
}

const SetFailuresContext = createContext<Dispatch<SetStateAction<Failure[]>> | null>(null);
const IsSharedContext = createContext(false);

/** The Retry action of a failure. It also reloads the failed queries whose content is optional and shows no error. */
export function useRetryAction(onRetry: () => void) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return {
    label: t('common.retry'),
    onPress() {
      onRetry();
      void queryClient.refetchQueries(
        { type: 'active', predicate: ({ state }) => state.status === 'error' },
        { cancelRefetch: false },
      );
    },
  };
}

/** Reports a failure while the caller is mounted. Returns true when the scope's notice covers it. */
export function useSharedFailure({ message, onRetry }: Failure): boolean {
  const setFailures = useContext(SetFailuresContext);
  const latestOnRetry = useRef(onRetry);
  useLayoutEffect(() => {
    latestOnRetry.current = onRetry;
  });
  useLayoutEffect(() => {
    const failure = { message, onRetry: () => latestOnRetry.current() };
    setFailures?.((failures) => [...failures, failure]);
    return () => setFailures?.((failures) => failures.filter((other) => other !== failure));
  }, [message, setFailures]);
  return useContext(IsSharedContext);
}

function FailureCard({ message, onRetry, style }: Failure & { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const action = useRetryAction(onRetry);
  const isLargeText = useIsLargeText();
  return (
    <Card role="alert" style={[styles.card, style]}>
      <InlineNotice
        message={message ?? t('common.loadFailedPartly')}
        action={action}
        isActionBeside={!isLargeText}
      />
    </Card>
  );
}

/** A notice above content that is incomplete, so that a short list is not mistaken for the whole. */
export function PartialFailure(failure: Failure) {
  return useSharedFailure(failure) ? null : <FailureCard {...failure} />;
}

export interface LoadFailureScopeProps {
  noticeStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** When several parts of a page or sheet fail, one notice above them replaces their errors and retries them all. */
export function LoadFailureScope({ noticeStyle, children }: LoadFailureScopeProps) {
  const [failures, setFailures] = useState<Failure[]>([]);
  const isShared = failures.length > 1;
  return (
    <SetFailuresContext value={setFailures}>
      {isShared && (
        <FailureCard
          message={failures.find(({ message }) => message)?.message}
          onRetry={() => failures.forEach(({ onRetry }) => onRetry())}
          style={noticeStyle}
        />
      )}
      <IsSharedContext value={isShared}>{children}</IsSharedContext>
    </SetFailuresContext>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.sm },
});
