import { foldText } from '@/domain/text';
import { SAMPLE_PRODUCTS } from './catalog';

export interface BotTurn {
  messages: ({ body: string } | { productId: string })[];
  /** The contact details to file as a chatbot lead. */
  contact?: { phone?: string; email?: string };
  shouldHandOff?: boolean;
}

/** Returns what the sample chatbot does about a visitor's `text`. It knows a few words of each app language. */
export function decideBotTurn(text: string): BotTurn {
  const words = foldText(text);
  const email = /[\w.+-]{1,64}@[\w-]+(\.[\w-]+)+/.exec(text)?.[0];
  const phone = /\+?\d[\d ().-]{8,20}\d/.exec(text)?.[0];
  if (email ?? phone) {
    const body = 'Thank you. Our sales team has your details and will be in touch today.';
    return { contact: { phone, email }, messages: [{ body }] };
  }
  if (/\b(a person|human|agent|temsilci|yetkili|conseiller|humain)/.test(words)) {
    return { shouldHandOff: true, messages: [] };
  }
  if (/\b(quote|call me|teklif|devis)/.test(words)) {
    return { messages: [{ body: 'Happy to. Which phone number or email should the quote go to?' }] };
  }
  const product = SAMPLE_PRODUCTS.find(({ keywords }) => keywords.test(words));
  if (product) return { messages: [{ body: 'This one is in stock and ships this week.' }, { productId: product.id }] };
  if (/\b(deliver|assembl|teslimat|kargo|livr)/.test(words)) {
    return { messages: [{ body: 'Delivery and assembly are free in Istanbul, and take five working days.' }] };
  }
  return { messages: [{ body: 'I can show you chairs, desks and tables, prepare a quote, or bring in a person.' }] };
}
