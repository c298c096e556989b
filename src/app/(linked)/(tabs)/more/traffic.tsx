export { TrafficScreen as default } from '@/components/traffic/TrafficScreen';
