import type { RouteProp } from '@react-navigation/native';
import type { ComponentType, ReactNode } from 'react';

import type { AnyRecord, CollectionName, RecordOf } from '../domain/records/collections';

/** Each feature adds its routes to this list in its own `index.ts`. */
export type RouteParams = ReactNavigation.RootParamList;
export type RouteName = keyof RouteParams;

export interface RouteProps<Name extends RouteName> {
  route: RouteProp<{ [Key in RouteName]: RouteParams[Key] }, Name>;
}

export interface RouteDefinition {
  /** A screen opens inside the current tab, and a sheet above the tab bar. */
  presentation: 'screen' | 'sheet';
  name: RouteName;
  /** The part of its link after `mirador://`. */
  path: string;
  Component: (props: never) => ReactNode;
}

export function defineScreen<Name extends RouteName>(
  name: Name,
  path: string,
  Component: (props: RouteProps<Name>) => ReactNode,
): RouteDefinition {
  return { presentation: 'screen', name, path, Component };
}

export function defineSheet<Name extends RouteName>(
  name: Name,
  path: string,
  Component: (props: RouteProps<Name>) => ReactNode,
): RouteDefinition {
  return { presentation: 'sheet', name, path, Component };
}

export interface AreaScreenProps {
  /** For an area with several sections, such as `retirement` in Money. */
  section?: string;
}

export interface DetailProps<Name extends CollectionName> {
  record: RecordOf<Name>;
  /** The record that was opened, when it has no detail screen and `record` is its parent. */
  child?: AnyRecord;
}

export type DetailScreens = { [Name in CollectionName]?: ComponentType<DetailProps<Name>> };

/** The interface of one area. Its icon and colour are in the theme. */
export interface AreaView {
  Card: ComponentType;
  /** Half-width cards pair up on Today. */
  cardWidth: 'full' | 'half';
  Screen: ComponentType<AreaScreenProps>;
  /** A record without a detail screen opens its parent's, or else the area. */
  detailScreens: DetailScreens;
  routes: RouteDefinition[];
}
