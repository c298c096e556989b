import type { widgets as english } from '../en/widgets';
import type { Translation } from '../translation';

export const widgets: Translation<typeof english> = {
  asOf: '{{time}} itibarıyla',
  unlinked: 'Bu telefonu bağlamak için Ahize’yi açın.',
  quickDial: { title: 'Hızlı arama', empty: 'Ekip ekranında en fazla 4 favori seçin.' },
  leads: { countLabel_one: 'Yeni aday', countLabel_other: 'Yeni aday', empty: 'Yeni adaylar burada görünür.' },
  visitors: {
    title: 'Site ziyaretçileri',
    live: 'Şu an sitede',
    stale: 'Son ölçüm',
    empty: 'Henüz trafik verisi yok.',
  },
};
