import type { Poll } from '@/domain/chats/message';
import { DAY_MINUTES } from './sampleTime';

export interface SampleMessage {
  minutesAgo: number;
  sender: 'visitor' | 'bot' | 'agent';
  body?: string;
  productId?: string;
  poll?: Poll;
  /** The name under which the visitor attaches the sample floor plan. */
  fileName?: string;
}

export interface SampleChat {
  id: string;
  departmentId: string;
  visitorName: string;
  visitorPage: string;
  isWaiting?: boolean;
  takeOver?: { userId: string; minutesAgo: number };
  closedMinutesAgo?: number;
  unread?: number;
  messages: SampleMessage[];
}

// prettier-ignore
export const SAMPLE_CHATS: SampleChat[] = [
  {
    id: 'elif', departmentId: 'sales', visitorName: 'Elif Kaya', visitorPage: '/bulk-orders', isWaiting: true, unread: 2,
    messages: [
      { minutesAgo: 4.5, sender: 'visitor', body: 'Merhaba, yeni ofisimiz için 30 çalışma masası alacağız.' },
      { minutesAgo: 4, sender: 'visitor', body: 'Toplu alımda indirim var mı?' },
    ],
  },
  {
    id: 'camille', departmentId: 'sales', visitorName: 'Camille Laurent', visitorPage: '/delivery', isWaiting: true, unread: 1,
    messages: [{ minutesAgo: 0.8, sender: 'visitor', body: 'Livrez-vous aussi à Lyon\u00a0?' }],
  },
  {
    id: 'oliver', departmentId: 'sales', visitorName: 'Oliver Bennett', visitorPage: '/chairs/poyraz', unread: 1,
    takeOver: { userId: 'deniz', minutesAgo: 9 },
    messages: [
      { minutesAgo: 11, sender: 'visitor', body: 'Hello! Can you deliver 12 task chairs to Beşiktaş by March?' },
      { minutesAgo: 10.9, sender: 'bot', body: 'Yes. I’ll bring in our sales team for an order of that size.' },
      { minutesAgo: 8, sender: 'agent', body: 'Hi Oliver, Deniz here. We have this one in stock.' },
      { minutesAgo: 7.5, sender: 'agent', productId: 'poyraz' },
      { minutesAgo: 7, sender: 'agent', poll: { question: 'Which finish?', options: ['Graphite', 'Sand', 'Ocean blue'], votes: [1, 0, 0] } },
      { minutesAgo: 5, sender: 'visitor', body: 'Great. Could you send a quote?' },
    ],
  },
  {
    id: 'hannah', departmentId: 'sales', visitorName: 'Hannah Price', visitorPage: '/desks/meltem',
    messages: [
      { minutesAgo: 6.1, sender: 'visitor', body: 'Do you assemble the standing desks on site?' },
      { minutesAgo: 6, sender: 'bot', body: 'Yes, assembly is free in Istanbul. Would you like a quote?' },
    ],
  },
  {
    id: 'can', departmentId: 'sales', visitorName: 'Can Erdem', visitorPage: '/catalog',
    takeOver: { userId: 'selin', minutesAgo: 14 },
    messages: [
      { minutesAgo: 15, sender: 'visitor', body: 'Güncel kataloğunuzu alabilir miyim?' },
      { minutesAgo: 13, sender: 'agent', body: 'Kataloğu hemen iletiyorum.' },
    ],
  },
  {
    id: 'hugo', departmentId: 'sales', visitorName: 'Hugo Martin', visitorPage: '/tables/boardroom',
    takeOver: { userId: 'deniz', minutesAgo: 36 },
    messages: [
      { minutesAgo: 39, sender: 'visitor', body: 'Bonjour, il nous faut une table pour dix personnes. Voici le plan.' },
      { minutesAgo: 38, sender: 'visitor', fileName: 'Salle de réunion.png' },
      { minutesAgo: 32, sender: 'agent', productId: 'boardroom' },
      { minutesAgo: 31, sender: 'agent', body: 'Je vous envoie le devis ce soir.' },
    ],
  },
  {
    id: 'defne', departmentId: 'sales', visitorName: 'Defne Yalçın', visitorPage: '/showroom',
    takeOver: { userId: 'emre', minutesAgo: DAY_MINUTES + 9 }, closedMinutesAgo: DAY_MINUTES,
    messages: [
      { minutesAgo: DAY_MINUTES + 10, sender: 'visitor', body: 'Mağazanız cumartesi açık mı?' },
      { minutesAgo: DAY_MINUTES + 8, sender: 'agent', body: 'Evet, 10.00–17.00 arası bekleriz.' },
    ],
  },
  {
    id: 'tolga', departmentId: 'support', visitorName: 'Tolga Güneş', visitorPage: '/warranty', isWaiting: true, unread: 1,
    messages: [{ minutesAgo: 2, sender: 'visitor', body: 'Masanın motoru çalışmıyor, garanti kapsamında mı?' }],
  },
];
