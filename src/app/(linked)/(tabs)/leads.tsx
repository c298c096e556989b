export { LeadsScreen as default } from '@/components/leads/LeadsScreen';
