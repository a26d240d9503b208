export { PrivacyNoticeScreen as default } from '@/ui/settings/PrivacyNoticeScreen';
