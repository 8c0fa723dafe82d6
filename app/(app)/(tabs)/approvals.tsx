export { ApprovalsScreen as default } from '@/components/applications/ApprovalsScreen';
