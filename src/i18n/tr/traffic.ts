import type { traffic as english } from '../en/traffic';
import type { Translation } from '../translation';

export const traffic: Translation<typeof english> = {
  title: 'Trafik',
  subtitle: '{{company}} · {{timeZone}} saatiyle',
  visitors_one: '{{count, number}} ziyaretçi',
  visitors_many: '{{count, number}} ziyaretçi',
  visitors_other: '{{count, number}} ziyaretçi',
  pageViews_one: '{{count, number}} görüntüleme',
  pageViews_many: '{{count, number}} görüntüleme',
  pageViews_other: '{{count, number}} görüntüleme',
  scope: { label: 'Trafik kapsamı', wholeSite: 'Tüm site' },
  live: {
    title: 'Anlık ziyaretçi',
    staleTitle: 'Son ölçümdeki ziyaretçi',
    badge: 'Canlı',
    updated: 'Son güncelleme {{age}}',
    today: 'Bugün toplam {{visitors, number}}',
  },
  period: {
    label: 'Dönem',
    week: '7 gün',
    month: '30 gün',
    totals: '{{dayCount}} günde {{visitors}} ve {{pageViews}}',
  },
  chart: { label: 'Günlük ziyaretçi sayısı', todayShort: 'Bugün', notReported: 'Veri yok' },
  pages: { title: 'Popüler sayfalar', views: 'Görüntüleme', empty: 'Bu günler için sayfa verisi gelmedi.' },
  empty: {
    title: 'Henüz trafik verisi yok',
    wholeSite:
      'Ziyaretler, web paneli bildirdiğinde burada görünür. Sistem yöneticinizden web sitesini bağlamasını isteyin.',
    department: 'Web paneli bu departman için ziyaret bildirmedi. Tüm siteyi seçin veya sistem yöneticinize danışın.',
  },
  caption: {
    none: 'Ziyaretçiler ve popüler sayfalar',
    live_one: 'Şu an sitede {{count, number}} ziyaretçi var',
    live_many: 'Şu an sitede {{count, number}} ziyaretçi var',
    live_other: 'Şu an sitede {{count, number}} ziyaretçi var',
    stale_one: 'Sitede {{age}} {{count, number}} ziyaretçi vardı',
    stale_many: 'Sitede {{age}} {{count, number}} ziyaretçi vardı',
    stale_other: 'Sitede {{age}} {{count, number}} ziyaretçi vardı',
  },
};
