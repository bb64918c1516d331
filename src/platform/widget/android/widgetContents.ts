import AsyncStorage from '@react-native-async-storage/async-storage';

import { WIDGET_CONTENTS, type WidgetContent } from '../../../domain/widget/snapshot';

// Not a device value: like the system's own widget configuration on iOS, it outlasts Delete all.
const buildKey = (widgetId: number) => `widgetContent:${widgetId}`;

export async function readWidgetContent(widgetId: number): Promise<WidgetContent> {
  const storedContent = await AsyncStorage.getItem(buildKey(widgetId));
  return WIDGET_CONTENTS.find((content) => content === storedContent) ?? 'selection';
}

export function writeWidgetContent(widgetId: number, content: WidgetContent): Promise<void> {
  return AsyncStorage.setItem(buildKey(widgetId), content);
}

export function deleteWidgetContent(widgetId: number): Promise<void> {
  return AsyncStorage.removeItem(buildKey(widgetId));
}
