import type { CompanyCredentials } from '@functions/panel/createCompany';
import { callApi } from '../companyApi';
import { composeMessage, MAILBOX_ADDRESS, storeMessage, type MailContent } from '../mail/mailboxes';
import { getPastTime } from './sampleTime';

const ALICE = 'Alice Moreau <alice@atelierrive.example>';
const QUOTE_REQUEST_ID = '<devis-1@atelierrive.example>';
const QUOTE_REPLY_ID = '<devis-2@lodosofis.example>';

/** Oldest first, as a mailbox receives them. */
const SAMPLE_MESSAGES: (MailContent & { ageMinutes: number; isRead?: boolean; path?: string })[] = [
  {
    ageMinutes: 4400,
    isRead: true,
    from: 'Benjamin Hale <benjamin@northgate.example>',
    subject: 'Delivery window for Friday',
    text: 'Hello,\n\nOur loading dock is free from 9 to 12 on Friday. The driver should ring reception on arrival.\n\nBenjamin',
  },
  {
    ageMinutes: 2900,
    isRead: true,
    from: ALICE,
    messageId: QUOTE_REQUEST_ID,
    subject: 'Devis, version 2',
    text: 'Bonjour,\n\nPourriez-vous revoir le devis avec six bureaux Meltem en chêne au lieu de quatre ?\n\nAlice',
  },
  {
    ageMinutes: 2700,
    isRead: true,
    path: 'Sent',
    from: `Deniz Aksoy <${MAILBOX_ADDRESS}>`,
    to: ALICE,
    messageId: QUOTE_REPLY_ID,
    references: [QUOTE_REQUEST_ID],
    subject: 'Re: Devis, version 2',
    text: 'Bonjour Alice,\n\nPour six bureaux, le total est de 148 500 ₺, montage compris. Avez-vous les mesures de la pièce ?\n\nDeniz',
  },
  {
    ageMinutes: 1500,
    isRead: true,
    from: 'Ege Kumaş <bulten@egekumas.example>',
    subject: '2027 kumaş kartelası çıktı',
    html: '<h1>Yeni sezon</h1><p>On iki yeni renk stokta. <a href="https://egekumas.example/kartela">Kartelayı inceleyin</a></p>',
  },
  {
    ageMinutes: 190,
    from: 'Berk Tuna <berk@tunasigorta.example>',
    subject: 'Fatura bilgileri',
    text: 'Merhaba,\n\nFaturayı yeni adresimize keser misiniz? Büyükdere Cad. 112, Şişli.\n\nİyi çalışmalar,\nBerk',
  },
  {
    ageMinutes: 75,
    from: 'Website form <form@lodosofis.example>',
    replyTo: 'Elif Kaya <elif@customer.example>',
    subject: 'Toplu alım fiyatı',
    text: 'Kırk adet Poyraz sandalye için toplu alım fiyatınızı öğrenebilir miyim?',
  },
  {
    ageMinutes: 24,
    from: ALICE,
    references: [QUOTE_REQUEST_ID, QUOTE_REPLY_ID],
    subject: 'Re: Devis, version 2',
    text: 'Merci Deniz, c’est parfait. Voici les mesures.\n\nAlice\n\nDeniz Aksoy a écrit :\n> Pour six bureaux, le total est de 148 500 ₺, montage compris.',
    attachments: [{ filename: 'Mesures de l’atelier.csv', content: 'mur,longueur_cm\nnord,640\nest,410\n' }],
  },
];

export async function loadSampleMail(company: CompanyCredentials): Promise<void> {
  for (const { ageMinutes, isRead, path, ...content } of SAMPLE_MESSAGES) {
    const date = getPastTime(ageMinutes);
    storeMessage(company.companyId, await composeMessage({ ...content, date }), { path, isRead, date });
  }
  await callApi(company, 'panel', 'PATCH', '/v1/settings', { mailEnabled: true });
}
