import { createHash } from 'node:crypto';
import type { Sentiment } from '@/domain/calls/call';
import type { Language } from '@/domain/fields';

/** What a sample caller says, and what the analysis stand-in reports about it. */
export interface CallerScript {
  id: string;
  /** The caller who speaks this script. */
  number: string | null;
  language: Language;
  lines: string[];
  sentiment: Sentiment;
  summary: Record<Language, string>;
}

const DEFAULT_SCRIPT: CallerScript = {
  id: 'showroom',
  number: null,
  language: 'en',
  lines: [
    'Hello. I saw your standing desks on the website.',
    'Is the showroom open on Saturday? I would like to try one before I order.',
    'Thank you. I will come in the morning.',
  ],
  sentiment: 'neutral',
  summary: {
    en: 'The caller saw the standing desks on the website and wants to try one before ordering. They plan to visit the showroom on Saturday morning.',
    tr: 'Arayan kişi yükseklik ayarlı masaları web sitesinde görmüş, sipariş vermeden önce denemek istiyor. Cumartesi sabahı mağazaya gelmeyi planlıyor.',
    fr: 'L’appelant a vu les bureaux assis-debout sur le site et souhaite en essayer un avant de commander. Il compte passer au showroom samedi matin.',
  },
};

export const TEAMMATE_SCRIPT: CallerScript = {
  id: 'teammate',
  number: null,
  language: 'en',
  lines: ['Hi, I am at my desk.', 'If you have a customer waiting, put them through.'],
  sentiment: 'neutral',
  summary: {
    en: 'A short call between teammates. The teammate is free and can take a waiting customer.',
    tr: 'Ekip içi kısa bir görüşme. Ekip arkadaşı müsait, bekleyen müşteriyi alabilir.',
    fr: 'Bref appel entre collègues. La personne appelée est disponible et peut prendre un client en attente.',
  },
};

export const CALLER_SCRIPTS: CallerScript[] = [
  {
    id: 'ayse',
    number: '+905551112233',
    language: 'en',
    lines: [
      'Hello, this is Ayşe Demir from Marmara Hukuk.',
      'We have decided on twenty-four Poyraz chairs in graphite, for our new office in Levent.',
      'We need them by the end of the month. Can you include assembly?',
      'Wonderful. Please send me the revised proposal tomorrow.',
    ],
    sentiment: 'positive',
    summary: {
      en: 'Ayşe confirmed 24 Poyraz chairs in graphite for the new Levent office and needs them by the end of the month, with assembly. She expects the revised proposal tomorrow.',
      tr: 'Ayşe Hanım, Levent’teki yeni ofis için 24 adet grafit Poyraz koltuğu onayladı; ay sonuna kadar montajıyla birlikte teslim edilmesini istiyor. Güncel teklifi yarın bekliyor.',
      fr: 'Ayşe a confirmé 24 fauteuils Poyraz graphite pour les nouveaux bureaux de Levent, à livrer et monter d’ici la fin du mois. Elle attend le devis révisé demain.',
    },
  },
  {
    id: 'mert',
    number: '+905559024416',
    language: 'tr',
    lines: [
      'Merhaba, ben Ege Lojistik’ten Mert Yılmaz.',
      'Masalarımız geçen hafta gelecekti, hâlâ teslim edilmedi. Bu üçüncü arayışım.',
      'Lütfen bugün bana kesin bir teslimat tarihi bildirin.',
    ],
    sentiment: 'negative',
    summary: {
      en: 'Mert’s desks were due last week and have not arrived. This is his third call about it, and he wants a firm delivery date today.',
      tr: 'Mert Bey’in geçen hafta gelmesi gereken masaları teslim edilmemiş. Bu konuda üçüncü kez arıyor ve bugün kesin bir teslimat tarihi istiyor.',
      fr: 'Les bureaux de Mert, attendus la semaine dernière, ne sont pas arrivés. C’est son troisième appel et il veut une date de livraison ferme aujourd’hui.',
    },
  },
  {
    id: 'alice',
    number: '+33639981204',
    language: 'fr',
    lines: [
      'Bonjour, ici Alice Moreau, de l’Atelier Rive.',
      'Nous avons reçu les échantillons, et le chêne clair nous plaît beaucoup.',
      'Pouvez-vous ajouter la livraison à Lyon au devis\u00a0? Merci beaucoup.',
    ],
    sentiment: 'positive',
    summary: {
      en: 'Alice received the samples and likes the light oak. She asked for delivery to Lyon to be added to the proposal.',
      tr: 'Alice Hanım numuneleri almış, açık meşeyi çok beğenmiş. Teklife Lyon’a teslimatın eklenmesini istedi.',
      fr: 'Alice a reçu les échantillons et apprécie le chêne clair. Elle demande d’ajouter la livraison à Lyon au devis.',
    },
  },
  {
    id: 'benjamin',
    number: '+442079460318',
    language: 'en',
    lines: [
      'Good morning, Benjamin Hale from Northgate Studio.',
      'The acoustic booths were over our budget. Could you quote for two instead of four?',
      'Selin knows the project. Please put me through to her.',
    ],
    sentiment: 'neutral',
    summary: {
      en: 'The acoustic booths were over Benjamin’s budget, so he asked for a proposal for two instead of four. He wanted to speak to Selin, who knows the project.',
      tr: 'Akustik kabinler Benjamin Bey’in bütçesini aşmış; dört yerine iki kabin için teklif istedi. Projeyi bilen Selin Hanım’a aktarılmayı rica etti.',
      fr: 'Les cabines acoustiques dépassaient le budget de Benjamin, qui demande un devis pour deux au lieu de quatre. Il a souhaité parler à Selin, qui suit le projet.',
    },
  },
  {
    id: 'gokhan',
    number: '+905552746018',
    language: 'tr',
    lines: [
      'Merhaba, ben Gökhan Arslan. Hızlı dönüşünüz için teşekkürler.',
      'Maslak’taki ofisimiz için kırk masa ve kırk koltuk gerekiyor.',
      'Kat planını bugün gönderirim. Yarın sabah yeniden konuşalım.',
    ],
    sentiment: 'positive',
    summary: {
      en: 'Gökhan needs 40 desks and 40 chairs for the Maslak office. He will send the floor plan today and wants to talk again tomorrow morning.',
      tr: 'Gökhan Bey, Maslak’taki ofis için 40 masa ve 40 koltuk istiyor. Kat planını bugün gönderecek, yarın sabah yeniden görüşülecek.',
      fr: 'Gökhan a besoin de 40 bureaux et de 40 fauteuils pour les locaux de Maslak. Il envoie le plan aujourd’hui et souhaite en reparler demain matin.',
    },
  },
  DEFAULT_SCRIPT,
];

/** Returns the script that the outside party with the E.164 `number` speaks. */
export function getCallerScript(number: string): CallerScript {
  return CALLER_SCRIPTS.find((script) => script.number === number) ?? DEFAULT_SCRIPT;
}

const scriptsByRecordingDigest = new Map<string, CallerScript>();

function digestRecording(recording: Uint8Array): string {
  return createHash('sha256').update(recording).digest('hex');
}

export function registerRecordingScript(recording: Uint8Array, script: CallerScript): void {
  scriptsByRecordingDigest.set(digestRecording(recording), script);
}

/** Returns the script spoken in a WAV file that this process recorded. */
export function findRecordingScript(recording: Uint8Array): CallerScript | undefined {
  return scriptsByRecordingDigest.get(digestRecording(recording));
}
