import type { notifications as english } from '../en/notifications';
import type { Translation } from '../translation';

export const notifications: Translation<typeof english> = {
  types: { calls: 'Çağrılar', chats: 'Sohbetler', leads: 'Adaylar', team: 'Ekip mesajları' },
  titles: {
    chat_new: 'Yeni sohbet · {{name}}',
    chat_waiting: 'Temsilci bekleniyor · {{name}}',
    chat_message: 'Yeni mesaj · {{name}}',
    chat_assigned: 'Sohbet size aktarıldı · {{name}}',
    lead_new: 'Yeni aday · {{name}}',
    lead_assigned: 'Aday size atandı · {{name}}',
    lead_follow_up: 'Takip zamanı · {{name}}',
    call_missed: 'Cevapsız çağrı · {{name}}',
    team_message: 'Ekip mesajı · {{name}}',
  },
  unnamed: { calls: 'Bilinmeyen numara', chats: 'Ziyaretçi', leads: 'Adsız', team: 'Ekip arkadaşı' },
  prompts: {
    calls: 'Çağrıyı görmek için dokunun.',
    chats: 'Sohbeti açmak için dokunun.',
    leads: 'Adayı açmak için dokunun.',
    team: 'Okumak için dokunun.',
  },
  otherAlerts_one: 'Siz yokken 1 bildirim daha geldi.',
  otherAlerts_other: 'Siz yokken {{count}} bildirim daha geldi.',
  banner: { label: 'Bildirim: {{title}}. {{body}}', hide: 'Bildirimi gizle' },
  permission: {
    requestTitle: 'Bildirimleri açın',
    requestForCalls: 'Başka uygulamadayken de çağrı, sohbet ve adaylardan haberdar olun.',
    requestForReminders: 'Ahize, sesli uyarılar ve takip hatırlatmaları için bildirimleri kullanır.',
    allow: 'İzin ver',
    deniedTitle: 'Bildirimler kapalı',
    deniedMessage: 'Çağrılar yalnızca uygulama açıkken çalar.',
  },
  availability: {
    menu: 'Durumunuz',
    label: 'Durum: {{status}}',
    extension: 'Dahili {{number}}',
    noLine: 'Hat yok',
    offlineNote: 'Çevrimdışıyken size çağrı gelmez. Durumunuzu değiştirmek için internete bağlanın.',
    confirmTitle: 'Mesai bitirilsin mi?',
    confirmMessage_one: 'Açık sohbetiniz sıraya döner ve departmanınıza haber verilir.',
    confirmMessage_other: '{{count}} açık sohbetiniz sıraya döner ve departmanınıza haber verilir.',
    confirm: 'Mesaiyi bitir',
    failed: 'Durumunuz değiştirilemedi. {{cause}}',
  },
};
