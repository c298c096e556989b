import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  title: 'Ayarlar',
  extension: 'Dahili',
  department_one: 'Departman',
  department_other: 'Departmanlar',
  noDepartment: 'Yok',
  appearance: { title: 'Görünüm', system: 'Sistem', light: 'Açık', dark: 'Koyu' },
  language: 'Dil',
  notifications: {
    title: 'Bildirimler',
    callsOff: 'Çağrılar kapalıyken bu telefon çalmaz; çağrılar sıradaki ekip arkadaşınıza gider.',
    offShift: 'Mesai dışında olduğunuz için tüm bildirimler sessizde.',
    suspended:
      'iOS, Ahize’yi askıya aldığında iPhone veya iPad çalmaz ve bildirim göstermez. Çağrı ve sohbet almak için uygulamayı açık tutun. Takip hatırlatmaları yine de gelir.',
  },
  unlink: {
    title: 'Bu cihazın bağlantısını kaldır',
    confirmTitle: 'Cihazın bağlantısı kaldırılsın mı?',
    confirmMessage:
      'Dahiliniz artık burada çalmaz; kayıtlı veriler ve taslaklar bu telefondan silinir. Yeniden bağlamak için web panelinden yeni bir kod almanız gerekir.',
    confirm: 'Bağlantıyı kaldır',
    failed: 'Bu cihaz hâlâ bağlı. {{cause}}',
  },
  sign_out: {
    title: 'Çıkış yap',
    confirmTitle: 'Çıkış yapılsın mı?',
    confirmMessage:
      'Dahiliniz çevrimdışı olur; kayıtlı veriler ve taslaklar bu telefondan silinir. Yeniden giriş yapmak için web panelinden yeni bir kod almanız gerekir.',
    confirm: 'Çıkış yap',
    failed: 'Oturumunuz hâlâ açık. {{cause}}',
  },
  unsentEdits_one: 'Henüz gönderilmemiş 1 değişiklik kaybolacak.',
  unsentEdits_other: 'Henüz gönderilmemiş {{count}} değişiklik kaybolacak.',
  unsentMessages_one: 'Henüz gönderilmemiş 1 mesaj kaybolacak.',
  unsentMessages_other: 'Henüz gönderilmemiş {{count}} mesaj kaybolacak.',
  version: 'Ahize · Sürüm {{version}}',
};
