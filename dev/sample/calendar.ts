import moment from 'moment';
import { getDocumentRef } from '@functions/core/firestore';
import type { CompanyCredentials } from '@functions/panel/createCompany';
import { callApi } from '../companyApi';
import { SAMPLE_UTC_OFFSET } from './sampleTime';

type EventRow = [
  dayOffset: number,
  startTime: string,
  endTime: string,
  title: string,
  assigneeId: string,
  references?: { customerId?: string; createdBy?: string },
];

const EVENT_ROWS: EventRow[] = [
  [0, '09:00', '10:00', 'Sales sync', 'deniz', { createdBy: 'selin' }],
  [0, '12:00', '13:30', 'Quote review', 'deniz', { customerId: 'alice' }],
  [0, '15:30', '17:00', 'Revise proposal', 'deniz', { customerId: 'ayse' }],
  [0, '09:00', '10:00', 'Sales sync', 'emre', { createdBy: 'selin' }],
  [0, '10:30', '12:30', 'Site visit', 'emre', { customerId: 'can' }],
  [0, '15:00', '16:00', 'Call-backs', 'emre'],
  [0, '09:30', '11:00', 'Showroom tour', 'selin', { customerId: 'berk' }],
  [0, '13:00', '14:00', 'Samples', 'selin'],
  [0, '16:00', '17:00', 'Contract', 'selin'],
  [0, '10:00', '11:00', 'Inventory', 'burak'],
  [0, '13:00', '16:00', 'Office delivery', 'burak', { customerId: 'cagla' }],
  [-4, '09:30', '11:00', 'Week plan', 'deniz', { createdBy: 'selin' }],
  [-3, '14:00', '15:30', 'Chair demo', 'deniz', { customerId: 'mert' }],
  [-3, '11:00', '12:00', 'Showroom visit', 'emre', { customerId: 'ayse' }],
  [-2, '10:00', '12:00', 'Floor plan', 'deniz', { customerId: 'ahmet' }],
  [-1, '13:00', '14:00', 'Price list', 'deniz'],
  [-1, '10:00', '11:30', 'Warranty repair', 'zeynep', { customerId: 'berk' }],
  [1, '11:00', '12:30', 'Video call', 'deniz', { customerId: 'benjamin' }],
  [1, '14:00', '17:00', 'Desk assembly', 'burak', { customerId: 'can' }],
  [3, '09:30', '11:00', 'Week plan', 'deniz', { createdBy: 'selin' }],
  [3, '13:00', '15:00', 'Returns review', 'zeynep'],
  [4, '10:00', '16:00', 'Trade fair', 'selin'],
  [5, '14:00', '15:00', 'Sign off', 'deniz', { customerId: 'ayse' }],
];

export async function loadSampleCalendar(company: CompanyCredentials): Promise<void> {
  const hasCustomers = (await getDocumentRef(company.companyId, 'customers/ayse').get()).exists;
  for (const [index, [dayOffset, startTime, endTime, title, assigneeId, references]] of EVENT_ROWS.entries()) {
    const date = moment().utcOffset(SAMPLE_UTC_OFFSET).add(dayOffset, 'days').format('YYYY-MM-DD');
    await callApi(company, 'panel', 'PUT', `/v1/events/event-${index + 1}`, {
      title,
      start: `${date}T${startTime}:00${SAMPLE_UTC_OFFSET}`,
      end: `${date}T${endTime}:00${SAMPLE_UTC_OFFSET}`,
      assigneeId,
      createdBy: references?.createdBy,
      customerId: hasCustomers ? references?.customerId : null,
    });
  }
}
