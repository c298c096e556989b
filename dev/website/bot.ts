import { randomUUID } from 'node:crypto';
import { delay } from 'es-toolkit';
import type { CompanyCredentials } from '@functions/panel/createCompany';
import { callApi, sendApiRequest } from '../companyApi';
import { decideBotTurn } from './botScript';
import { pushToPage } from './pageEvents';
import { getWebsiteState } from './websiteState';

export interface VisitorTurn {
  chatId: string;
  departmentId: string;
  visitorName: string;
  text: string;
}

/** Answers a visitor after the company's bot delay. The site API refuses the reply if an agent has taken over by then. */
export async function runBotTurn(company: CompanyCredentials, turn: VisitorTurn): Promise<void> {
  const { chatId, departmentId, visitorName, text } = turn;
  const { messages, contact, shouldHandOff } = decideBotTurn(text);
  const state = getWebsiteState(company.companyId);
  await delay(state.botDelayMs);

  if (shouldHandOff) await callApi(company, 'site', 'POST', `/v1/chats/${chatId}/handoff`);
  if (contact) {
    const lead = { ...contact, departmentId, chatId, source: 'chatbot', name: visitorName || 'Visitor', message: text };
    await callApi(company, 'site', 'PUT', `/v1/leads/${randomUUID()}`, lead);
  }
  for (const message of messages) {
    const path = `/v1/chats/${chatId}/messages/${randomUUID()}`;
    const { status } = await sendApiRequest(company, 'site', 'PUT', path, { ...message, sender: 'bot' });
    if (status === 409) state.refusedBotMessageCount += 1;
  }
  pushToPage(company.companyId, chatId, { type: 'bot.finished' });
}
