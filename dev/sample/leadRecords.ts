import type { LeadStatus } from '@/domain/leads/lead';
import { DAY_MINUTES } from './sampleTime';

export interface SampleLead {
  id: string;
  name: string;
  message: string;
  ageMinutes: number;
  status: LeadStatus;
  assigneeId?: string;
  isFromChatbot?: boolean;
  /** In E.164. Generated when omitted. */
  phone?: string | null;
  email?: string;
  chatId?: string;
  customerId?: string;
  /** The follow-up is at 10:00, this many days from today. */
  followUpDayOffset?: number;
  /** An answered call by the assignee. Its log in the sample calls has the lead's id. */
  callAgeMinutes?: number;
  notes?: { authorId: string; ageMinutes: number; text: string }[];
}

const RECENT_LEADS: SampleLead[] = [
  {
    id: 'lea',
    name: 'Léa Fontaine',
    message: 'Devis pour 18 bureaux assis-debout',
    ageMinutes: 20,
    status: 'new',
    phone: '+33639980118',
    email: 'lea@atelier-fontaine.example',
  },
  {
    id: 'kerem',
    name: 'Kerem Özkan',
    message: 'Toplantı odası için 10 sandalye',
    ageMinutes: 45,
    status: 'new',
    isFromChatbot: true,
  },
  {
    id: 'emily',
    name: 'Emily Carter',
    message: 'Reception desk for a dental clinic',
    ageMinutes: 122,
    status: 'qualified',
    assigneeId: 'deniz',
    email: 'emily@carterdental.example',
  },
  {
    id: 'nazli',
    name: 'Nazlı Tekin',
    message: 'Akustik panel fiyatı alabilir miyim?',
    ageMinutes: 197,
    status: 'qualified',
    assigneeId: 'deniz',
    isFromChatbot: true,
  },
  {
    id: 'gokhan',
    name: 'Gökhan Arslan',
    message: 'Furnishing a 40-person office in Maslak. We need desks and chairs by mid-February.',
    ageMinutes: 230,
    status: 'contacted',
    assigneeId: 'deniz',
    phone: '+905552746018',
    email: 'gokhan@pusula.example',
    followUpDayOffset: 1,
    callAgeMinutes: 207,
    notes: [
      { authorId: 'selin', ageMinutes: 222, text: 'Referred by Marmara Hukuk. Prefers a call in the morning.' },
      { authorId: 'deniz', ageMinutes: 202, text: 'Budget is about ₺900,000. He will send the floor plan tonight.' },
    ],
  },
  {
    id: 'julien-again',
    name: 'Julien Roche',
    message: 'Armoires de rangement, 6 unités',
    ageMinutes: 312,
    status: 'new',
    isFromChatbot: true,
    phone: '+33639980206',
  },
  {
    id: 'hannah',
    name: 'Hannah Price',
    message: 'Is assembly included with the Meltem desk?',
    ageMinutes: 340,
    status: 'new',
    isFromChatbot: true,
    phone: null,
    email: 'hannah@northpier.example',
    chatId: 'hannah',
  },
  {
    id: 'julien',
    name: 'Julien Roche',
    message: 'Nous cherchons des armoires pour nos archives.',
    ageMinutes: 2 * DAY_MINUTES,
    status: 'contacted',
    assigneeId: 'emre',
    phone: '+33639980206',
    notes: [{ authorId: 'emre', ageMinutes: 2 * DAY_MINUTES - 35, text: 'Wants lockable doors. Catalog sent.' }],
  },
  {
    id: 'ipek',
    name: 'İpek Işık',
    message: 'Çağrı merkezi için 24 çalışma istasyonu',
    ageMinutes: 4 * DAY_MINUTES,
    status: 'qualified',
    assigneeId: 'deniz',
    followUpDayOffset: -1,
    notes: [
      { authorId: 'deniz', ageMinutes: 3 * DAY_MINUTES, text: 'Yönetim onayını bekliyor. Ölçüleri e-postayla aldım.' },
    ],
  },
  {
    id: 'ayse',
    name: 'Ayşe Demir',
    message: 'Yeni ofisimiz için çalışma koltuğu teklifi rica ediyorum.',
    ageMinutes: 45 * DAY_MINUTES,
    status: 'won',
    assigneeId: 'deniz',
    phone: '+905551112233',
    customerId: 'ayse',
    notes: [
      { authorId: 'deniz', ageMinutes: 44 * DAY_MINUTES, text: 'Tried the Poyraz in the showroom and liked graphite.' },
    ],
  },
];

const OLDER_LEADS: [name: string, status: LeadStatus, assigneeId: string, message: string][] = [
  ['Tolga Sezer', 'contacted', 'emre', 'Kafe için 30 dış mekân sandalyesi'],
  ['Sophie Marchand', 'contacted', 'burak', 'Table de réunion pour douze personnes'],
  ['Oya Çelik', 'qualified', 'selin', 'Mimarlık ofisi için çizim masaları'],
  ['Daniel Brooks', 'contacted', 'deniz', 'Phone booths for a coworking floor'],
  ['Ömer Yalçın', 'lost', 'emre', 'İkinci el mobilya alıyor musunuz?'],
  ['Éloïse Lecœur', 'contacted', 'deniz', 'Fauteuils pour une salle d’attente'],
  ['Sinem Uçar', 'won', 'burak', 'Anaokulu öğretmenler odası için dolap'],
  ['Marcus Hale', 'qualified', 'emre', 'Sixty standing desks, delivered in two batches'],
  ['Barış Güneş', 'contacted', 'selin', 'Makam odası takımı fiyatı'],
  ['Chloé Perrin', 'lost', 'deniz', 'Livraison possible à La Réunion\u00a0?'],
  ['Derya Polat', 'won', 'deniz', 'Ev ofisi için yükseklik ayarlı masa'],
  ['Liam Foster', 'contacted', 'burak', 'Lockers for 80 warehouse staff'],
  ['Hakan Erdoğdu', 'qualified', 'burak', 'Otel lobisi için bekleme koltukları'],
  ['Mathis Garnier', 'won', 'selin', 'Cloisons acoustiques pour un open space'],
  ['Pınar Akın', 'contacted', 'emre', 'Kütüphane rafları için keşif talebi'],
  ['Grace Whitman', 'lost', 'burak', 'Chair rental for a two-day conference'],
  ['Volkan Taş', 'won', 'emre', 'Muhasebe bürosu için 8 masa'],
];

export const SAMPLE_LEADS: SampleLead[] = [
  ...RECENT_LEADS,
  ...OLDER_LEADS.map(([name, status, assigneeId, message], index) => ({
    id: `older-${index}`,
    name,
    status,
    assigneeId,
    message,
    ageMinutes: DAY_MINUTES + index * (DAY_MINUTES + 97),
    isFromChatbot: index % 3 === 1,
  })),
];
