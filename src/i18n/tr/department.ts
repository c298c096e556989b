import type { department as english } from '../en/department';
import type { Translation } from '../translation';

export const department: Translation<typeof english> = {
  title: 'Departman',
  reassign: 'Yeniden ata: {{name}}',
  chats: { title: 'Bekleyen sohbetler', empty: 'Bekleyen ziyaretçi yok.' },
  calls: { title: 'Geri aranacaklar', empty: 'Aranmayı bekleyen kimse yok.' },
  leads: { title: 'Bekleyen adaylar', empty: 'İlk görüşmeyi bekleyen aday yok.' },
  members: { title: 'Kimler müsait', empty: 'Bu departmanın tek üyesi sizsiniz.' },
  notManager: {
    title: 'Bu ekran yöneticiler içindir',
    message: 'Departmanınızın çağrılarını, sohbetlerini ve adaylarını ilgili sekmelerde bulabilirsiniz.',
  },
  noDepartment: {
    title: 'Bir departmanda değilsiniz',
    message: 'Sistem yöneticiniz sizi web panelinden bir departmana ekleyebilir.',
  },
};
