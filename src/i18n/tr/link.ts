import type { link as english } from '../en/link';
import type { Translation } from '../translation';

export const link: Translation<typeof english> = {
  title: 'Telefonunuzu bağlayın',
  introduction: 'Web panelinde dahilinizi açıp QR kodunu okutun. Çağrılarınız bu telefonda çalacak.',
  language: 'Dil',
  scanner: 'QR kod okuyucu',
  validity: 'Tek kullanımlık, 10 dakika geçerli',
  cameraExplanation: 'Ahize kamerayı yalnızca QR kodunu okumak için kullanır.',
  allowCamera: 'QR kodunu okut',
  cameraDenied: 'Kamera erişimi kapalı. Ayarlar’dan izin verin veya kodu aşağıya girin.',
  cameraFailed: 'Kamera açılamadı. Kodu aşağıya girin.',
  manualEntry: 'Veya kodu girin',
  codeLabel: 'Bağlantı kodu',
  submit: 'Bu telefonu bağla',
  noCode: 'Kodunuz yok mu? Sistem yöneticinize başvurun.',
  failures: {
    malformed: { title: 'Bu bir bağlantı kodu değil', message: 'Kod 32 harf ve rakamdan oluşur.' },
    unknown: { title: 'Bu kod tanınmadı', message: 'Karakterleri kontrol edin veya web panelinden yeni kod alın.' },
    expired: { title: 'Bu kodun süresi dolmuş', message: 'Kod 10 dakika geçerlidir. Web panelinden yenisini alın.' },
    used: { title: 'Bu kod daha önce kullanılmış', message: 'Kod tek kullanımlıktır. Web panelinden yenisini alın.' },
    unreachable: { title: 'Sunucu yanıt vermiyor', message: 'Bağlantınızı kontrol edip yeniden deneyin.' },
  },
  revoked: {
    title: 'Bu telefonun bağlantısı kaldırıldı',
    message:
      'Dahiliniz başka bir telefona taşındı veya sistem yöneticiniz erişimi kapattı. Telefondaki veriler silindi.',
  },
  confirmation: {
    title: 'Bu siz misiniz?',
    summary: '{{name}} olarak, {{number}} numaralı dahiliyle devam et',
    extension: 'Dahili',
    replacesDevice: 'Bu dahiliye bağlı başka bir telefon varsa bağlantısı kaldırılır.',
    replacesSession: 'Bu telefon {{name}} hesabına bağlı',
    replacesSessionMessage: 'Devam ederseniz o oturum kapanır; taslakları ve gönderilmemiş değişiklikleri silinir.',
    cancel: 'Bu ben değilim',
  },
};
