import type { CompanyCredentials } from '@functions/panel/createCompany';
import { callApi } from '../companyApi';

export const SAMPLE_PEOPLE = [
  { id: 'deniz', name: 'Deniz Aksoy', role: 'agent', departmentIds: ['sales'], extension: '101' },
  { id: 'emre', name: 'Emre Koç', role: 'agent', departmentIds: ['sales'], extension: '102' },
  { id: 'selin', name: 'Selin Yurt', role: 'manager', departmentIds: ['sales'], extension: '103' },
  { id: 'burak', name: 'Burak Şahin', role: 'agent', departmentIds: ['sales', 'support'], extension: '104' },
  { id: 'zeynep', name: 'Zeynep Öztürk', role: 'agent', departmentIds: ['support'], extension: '105' },
  { id: 'mina', name: 'Mina Arı', role: 'admin', departmentIds: [], extension: '100' },
];

export const SAMPLE_DEPARTMENTS = {
  sales: {
    name: 'Sales',
    ringOrder: ['deniz', 'emre', 'burak', 'selin'],
    numbers: ['+902125550100'],
    savedReplies: [
      'Thanks for waiting. How can I help?',
      'Delivery and assembly are free in Istanbul, and take five working days.',
      'Teklifinizi bugün e-postayla gönderiyorum.',
      'Je vous envoie le devis par e-mail aujourd’hui.',
    ],
  },
  support: {
    name: 'Support',
    ringOrder: ['zeynep', 'burak'],
    numbers: ['+902125550200'],
    savedReplies: ['Could you send a photo of the damaged part?', 'Every product has a five-year warranty.'],
  },
};

/** Creates the departments, people and extensions. Each extension has its user's id. */
export async function loadSampleDirectory(company: CompanyCredentials): Promise<void> {
  for (const [id, department] of Object.entries(SAMPLE_DEPARTMENTS)) {
    await callApi(company, 'panel', 'PUT', `/v1/departments/${id}`, department);
  }
  for (const { id, extension, ...person } of SAMPLE_PEOPLE) {
    await callApi(company, 'panel', 'PUT', `/v1/users/${id}`, {
      ...person,
      email: `${id}@lodosofis.example`,
      language: 'en',
    });
    await callApi(company, 'panel', 'PUT', `/v1/extensions/${id}`, { userId: id, number: extension });
  }
}

export function createSampleLinkCode(company: CompanyCredentials, userId: string) {
  return callApi<{ code: string; url: string; expiresAt: string }>(
    company,
    'panel',
    'POST',
    `/v1/extensions/${encodeURIComponent(userId)}/link-codes`,
  );
}
