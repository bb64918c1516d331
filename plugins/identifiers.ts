/** Change this to an identifier that your developer account owns. The others follow from it. */
export const APPLICATION_ID = 'app.mirador.dashboard';
export const APP_GROUP_ID = `group.${APPLICATION_ID}`;

/** The Xcode target that expo-widgets generates. */
export const WIDGET_TARGET_NAME = 'ExpoWidgetsTarget';
