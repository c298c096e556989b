import type { inbox as english } from '../en/inbox';
import type { Translation } from '../translation';

export const inbox: Translation<typeof english> = {
  title: 'Gelen kutusu',
  message: 'İleti',
  unread: 'Okunmadı',
  unreadCount_zero: 'Okunmamış mesaj yok',
  unreadCount_one: '{{count}} okunmamış',
  unreadCount_many: '{{count}} okunmamış',
  unreadCount_other: '{{count}} okunmamış',
  earlierMessages: 'Önceki iletiler',
  messageCount_one: '{{count}} ileti',
  messageCount_other: '{{count}} ileti',
  noSubject: 'Konu yok',
  unknownSender: 'Bilinmeyen gönderen',
  sentTo: 'Kime: {{recipients}}',
  showQuotedText: 'Alıntıyı göster',
  hideQuotedText: 'Alıntıyı gizle',
  unreachable: 'Posta kutusuna ulaşılamıyor. Ahize denemeyi sürdürüyor.',
  addOnOff: {
    title: 'E-posta eklentisi kapalı',
    message: 'Sistem yöneticiniz web panelinden açabilir. Ortak gelen kutusu o zaman burada görünür.',
  },
  empty: {
    title: 'Henüz e-posta yok',
    message: 'Şirketinizin posta kutusuna gelen iletiler bir dakika içinde burada görünür.',
  },
  noSelection: { title: 'Bir ileti seçin', message: 'Burada okuyup yanıtlayabilirsiniz.' },
  missing: {
    title: 'Bu ileti artık yok',
    message: 'Posta kutusunda taşınmış veya silinmiş. Listeden başka birini seçin.',
  },
  attachmentRefusals: {
    too_large: 'Bu ek 25 MB’tan büyük. Bilgisayardan açın.',
    empty: 'Bu ek boş.',
    executable_name: 'Bu ek bir program olduğu için burada açılamaz.',
    executable_content: 'Bu ek gizlenmiş bir program olduğu için burada açılamaz.',
  },
  reply: {
    to: 'Yanıtın alıcısı: {{recipients}}',
    label: 'Yanıt yazın',
    send: 'Yanıtı gönder',
    sent: 'Yanıt gönderildi',
    offline: 'Çevrimdışısınız. Taslağınız siz gönderene kadar saklanır.',
    recipientRefused: 'Posta sunucusu bu adresi reddetti.',
    draftKept: 'Taslağınız saklandı.',
  },
};
