import moment from 'moment';
import { foldText } from '@/domain/text';
import { getDocumentRef } from '@functions/core/firestore';
import type { CompanyCredentials } from '@functions/panel/createCompany';
import { callApi } from '../companyApi';
import { generateCustomers } from './generatedCustomers';

export const SAMPLE_CUSTOMERS = {
  ahmet: { name: 'Ahmet Güler', companyName: 'Boğaz Mimarlık', phones: ['+905552104578'], ownerId: 'emre' },
  alice: { name: 'Alice Moreau', companyName: 'Atelier Rive', phones: ['+33639981204'], ownerId: 'deniz' },
  ayse: { name: 'Ayşe Demir', companyName: 'Marmara Hukuk', phones: ['+905551112233'], ownerId: 'deniz' },
  benjamin: { name: 'Benjamin Hale', companyName: 'Northgate Studio', phones: ['+442079460318'], ownerId: 'selin' },
  berk: {
    name: 'Berk Tuna',
    companyName: 'Tuna Sigorta',
    phones: ['+905553268841', '+902125550164'],
    ownerId: 'selin',
  },
  can: { name: 'Can Erdem', companyName: 'Erdem Yazılım', phones: ['+905554470925'], ownerId: null },
  cagla: { name: 'Çağla Işık', companyName: 'Işık Diş Kliniği', phones: ['+905556183057'], ownerId: 'burak' },
  mert: { name: 'Mert Yılmaz', companyName: 'Ege Lojistik', phones: ['+905559024416'], ownerId: 'deniz' },
};
const GENERATED_CUSTOMER_COUNT = 240;

type ProposalRow = [id: string, customerId: string, title: string, amount: string, status: string, ageDays: number];
const PROPOSALS = [
  ['ayse-chairs', 'ayse', '24 Poyraz task chairs', '213600', 'sent', 2],
  ['ayse-table', 'ayse', 'Boardroom table', '86500', 'draft', 3],
  ['ayse-seating', 'ayse', 'Reception seating', '64200', 'accepted', 56],
  ['ahmet-studio', 'ahmet', 'Studio fit-out, two floors', '412000', 'sent', 6],
  ['alice-desks', 'alice', '9 Meltem standing desks', '148500', 'sent', 1],
  ['benjamin-booths', 'benjamin', 'Acoustic booths', '178000', 'rejected', 40],
  ['berk-cabinets', 'berk', 'Archive cabinets', '57900', 'draft', 4],
  ['cagla-waiting-room', 'cagla', 'Waiting room furniture', '96200', 'sent', 9],
  ['mert-dispatch', 'mert', 'Dispatch room desks', '132750', 'sent', 5],
] as const satisfies ProposalRow[];

type ActivityRow = [id: string, customerId: string, type: string, text: string, userId: string, ageDays: number];
const ACTIVITIES: ActivityRow[] = [
  ['ayse-visit', 'ayse', 'meeting', 'Showroom visit, tried the Poyraz', 'emre', 2],
  ['ayse-catalog', 'ayse', 'email', `Sent the ${moment().year()} catalog`, 'deniz', 3],
  ['ayse-move', 'ayse', 'note', 'Moving to Levent in three weeks', 'selin', 10],
  ['ahmet-survey', 'ahmet', 'meeting', 'Measured both floors in Karaköy', 'emre', 7],
  ['alice-delivery', 'alice', 'chat', 'Asked about delivery to Lyon', 'deniz', 1],
  ['berk-samples', 'berk', 'note', 'Wants to see the walnut samples', 'selin', 4],
  ['cagla-delivery', 'cagla', 'note', 'Deliveries only after 13:00', 'burak', 8],
  ['mert-drawings', 'mert', 'email', 'Sent the dispatch room drawings', 'deniz', 5],
];

const getPastDate = (ageDays: number) => moment().subtract(ageDays, 'days').toDate();

export async function loadSampleCustomers(company: CompanyCredentials): Promise<void> {
  const namedCustomers = Object.entries(SAMPLE_CUSTOMERS).map(([id, customer], index) => ({
    ...customer,
    id,
    email: `${id}@${foldText(customer.companyName).replaceAll(' ', '')}.example`,
    createdAt: getPastDate(830 - index * 85),
  }));
  await callApi(company, 'panel', 'POST', '/v1/customers/batch', {
    customers: [...namedCustomers, ...generateCustomers(GENERATED_CUSTOMER_COUNT)],
  });

  for (const [id, customerId, title, amount, status, ageDays] of PROPOSALS) {
    const { ownerId } = SAMPLE_CUSTOMERS[customerId];
    const proposal = { customerId, title, amount, currency: 'TRY', status, ownerId };
    await callApi(company, 'panel', 'PUT', `/v1/proposals/${id}`, proposal);
    const updatedAt = getPastDate(ageDays);
    await getDocumentRef(company.companyId, `proposals/${id}`).update({ updatedAt, panelUpdatedAt: updatedAt });
  }
  for (const [id, customerId, type, text, userId, ageDays] of ACTIVITIES) {
    const activity = { customerId, type, text, userId, at: getPastDate(ageDays) };
    await callApi(company, 'panel', 'PUT', `/v1/activities/${id}`, activity);
  }
}
