export { StampCamera as default } from '@/components/camera/StampCamera';
