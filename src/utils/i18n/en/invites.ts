export const invites = {
  code: 'Invite code',
  caption: 'Anyone with this code can join',
  copy: 'Copy',
  copied: 'Code copied',
  share: 'Share',
  join: 'Join',
  codePlaceholder: '{{count}} letters and numbers',
  codeLength: 'The code has {{count}} letters and numbers',
  name: 'Your name',
  namePlaceholder: 'As the others know you',
  nameRequired: 'Enter your name',
};

export const invitesErrors = {
  invalid_invite_code: 'That code doesn’t work. Check it, or ask for a new one.',
};
