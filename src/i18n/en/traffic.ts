export const traffic = {
  title: 'Traffic',
  subtitle: '{{company}} · {{timeZone}} time',
  visitors_one: '{{count, number}} visitor',
  // French has a form of its own for whole millions.
  visitors_many: '{{count, number}} visitors',
  visitors_other: '{{count, number}} visitors',
  pageViews_one: '{{count, number}} page view',
  pageViews_many: '{{count, number}} page views',
  pageViews_other: '{{count, number}} page views',
  scope: { label: 'Traffic of', wholeSite: 'Whole site' },
  live: {
    title: 'Visitors now',
    staleTitle: 'Visitors at last count',
    badge: 'Live',
    updated: 'Updated {{age}}',
    today: '{{visitors, number}} so far today',
  },
  period: {
    label: 'Period',
    week: '7 days',
    month: '30 days',
    totals: '{{visitors}} and {{pageViews}} in {{dayCount}} days',
  },
  chart: { label: 'Daily visitors', todayShort: 'Today', notReported: 'No data' },
  pages: { title: 'Top pages', views: 'Views', empty: 'No pages were reported for these days.' },
  empty: {
    title: 'No traffic yet',
    wholeSite: 'Visits appear here once the web panel reports them. Ask your admin to connect the website.',
    department: 'The web panel hasn’t reported visits for this department. Choose Whole site, or ask your admin.',
  },
  caption: {
    none: 'Visitors and top pages',
    live_one: '{{count, number}} visitor on the site now',
    live_other: '{{count, number}} visitors on the site now',
    stale_one: '{{count, number}} visitor {{age}}',
    stale_other: '{{count, number}} visitors {{age}}',
  },
} as const;
