export { ExtensionsScreen as default } from '@/components/more/ExtensionsScreen';
