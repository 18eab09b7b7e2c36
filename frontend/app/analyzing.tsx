export { AnalyzingScreen as default } from '@/components/analyzing/AnalyzingScreen';
