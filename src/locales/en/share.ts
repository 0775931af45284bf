export const share = {
  qrCode: 'QR code of the link',
  copyLink: 'Copy link',
  linkCopied: 'Link copied',
  shareLabel: 'Share with another app',
  failed: 'Sharing didn’t work. Copy the link instead.',
  squareMessage:
    'The link shows this square in any browser, with no app or account.',
  placeMessage:
    'The link shows this name and square in any browser, but never the note or the rest of the map.',
  guidePlaceMessage: 'The link opens the guide at this place, in any browser.',
  guide: {
    title: 'Share this guide',
    message: 'Anyone with the link can read “{{title}}”, in any browser.',
    text: '{{title}}, a guide on Squarely',
  },
  map: {
    title: 'Share this map',
    message: 'The link shows the title “{{title}}” and none of its places.',
    text: '{{title}}, a map on Squarely',
  },
  noPlaces: {
    title: 'This link will show no places',
    message:
      'A link shows only public places, and only a guide has those. People who open it will see just the title.',
    publish: 'Publish as a guide',
    publishDescription: 'Choose the places that anyone can see',
    invite: 'Invite people',
    inviteDescription: 'They join the map and see its crew places',
    shareAnyway: 'Share the link anyway',
    ownerInvites:
      'To let someone see the places, ask the owner to invite them.',
    ownerOnly:
      'Only the owner can make this map’s link. Ask them to invite your friend, or share a single place instead.',
  },
} as const;
