import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import type { WidgetConfigurationScreenProps } from 'react-native-android-widget';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { WidgetContentPicker } from '../../../components/Widget/WidgetContentPicker';
import type { WidgetContent } from '../../../domain/widget/snapshot';
import { getRuntime } from '../../../services/getRuntime';
import type { Runtime } from '../../../services/runtime';
import type { Services } from '../../../services/services';
import { loadWidgetSnapshot } from '../../../services/widget/loadWidgetSnapshot';
import { fontAssets } from '../../../theme/fonts';
import { ColorSchemeContext } from '../../../theme/theme';
import { buildRepresentation } from './buildRepresentation';
import { readWidgetContent, writeWidgetContent } from './widgetContents';

/** A React root of its own, in another activity. It shows no records, so it is not behind the app lock. */
export function ConfigurationScreen({
  services,
  widgetInfo,
  renderWidget,
  setResult,
}: WidgetConfigurationScreenProps & { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [loaded, setLoaded] = useState<{ runtime: Runtime; content: WidgetContent } | null>(null);
  const { widgetId } = widgetInfo;

  useEffect(() => {
    Promise.all([getRuntime(services), readWidgetContent(widgetId)]).then(
      ([runtime, content]) => setLoaded({ runtime, content }),
      () => setResult('cancel'),
    );
  }, [services, widgetId, setResult]);

  if (!loaded || !(areFontsLoaded || fontError)) return null;
  const { runtime } = loaded;

  async function saveContent(content: WidgetContent) {
    await writeWidgetContent(widgetId, content);
    renderWidget(await buildRepresentation(await loadWidgetSnapshot(runtime, 1), widgetInfo));
    setResult('ok');
  }

  return (
    <SafeAreaProvider>
      <ColorSchemeContext value={scheme}>
        <WidgetContentPicker
          context={runtime.createContext()}
          initialContent={loaded.content}
          onSave={saveContent}
          onCancel={() => setResult('cancel')}
        />
      </ColorSchemeContext>
    </SafeAreaProvider>
  );
}
