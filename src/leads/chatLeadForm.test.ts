import { expect, test } from 'vitest';
import { createChatLeadSchema, prefillChatLead } from './chatLeadForm';

const fromVisitor = (body: string) => ({ sender: 'visitor', body });

test('the form takes the visitor’s latest phone and email, and their opening messages', () => {
  const messages = [
    fromVisitor('Hello'),
    fromVisitor('We need 12 chairs'),
    fromVisitor('Call 0532 100 20 30'),
    fromVisitor('Sorry, 0 (533) 200 30 40, or elif@example.com.'),
  ].reverse();
  expect(prefillChatLead('Elif', messages, 'TR')).toEqual({
    name: 'Elif',
    phone: '+90 533 200 30 40',
    email: 'elif@example.com',
    message: 'Hello\nWe need 12 chairs',
  });
});

test('the company’s own phone and email are not taken for the visitor’s', () => {
  const messages = [{ sender: 'bot', body: 'Reach us on 0212 555 01 00 or sales@example.com' }];
  expect(prefillChatLead('', messages, 'TR')).toEqual({ name: '', phone: '', email: '', message: '' });
});

test('each invalid field gets its own message', () => {
  const { error } = createChatLeadSchema('TR').safeParse({ name: ' ', phone: '0555', email: 'elif@', message: '' });
  expect(error.issues.map(({ path }) => path[0])).toEqual(['name', 'phone', 'email']);
});
