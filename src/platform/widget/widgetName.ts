/** The name of the generated Swift type and Java class, and the key that both libraries use at run time. */
export const WIDGET_NAME = 'MiradorWidget';
