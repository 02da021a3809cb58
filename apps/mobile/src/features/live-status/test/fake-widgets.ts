// Stands in for expo-widgets, after its native source: start() throws when the athlete has switched
// Live Activities off, props travel as JSON, and an activity lives until it is ended.

export const system = { enabled: true, activities: [], layout: '' };

export function createLiveActivity(_name, layout) {
  system.layout = layout;
  return {
    getInstances: () => [...system.activities],
    start(props, _url, staleDate) {
      if (!system.enabled) throw new Error('Live Activities are not supported');
      const activity = {
        props: JSON.parse(JSON.stringify(props)),
        staleDate,
        async update(nextProps, nextStaleDate) {
          activity.props = JSON.parse(JSON.stringify(nextProps));
          activity.staleDate = nextStaleDate;
        },
        async end() {
          system.activities = system.activities.filter((other) => other !== activity);
        },
      };
      system.activities.push(activity);
      return activity;
    },
  };
}
