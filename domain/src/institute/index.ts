import { assignMember, inviteMember, removeMember } from './members';
import { setMessaging, updateInstitute } from './settings';

export * from './members';
export * from './rows';
export * from './settings';

export const instituteCommands = {
  'institute.update': updateInstitute,
  'institute.setMessaging': setMessaging,
  'member.invite': inviteMember,
  'member.assign': assignMember,
  'member.remove': removeMember,
};
