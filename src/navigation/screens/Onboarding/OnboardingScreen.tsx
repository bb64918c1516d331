import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PermissionIllustration } from '../../../components/Onboarding/PermissionIllustration';
import { LanguageChoice } from '../../../components/Settings/LanguageChoice';
import { AppIcon } from '../../../components/UI/AppIcon';
import { Button } from '../../../components/UI/Button';
import { useUpdatePreferences } from '../../../hooks/useEnvironment';
import { useHardwareBack } from '../../../hooks/useHardwareBack';
import { useAvailablePermissions, usePermission } from '../../../hooks/usePermission';
import type { Permission } from '../../../services/permissionService';
import { OnboardingPage } from './OnboardingPage';

function PermissionButtons({ permission, onFinish }: { permission: Permission; onFinish(): void }) {
  const { t } = useTranslation();
  const { request } = usePermission(permission);
  const [isRequesting, setIsRequesting] = useState(false);

  async function requestAndFinish() {
    setIsRequesting(true);
    await request();
    onFinish();
  }

  return (
    <>
      <Button
        label={t(`onboarding.pages.${permission}.allow`)}
        isBusy={isRequesting}
        onPress={requestAndFinish}
      />
      <Button label={t('onboarding.skip')} variant="plain" isDisabled={isRequesting} onPress={onFinish} />
    </>
  );
}

/** The language, and then one page for each permission that this device has. */
export function OnboardingScreen() {
  const { t } = useTranslation();
  const updatePreferences = useUpdatePreferences();
  const permissions = useAvailablePermissions();
  const [stepIndex, setStepIndex] = useState(0);
  const position = { stepIndex, stepCount: permissions.length + 1 };
  const permission = permissions[stepIndex - 1];

  useHardwareBack(stepIndex > 0, showPreviousStep);

  function showPreviousStep() {
    setStepIndex(stepIndex - 1);
  }

  function finishStep() {
    if (stepIndex < permissions.length) setStepIndex(stepIndex + 1);
    else updatePreferences({ isOnboarded: true });
  }

  if (permission) {
    return (
      <OnboardingPage
        {...position}
        illustration={<PermissionIllustration permission={permission} />}
        title={t(`onboarding.pages.${permission}.title`)}
        message={t(`onboarding.pages.${permission}.message`)}
        buttons={<PermissionButtons key={permission} permission={permission} onFinish={finishStep} />}
        onBack={showPreviousStep}
      />
    );
  }
  return (
    <OnboardingPage
      {...position}
      illustration={
        <View style={styles.icon}>
          <AppIcon size={104} />
        </View>
      }
      title={t('onboarding.welcome.title')}
      message={t('onboarding.welcome.message')}
      buttons={<Button label={t('onboarding.continue')} onPress={finishStep} />}
    >
      <LanguageChoice />
    </OnboardingPage>
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: 'center' },
});
