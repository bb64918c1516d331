import { useLinkTo, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { FormLink } from '../../domain/voice/links';
import { useRuntime } from '../../hooks/useRuntime';
import { watchForCorrection, type FailedEntry } from '../../services/voice/actionQueue';

/** Opens a failed action's form. Saving that form removes the failure, and closing it keeps the failure. */
export function useCorrectionForm(entry: FailedEntry): (link: FormLink) => void {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const openPath = useLinkTo();
  const [openLink, setOpenLink] = useState<FormLink | null>(null);

  useEffect(() => navigation.addListener('focus', () => setOpenLink(null)), [navigation]);
  useEffect(
    () => (openLink ? watchForCorrection(runtime, entry, openLink.collection) : undefined),
    [runtime, entry, openLink],
  );

  return (link) => {
    setOpenLink(link);
    openPath(link.path);
  };
}
