import { notifyManager, QueryClient } from '@tanstack/react-query';

// The default scheduler is a timer, which delays every live update by a task or a frame.
notifyManager.setScheduler(queueMicrotask);

export const queryClient = new QueryClient({
  // The app has its own notion of being offline.
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});
