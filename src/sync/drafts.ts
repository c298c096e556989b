import { omit } from 'es-toolkit';
import { z } from 'zod';
import { createPersistedStore } from '@/session/scopedStore';

const useDraftStore = createPersistedStore('drafts', z.record(z.string(), z.string()), {});

/** Returns the unsent text stored under `key`, such as `chats/{id}`. Drafts survive restarts. */
export function useDraft(key: string): string {
  return useDraftStore((drafts) => drafts[key] ?? '');
}

export function getDraft(key: string): string {
  return useDraftStore.getState()[key] ?? '';
}

export function setDraft(key: string, text: string): void {
  useDraftStore.setState((drafts) => (text ? { ...drafts, [key]: text } : omit(drafts, [key])), true);
}
