import type { team as english } from '../en/team';
import type { Translation } from '../translation';

export const team: Translation<typeof english> = {
  title: 'Ekip',
  views: { label: 'Göster', threads: 'Mesajlar', members: 'Üyeler' },
  unnamed: { user: 'Ekip arkadaşı', department: 'Departman' },
  caption: {
    none: 'Ekiple yazışın veya görüşün',
    available_one: '{{count}} favoriden {{availableCount}} tanesi müsait',
    available_other: '{{count}} favoriden {{availableCount}} tanesi müsait',
  },
  favorites: {
    title: 'Hızlı arama',
    choose: 'Favori ekle',
    hint: 'Hızlı aramaya eklemek istediğiniz kişinin yıldızına dokunun.',
    add: 'Favorilere ekle: {{name}}',
    remove: 'Favorilerden çıkar: {{name}}',
    full: 'Hızlı aramada en fazla {{maxCount}} favori olabilir. Yenisini eklemek için birini çıkarın.',
  },
  members: {
    call: 'Ara: {{name}}',
    openHint: 'Yazışmanızı açar',
    noExtension: '{{name}} için henüz dahili tanımlanmamış. Mesaj gönderebilirsiniz.',
    emptyTitle: 'Henüz ekip arkadaşınız yok',
    emptyMessage: 'Sistem yöneticinizin web panelinde eklediği kişiler burada görünür.',
  },
  threads: {
    emptyTitle: 'Henüz yazışma yok',
    emptyMessage: 'Ekip arkadaşlarınızla yazışmalarınız burada görünür.',
    start: 'Ekip arkadaşına yaz',
  },
  thread: {
    emptyTitle: 'Henüz mesaj yok',
    emptyMessage: {
      user: 'İlk mesajı siz yazın. Yalnızca ikiniz okuyabilirsiniz.',
      department: 'İlk mesajı siz yazın. Departmandaki herkes okuyabilir.',
    },
    departmentAudience: 'Departmandaki herkes',
    formerTeammate: 'Artık ekipte değil',
    recipientLeft: '{{name}} artık ekipte olmadığı için mesaj alamaz.',
    offline: 'Çevrimdışısınız. Bağlantı gelince gönderebilirsiniz.',
  },
  noSelection: { title: 'Bir yazışma seçin', message: 'Yazmak istediğiniz departmanı veya kişiyi seçin.' },
  missing: { title: 'Böyle bir yazışma yok', message: 'Ekip ekranındaki üye listesinden yenisini başlatın.' },
  notMember: { title: 'Bu yazışmada değilsiniz', message: 'Yalnızca mevcut üyeleri okuyabilir.' },
};
