import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type FunctionComponent } from 'react';

/**
 * `memo` for a row whose props are query data. A reloaded query reuses objects by array index only, so
 * once one row leaves a list, every later row receives an equal but new object.
 */
export function memoByValue<Props extends object>(component: FunctionComponent<Props>) {
  return memo(component, (previous, next) => replaceEqualDeep(previous, next) === previous);
}
