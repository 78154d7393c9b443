export const invites = {
  code: 'Invite code',
  copy: 'Copy',
  copied: 'Code copied',
  share: 'Share',
  join: 'Join',
  codeLength: 'The code has {{count}} letters and numbers',
  name: 'Your name',
  nameHint: 'So that the others know who you are.',
  nameRequired: 'Enter your name',
};

export const invitesErrors = {
  invalid_invite_code: 'That code doesn’t work. Check it, or ask for a new one.',
};
