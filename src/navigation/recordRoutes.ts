import { router } from 'expo-router';

export function getRecordHref(kind: 'call' | 'chat' | 'customer' | 'lead', id: string): string {
  return `/${kind}/${encodeURIComponent(id)}`;
}

export const openCall = (callId: string) => router.navigate(getRecordHref('call', callId));
export const openChat = (chatId: string) => router.navigate(getRecordHref('chat', chatId));
export const openCustomer = (customerId: string) => router.navigate(getRecordHref('customer', customerId));
export const openLead = (leadId: string) => router.navigate(getRecordHref('lead', leadId));
