/** What expo-widgets' WidgetObject.swift and LiveActivityFactory.swift store. */
export const widgetSystem = {};

export function resetWidgetSystem() {
  Object.assign(widgetSystem, { timeline: [], activities: new Set(), startError: undefined });
}

export function createWidget(_name, layout) {
  widgetSystem.layout = layout;
  return {
    getTimeline: async () => widgetSystem.timeline,
    updateTimeline: (timeline) => (widgetSystem.timeline = timeline),
  };
}

export function createLiveActivity(_name, layout) {
  widgetSystem.activityLayout = layout;
  return {
    getInstances: () => [...widgetSystem.activities],
    start(props, url, staleDate) {
      if (widgetSystem.startError) throw widgetSystem.startError;
      const activity = {
        props: JSON.parse(JSON.stringify(props)),
        url,
        staleDate,
        getId: () => `activity-${url}`,
        end: async (policy) => policy === 'immediate' && widgetSystem.activities.delete(activity),
      };
      widgetSystem.activities.add(activity);
      return activity;
    },
  };
}
