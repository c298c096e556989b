import type { more as english } from '../en/more';
import type { Translation } from '../translation';

export const more: Translation<typeof english> = {
  department: {
    chats_one: '{{count}} sohbet bekliyor',
    chats_other: '{{count}} sohbet bekliyor',
    calls_one: '{{count}} geri aranacak',
    calls_other: '{{count}} geri aranacak',
    leads_one: '{{count}} yeni aday',
    leads_other: '{{count}} yeni aday',
  },
  inbox: {
    none: 'Şirketinizin ortak posta kutusu',
    latestAt: 'Son e-posta: {{time}}',
    latestOn: 'Son e-posta: {{date}}',
  },
  appearance: { system: 'Sistem görünümü', light: 'Açık görünüm', dark: 'Koyu görünüm' },
  ownExtension: {
    registered: 'Dahili {{number}} çevrimiçi',
    linked: 'Dahili {{number}} henüz çevrimiçi değil',
    offline: 'Dahili {{number}} çevrimdışı',
    unlinked: 'Dahili {{number}} bağlı değil',
  },
  extensions: {
    title: 'Dahililer',
    caption: 'Tüm dahililer ve anlık durumları',
    subtitle: 'Web panelinden yönetilir',
    empty: { title: 'Henüz dahili yok', message: 'Dahilileri web panelinde oluşturun.' },
    notAdmin: {
      title: 'Bu ekran sistem yöneticileri içindir',
      message: 'Kendi dahilinizin durumunu Ayarlar’da görebilirsiniz.',
    },
  },
};
