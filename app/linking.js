/** Notifications open `today` and `day/YYYY-MM-DD`. The other paths give the browser its address. */
export const linking = {
  prefixes: ['scrolldistance://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Today: 'today', Apps: 'apps', History: 'history' } },
      Day: 'day/:date',
    },
  },
};
