export { InviteAcceptScreen as default } from '../../features/sharing/invite-accept-screen';
