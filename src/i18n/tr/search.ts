import type { search as english } from '../en/search';
import type { Translation } from '../translation';

export const search: Translation<typeof english> = {
  placeholder: 'Ad, şirket veya numara',
  prompt: { title: 'Aradığınız kişiyi bulun', message: 'Müşterilerde, adaylarda, açık sohbetlerde ve ekipte arayın.' },
  openChats: 'Açık sohbetler',
  teammates: 'Ekip arkadaşları',
  offline: 'Arama, bu telefondaki kayıtlarla sınırlı.',
  noOfflineMatch: 'Bu telefonda eşleşen kayıt yok. Tümünde aramak için internete bağlanın.',
  truncated: 'Başka sonuçlar da olabilir. Aramayı daraltmak için adın devamını yazın.',
};
